import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalorieTotal } from '../../components/day/CalorieTotal';
import { Notice } from '../../components/Notice';
import { getTreatPercent, MAX_TREAT_PERCENT } from '../../domain/plan';
import type { MealEntry } from '../../domain/schemas';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';

export function PlanTotal({ entries, targetKcal }: { entries: MealEntry[]; targetKcal: number | null }): ReactNode {
  const { t } = useTranslation();
  const treatPercent = getTreatPercent(entries, useAppSelector(selectFoods));
  return (
    <>
      <CalorieTotal
        entries={entries}
        targetKcal={targetKcal}
        detail={treatPercent === null ? undefined : t('plan.treatShare', { percent: treatPercent })}
      />
      {treatPercent !== null && treatPercent > MAX_TREAT_PERCENT && (
        <Notice tone="warning" icon="heart-outline" message={t('plan.treatNote', { percent: MAX_TREAT_PERCENT })} />
      )}
    </>
  );
}
