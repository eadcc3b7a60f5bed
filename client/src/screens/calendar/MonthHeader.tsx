import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PeriodStepper } from '../../components/PeriodStepper';
import { joinLabels } from '../../components/RowText';
import { Touchable } from '../../components/Touchable';
import type { YearMonth } from '../../domain/dates';
import { getFirstDate, shiftMonth } from '../../domain/months';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { MonthSheet } from './MonthSheet';

export interface MonthHeaderProps {
  month: YearMonth;
  onMonthChange: (month: YearMonth) => void;
}

export function MonthHeader({ month, onMonthChange }: MonthHeaderProps): ReactNode {
  const { t, formatDate } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatDate(getFirstDate(month), 'monthYear');

  function selectMonth(selectedMonth: YearMonth): void {
    setIsSheetOpen(false);
    onMonthChange(selectedMonth);
  }

  return (
    <>
      <PeriodStepper
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onStep={(offset) => onMonthChange(shiftMonth(month, offset))}
      >
        <Touchable
          label={joinLabels(title, t('calendar.chooseMonth'))}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          <AppText variant="section" align="center" style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </Touchable>
      </PeriodStepper>
      {isSheetOpen && <MonthSheet selectedMonth={month} onSelect={selectMonth} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
