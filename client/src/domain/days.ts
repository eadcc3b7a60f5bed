import { ALL_DATES, isDateInRange, toYearMonth, type DateKey, type DateRange, type YearMonth } from './dates';
import { createEmptyRecord } from './dayRecord';
import type { DayRecord, Days } from './schemas';

export interface DatedWeight {
  date: DateKey;
  weightKg: number;
}

export function getMonthKey(catId: string, date: DateKey): string {
  return `${catId}:${toYearMonth(date)}`;
}

export function parseMonthKey(monthKey: string): { catId: string; month: YearMonth } {
  const [catId = '', month = ''] = monthKey.split(':');
  return { catId, month };
}

export function findRecord(days: Days, catId: string, date: DateKey): DayRecord | undefined {
  return days[getMonthKey(catId, date)]?.[date];
}

function listMonthKeys(days: Days, catId: string, range: DateRange): string[] {
  const firstKey = getMonthKey(catId, range.firstDate);
  const lastKey = getMonthKey(catId, range.lastDate);
  return Object.keys(days)
    .filter((monthKey) => monthKey >= firstKey && monthKey <= lastKey)
    .sort();
}

function listMonthRecords(days: Days, monthKey: string): DayRecord[] {
  return Object.values(days[monthKey] ?? {}).sort((left, right) => (left.date < right.date ? -1 : 1));
}

/** Returns the cat's records in date order, reading only the months in `range`. */
export function listRecords(days: Days, catId: string, range: DateRange): DayRecord[] {
  return listMonthKeys(days, catId, range)
    .flatMap((monthKey) => listMonthRecords(days, monthKey))
    .filter((record) => isDateInRange(record.date, range));
}

/** Returns every cat's records in no particular order. The cost grows with the history. */
export function listAllRecords(days: Days): DayRecord[] {
  return Object.values(days).flatMap((month) => Object.values(month));
}

/** Searches backwards from `beforeDate`, and stops at the first month that has a match. */
function findPreviousRecord(
  days: Days,
  catId: string,
  beforeDate: DateKey,
  isMatch: (record: DayRecord) => boolean = () => true,
): DayRecord | undefined {
  for (const monthKey of listMonthKeys(days, catId, { ...ALL_DATES, lastDate: beforeDate }).reverse()) {
    const match = listMonthRecords(days, monthKey).findLast((record) => record.date < beforeDate && isMatch(record));
    if (match) return match;
  }
  return undefined;
}

export function findPreviousWeight(days: Days, catId: string, beforeDate: DateKey): DatedWeight | null {
  const record = findPreviousRecord(days, catId, beforeDate, ({ weightKg }) => weightKg !== null);
  return record?.weightKg ? { date: record.date, weightKg: record.weightKg } : null;
}

/**
 * A date without a stored record gives an empty one. It inherits the previous record's target, which is the
 * target that held then, because every change of target is stored in that day's record.
 */
export function getRecordOrEmpty(days: Days, catId: string, date: DateKey): DayRecord {
  return (
    findRecord(days, catId, date) ??
    createEmptyRecord(catId, date, findPreviousRecord(days, catId, date)?.targetKcal ?? null)
  );
}

/** Returns `days` with `records` inserted or replaced. Unchanged months keep their identity, so they are not rewritten. */
export function putRecords(days: Days, records: DayRecord[]): Days {
  const changedMonths: Days = {};
  for (const record of records) {
    const monthKey = getMonthKey(record.catId, record.date);
    if (days[monthKey]?.[record.date] === record) continue;
    const month = changedMonths[monthKey] ?? { ...days[monthKey] };
    month[record.date] = record;
    changedMonths[monthKey] = month;
  }
  return Object.keys(changedMonths).length === 0 ? days : { ...days, ...changedMonths };
}

export function removeRecords(days: Days, records: DayRecord[]): Days {
  const remainingDays = { ...days };
  for (const record of records) {
    const monthKey = getMonthKey(record.catId, record.date);
    const month = { ...remainingDays[monthKey] };
    delete month[record.date];
    remainingDays[monthKey] = month;
  }
  return remainingDays;
}

export function filterDaysByCat(days: Days, isKept: (catId: string) => boolean): Days {
  return Object.fromEntries(Object.entries(days).filter(([monthKey]) => isKept(parseMonthKey(monthKey).catId)));
}
