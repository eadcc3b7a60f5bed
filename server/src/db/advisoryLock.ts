import { sql } from 'drizzle-orm';

import type { Transaction } from './database';

/** Waits for the lock named `key`, which is shared by all processes and held until `transaction` ends. */
export async function acquireLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Like `acquireLock`, but returns false instead of waiting when another transaction holds the lock. */
export async function tryAcquireLock(transaction: Transaction, key: string): Promise<boolean> {
  const { rows } = await transaction.execute<{ acquired: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${key}, 0)) as acquired`,
  );
  return rows[0]?.acquired === true;
}
