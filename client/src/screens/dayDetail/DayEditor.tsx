import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CalorieTotal } from '../../components/day/CalorieTotal';
import { DayMeals } from '../../components/day/DayMeals';
import { WeightCard } from '../../components/day/WeightCard';
import { getDayKcal } from '../../domain/calories';
import { getDayStatus } from '../../domain/dayStatus';
import { useAppSelector } from '../../store/hooks';
import { selectDayRecord } from '../../store/selectors';
import type { CatDay } from '../../store/slices/days';
import { MemoField } from './MemoField';

interface DayEditorProps extends CatDay {
  onMemoTooLongChange: (isTooLong: boolean) => void;
}

export function DayEditor({ cat, date, onMemoTooLongChange }: DayEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useAppSelector((state) => selectDayRecord(state, cat, date));
  return (
    <>
      {getDayKcal(record) !== null && (
        <CalorieTotal
          entries={record.entries}
          targetKcal={record.targetKcal}
          detail={t(`dayStatuses.${getDayStatus(record)}`)}
        />
      )}
      <WeightCard cat={cat} date={date} />
      <DayMeals cat={cat} date={date} />
      <MemoField cat={cat} date={date} memo={record.memo} onTooLongChange={onMemoTooLongChange} />
      {record.entries.length > 0 && (
        <Button
          label={t(record.untracked ? 'dayDetail.changeUntracked' : 'dayDetail.markUntracked')}
          icon="eye-off-outline"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('UntrackedRange', { catId: cat.id, date })}
        />
      )}
    </>
  );
}
