import { mean, sum } from 'd3-array';

import { getDayKcal } from './calories';
import { countDaysBetween } from './dates';
import type { DatedWeight } from './days';
import { isOverTarget } from './dayStatus';
import type { NumberRange } from './limits';
import { roundToDecimals } from './numbers';
import { DAYS_PER_WEEK } from './ranges';
import type { DayRecord } from './schemas';

export const MIN_TREND_WEIGHT_COUNT = 3;
export const MIN_TREND_DAY_COUNT = 14;

/** The published rate of weight loss for a cat on a diet, in percent of body weight a week. */
export const WEEKLY_LOSS_PERCENT_RANGE: NumberRange = { min: 0.5, max: 2 };

export interface CalorieSummary {
  /** The rounded mean of the displayed day totals. Null when every day is a gap. */
  averageKcal: number | null;
  /** The days that have a total. */
  dayCount: number;
  /** The days that have a total and had a target. */
  targetDayCount: number;
  withinTargetDayCount: number;
}

export function summarizeCalories(records: DayRecord[]): CalorieSummary {
  const countedRecords = records.filter((record) => getDayKcal(record) !== null);
  const targetRecords = countedRecords.filter((record) => record.targetKcal !== null);
  const meanKcal = mean(countedRecords, getDayKcal);
  return {
    averageKcal: meanKcal === undefined ? null : Math.round(meanKcal),
    dayCount: countedRecords.length,
    targetDayCount: targetRecords.length,
    withinTargetDayCount: targetRecords.filter((record) => !isOverTarget(record)).length,
  };
}

export interface WeightSummary {
  first: DatedWeight;
  latest: DatedWeight;
  weightCount: number;
  /** Percent of body weight a week, to one decimal; negative for a loss. Null without enough weights. */
  weeklyTrendPercent: number | null;
}

/** The least-squares slope of weight over time, relative to the mean of `weights`. */
function fitWeeklyTrendPercent(weights: DatedWeight[], first: DatedWeight): number {
  const samples = weights.map(({ date, weightKg }) => ({ day: countDaysBetween(first.date, date), weightKg }));
  const meanDay = sum(samples, ({ day }) => day) / samples.length;
  const meanKg = sum(samples, ({ weightKg }) => weightKg) / samples.length;
  const kgPerDay =
    sum(samples, ({ day, weightKg }) => (day - meanDay) * (weightKg - meanKg)) /
    sum(samples, ({ day }) => (day - meanDay) ** 2);
  return roundToDecimals((kgPerDay * DAYS_PER_WEEK * 100) / meanKg, 1);
}

/** `records` are in date order. A weight counts also on a day that is not tracked. Null without any weight. */
export function summarizeWeights(records: DayRecord[]): WeightSummary | null {
  const weights = records.flatMap(({ date, weightKg }) => (weightKg === null ? [] : [{ date, weightKg }]));
  const first = weights[0];
  const latest = weights.at(-1);
  if (!first || !latest) return null;
  const hasTrend =
    weights.length >= MIN_TREND_WEIGHT_COUNT && countDaysBetween(first.date, latest.date) >= MIN_TREND_DAY_COUNT;
  const weeklyTrendPercent = hasTrend ? fitWeeklyTrendPercent(weights, first) : null;
  return { first, latest, weightCount: weights.length, weeklyTrendPercent };
}

export function isRapidLoss({ weeklyTrendPercent }: WeightSummary): boolean {
  return weeklyTrendPercent !== null && -weeklyTrendPercent > WEEKLY_LOSS_PERCENT_RANGE.max;
}
