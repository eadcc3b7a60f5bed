import { useDeferredValue, useMemo } from 'react';

import type { DateRange } from '../domain/dates';
import { listRecords } from '../domain/days';
import type { DayRecord } from '../domain/schemas';
import { useAppSelector } from '../store/hooks';
import { selectDays, selectToday } from '../store/selectors';

/** The cat's records in the range, in date order. Records after today, left by a clock that moved back, are omitted. */
export function useRecordsUntilToday(catId: string, { firstDate, lastDate }: DateRange): DayRecord[] {
  // Calendar and Graphs stay mounted behind the screen that makes an edit, and must not delay its response.
  const days = useDeferredValue(useAppSelector(selectDays));
  const today = useAppSelector(selectToday);
  return useMemo(
    () => listRecords(days, catId, { firstDate, lastDate: lastDate < today ? lastDate : today }),
    [days, catId, firstDate, lastDate, today],
  );
}
