import { buildCat, buildData, buildPlanItem, CAT_ID, TODAY } from '@mewtrition/test/app/builders';
import { openTestStore } from '@mewtrition/test/app/storage';
import { setClock } from '@mewtrition/test/app/testServices';
import fc from 'fast-check';

import { ALL_DATES } from '../domain/dates';
import { listRecords } from '../domain/days';
import { entryGramsSaved, weightSaved } from './slices/days';
import { fillMissingDays } from './thunks/autoFill';
import { savePlan } from './thunks/plans';

const cat = buildCat({ createdDate: TODAY });
const grams = fc.integer({ min: 0, max: 1000 });
const step = fc.oneof(
  fc.record({ kind: fc.constant('moveDate'), dayOffset: fc.integer({ min: -6, max: 30 }) }),
  fc.record({ kind: fc.constant('editGrams'), age: fc.nat(5), grams }),
  fc.record({ kind: fc.constant('saveWeight'), age: fc.nat(5), weightKg: fc.integer({ min: 1, max: 30 }) }),
  fc.record({ kind: fc.constant('savePlan'), grams }),
  fc.record({ kind: fc.constant('restart') }),
);

/** Computed in UTC, independently of the app's date functions. */
function getDate(dayIndex) {
  return new Date(Date.parse(TODAY) + dayIndex * 86_400_000).toISOString().slice(0, 10);
}

function createDay(dayIndex, dayGrams) {
  return { date: getDate(dayIndex), grams: dayGrams, edited: false, weightKg: null };
}

// Each function applies one step to the real store and to the expected days, which are indexed from the first day.
const applyStep = {
  moveDate(run, { dayOffset }) {
    run.todayIndex = Math.max(run.todayIndex + dayOffset, 0);
    setClock(getDate(run.todayIndex));
    run.store.dispatch(fillMissingDays());
    while (run.days.length <= run.todayIndex) run.days.push(createDay(run.days.length, run.planGrams));
  },
  editGrams(run, change) {
    const day = run.days[Math.max(run.todayIndex - change.age, 0)];
    run.store.dispatch(entryGramsSaved({ cat, date: day.date, entryId: 1, grams: change.grams }));
    if (day.grams !== change.grams) Object.assign(day, { grams: change.grams, edited: true });
  },
  saveWeight(run, { age, weightKg }) {
    const day = run.days[Math.max(run.todayIndex - age, 0)];
    run.store.dispatch(weightSaved({ cat, date: day.date, weightKg }));
    day.weightKg = weightKg;
  },
  savePlan(run, change) {
    run.store.dispatch(savePlan(cat, [buildPlanItem({ grams: change.grams })], false));
    run.planGrams = change.grams;
    const uneditedDays = run.days.slice(run.todayIndex, run.todayIndex + 3).filter((day) => !day.edited);
    for (const day of uneditedDays) day.grams = change.grams;
  },
  async restart(run) {
    await jest.advanceTimersByTimeAsync(50);
    run.store = await openTestStore({ date: getDate(run.todayIndex) });
  },
};

test.each(['America/New_York', 'America/Santiago', 'Pacific/Auckland'])(
  'in %s, date changes, edits, plan saves and restarts lose no edit and miss or double no date',
  async (timeZone) => {
    setTimeZone(timeZone);
    const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
      const store = await openTestStore({ data: buildData({ cats: [cat] }) });
      const run = { store, todayIndex: 0, planGrams: 40, days: [createDay(0, 40)] };

      for (const nextStep of [...steps, { kind: 'restart' }]) await applyStep[nextStep.kind](run, nextStep);
      await jest.advanceTimersByTimeAsync(50);

      const records = listRecords(run.store.getState().days, CAT_ID, ALL_DATES);
      const days = records.map(({ date, entries, edited, weightKg }) => ({
        date,
        grams: entries[0].grams,
        edited,
        weightKg,
      }));
      expect(days).toEqual(run.days);
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  },
);
