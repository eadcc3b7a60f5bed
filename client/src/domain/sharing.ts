import { MAX_DAYS_USED, MAX_SUBMISSION_ITEMS, type UsageItem } from '@mewtrition/contract';

import { getCountedEntries } from './calories';
import type { Sharing } from './communitySchemas';
import { countDaysBetween, TIME_ZONE_SPAN_DAYS, type DateKey } from './dates';
import { listAllRecords } from './days';
import type { OwnerData } from './schemas';

export type SharingRequest = 'delete' | 'submit';

/** A pending delete precedes any submission, so that it cannot remove a newer one. */
export function getDueRequest(sharing: Sharing, today: DateKey): SharingRequest | null {
  if (sharing.pendingDelete) return 'delete';
  return sharing.shareCommunity && isSubmissionDue(sharing.lastSyncDate, today) ? 'submit' : null;
}

function isSubmissionDue(lastSyncDate: DateKey | null, today: DateKey): boolean {
  if (lastSyncDate === null || lastSyncDate < today) return true;
  // A lastSyncDate further ahead than travel explains came from a wrong clock.
  return countDaysBetween(today, lastSyncDate) > TIME_ZONE_SPAN_DAYS;
}

/** Counts, for each barcode, the dates up to `today` on which any cat had more than 0 g. The most used come first. */
export function countDaysUsed({ foods, days }: Pick<OwnerData, 'foods' | 'days'>, today: DateKey): UsageItem[] {
  const barcodeByFoodId = new Map(foods.map((food) => [food.id, food.barcode]));
  const datesByBarcode = new Map<string, Set<DateKey>>();
  for (const record of listAllRecords(days).filter(({ date }) => date <= today)) {
    for (const { foodId, grams } of getCountedEntries(record)) {
      const barcode = barcodeByFoodId.get(foodId);
      if (!barcode || grams === 0) continue;
      const dates = datesByBarcode.get(barcode) ?? new Set();
      datesByBarcode.set(barcode, dates.add(record.date));
    }
  }
  return [...datesByBarcode]
    .map(([barcode, dates]) => ({ barcode, daysUsed: Math.min(dates.size, MAX_DAYS_USED) }))
    .sort((left, right) => right.daysUsed - left.daysUsed)
    .slice(0, MAX_SUBMISSION_ITEMS);
}
