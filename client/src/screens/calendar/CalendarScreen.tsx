import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryTab } from '../../components/history/HistoryTab';
import { toYearMonth, type YearMonth } from '../../domain/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { MonthView } from './MonthView';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = toYearMonth(useAppSelector(selectToday));
  // Null follows today, also into a new month.
  const [selectedMonth, setSelectedMonth] = useState<YearMonth | null>(null);
  const month = selectedMonth ?? currentMonth;

  function changeMonth(nextMonth: YearMonth): void {
    setSelectedMonth(nextMonth === currentMonth ? null : nextMonth);
  }

  return (
    <HistoryTab
      title={t('tabs.Calendar')}
      noCatIcon="calendar-outline"
      noCatMessage={t('calendar.noCat')}
      getAction={() =>
        month === currentMonth ? null : { label: t('calendar.backToToday'), onPress: () => changeMonth(currentMonth) }
      }
      renderContent={(cat) => <MonthView cat={cat} month={month} onMonthChange={changeMonth} />}
    />
  );
}
