import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DayMeals } from '../../components/day/DayMeals';
import { areEntriesEqual } from '../../domain/dayRecord';
import { isPausedOn } from '../../domain/pauses';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDayRecord, selectPlanEntries } from '../../store/selectors';
import type { CatDay } from '../../store/slices/days';
import { resetDayToPlan } from '../../store/thunks/plans';

/** Today's meals, with the actions that relate them to the plan. */
export function TodayMeals({ cat, date }: CatDay): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const record = useAppSelector((state) => selectDayRecord(state, cat, date));
  const planEntries = useAppSelector((state) => selectPlanEntries(state, cat.id));
  const hasPlan = planEntries.length > 0;
  const isRecording = !record.untracked && !isPausedOn(cat, date);

  function openPlanEditor(): void {
    navigation.navigate('PlanEditor', { catId: cat.id });
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('home.resetTitle'),
      message: t('home.resetMessage'),
      confirmLabel: t('home.reset'),
    });
    if (isConfirmed) dispatch(resetDayToPlan({ cat, date }));
  }

  return (
    <>
      <DayMeals
        cat={cat}
        date={date}
        headingAction={<Button label={t('home.editPlan')} isCompact onPress={openPlanEditor} />}
      />
      {hasPlan && isRecording && !areEntriesEqual(record.entries, planEntries) && (
        <Button label={t('home.resetToPlan')} icon="refresh-outline" variant="text" isCompact onPress={confirmReset} />
      )}
    </>
  );
}
