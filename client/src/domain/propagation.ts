import type { DateKey, DateRange } from './dates';
import { patchEntries, setTargetKcal, setUntracked } from './dayRecord';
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

function listTodayAndFutureRecords(days: Days, catId: string, scope: ChangeScope): DayRecord[] {
  const todayRecord = findRecord(days, catId, scope.today);
  const futureRecords = listFutureRecords(days, catId, scope);
  return todayRecord ? [todayRecord, ...futureRecords] : futureRecords;
}

function listPlanFollowingRecords(days: Days, cat: Cat, scope: ChangeScope): DayRecord[] {
  return listTodayAndFutureRecords(days, cat.id, scope).filter(
    (record) => !record.edited && !isPausedOn(cat, record.date),
  );
}

export function applyPlan(days: Days, cat: Cat, entries: MealEntry[], scope: ChangeScope): Days {
  const records = listPlanFollowingRecords(days, cat, scope).map((record) => ({ ...record, entries }));
  return putRecords(days, records);
}

export function applyTarget(days: Days, cat: Cat, scope: ChangeScope): Days {
  const records = listTodayAndFutureRecords(days, cat.id, scope).map((record) => setTargetKcal(record, cat.targetKcal));
  return putRecords(days, records);
}

/** Withdraws what auto-fill recorded after today. A record that has a weight keeps it. */
export function applyPause(days: Days, catId: string, scope: ChangeScope): Days {
  const futureRecords = listFutureRecords(days, catId, scope);
  const weightRecords = futureRecords
    .filter((record) => record.weightKg !== null)
    .map((record) => ({ ...record, entries: [] }));
  return putRecords(removeRecords(days, futureRecords), weightRecords);
}

/** Auto-fill skips existing records, so those that hold only a weight from the pause get the plan here. */
export function applyResume(days: Days, cat: Cat, entries: MealEntry[], today: DateKey): Days {
  const records = listPlanFollowingRecords(days, cat, { today, includesDistantRecords: false })
    .filter((record) => record.entries.length === 0)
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
