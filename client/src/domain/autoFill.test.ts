import { buildCat, buildData, buildDayRecord, TODAY, YESTERDAY } from '@mewtrition/test/app/builders';

import { createMissingRecords } from './autoFill';
import { toDateKey } from './dates';

function listFilledDates(overrides, today = TODAY) {
  return createMissingRecords(buildData(overrides), today).map((record) => record.date);
}

test('a new record copies the plan, the calories and the target', () => {
  const [record] = createMissingRecords(buildData({ cats: [buildCat({ targetKcal: 200 })] }), TODAY);

  expect(record).toEqual(buildDayRecord({ targetKcal: 200 }));
});

test('filling starts on the day after lastFilledDate', () => {
  expect(listFilledDates({ settings: { lastFilledDate: '2027-01-06' } })).toEqual(['2027-01-07', YESTERDAY, TODAY]);
});

test('the first fill starts on the creation date', () => {
  const cats = [buildCat({ createdDate: YESTERDAY })];

  expect(listFilledDates({ cats, settings: { lastFilledDate: null } })).toEqual([YESTERDAY, TODAY]);
});

test('a cat that was added after the last fill starts on its own creation date', () => {
  const cats = [buildCat({ createdDate: TODAY })];

  expect(listFilledDates({ cats, settings: { lastFilledDate: '2027-01-02' } })).toEqual([TODAY]);
});

test('an existing record is skipped', () => {
  const dayRecords = [buildDayRecord({ date: YESTERDAY, entries: [] })];

  expect(listFilledDates({ dayRecords, settings: { lastFilledDate: '2027-01-07' } })).toEqual([TODAY]);
});

test('a cat that was created under a clock set to the future is still recorded', () => {
  const cats = [buildCat({ createdDate: '2030-01-01' })];

  expect(listFilledDates({ cats, settings: { lastFilledDate: '2027-01-07' } })).toEqual([YESTERDAY, TODAY]);
});

test('a paused cat gets no records', () => {
  expect(listFilledDates({ cats: [buildCat({ pauses: [{ firstDate: YESTERDAY, lastDate: null }] })] })).toEqual([]);
});

test('the dates of a finished pause are skipped', () => {
  const cats = [buildCat({ pauses: [{ firstDate: '2027-01-03', lastDate: YESTERDAY }] })];

  expect(listFilledDates({ cats, settings: { lastFilledDate: '2027-01-01' } })).toEqual(['2027-01-02', TODAY]);
});

test.each([
  ['a 23 h day', 'America/New_York', '2027-03-12', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['a 25 h day', 'America/New_York', '2027-11-05', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['a skipped midnight', 'America/Santiago', '2027-09-03', ['2027-09-04', '2027-09-05', '2027-09-06']],
  ['29 February', 'Asia/Tokyo', '2028-02-27', ['2028-02-28', '2028-02-29', '2028-03-01']],
])('each date across %s gets one record', (_title, timeZone, lastFilledDate, expectedDates) => {
  setTimeZone(timeZone);

  expect(listFilledDates({ settings: { lastFilledDate } }, expectedDates[2])).toEqual(expectedDates);
});

test.each([
  ['Europe/Helsinki', '2027-03-09T22:30:00Z', '2027-03-10'],
  ['America/Los_Angeles', '2027-03-10T07:30:00Z', '2027-03-09'],
])('in %s the instant %s is on the local date %s', (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);

  expect(toDateKey(new Date(instant))).toBe(expectedDate);
});
