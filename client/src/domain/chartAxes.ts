import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import type { ChartSeries } from './chartSeries';
import {
  countDaysBetween,
  isDateInRange,
  listDates,
  parseDateKey,
  toDateKey,
  type DateKey,
  type DateRange,
} from './dates';
import { countRangeDays, DAYS_PER_WEEK, PRESET_DAY_COUNTS } from './ranges';
import type { WeightUnit } from './schemas';
import { convertFromKg, convertToKg } from './weight';

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const VALUE_TICK_COUNT = 4;
const VALUE_PADDING_RATIO = 0.05;

/** Keeps a flat series readable, and a trivial difference from filling the plot. */
const MIN_VALUE_SPANS = { kg: 0.2, lb: 0.4, kcal: 80 };

/** Values are in kg or kcal. */
export interface ValueAxis {
  getY: (value: number) => number;
  ticks: { value: number; y: number }[];
}

/** Covers the points and the targets, with ticks that are round numbers in the displayed unit. */
export function createValueAxis(series: ChartSeries, weightUnit: WeightUnit, plot: PlotArea): ValueAxis {
  const isWeight = series.metric === 'weight';
  const toAxisUnit = (value: number): number => (isWeight ? convertFromKg(value, weightUnit) : value);
  const [min = 0, max = 0] = extent([...series.points, ...series.targetSteps], ({ value }) => toAxisUnit(value));
  const span = max - min;
  const padding = Math.max(span * VALUE_PADDING_RATIO, (MIN_VALUE_SPANS[isWeight ? weightUnit : 'kcal'] - span) / 2);
  const scale = scaleLinear([Math.max(min - padding, 0), max + padding], [plot.bottom, plot.top]).nice(
    VALUE_TICK_COUNT,
  );
  const ticks = scale.ticks(VALUE_TICK_COUNT).filter((tick) => tick > 0 || !isWeight);

  // Rounding reaches zero for a kitten far below its target, but a weight axis never starts there.
  const [start, end = max] = scale.domain();
  if (isWeight && start === 0) scale.domain([Math.min(min / 2, ...ticks), end]);

  return {
    getY: (value) => scale(toAxisUnit(value)),
    ticks: ticks.map((tick) => ({ value: isWeight ? convertToKg(tick, weightUnit) : tick, y: scale(tick) })),
  };
}

/** The room that a label of each date style needs. */
const DATE_LABEL_WIDTHS = { weekdayAbbreviated: 26, monthDay: 52, month: 36, monthYear: 104 };
type DateLabelStyle = keyof typeof DATE_LABEL_WIDTHS;

/** A longer range contains at least two first days of a month. */
const MAX_WEEK_TICK_DAY_COUNT = 62;

export interface DateAxis {
  /** Each day takes an equal share of the plot's width. */
  getBounds: (period: DateRange) => { left: number; center: number; right: number };
  ticks: { date: DateKey; style: DateLabelStyle; x: number }[];
}

/** Keeps the last date and every `step`th before it. */
function sampleDates(dates: DateKey[], step: number): DateKey[] {
  return dates.filter((_, index) => (dates.length - 1 - index) % step === 0);
}

function listTickCandidates(range: DateRange, dayWidth: number): { dates: DateKey[]; style: DateLabelStyle } {
  const dayCount = countRangeDays(range);
  if (dayWidth >= DATE_LABEL_WIDTHS.monthDay) return { dates: listDates(range), style: 'monthDay' };
  if (dayCount <= DAYS_PER_WEEK) return { dates: listDates(range), style: 'weekdayAbbreviated' };
  if (dayCount <= MAX_WEEK_TICK_DAY_COUNT) {
    return { dates: sampleDates(listDates(range), DAYS_PER_WEEK), style: 'monthDay' };
  }
  const dates = eachMonthOfInterval({ start: parseDateKey(range.firstDate), end: parseDateKey(range.lastDate) })
    .map(toDateKey)
    .filter((date) => isDateInRange(date, range));
  return { dates, style: dayCount <= PRESET_DAY_COUNTS.year ? 'month' : 'monthYear' };
}

/** A linear axis over the whole of `range`, with as many ticks as have room for their labels. */
export function createDateAxis(range: DateRange, plot: PlotArea): DateAxis {
  const scale = scaleLinear([0, countRangeDays(range)], [plot.left, plot.right]);
  const getBounds: DateAxis['getBounds'] = ({ firstDate, lastDate }) => {
    const left = scale(countDaysBetween(range.firstDate, firstDate));
    const right = scale(countDaysBetween(range.firstDate, lastDate) + 1);
    return { left, center: (left + right) / 2, right };
  };

  const { dates, style } = listTickCandidates(range, scale(1) - scale(0));
  const step = Math.ceil((dates.length * DATE_LABEL_WIDTHS[style]) / (plot.right - plot.left));
  return {
    getBounds,
    ticks: sampleDates(dates, step).map((date) => ({
      date,
      style,
      x: getBounds({ firstDate: date, lastDate: date }).center,
    })),
  };
}
