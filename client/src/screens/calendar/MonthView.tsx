import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Gradient } from '../../components/Gradient';
import { createHorizontalPan } from '../../components/history/horizontalPan';
import { StatisticRow } from '../../components/history/StatisticRow';
import { describeWeightChange, listCalorieStatistics } from '../../components/history/statisticTexts';
import type { DateKey } from '../../domain/dates';
import { getMonthRange, shiftMonth } from '../../domain/months';
import type { Cat } from '../../domain/schemas';
import { summarizeCalories, summarizeWeights } from '../../domain/statistics';
import { useRecordsUntilToday } from '../../hooks/useRecordsUntilToday';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { radii, spacing, typography } from '../../theme/tokens';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';
import { MonthHeader, type MonthHeaderProps } from './MonthHeader';

const MIN_SWIPE_DISTANCE = 40;

export function MonthView({ cat, month, onMonthChange }: MonthHeaderProps & { cat: Cat }): ReactNode {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const records = useRecordsUntilToday(cat.id, getMonthRange(month));
  const statistics = [
    ...listCalorieStatistics(summarizeCalories(records), localizer),
    describeWeightChange(summarizeWeights(records), localizer),
  ];
  const openDay = useCallback(
    (date: DateKey) => navigation.navigate('DayDetail', { catId: cat.id, date }),
    [navigation, cat.id],
  );
  const swipe = createHorizontalPan()
    .withTestId('month-swipe')
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onMonthChange(shiftMonth(month, translationX < 0 ? 1 : -1));
      }
    });

  return (
    <>
      <Gradient name="panel" style={styles.summary}>
        <StatisticRow statistics={statistics} />
      </Gradient>
      <Card style={styles.card}>
        <MonthHeader month={month} onMonthChange={onMonthChange} />
        <GestureDetector gesture={swipe}>
          <View>
            <MonthGrid month={month} records={records} onOpenDay={openDay} />
          </View>
        </GestureDetector>
        <Divider />
        <CalendarLegend />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    // Room for two caption lines keeps the month arrows in the same position from month to month.
    minHeight: typography.statistic.lineHeight + 2 * (typography.caption.lineHeight + spacing.md),
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  card: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
