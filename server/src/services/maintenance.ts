import type { Logger } from 'pino';

import { tryAcquireLock } from '../db/advisoryLock';
import { type Database, runInTransaction } from '../db/database';
import { deleteExpiredMisses } from './productLookup';
import { refreshRanking } from './ranking';
import { deleteExpiredUsage } from './usage';

/** Deletes expired rows and refreshes the ranking. Does nothing while another run, in any process, is active. */
export async function runMaintenance(database: Database): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    if (await tryAcquireLock(transaction, 'maintenance')) {
      await deleteExpiredUsage(transaction);
      await refreshRanking(transaction);
      await deleteExpiredMisses(transaction);
    }
  });
}

/** Runs maintenance now and every `intervalSeconds`. Returns a function that cancels the schedule. */
export function scheduleMaintenance(database: Database, intervalSeconds: number, logger: Logger): () => void {
  function startMaintenance(): void {
    runMaintenance(database).catch((error: unknown) => logger.error({ err: error }, 'Maintenance failed'));
  }
  startMaintenance();
  const timer = setInterval(startMaintenance, intervalSeconds * 1000);
  return () => clearInterval(timer);
}
