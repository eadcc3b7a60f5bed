import { differenceInMonths } from 'date-fns/differenceInMonths';

import { countDaysBetween, parseDateKey, type DateKey } from './dates';
import { MONTHS_PER_YEAR } from './months';
import { DAYS_PER_WEEK } from './ranges';

const MIN_MONTH_COUNT_FOR_MONTHS = 4;
const MIN_MONTH_COUNT_FOR_YEARS = 24;

/** Completed weeks for a young kitten, then completed months, then completed years. */
export function getAge(birthDate: DateKey, today: DateKey): { unit: 'weeks' | 'months' | 'years'; count: number } {
  const monthCount = differenceInMonths(parseDateKey(today), parseDateKey(birthDate));
  if (monthCount >= MIN_MONTH_COUNT_FOR_YEARS)
    return { unit: 'years', count: Math.floor(monthCount / MONTHS_PER_YEAR) };
  if (monthCount >= MIN_MONTH_COUNT_FOR_MONTHS) return { unit: 'months', count: monthCount };
  return { unit: 'weeks', count: Math.max(Math.floor(countDaysBetween(birthDate, today) / DAYS_PER_WEEK), 0) };
}
