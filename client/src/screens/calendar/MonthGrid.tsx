import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { toYearMonth, type DateKey, type YearMonth } from '../../domain/dates';
import { listMonthWeeks } from '../../domain/months';
import type { DayRecord } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { DayCell, MAX_GRID_TEXT_SCALE } from './DayCell';

const SUNDAY = 1;

interface MonthGridProps {
  month: YearMonth;
  records: DayRecord[];
  onOpenDay: (date: DateKey) => void;
}

export function MonthGrid({ month, records, onOpenDay }: MonthGridProps): ReactNode {
  const { formatDate } = useLocalizer();
  const today = useAppSelector(selectToday);
  const weeks = listMonthWeeks(month, useCalendars()[0].firstWeekday ?? SUNDAY);
  return (
    <>
      {/* Each day's label names its weekday. */}
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {toYearMonth(date) === month && (
                <DayCell
                  date={date}
                  record={records.find((record) => record.date === date)}
                  isToday={date === today}
                  onOpenDay={onOpenDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  column: { flex: 1 },
});
