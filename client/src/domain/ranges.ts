import { countDaysBetween, shiftDate, type DateKey, type DateRange } from './dates';

export const DAYS_PER_WEEK = 7;

export const RANGE_PRESETS = ['week', 'month', 'quarter', 'year'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export const PRESET_DAY_COUNTS: Record<RangePreset, number> = { week: 7, month: 30, quarter: 90, year: 365 };

export function getPresetRange(preset: RangePreset, today: DateKey): DateRange {
  return { firstDate: shiftDate(today, 1 - PRESET_DAY_COUNTS[preset]), lastDate: today };
}

export function countRangeDays({ firstDate, lastDate }: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

export function findRangePreset(range: DateRange, today: DateKey): RangePreset | undefined {
  return RANGE_PRESETS.find(
    (preset) => range.lastDate === today && countRangeDays(range) === PRESET_DAY_COUNTS[preset],
  );
}
