import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatisticRow } from '../../components/history/StatisticRow';
import {
  describeRapidLoss,
  describeTrend,
  listCalorieStatistics,
  listWeightStatistics,
} from '../../components/history/statisticTexts';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { Metric } from '../../domain/chartSeries';
import type { Cat, DayRecord } from '../../domain/schemas';
import { isRapidLoss, summarizeCalories, summarizeWeights } from '../../domain/statistics';
import { useLocalizer } from '../../i18n/LocaleProvider';

function getTrendIcon(weeklyTrendPercent: number): IconName {
  if (weeklyTrendPercent === 0) return 'arrow-forward';
  return weeklyTrendPercent > 0 ? 'trending-up' : 'trending-down';
}

interface StatisticsCardProps {
  cat: Cat;
  metric: Metric;
  /** The figures come from these daily records, also when the chart plots weekly averages. */
  records: DayRecord[];
}

export function StatisticsCard({ cat, metric, records }: StatisticsCardProps): ReactNode {
  const localizer = useLocalizer();
  if (metric === 'calories') {
    return (
      <Card>
        <StatisticRow statistics={listCalorieStatistics(summarizeCalories(records), localizer)} />
      </Card>
    );
  }

  const summary = summarizeWeights(records);
  if (!summary) return null;
  const trend = describeTrend(summary, localizer);
  return (
    <Card>
      <StatisticRow statistics={listWeightStatistics(summary, cat.targetWeightKg, localizer)} />
      {summary.weeklyTrendPercent === null ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {trend}
        </AppText>
      ) : (
        <Notice icon={getTrendIcon(summary.weeklyTrendPercent)} message={trend} />
      )}
      {isRapidLoss(summary) && (
        <Notice icon="medkit-outline" tone="warning" message={describeRapidLoss('trend', localizer)} />
      )}
    </Card>
  );
}
