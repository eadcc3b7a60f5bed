import { groups, sum } from 'd3-array';

import { getDayKcal } from './calories';
import { countDaysBetween, shiftDate, type DateKey, type DateRange } from './dates';
import { countRangeDays, DAYS_PER_WEEK } from './ranges';
import type { Cat, DayRecord } from './schemas';

/** A longer range is plotted as weekly averages. */
const MAX_DAILY_RANGE_DAY_COUNT = 180;

export const METRICS = ['weight', 'calories'] as const;
export type Metric = (typeof METRICS)[number];

/** A value in kg or kcal that holds for one day or several. */
export interface PeriodValue {
  period: DateRange;
  value: number;
}

export interface SeriesPoint extends PeriodValue {
  /** The latest date of `period` that has a value. */
  latestDate: DateKey;
}

export interface ChartSeries {
  metric: Metric;
  range: DateRange;
  resolution: 'daily' | 'weekly';
  /** In date order. A period without a value has no point. */
  points: SeriesPoint[];
  targetSteps: PeriodValue[];
}

/** Averages the values in buckets of `bucketDayCount` days, which are counted back from the end of `range`. */
function listPoints(metric: Metric, records: DayRecord[], range: DateRange, bucketDayCount: number): SeriesPoint[] {
  const samples = records.flatMap((record) => {
    const value = metric === 'weight' ? record.weightKg : getDayKcal(record);
    return value === null ? [] : [{ age: countDaysBetween(record.date, range.lastDate), value }];
  });
  const maxAge = countRangeDays(range) - 1;
  const getDate = (age: number): DateKey => shiftDate(range.lastDate, -Math.min(age, maxAge));

  return groups(samples, ({ age }) => age - (age % bucketDayCount)).map(([bucketAge, bucketSamples]) => {
    const average = sum(bucketSamples, ({ value }) => value) / bucketSamples.length;
    return {
      period: { firstDate: getDate(bucketAge + bucketDayCount - 1), lastDate: getDate(bucketAge) },
      latestDate: getDate(Math.min(...bucketSamples.map(({ age }) => age))),
      value: metric === 'weight' ? average : Math.round(average),
    };
  });
}

/** Each target holds until a record has another. The first and last also cover the ends of `range` without records. */
function listCalorieTargetSteps(records: DayRecord[], range: DateRange): PeriodValue[] {
  const changes = records
    .filter((record) => record.targetKcal !== null || record.entries.length > 0)
    .filter((record, index, candidates) => record.targetKcal !== candidates[index - 1]?.targetKcal);
  return changes.flatMap(({ date, targetKcal }, index) => {
    const nextChange = changes[index + 1];
    const firstDate = index === 0 ? range.firstDate : date;
    const lastDate = nextChange ? shiftDate(nextChange.date, -1) : range.lastDate;
    return targetKcal === null ? [] : [{ period: { firstDate, lastDate }, value: targetKcal }];
  });
}

/** `records` are those of `range`, in date order. */
export function createChartSeries(metric: Metric, cat: Cat, records: DayRecord[], range: DateRange): ChartSeries {
  const isWeekly = countRangeDays(range) > MAX_DAILY_RANGE_DAY_COUNT;
  const weightTargetSteps = cat.targetWeightKg === null ? [] : [{ period: range, value: cat.targetWeightKg }];
  return {
    metric,
    range,
    resolution: isWeekly ? 'weekly' : 'daily',
    points: listPoints(metric, records, range, isWeekly ? DAYS_PER_WEEK : 1),
    targetSteps: metric === 'weight' ? weightTargetSteps : listCalorieTargetSteps(records, range),
  };
}
