import type { Submission, UsageItem } from '@mewtrition/contract';
import { eq, lte, sql } from 'drizzle-orm';

import { acquireLock } from '../db/advisoryLock';
import { type Database, runInTransaction, type Transaction } from '../db/database';
import { foodUsage } from '../db/schema';

const USAGE_RETENTION_DAYS = 180;

/** Replaces all usage rows of an install, so a retried submission is idempotent. */
export async function replaceUsage(database: Database, { installId, items }: Submission): Promise<void> {
  const rows = deduplicateItems(items).map((item) => ({ installId, ...item }));
  await runInTransaction(database, async (transaction) => {
    // Without the lock, concurrent requests of one install both insert and violate the primary key.
    await acquireLock(transaction, installId);
    await transaction.delete(foodUsage).where(eq(foodUsage.installId, installId));
    if (rows.length > 0) {
      await transaction.insert(foodUsage).values(rows);
    }
  });
}

export function deleteUsage(database: Database, installId: string): Promise<void> {
  return replaceUsage(database, { installId, items: [] });
}

export async function deleteExpiredUsage(transaction: Transaction): Promise<void> {
  await transaction
    .delete(foodUsage)
    .where(lte(foodUsage.submittedOn, sql`current_date - ${USAGE_RETENTION_DAYS}::int`));
}

/** Keeps the largest `daysUsed` of each barcode. A sum could count one date twice. */
function deduplicateItems(items: UsageItem[]): UsageItem[] {
  const daysUsedByBarcode = new Map<string, number>();
  for (const { barcode, daysUsed } of items) {
    daysUsedByBarcode.set(barcode, Math.max(daysUsed, daysUsedByBarcode.get(barcode) ?? 0));
  }
  return [...daysUsedByBarcode].map(([barcode, daysUsed]) => ({ barcode, daysUsed }));
}
