import { listDates, shiftDate, type DateKey } from './dates';
import { createEmptyRecord } from './dayRecord';
import { findRecord } from './days';
import { isPaused, isPausedOn } from './pauses';
import { createPlanEntries, filterPlanItems } from './plan';
import type { Cat, DayRecord, OwnerData } from './schemas';

function getFirstDateToFill(cat: Cat, lastFilledDate: DateKey | null, today: DateKey): DateKey {
  const nextDate = lastFilledDate === null ? cat.createdDate : shiftDate(lastFilledDate, 1);
  if (nextDate > today) return today;
  // A creation date after today came from a clock that has since moved back; it must not stop the recording.
  if (cat.createdDate > today) return nextDate;
  return nextDate > cat.createdDate ? nextDate : cat.createdDate;
}

/** Returns a record from the current plan for each cat and each unrecorded date since the last fill. */
export function createMissingRecords(data: OwnerData, today: DateKey): DayRecord[] {
  return data.cats
    .filter((cat) => !isPaused(cat))
    .flatMap((cat) => {
      const entries = createPlanEntries(filterPlanItems(data.planItems, cat.id), data.foods);
      const firstDate = getFirstDateToFill(cat, data.settings.lastFilledDate, today);
      return listDates({ firstDate, lastDate: today })
        .filter((date) => !isPausedOn(cat, date) && !findRecord(data.days, cat.id, date))
        .map((date) => ({ ...createEmptyRecord(cat.id, date, cat.targetKcal), entries }));
    });
}
