import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { StatisticRow } from '../../components/history/StatisticRow';
import { describeMealDays } from '../../components/history/statisticTexts';
import { Notice } from '../../components/Notice';
import type { DayRecord } from '../../domain/schemas';
import { summarizeCalories } from '../../domain/statistics';
import { useLocalizer } from '../../i18n/LocaleProvider';

/** How much the chosen range holds, so that the owner can widen it before sharing. */
export function ReportContents({ records }: { records: DayRecord[] }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  if (records.length === 0) return <Notice icon="information-circle-outline" message={t('vetReport.noRecords')} />;

  const weightCount = records.filter(({ weightKg }) => weightKg !== null).length;
  const memoCount = records.filter(({ memo }) => memo !== null).length;
  const statistics = [
    describeMealDays(summarizeCalories(records), localizer),
    { value: formatNumber(weightCount), caption: t('statistics.weights', { count: weightCount }) },
    { value: formatNumber(memoCount), caption: t('statistics.memos', { count: memoCount }) },
  ];
  return (
    <Card>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
