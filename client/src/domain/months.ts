import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import {
  listDates,
  parseDateKey,
  shiftDate,
  toDateKey,
  toYearMonth,
  type DateKey,
  type DateRange,
  type YearMonth,
} from './dates';
import { DAYS_PER_WEEK } from './ranges';

export const MONTHS_PER_YEAR = 12;

export function getFirstDate(month: YearMonth): DateKey {
  return `${month}-01`;
}

export function getYear(month: YearMonth): number {
  return Number(month.slice(0, 4));
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function getMonthRange(month: YearMonth): DateRange {
  const firstDate = getFirstDate(month);
  return { firstDate, lastDate: toDateKey(lastDayOfMonth(parseDateKey(firstDate))) };
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  return toYearMonth(toDateKey(addMonths(parseDateKey(getFirstDate(month)), monthCount)));
}

export function listMonthsOfYear(year: number): YearMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(`${year}-01`, index));
}

/** The whole weeks that cover `month`, including dates of its neighbors. `firstWeekday` is 1 for Sunday. */
export function listMonthWeeks(month: YearMonth, firstWeekday: number): DateKey[][] {
  const { firstDate, lastDate } = getMonthRange(month);
  const leadingDayCount = (parseDateKey(firstDate).getDay() + 1 - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: DateKey[][] = [];
  for (let date = shiftDate(firstDate, -leadingDayCount); date <= lastDate; date = shiftDate(date, DAYS_PER_WEEK)) {
    weeks.push(listDates({ firstDate: date, lastDate: shiftDate(date, DAYS_PER_WEEK - 1) }));
  }
  return weeks;
}
