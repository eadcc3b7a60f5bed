import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDayRecord } from '../../store/selectors';
import { trackingChanged, type CatDay } from '../../store/slices/days';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { HeadingRow } from '../HeadingRow';
import { Notice } from '../Notice';
import { EntryGroups } from './EntryGroups';
import { EntrySheet, type OpenedEntry } from './EntrySheet';

interface DayMealsProps extends CatDay {
  /** A second button beside "Add food". */
  headingAction?: ReactNode;
}

/** One day's editable meals, shared by Home and Day Detail. */
export function DayMeals({ cat, date, headingAction }: DayMealsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { entries, untracked } = useAppSelector((state) => selectDayRecord(state, cat, date));
  // Holds its own date, so that a sheet that is open across midnight saves to the day it was opened for.
  const [openedEntry, setOpenedEntry] = useState<OpenedEntry | null>(null);

  function openFoodPicker(): void {
    navigation.navigate('FoodPicker', { destination: { kind: 'day', catId: cat.id, date } });
  }

  function trackDay(): void {
    dispatch(trackingChanged({ catId: cat.id, range: { firstDate: date, lastDate: date }, untracked: false }));
  }

  return (
    <>
      <HeadingRow title={t('meals.title')}>
        {!untracked && (
          <Button label={t('meals.addFood')} icon="add" variant="outline" isCompact onPress={openFoodPicker} />
        )}
        {headingAction}
      </HeadingRow>
      {untracked ? (
        <Notice
          icon="eye-off-outline"
          message={t('meals.untracked')}
          action={{ label: t('meals.trackAgain'), onPress: trackDay }}
        />
      ) : (
        <EntryGroups entries={entries} onPressEntry={(entry) => setOpenedEntry({ cat, date, entry })} />
      )}
      {!untracked && entries.length === 0 && (
        <Card>
          <AppText color="textSecondary" align="center">
            {t('meals.empty')}
          </AppText>
        </Card>
      )}
      {openedEntry && (
        <EntrySheet
          key={`${openedEntry.cat.id}:${openedEntry.date}:${openedEntry.entry.id}`}
          {...openedEntry}
          onClose={() => setOpenedEntry(null)}
        />
      )}
    </>
  );
}
