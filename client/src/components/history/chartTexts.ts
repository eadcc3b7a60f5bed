import { extent } from 'd3-array';

import type { AxisFormat } from '../../domain/chartGeometry';
import type { ChartSeries, Metric, SeriesPoint } from '../../domain/chartSeries';
import { isSameYear, type DateRange } from '../../domain/dates';
import type { Localizer } from '../../i18n/localizer';

export function formatDateRange({ firstDate, lastDate }: DateRange, { t, formatDate }: Localizer): string {
  if (firstDate === lastDate) return formatDate(lastDate, 'medium');
  return t('ranges.dates', {
    firstDate: formatDate(firstDate, isSameYear(firstDate, lastDate) ? 'monthDay' : 'medium'),
    lastDate: formatDate(lastDate, 'medium'),
  });
}

function formatValue(metric: Metric, value: number, { formatKcal, formatWeight }: Localizer): string {
  return metric === 'weight' ? formatWeight(value) : formatKcal(value);
}

export function createAxisFormat(metric: Metric, localizer: Localizer): AxisFormat {
  const { t, formatDate, formatNumber, formatWeightValue, weightUnit } = localizer;
  return {
    weightUnit,
    unitLabel: t(`units.${metric === 'weight' ? weightUnit : 'kcal'}`),
    formatValueTick: metric === 'weight' ? formatWeightValue : formatNumber,
    formatDateTick: ({ date, style }) => formatDate(date, style),
  };
}

/** The text alternative of a chart. */
export function describeChart({ metric, range, points }: ChartSeries, localizer: Localizer): string {
  const [min = 0, max = 0] = extent(points, ({ value }) => value);
  return localizer.t(`graphs.description.${metric}`, {
    dates: formatDateRange(range, localizer),
    min: formatValue(metric, min, localizer),
    max: formatValue(metric, max, localizer),
  });
}

export interface PointTexts {
  date: string;
  value: string;
}

export function describePoint(point: SeriesPoint, series: ChartSeries, localizer: Localizer): PointTexts {
  const isWeekly = series.resolution === 'weekly';
  return {
    date: isWeekly ? formatDateRange(point.period, localizer) : localizer.formatDate(point.latestDate, 'weekdayShort'),
    value: formatValue(series.metric, point.value, localizer),
  };
}

export function describeSeries({ metric, resolution }: ChartSeries, { t }: Localizer): string {
  return t(`graphs.series.${metric}.${resolution}`);
}

/** Null when the chart has no target line. */
export function describeTargetLine({ metric, targetSteps }: ChartSeries, localizer: Localizer): string | null {
  const latestStep = targetSteps.at(-1);
  if (!latestStep) return null;
  const value = formatValue(metric, latestStep.value, localizer);
  return localizer.t(targetSteps.length > 1 ? 'graphs.changedTarget' : 'graphs.target', { value });
}
