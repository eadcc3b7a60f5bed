import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import type { ChartSeries } from '../../domain/chartSeries';
import { findPreviousWeight } from '../../domain/days';
import type { Cat } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectDays } from '../../store/selectors';

interface EmptyChartProps {
  cat: Cat;
  series: ChartSeries;
  onOpenToday: () => void;
}

export function EmptyChart({ cat, series: { metric, range }, onOpenToday }: EmptyChartProps): ReactNode {
  const { t, formatDate, formatWeight } = useLocalizer();
  const previous = useAppSelector(
    (state) => findPreviousWeight(selectDays(state), cat.id, range.firstDate),
    shallowEqual,
  );

  if (metric === 'calories') {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={t('graphs.noMealsTitle')}
        message={t('graphs.noMealsMessage')}
        action={{ label: t('graphs.openToday'), onPress: onOpenToday }}
      />
    );
  }

  const message = previous
    ? t('graphs.noWeightInRangeMessage', {
        weight: formatWeight(previous.weightKg),
        date: formatDate(previous.date, 'medium'),
      })
    : t('graphs.noWeightMessage', { name: cat.name });
  return (
    <EmptyState
      icon="scale-outline"
      title={t(previous ? 'graphs.noWeightInRangeTitle' : 'graphs.noWeightTitle')}
      message={message}
      action={{ label: t('graphs.addWeight'), onPress: onOpenToday }}
    />
  );
}
