import { submissionSchema } from '@mewtrition/contract';
import {
  buildDayRecord,
  buildDays,
  buildEntry,
  buildFood,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@mewtrition/test/app/builders';

import { INITIAL_SHARING } from './communitySchemas';
import { listDates } from './dates';
import { countDaysUsed, getDueRequest } from './sharing';

const BARCODE = '4901234567894';

function countRecordDays(records, foods = [buildFood({ barcode: BARCODE })]) {
  return countDaysUsed({ foods, days: buildDays(records) }, TODAY);
}

describe('countDaysUsed', () => {
  test('counts each date on which the food was eaten', () => {
    const records = [buildDayRecord({ date: '2026-12-31' }), buildDayRecord({ date: TODAY })];

    expect(countRecordDays(records)).toEqual([{ barcode: BARCODE, daysUsed: 2 }]);
  });

  test('counts a date once across cats and meals', () => {
    const records = [
      buildDayRecord({ entries: [buildEntry(), buildEntry({ id: 2, tagId: null })] }),
      buildDayRecord({ catId: 'luna' }),
    ];

    expect(countRecordDays(records)).toEqual([{ barcode: BARCODE, daysUsed: 1 }]);
  });

  test.each([
    ['has 0 g', { grams: 0 }],
    ['is not tracked', { untracked: true }],
    ['is after today', { date: TOMORROW }],
  ])('omits a food whose only day %s', (_description, overrides) => {
    expect(countRecordDays([buildDayRecord(overrides)])).toEqual([]);
  });

  test('omits a food without a barcode', () => {
    expect(countRecordDays([buildDayRecord()], [buildFood()])).toEqual([]);
  });

  test('counts the history of an archived food', () => {
    const foods = [buildFood({ barcode: BARCODE, archived: true })];

    expect(countRecordDays([buildDayRecord()], foods)).toEqual([{ barcode: BARCODE, daysUsed: 1 }]);
  });

  test('keeps the 1,000 most used foods', () => {
    const foods = Array.from({ length: 1001 }, (_, index) =>
      buildFood({ id: `food-${index}`, barcode: String(20_000_000 + index) }),
    );
    const records = [
      buildDayRecord({ date: YESTERDAY, entries: foods.map((food, id) => buildEntry({ id, foodId: food.id })) }),
      buildDayRecord({ entries: [buildEntry({ foodId: 'food-1000' })] }),
    ];

    const items = submissionSchema.shape.items.parse(countRecordDays(records, foods));

    expect(items).toHaveLength(1000);
    expect(items[0]).toEqual({ barcode: '20001000', daysUsed: 2 });
  });

  test('caps the count at 36,500 days', () => {
    const records = listDates({ firstDate: '1927-01-01', lastDate: TODAY }).map((date) => buildDayRecord({ date }));

    expect(countRecordDays(records)).toEqual([{ barcode: BARCODE, daysUsed: 36_500 }]);
  });
});

test.each([
  ['sharing is off', null, {}],
  ['nothing was submitted yet', 'submit', { shareCommunity: true }],
  ['the last submission was yesterday', 'submit', { shareCommunity: true, lastSyncDate: YESTERDAY }],
  ['the last submission was today', null, { shareCommunity: true, lastSyncDate: TODAY }],
  ['travel moved the date back', null, { shareCommunity: true, lastSyncDate: TOMORROW }],
  ['a clock that was years ahead is corrected', 'submit', { shareCommunity: true, lastSyncDate: '2030-01-01' }],
  ['a delete is pending', 'delete', { pendingDelete: true }],
  ['a delete is pending and sharing is on again', 'delete', { shareCommunity: true, pendingDelete: true }],
])('when %s, getDueRequest returns %p', (_description, expectedRequest, overrides) => {
  expect(getDueRequest({ ...INITIAL_SHARING, ...overrides }, TODAY)).toBe(expectedRequest);
});
