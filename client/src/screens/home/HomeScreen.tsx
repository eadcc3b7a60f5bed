import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { CatSwitcher } from '../../components/CatSwitcher';
import { WeightCard } from '../../components/day/WeightCard';
import { HeadingRow } from '../../components/HeadingRow';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Touchable } from '../../components/Touchable';
import { isPaused } from '../../domain/pauses';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedCat, selectToday } from '../../store/selectors';
import { resumeCat } from '../../store/thunks/cats';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { FirstRun } from './FirstRun';
import { PlanPrompt } from './PlanPrompt';
import { SummaryCard } from './SummaryCard';
import { TodayMeals } from './TodayMeals';

export function HomeScreen(): ReactNode {
  const { t, formatDate } = useLocalizer();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cat = useAppSelector(selectSelectedCat);
  const today = useAppSelector(selectToday);
  if (!cat) return <FirstRun />;

  const dateText = formatDate(today, 'weekdayLong');
  return (
    <Screen
      hasTabBar
      header={
        <TabHeader>
          <CatSwitcher />
        </TabHeader>
      }
    >
      <HeadingRow title={t('home.today')} variant="title">
        <Touchable
          label={t('home.openDay', { date: dateText })}
          onPress={() => navigation.navigate('DayDetail', { catId: cat.id, date: today })}
          style={styles.dateButton}
        >
          <AppText color="textSecondary" style={styles.date}>
            {dateText}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      </HeadingRow>
      {isPaused(cat) && (
        <Notice
          icon="pause-circle-outline"
          message={t('home.paused', { name: cat.name })}
          action={{ label: t('home.resume'), onPress: () => dispatch(resumeCat(cat)) }}
        />
      )}
      <PlanPrompt cat={cat} />
      <SummaryCard cat={cat} date={today} />
      <WeightCard key={`${cat.id}:${today}`} cat={cat} date={today} />
      <TodayMeals cat={cat} date={today} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
  },
  date: { flexShrink: 1 },
});
