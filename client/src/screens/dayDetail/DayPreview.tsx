import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalorieTotal } from '../../components/day/CalorieTotal';
import { EntryGroups } from '../../components/day/EntryGroups';
import { Notice } from '../../components/Notice';
import { isPaused } from '../../domain/pauses';
import type { Cat } from '../../domain/schemas';
import { useAppSelector } from '../../store/hooks';
import { selectPlanEntries } from '../../store/selectors';

/** The read-only view of a future day. */
export function DayPreview({ cat }: { cat: Cat }): ReactNode {
  const { t } = useTranslation();
  const entries = useAppSelector((state) => selectPlanEntries(state, cat.id));
  if (isPaused(cat) || entries.length === 0)
    return <Notice icon="time-outline" message={t('dayDetail.previewEmpty')} />;
  return (
    <>
      <Notice icon="time-outline" message={t('dayDetail.preview')} />
      <CalorieTotal entries={entries} targetKcal={cat.targetKcal} />
      <EntryGroups entries={entries} />
    </>
  );
}
