import { toDateKey } from '../domain/dates';
import { useLocalizer } from '../i18n/LocaleProvider';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';

/** Returns a function that formats an ISO timestamp as a local time, with its date unless that is today. */
export function useTimeFormatter(): (timestamp: string) => string {
  const { formatDate } = useLocalizer();
  const today = useAppSelector(selectToday);
  return (timestamp) => {
    const instant = new Date(timestamp);
    return formatDate(instant, toDateKey(instant) === today ? 'time' : 'dateTime');
  };
}
