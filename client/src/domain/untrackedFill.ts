import { createMissingRecords } from './autoFill';
import type { DateKey } from './dates';
import { setUntracked } from './dayRecord';
import { putRecords } from './days';
import type { DayRecord, OwnerData } from './schemas';

/** The records that auto-fill will create from the plan for the days before `today`. */
export function listMissedRecords(data: OwnerData, today: DateKey): DayRecord[] {
  return createMissingRecords(data, today).filter((record) => record.date < today);
}

/** Adds `records` as not tracked. Auto-fill skips existing records, so it leaves those dates as they are. */
export function addUntrackedRecords(data: OwnerData, records: DayRecord[]): OwnerData {
  const untrackedRecords = records.map((record) => setUntracked(record, true));
  return { ...data, days: putRecords(data.days, untrackedRecords) };
}
