import type { DayRecord, MealEntry } from './schemas';

export type EnergyPortion = Pick<MealEntry, 'grams' | 'kcalPer100gSnapshot'>;

/** Snapshots have one decimal, so thousandths of a kcal are integers and their sum has no rounding error. */
export function sumMilliKcal(portions: EnergyPortion[]): number {
  return portions.reduce((sum, portion) => sum + portion.grams * Math.round(portion.kcalPer100gSnapshot * 10), 0);
}

/** The exact sum, rounded once to the integer that is displayed. */
export function sumKcal(portions: EnergyPortion[]): number {
  return Math.round(sumMilliKcal(portions) / 1000);
}

export function sumGrams(portions: EnergyPortion[]): number {
  return portions.reduce((sum, portion) => sum + portion.grams, 0);
}

/** The entries that totals, averages and community counts include. */
export function getCountedEntries(record: DayRecord): MealEntry[] {
  return record.untracked ? [] : record.entries;
}

/** Null is a gap: the day is not tracked or has no entries. Entries that are all 0 g give a real 0. */
export function getDayKcal(record: DayRecord): number | null {
  const entries = getCountedEntries(record);
  return entries.length === 0 ? null : sumKcal(entries);
}

/** `kcal` is the rounded total, so 150.4 against 150 is not over. Returns 0 without a target. */
export function getKcalOverTarget(kcal: number, targetKcal: number | null): number {
  return targetKcal === null ? 0 : Math.max(kcal - targetKcal, 0);
}

export function getKcalUnderTarget(kcal: number, targetKcal: number): number {
  return Math.max(targetKcal - kcal, 0);
}

export function getTargetProgress(kcal: number, targetKcal: number): number {
  return Math.min(kcal / targetKcal, 1);
}
