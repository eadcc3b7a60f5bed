import {
  buildCat,
  buildData,
  buildDayRecord,
  buildEntry,
  buildFood,
  buildPlanItem,
  CAT_ID,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@mewtrition/test/app/builders';
import { openTestStore } from '@mewtrition/test/app/storage';
import { setClock } from '@mewtrition/test/app/testServices';

import { ALL_DATES } from '../../domain/dates';
import { listRecords } from '../../domain/days';
import { memoSaved, weightSaved } from '../slices/days';
import { fillMissingDays } from './autoFill';
import { pauseCat, resumeCat, updateCat } from './cats';
import { updateFood } from './foods';
import { savePlan } from './plans';

const getCat = (store) => store.getState().cats[0];
const getRecords = (store) => listRecords(store.getState().days, CAT_ID, ALL_DATES);
const getDates = (store) => getRecords(store).map((record) => record.date);

// Each change, the value of a record that it affects, and that value before and after.
const CHANGES = [
  {
    name: 'plan',
    createThunk: (includesDistantRecords) =>
      savePlan(buildCat(), [buildPlanItem({ grams: 30 })], includesDistantRecords),
    getValue: (record) => record.entries[0].grams,
    before: 40,
    after: 30,
  },
  {
    name: 'target',
    createThunk: (includesDistantRecords) =>
      updateCat(buildCat(), buildCat({ targetKcal: 180 }), includesDistantRecords),
    getValue: (record) => record.targetKcal,
    before: null,
    after: 180,
  },
  {
    name: 'calorie',
    createThunk: (includesDistantRecords) =>
      updateFood(buildFood(), buildFood({ kcalPer100g: 400 }), { extent: 'today', includesDistantRecords }),
    getValue: (record) => record.entries[0].kcalPer100gSnapshot,
    before: 380,
    after: 400,
  },
];

/** Records today and the three days after it, then moves the date back to today. */
async function openStoreAfterDateMovedBack(dayRecords = []) {
  const store = await openTestStore({ data: buildData({ dayRecords }), date: '2027-01-12' });
  setClock(TODAY);
  store.dispatch(fillMissingDays());
  return store;
}

describe.each(CHANGES)('a $name change', ({ createThunk, getValue, before, after }) => {
  test('first records missed days with the previous value', async () => {
    const store = await openTestStore({ data: buildData() });
    setClock('2027-01-11');

    store.dispatch(createThunk(false));

    expect(getRecords(store).map(getValue)).toEqual([before, before, after]);
  });

  test('applies to unedited records up to two days ahead', async () => {
    const store = await openStoreAfterDateMovedBack();

    store.dispatch(createThunk(false));

    expect(getRecords(store).map(getValue)).toEqual([after, after, after, before]);
  });

  test('applies to records further ahead once confirmed', async () => {
    const store = await openStoreAfterDateMovedBack();

    store.dispatch(createThunk(true));

    expect(getRecords(store).map(getValue)).toEqual([after, after, after, after]);
  });

  test('skips an edited record after today', async () => {
    const store = await openStoreAfterDateMovedBack([buildDayRecord({ date: TOMORROW, edited: true })]);

    store.dispatch(createThunk(true));

    expect(getRecords(store).map(getValue)).toEqual([after, before, after, after]);
  });
});

test('a second auto-fill changes nothing', async () => {
  const store = await openTestStore({ data: buildData() });
  const state = store.getState();

  store.dispatch(fillMissingDays());

  expect(store.getState()).toBe(state);
});

test('moving the date back deletes no record', async () => {
  const store = await openStoreAfterDateMovedBack();

  expect(getDates(store)).toEqual([TODAY, TOMORROW, '2027-01-11', '2027-01-12']);
});

test('lastFilledDate follows a date that moves back', async () => {
  const store = await openStoreAfterDateMovedBack();

  expect(store.getState().settings.lastFilledDate).toBe(TODAY);
});

test('correcting all days skips entries with another snapshot', async () => {
  const dayRecords = [
    buildDayRecord({ date: '2027-01-07', entries: [buildEntry({ kcalPer100gSnapshot: 350 })] }),
    buildDayRecord({ date: YESTERDAY, edited: true }),
  ];
  const store = await openTestStore({ data: buildData({ dayRecords }) });

  store.dispatch(updateFood(buildFood(), buildFood({ kcalPer100g: 400 }), { extent: 'allDays' }));

  expect(getRecords(store).map((record) => record.entries[0].kcalPer100gSnapshot)).toEqual([350, 400, 400]);
});

describe('pausing', () => {
  async function openStorePausedUntil(date) {
    const store = await openTestStore({ data: buildData() });
    store.dispatch(pauseCat(getCat(store), false));
    setClock(date);
    return store;
  }

  test('resuming records today and none of the paused days', async () => {
    const store = await openStorePausedUntil('2027-01-15');

    store.dispatch(resumeCat(getCat(store)));

    expect(getDates(store)).toEqual([TODAY, '2027-01-15']);
  });

  test('paused days stay empty when the clock moves back and forward again', async () => {
    const store = await openStorePausedUntil('2027-01-15');
    store.dispatch(resumeCat(getCat(store)));

    for (const date of ['2027-01-11', '2027-01-16']) {
      setClock(date);
      store.dispatch(fillMissingDays());
    }

    expect(getDates(store)).toEqual([TODAY, '2027-01-15', '2027-01-16']);
  });

  test('resuming adds the plan to a day that has only a weight', async () => {
    const store = await openStorePausedUntil('2027-01-15');
    store.dispatch(weightSaved({ cat: getCat(store), date: '2027-01-15', weightKg: 4.2 }));

    store.dispatch(resumeCat(getCat(store)));

    expect(getRecords(store).at(-1)).toMatchObject({ weightKg: 4.2, entries: [{ grams: 40 }] });
  });

  test('resuming adds the plan to a day that has only a memo', async () => {
    const store = await openStorePausedUntil('2027-01-15');
    store.dispatch(memoSaved({ cat: getCat(store), date: '2027-01-15', text: 'home again' }));

    store.dispatch(resumeCat(getCat(store)));

    expect(getRecords(store).at(-1)).toMatchObject({ memo: 'home again', entries: [{ grams: 40 }] });
  });

  test('a paused day that is filled in later has the target that held then', async () => {
    const store = await openStorePausedUntil('2027-01-15');
    store.dispatch(updateCat(getCat(store), { targetKcal: 180 }, false));

    for (const date of ['2027-01-14', '2027-01-16'])
      store.dispatch(weightSaved({ cat: getCat(store), date, weightKg: 4 }));

    expect(getRecords(store).map((record) => record.targetKcal)).toEqual([null, null, 180, 180]);
  });

  test('a pause withdraws unedited records up to two days ahead', async () => {
    const store = await openStoreAfterDateMovedBack();

    store.dispatch(pauseCat(getCat(store), false));

    expect(getDates(store)).toEqual([TODAY, '2027-01-12']);
  });

  test('a pause keeps the weight of a record that it withdraws', async () => {
    const store = await openStoreAfterDateMovedBack([buildDayRecord({ date: TOMORROW, weightKg: 4.2 })]);

    store.dispatch(pauseCat(getCat(store), false));

    expect(getRecords(store)[1]).toMatchObject({ date: TOMORROW, weightKg: 4.2, entries: [] });
  });
});
