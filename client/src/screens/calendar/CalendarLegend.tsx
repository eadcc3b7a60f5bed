import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Legend, LegendItem } from '../../components/history/Legend';
import { OverTargetMark, StatusDisc, WeightMark } from './DayMarks';

const DISC_SIZE = 14;
const MARKED_STATUSES = ['fromPlan', 'edited', 'untracked'] as const;

/** Hidden from screen readers, because each day's label states its marks in words. */
export function CalendarLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Legend aria-hidden>
      {MARKED_STATUSES.map((status) => (
        <LegendItem key={status} label={t(`dayStatuses.${status}`)}>
          <StatusDisc status={status} size={DISC_SIZE} />
        </LegendItem>
      ))}
      <LegendItem label={t('calendar.overTarget')}>
        <StatusDisc status="fromPlan" isOverTarget size={DISC_SIZE}>
          <OverTargetMark />
        </StatusDisc>
      </LegendItem>
      <LegendItem label={t('weight.title')}>
        <WeightMark />
      </LegendItem>
    </Legend>
  );
}
