import { shiftDate, TIME_ZONE_SPAN_DAYS, type DateKey, type DateRange } from './dates';
import { createEmptyRecord, patchEntries, setTargetKcal, setUntracked } from './dayRecord';
import { findRecord, listAllRecords, listRecords, putRecords, removeRecords } from './days';
import { listFutureRecords, type ChangeScope } from './futureRecords';
import { isPausedOn } from './pauses';
import type { Cat, DayRecord, Days, Food, MealEntry } from './schemas';

// How a change to a plan, cat or food affects the day records that already exist.

/** Which recorded days take a food's corrected calories. */
export type CorrectionExtent = 'none' | 'today' | 'allDays';

export interface KcalCorrection {
  /** The food as it was before the correction. */
  food: Food;
  kcalPer100g: number;
  extent: CorrectionExtent;
}

export function applyPlan(days: Days, cat: Cat, entries: MealEntry[], scope: ChangeScope): Days {
  const records = [findRecord(days, cat.id, scope.today), ...listFutureRecords(days, cat.id, scope)]
    .filter((record) => record !== undefined)
    .filter((record) => !record.edited && !isPausedOn(cat, record.date))
    .map((record) => ({ ...record, entries }));
  return putRecords(days, records);
}

/** A paused cat has no record for today. It gets one without meals, so that the date of the change is kept. */
export function applyTarget(days: Days, cat: Cat, scope: ChangeScope): Days {
  const todayRecord = findRecord(days, cat.id, scope.today) ?? createEmptyRecord(cat.id, scope.today, cat.targetKcal);
  const records = [todayRecord, ...listFutureRecords(days, cat.id, scope)];
  return putRecords(
    days,
    records.map((record) => setTargetKcal(record, cat.targetKcal)),
  );
}

/** Withdraws what auto-fill recorded after today. A record that has a weight keeps it. */
export function applyPause(days: Days, catId: string, scope: ChangeScope): Days {
  const futureRecords = listFutureRecords(days, catId, scope);
  const weightRecords = futureRecords
    .filter((record) => record.weightKg !== null)
    .map((record) => ({ ...record, entries: [] }));
  return putRecords(removeRecords(days, futureRecords), weightRecords);
}

/** Auto-fill skips existing records, so those that got only a weight or a memo during the pause get the plan here. */
export function applyResume(days: Days, pausedCat: Cat, entries: MealEntry[], today: DateKey): Days {
  const records = listRecords(days, pausedCat.id, { firstDate: today, lastDate: shiftDate(today, TIME_ZONE_SPAN_DAYS) })
    .filter((record) => isPausedOn(pausedCat, record.date) && record.entries.length === 0)
    .map((record) => ({ ...record, entries }));
  return putRecords(days, records);
}

export function applyUntracked(days: Days, catId: string, range: DateRange, untracked: boolean): Days {
  const records = listRecords(days, catId, range).map((record) => setUntracked(record, untracked));
  return putRecords(days, records);
}

function hasCurrentSnapshot(entry: MealEntry, food: Food): boolean {
  return entry.foodId === food.id && entry.kcalPer100gSnapshot === food.kcalPer100g;
}

/** The records up to `today` that have an entry of `food` at its current calories. */
export function listCorrectableRecords(days: Days, food: Food, today: DateKey): DayRecord[] {
  return listAllRecords(days).filter(
    (record) => record.date <= today && record.entries.some((entry) => hasCurrentSnapshot(entry, food)),
  );
}

export function applyKcalCorrection(
  days: Days,
  catIds: string[],
  { food, kcalPer100g, extent }: KcalCorrection,
  scope: ChangeScope,
): Days {
  const patch = { kcalPer100gSnapshot: kcalPer100g };
  const recordedDays = (extent === 'none' ? [] : listCorrectableRecords(days, food, scope.today))
    .filter((record) => extent === 'allDays' || record.date === scope.today)
    .map((record) => patchEntries(record, (entry) => hasCurrentSnapshot(entry, food), patch));
  const futureDays = catIds
    .flatMap((catId) => listFutureRecords(days, catId, scope))
    .map((record) => patchEntries(record, (entry) => entry.foodId === food.id, patch));
  return putRecords(days, [...recordedDays, ...futureDays]);
}

/** Entries are untagged and never merged, so past totals stay as they were. */
export function untagEntries(days: Days, isRemovedTag: (tagId: string) => boolean): Days {
  const records = listAllRecords(days).map((record) =>
    patchEntries(record, ({ tagId }) => tagId !== null && isRemovedTag(tagId), { tagId: null }),
  );
  return putRecords(days, records);
}
