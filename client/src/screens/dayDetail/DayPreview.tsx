import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalorieTotal } from '../../components/day/CalorieTotal';
import { EntryGroups } from '../../components/day/EntryGroups';
import { Notice } from '../../components/Notice';
import { findRecord } from '../../domain/days';
import { isPaused } from '../../domain/pauses';
import { useAppSelector } from '../../store/hooks';
import { selectDays, selectPlanEntries } from '../../store/selectors';
import type { CatDay } from '../../store/slices/days';

/** The read-only view of a future day. After the date has moved back the day has a record, which it will keep. */
export function DayPreview({ cat, date }: CatDay): ReactNode {
  const { t } = useTranslation();
  const planEntries = useAppSelector((state) => selectPlanEntries(state, cat.id));
  const record = useAppSelector((state) => findRecord(selectDays(state), cat.id, date));
  const { entries, targetKcal } = record ?? { entries: isPaused(cat) ? [] : planEntries, targetKcal: cat.targetKcal };
  if (entries.length === 0) return <Notice icon="time-outline" message={t('dayDetail.previewEmpty')} />;
  return (
    <>
      <Notice icon="time-outline" message={t('dayDetail.preview')} />
      <CalorieTotal entries={entries} targetKcal={targetKcal} />
      <EntryGroups entries={entries} />
    </>
  );
}
