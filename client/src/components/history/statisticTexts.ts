import { countDaysBetween } from '../../domain/dates';
import {
  MIN_TREND_DAY_COUNT,
  MIN_TREND_WEIGHT_COUNT,
  WEEKLY_LOSS_PERCENT_RANGE,
  type CalorieSummary,
  type WeightSummary,
} from '../../domain/statistics';
import { subtractDisplayedWeights } from '../../domain/weight';
import type { Localizer } from '../../i18n/localizer';

// Calendar, Graphs and the vet report word their figures here, so that they always agree.

/** An earlier date further back than this could be mistaken for a recent one, so it is shown with its year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

export interface Statistic {
  /** Null when the records give no figure. */
  value: string | null;
  caption: string;
}

export function describeMealDays({ dayCount }: CalorieSummary, { t, formatNumber }: Localizer): Statistic {
  return { value: formatNumber(dayCount), caption: t('statistics.mealDays', { count: dayCount }) };
}

export function listCalorieStatistics(summary: CalorieSummary, localizer: Localizer): Statistic[] {
  const { t, formatNumber } = localizer;
  const { averageKcal, targetDayCount, withinTargetDayCount } = summary;
  const withinTarget = {
    value: t('statistics.share', { part: formatNumber(withinTargetDayCount), total: formatNumber(targetDayCount) }),
    caption: t('statistics.withinTarget', { count: targetDayCount }),
  };
  return [
    { value: averageKcal === null ? null : formatNumber(averageKcal), caption: t('statistics.averageKcal') },
    targetDayCount > 0 ? withinTarget : describeMealDays(summary, localizer),
  ];
}

export function describeWeightChange(summary: WeightSummary | null, localizer: Localizer): Statistic {
  const { t, formatDate, formatWeight, weightUnit } = localizer;
  if (!summary || summary.weightCount === 1) return { value: null, caption: t('statistics.change') };
  const { first, latest } = summary;
  const changeKg = subtractDisplayedWeights(latest.weightKg, first.weightKg, weightUnit);
  const weight = formatWeight(Math.abs(changeKg));
  const dateStyle = countDaysBetween(first.date, latest.date) > MAX_DAY_COUNT_WITHOUT_YEAR ? 'medium' : 'monthDay';
  return {
    value: changeKg === 0 ? weight : t(changeKg > 0 ? 'statistics.gain' : 'statistics.loss', { weight }),
    caption: t('statistics.changeSince', { date: formatDate(first.date, dateStyle) }),
  };
}

function describeTargetDistance(weightKg: number, targetWeightKg: number, localizer: Localizer): Statistic {
  const { t, formatWeight, weightUnit } = localizer;
  const distanceKg = subtractDisplayedWeights(weightKg, targetWeightKg, weightUnit);
  const value = formatWeight(Math.abs(distanceKg));
  if (distanceKg === 0) return { value, caption: t('statistics.atTarget') };
  return { value, caption: t(distanceKg > 0 ? 'statistics.aboveTarget' : 'statistics.belowTarget') };
}

export function listWeightStatistics(
  summary: WeightSummary,
  targetWeightKg: number | null,
  localizer: Localizer,
): Statistic[] {
  const { t, formatDate, formatWeight } = localizer;
  const { date, weightKg } = summary.latest;
  return [
    { value: formatWeight(weightKg), caption: t('statistics.latest', { date: formatDate(date, 'monthDay') }) },
    describeWeightChange(summary, localizer),
    ...(targetWeightKg === null ? [] : [describeTargetDistance(weightKg, targetWeightKg, localizer)]),
  ];
}

export function describeTrend({ weeklyTrendPercent }: WeightSummary, { t, formatNumber }: Localizer): string {
  if (weeklyTrendPercent === null) {
    return t('trend.unavailable', { weightCount: MIN_TREND_WEIGHT_COUNT, dayCount: MIN_TREND_DAY_COUNT });
  }
  if (weeklyTrendPercent === 0) return t('trend.steady');
  const percent = formatNumber(Math.abs(weeklyTrendPercent));
  return t(weeklyTrendPercent > 0 ? 'trend.gaining' : 'trend.losing', { percent });
}

/** The screen's wording addresses the owner, and the report's the vet. */
export function describeRapidLoss(keyGroup: 'trend' | 'reportDocument', { t, formatNumber }: Localizer): string {
  const { min, max } = WEEKLY_LOSS_PERCENT_RANGE;
  return t(`${keyGroup}.rapidLoss`, { min: formatNumber(min), max: formatNumber(max) });
}
