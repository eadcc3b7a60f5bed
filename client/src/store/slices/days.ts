import { createSlice, freeze, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import type { DateKey, DateRange } from '../../domain/dates';
import * as dayRecord from '../../domain/dayRecord';
import { filterDaysByCat, getRecordOrEmpty, putRecords } from '../../domain/days';
import type { ChangeScope } from '../../domain/futureRecords';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import * as propagation from '../../domain/propagation';
import type { Cat, DayRecord, Days, MealEntry, Portion } from '../../domain/schemas';
import { catDeleted, catPaused, catResumed, daysFilled, planSaved, tagDeleted } from '../actions';

/** Identifies a day record, which is created by the first change if it does not exist. */
export interface CatDay {
  cat: Cat;
  date: DateKey;
}

type DaysReducer<Payload> = (days: Draft<Days>, action: PayloadAction<Payload>) => Days;

/** `reduce` gets the plain state and its result is frozen, so that Immer does not visit every month. */
function createDaysReducer<Payload>(reduce: (days: Days, payload: Payload) => Days): DaysReducer<Payload> {
  return (days, action) => freeze(reduce(original(days) as Days, action.payload));
}

function createRecordReducer<Payload>(
  reduce: (record: DayRecord, payload: Payload) => DayRecord,
): DaysReducer<CatDay & Payload> {
  return createDaysReducer((days, payload) => {
    const record = getRecordOrEmpty(days, payload.cat.id, payload.date);
    const nextRecord = reduce(record, payload);
    return nextRecord === record ? days : putRecords(days, [nextRecord]);
  });
}

export const daysSlice = createSlice({
  name: 'days',
  initialState: INITIAL_OWNER_DATA.days,
  reducers: {
    entryAdded: createRecordReducer<{ portion: Portion; kcalPer100g: number }>((record, { portion, kcalPer100g }) =>
      dayRecord.addEntry(record, portion, kcalPer100g),
    ),
    entryGramsSaved: createRecordReducer<{ entryId: number; grams: number }>((record, { entryId, grams }) =>
      dayRecord.setEntryGrams(record, entryId, grams),
    ),
    entryRemoved: createRecordReducer<{ entryId: number }>((record, { entryId }) =>
      dayRecord.removeEntry(record, entryId),
    ),
    entryRemovalUndone: createRecordReducer<{ previousRecord: DayRecord; entryId: number }>(
      (record, { previousRecord, entryId }) => dayRecord.restoreEntry(record, previousRecord, entryId),
    ),
    dayReset: createRecordReducer<{ entries: MealEntry[] }>((record, { entries }) =>
      dayRecord.resetToPlan(record, entries),
    ),
    weightSaved: createRecordReducer<{ weightKg: number | null }>((record, { weightKg }) =>
      dayRecord.setWeight(record, weightKg),
    ),
    memoSaved: createRecordReducer<{ text: string }>((record, { text }) => dayRecord.setMemo(record, text)),
    trackingChanged: createDaysReducer<{ catId: string; range: DateRange; untracked: boolean }>(
      (days, { catId, range, untracked }) => propagation.applyUntracked(days, catId, range, untracked),
    ),
    targetChanged: createDaysReducer<{ cat: Cat; scope: ChangeScope }>((days, { cat, scope }) =>
      propagation.applyTarget(days, cat, scope),
    ),
    kcalCorrected: createDaysReducer<{ catIds: string[]; correction: propagation.KcalCorrection; scope: ChangeScope }>(
      (days, { catIds, correction, scope }) => propagation.applyKcalCorrection(days, catIds, correction, scope),
    ),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        daysFilled,
        createDaysReducer((days, { records }) => putRecords(days, records)),
      )
      .addCase(
        planSaved,
        createDaysReducer((days, { cat, entries, scope }) => propagation.applyPlan(days, cat, entries, scope)),
      )
      .addCase(
        catPaused,
        createDaysReducer((days, { cat, scope }) => propagation.applyPause(days, cat.id, scope)),
      )
      .addCase(
        catResumed,
        createDaysReducer((days, { cat, entries, today }) => propagation.applyResume(days, cat, entries, today)),
      )
      .addCase(
        catDeleted,
        createDaysReducer((days, { catId }) => filterDaysByCat(days, (id) => id !== catId)),
      )
      .addCase(
        tagDeleted,
        createDaysReducer((days, { tagId }) => propagation.untagEntries(days, (id) => id === tagId)),
      ),
});

export const {
  entryAdded,
  entryGramsSaved,
  entryRemoved,
  entryRemovalUndone,
  dayReset,
  weightSaved,
  memoSaved,
  trackingChanged,
  targetChanged,
  kcalCorrected,
} = daysSlice.actions;
