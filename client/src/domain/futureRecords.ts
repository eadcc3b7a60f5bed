import { ALL_DATES, shiftDate, TIME_ZONE_SPAN_DAYS, type DateKey } from './dates';
import { listRecords } from './days';
import type { DayRecord, Days } from './schemas';

// Records after today exist only after the date has moved back. Travel explains TIME_ZONE_SPAN_DAYS of that.
// Beyond it, the clock may now be wrong and the records real history.

/** The dates that a plan, calorie, target or pause change applies to. */
export interface ChangeScope {
  today: DateKey;
  /** The owner confirmed that records more than two days after today change too. */
  includesDistantRecords: boolean;
}

function listUneditedRecords(days: Days, catId: string, firstDate: DateKey, lastDate: DateKey): DayRecord[] {
  return listRecords(days, catId, { firstDate, lastDate }).filter((record) => !record.edited);
}

/** The unedited records after today that a change with `scope` applies to. */
export function listFutureRecords(days: Days, catId: string, scope: ChangeScope): DayRecord[] {
  const lastDate = scope.includesDistantRecords ? ALL_DATES.lastDate : shiftDate(scope.today, TIME_ZONE_SPAN_DAYS);
  return listUneditedRecords(days, catId, shiftDate(scope.today, 1), lastDate);
}

/** The unedited records that change only after the owner's confirmation. */
export function listDistantRecords(days: Days, catId: string, today: DateKey): DayRecord[] {
  return listUneditedRecords(days, catId, shiftDate(today, TIME_ZONE_SPAN_DAYS + 1), ALL_DATES.lastDate);
}
