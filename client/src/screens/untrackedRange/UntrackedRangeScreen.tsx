import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { IconDisc } from '../../components/IconDisc';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listRecords } from '../../domain/days';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCat, selectDays } from '../../store/selectors';
import { trackingChanged } from '../../store/slices/days';

export function UntrackedRangeScreen({ navigation, route }: StackScreenProps<'UntrackedRange'>): ReactNode {
  const { catId, date } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cat = useAppSelector((state) => selectCat(state, catId));
  const days = useAppSelector(selectDays);
  const [range, setRange] = useState({ firstDate: date, lastDate: date });
  if (!cat) return null;

  const records = listRecords(days, catId, range);
  const untrackedCount = records.filter((record) => record.untracked).length;
  const trackedCount = records.length - untrackedCount;

  function saveTracking(untracked: boolean): void {
    // After the first press the opposite button takes this one's position, while the screen is still leaving.
    if (!navigation.isFocused()) return;
    dispatch(trackingChanged({ catId, range, untracked }));
    navigation.goBack();
  }

  const footer = (
    <>
      {untrackedCount > 0 && (
        <Button
          label={t('untrackedRange.restore', { count: untrackedCount })}
          variant="tonal"
          onPress={() => saveTracking(false)}
        />
      )}
      {trackedCount > 0 && (
        <Button label={t('untrackedRange.mark', { count: trackedCount })} onPress={() => saveTracking(true)} />
      )}
      {records.length === 0 && <Notice icon="information-circle-outline" message={t('untrackedRange.noRecords')} />}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('untrackedRange.title')} subtitle={cat.name} />} footer={footer}>
      <Card>
        <IconDisc icon="eye-off-outline" />
        <AppText color="textSecondary">{t('untrackedRange.explanation', { name: cat.name })}</AppText>
      </Card>
      <DateRangeFields range={range} onChange={setRange} />
    </Screen>
  );
}
