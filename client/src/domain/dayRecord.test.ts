import { buildDayRecord, buildEntry, FOOD_ID } from '@mewtrition/test/app/builders';

import { addEntry, removeEntry, resetToPlan, restoreEntry, setMemo } from './dayRecord';

test('restoreEntry returns the record to its unedited state', () => {
  const record = buildDayRecord({ entries: [buildEntry(), buildEntry({ id: 2, grams: 10 })] });

  expect(restoreEntry(removeEntry(record, 1), record, 1)).toEqual(record);
});

test('restoreEntry keeps an entry that has taken the removed id', () => {
  const record = buildDayRecord();
  const changedRecord = addEntry(removeEntry(record, 1), { foodId: FOOD_ID, tagId: null, grams: 5 }, 380);

  const { entries } = restoreEntry(changedRecord, record, 1);

  expect(entries).toMatchObject([
    { id: 2, grams: 40 },
    { id: 1, grams: 5 },
  ]);
});

test('a blank memo is not an edit', () => {
  expect(setMemo(buildDayRecord(), '  \n').edited).toBe(false);
});

test('a day with a memo stays edited after a reset to the plan', () => {
  expect(resetToPlan(buildDayRecord({ memo: 'vet visit', edited: true }), []).edited).toBe(true);
});
