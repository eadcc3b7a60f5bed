import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A local calendar date as YYYY-MM-DD. String comparison orders these chronologically. */
export type DateKey = string;

/** A local calendar month as YYYY-MM. */
export type YearMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: DateKey;
  lastDate: DateKey;
}

export const ALL_DATES: DateRange = { firstDate: '0000-01-01', lastDate: '9999-12-31' };

/** How far travel can move the local date back: time zones are at most 26 hours apart. */
export const TIME_ZONE_SPAN_DAYS = 2;

export function toDateKey(instant: Date): DateKey {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local noon, which exists on every date; daylight saving time skips midnight in some zones. */
export function parseDateKey(date: DateKey): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function toYearMonth(date: DateKey): YearMonth {
  return date.slice(0, 7);
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return differenceInCalendarDays(parseDateKey(endDate), parseDateKey(startDate));
}

export function listDates({ firstDate, lastDate }: DateRange): DateKey[] {
  const firstNoon = parseDateKey(firstDate);
  const dateCount = Math.max(countDaysBetween(firstDate, lastDate) + 1, 0);
  return Array.from({ length: dateCount }, (_, index) => toDateKey(addDays(firstNoon, index)));
}

export function isDateInRange(date: DateKey, range: DateRange): boolean {
  return date >= range.firstDate && date <= range.lastDate;
}

export function isSameYear(left: DateKey, right: DateKey): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}
