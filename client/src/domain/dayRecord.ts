import type { DateKey } from './dates';
import { hasSameFoodAndTag } from './plan';
import type { DayRecord, MealEntry, Portion } from './schemas';

// A change that has no effect returns the `record` argument itself, so that it is not stored. A reset is always stored.

export function createEmptyRecord(catId: string, date: DateKey, targetKcal: number | null): DayRecord {
  return { catId, date, edited: false, untracked: false, memo: null, weightKg: null, targetKcal, entries: [] };
}

function getNextEntryId(record: DayRecord): number {
  return Math.max(0, ...record.entries.map((entry) => entry.id)) + 1;
}

function setEntries(record: DayRecord, entries: MealEntry[]): DayRecord {
  return { ...record, entries, edited: true };
}

export function addEntry(record: DayRecord, { foodId, tagId, grams }: Portion, kcalPer100g: number): DayRecord {
  const id = getNextEntryId(record);
  const entry = { id, foodId, tagId, grams, kcalPer100gSnapshot: kcalPer100g, originalGrams: grams, fromPlan: false };
  return setEntries(record, [...record.entries, entry]);
}

export function setEntryGrams(record: DayRecord, entryId: number, grams: number): DayRecord {
  if (!record.entries.some((entry) => entry.id === entryId && entry.grams !== grams)) return record;
  return setEntries(
    record,
    record.entries.map((entry) => (entry.id === entryId ? { ...entry, grams } : entry)),
  );
}

export function removeEntry(record: DayRecord, entryId: number): DayRecord {
  const entries = record.entries.filter((entry) => entry.id !== entryId);
  return entries.length === record.entries.length ? record : setEntries(record, entries);
}

export function areEntriesEqual(left: MealEntry[], right: MealEntry[]): boolean {
  return (
    left.length === right.length &&
    left.every((entry, index) => {
      const other = right[index];
      return (
        other !== undefined &&
        hasSameFoodAndTag(entry, other) &&
        entry.grams === other.grams &&
        entry.kcalPer100gSnapshot === other.kcalPer100gSnapshot
      );
    })
  );
}

function countPlanEntries(record: DayRecord, { foodId }: Portion): number {
  return record.entries.filter((entry) => entry.fromPlan && entry.foodId === foodId).length;
}

/** Reverses `removeEntry(previousRecord, entryId)` and keeps any change made to `record` since. */
export function restoreEntry(record: DayRecord, previousRecord: DayRecord, entryId: number): DayRecord {
  const index = previousRecord.entries.findIndex((entry) => entry.id === entryId);
  const removedEntry = previousRecord.entries[index];
  if (!removedEntry) return record;
  // After a reset to the plan the food is already back, and restoring it would count it twice.
  const isMissing = countPlanEntries(record, removedEntry) < countPlanEntries(previousRecord, removedEntry);
  if (removedEntry.fromPlan && !isMissing) return record;

  const id = record.entries.some((entry) => entry.id === entryId) ? getNextEntryId(record) : entryId;
  const entries = [...record.entries.slice(0, index), { ...removedEntry, id }, ...record.entries.slice(index)];
  const isUnchanged = areEntriesEqual(entries, previousRecord.entries) && record.memo === previousRecord.memo;
  return { ...record, entries, edited: previousRecord.edited || !isUnchanged };
}

/** After a reset the day follows plan changes again, unless a memo marks it as edited. */
export function resetToPlan(record: DayRecord, planEntries: MealEntry[]): DayRecord {
  return { ...record, entries: planEntries, edited: record.memo !== null };
}

export function setWeight(record: DayRecord, weightKg: number | null): DayRecord {
  return weightKg === record.weightKg ? record : { ...record, weightKg };
}

export function setMemo(record: DayRecord, text: string): DayRecord {
  const memo = text.trim() || null;
  return memo === record.memo ? record : { ...record, memo, edited: true };
}

export function setUntracked(record: DayRecord, untracked: boolean): DayRecord {
  return untracked === record.untracked ? record : { ...record, untracked };
}

export function setTargetKcal(record: DayRecord, targetKcal: number | null): DayRecord {
  return targetKcal === record.targetKcal ? record : { ...record, targetKcal };
}

/** Changes matching entries on the owner's behalf, which does not mark the day as edited. */
export function patchEntries(
  record: DayRecord,
  isMatch: (entry: MealEntry) => boolean,
  patch: Partial<MealEntry>,
): DayRecord {
  if (!record.entries.some(isMatch)) return record;
  return { ...record, entries: record.entries.map((entry) => (isMatch(entry) ? { ...entry, ...patch } : entry)) };
}
