import { getDayKcal, getKcalOverTarget } from './calories';
import type { DateRange } from './dates';
import { countRangeDays } from './ranges';
import type { DayRecord } from './schemas';

export const DAY_STATUSES = ['fromPlan', 'edited', 'untracked', 'empty'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

/** A record that holds only a weight is empty, like a date without a record. */
export function getDayStatus(record: DayRecord): DayStatus {
  if (record.untracked) return 'untracked';
  if (record.edited) return 'edited';
  return record.entries.length > 0 ? 'fromPlan' : 'empty';
}

/** Compares the day with its own target, which a later change of the cat's target leaves as it was. */
export function isOverTarget(record: DayRecord): boolean {
  return getKcalOverTarget(getDayKcal(record) ?? 0, record.targetKcal) > 0;
}

/** `records` are those of `range`. The counts add up to the number of days in `range`. */
export function countDayStatuses(records: DayRecord[], range: DateRange): Record<DayStatus, number> {
  const counts = { fromPlan: 0, edited: 0, untracked: 0, empty: countRangeDays(range) - records.length };
  for (const record of records) counts[getDayStatus(record)] += 1;
  return counts;
}
