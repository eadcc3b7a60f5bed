import { lt, sql } from 'drizzle-orm';

import { acquireLock } from '../db/advisoryLock';
import { type Database, runInTransaction } from '../db/database';
import { sourceRequests } from '../db/schema';

// The public Product Opener instances allow 15 product reads a minute per IP address.
const MAX_REQUESTS_PER_MINUTE = 15;

/** Counts one request against a sliding one-minute window. Returns false if the request must not be sent. */
export function reserveSourceRequest(database: Database): Promise<boolean> {
  return runInTransaction(database, async (transaction) => {
    await acquireLock(transaction, 'source_requests');
    await transaction.delete(sourceRequests).where(lt(sourceRequests.requestedAt, sql`now() - interval '1 minute'`));
    const recentRequests = await transaction.select().from(sourceRequests);
    if (recentRequests.length >= MAX_REQUESTS_PER_MINUTE || recentRequests.some((request) => request.isThrottled)) {
      return false;
    }
    await transaction.insert(sourceRequests).values({ isThrottled: false });
    return true;
  });
}

/** Makes `reserveSourceRequest` return false for the next minute. */
export async function recordThrottledRequest(database: Database): Promise<void> {
  await database.insert(sourceRequests).values({ isThrottled: true });
}
