import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';

import { addUsers, test } from '../../../test/server/fixtures';
import { acquireLock } from '../db/advisoryLock';
import { runInTransaction } from '../db/database';
import { foodUsage, productMisses } from '../db/schema';
import { runMaintenance, scheduleMaintenance } from './maintenance';
import { listTopFoods } from './ranking';
import { replaceUsage } from './usage';

const BARCODE = '4901234567894';
const SUBMISSION = { installId: '3f2b8c1e-5d4a-4b6f-9a7e-1c2d3e4f5a6b', items: [{ barcode: BARCODE, daysUsed: 1 }] };

test('keeps an install whose last submission is 179 days old', async ({ database }) => {
  await replaceUsage(database, SUBMISSION);
  await database.update(foodUsage).set({ submittedOn: sql`current_date - 179` });

  await runMaintenance(database);

  expect(await database.$count(foodUsage)).toBe(1);
});

test('deletes an install whose last submission is 180 days old', async ({ database }) => {
  await replaceUsage(database, SUBMISSION);
  await database.update(foodUsage).set({ submittedOn: sql`current_date - 180` });

  await runMaintenance(database);

  expect(await database.$count(foodUsage)).toBe(0);
});

test('a repeated submission resets the expiry', async ({ database }) => {
  await replaceUsage(database, SUBMISSION);
  await database.update(foodUsage).set({ submittedOn: sql`current_date - 180` });

  await replaceUsage(database, SUBMISSION);
  await runMaintenance(database);

  expect(await database.$count(foodUsage)).toBe(1);
});

test('deletes only the expired product misses', async ({ database }) => {
  await database.insert(productMisses).values([
    { barcode: '20000001', expiresAt: sql`now() - interval '1 hour'` },
    { barcode: '20000002', expiresAt: sql`now() + interval '1 hour'` },
  ]);

  await runMaintenance(database);

  expect(await database.select().from(productMisses)).toMatchObject([{ barcode: '20000002' }]);
});

test('skips the run while another process holds the lock', async ({ database }) => {
  await addUsers(database, BARCODE, [1, 1, 1]);

  await runInTransaction(database, async (transaction) => {
    await acquireLock(transaction, 'maintenance');
    await runMaintenance(database);
  });

  expect(await listTopFoods(database)).toEqual([]);
});

test('the schedule continues after a failed run', async ({ database, temporaryDatabase, logger, logLines }) => {
  await addUsers(database, BARCODE, [1, 1, 1]);
  await temporaryDatabase.setAvailable(false);
  onTestFinished(scheduleMaintenance(database, 0.05, logger));
  await expect.poll(() => logLines.join()).toContain('Maintenance failed');

  await temporaryDatabase.setAvailable(true);

  await expect.poll(() => listTopFoods(database)).toHaveLength(1);
});
