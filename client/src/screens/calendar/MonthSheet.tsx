import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Sheet } from '../../components/sheet/Sheet';
import type { YearMonth } from '../../domain/dates';
import { getFirstDate, getYear, listMonthsOfYear } from '../../domain/months';
import { useLocalizer } from '../../i18n/LocaleProvider';

interface MonthSheetProps {
  selectedMonth: YearMonth;
  onSelect: (month: YearMonth) => void;
  onClose: () => void;
}

export function MonthSheet({ selectedMonth, onSelect, onClose }: MonthSheetProps): ReactNode {
  const { t, formatDate } = useLocalizer();
  const [year, setYear] = useState(getYear(selectedMonth));
  return (
    <Sheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <PeriodStepper
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        onStep={(offset) => setYear(year + offset)}
      >
        <AppText variant="statistic" align="center">
          {t('calendar.year', { year })}
        </AppText>
      </PeriodStepper>
      <ChipRow>
        {listMonthsOfYear(year).map((month) => (
          <Chip
            key={month}
            label={formatDate(getFirstDate(month), 'month')}
            accessibleLabel={formatDate(getFirstDate(month), 'monthYear')}
            isSelected={month === selectedMonth}
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', flexGrow: 1 } });
