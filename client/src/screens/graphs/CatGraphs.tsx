import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { RangeChips } from '../../components/history/RangeChips';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createChartSeries, METRICS, type Metric } from '../../domain/chartSeries';
import type { DateKey } from '../../domain/dates';
import { getPresetRange, type RangePreset } from '../../domain/ranges';
import type { Cat } from '../../domain/schemas';
import { useRecordsUntilToday } from '../../hooks/useRecordsUntilToday';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { Chart } from './Chart';
import { EmptyChart } from './EmptyChart';
import { StatisticsCard } from './StatisticsCard';

export function CatGraphs({ cat }: { cat: Cat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [metric, setMetric] = useState<Metric>('weight');
  const [preset, setPreset] = useState<RangePreset>('month');
  const range = useMemo(() => getPresetRange(preset, today), [preset, today]);
  const records = useRecordsUntilToday(cat.id, range);
  const series = useMemo(() => createChartSeries(metric, cat, records, range), [metric, cat, records, range]);
  const hasPoints = series.points.length > 0;

  function openDay(date: DateKey): void {
    navigation.navigate('DayDetail', { catId: cat.id, date });
  }

  return (
    <>
      <SegmentedControl
        label={t('graphs.metric')}
        options={METRICS.map((value) => ({ value, label: t(`graphs.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <Card>
        <RangeChips value={preset} onChange={setPreset} />
        {hasPoints ? (
          <Chart series={series} selectionKey={`${cat.id}:${metric}:${preset}`} onOpenDay={openDay} />
        ) : (
          <EmptyChart cat={cat} series={series} onOpenToday={() => openDay(today)} />
        )}
      </Card>
      {hasPoints && <StatisticsCard cat={cat} metric={metric} records={records} />}
    </>
  );
}
