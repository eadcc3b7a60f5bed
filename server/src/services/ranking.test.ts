import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { addUsers, test } from '../../../test/server/fixtures';
import { runMaintenance } from './maintenance';
import { listTopFoods } from './ranking';
import { replaceUsage } from './usage';

const BARCODE = '4901234567894';

test('hides a food with 2 users', async ({ database }) => {
  await addUsers(database, BARCODE, [1, 1]);
  await runMaintenance(database);

  expect(await listTopFoods(database)).toEqual([]);
});

test('hides a food before the next refresh when a delete leaves 2 users', async ({ api, database }) => {
  const [installId] = await addUsers(database, BARCODE, [1, 1, 1]);
  await runMaintenance(database);

  await api.delete(`/v1/community/${installId}`);

  expect(await listTopFoods(database)).toEqual([]);
});

test('does not show the stale counts of 2 users when a third submits', async ({ database }) => {
  await addUsers(database, BARCODE, [1, 1]);
  await runMaintenance(database);

  await addUsers(database, BARCODE, [1]);

  expect(await listTopFoods(database)).toEqual([]);
});

test('uses the barcode as the name of a product that is not in the catalog', async ({ database }) => {
  await addUsers(database, BARCODE, [1, 2, 3]);
  await runMaintenance(database);

  expect(await listTopFoods(database)).toEqual([
    { barcode: BARCODE, name: BARCODE, imageUrl: null, users: 3, avgDays: 2 },
  ]);
});

test('sorts by users, then by barcode', async ({ database }) => {
  await addUsers(database, '20000002', [9, 9, 9]);
  await addUsers(database, '20000003', [1, 1, 1, 1]);
  await addUsers(database, '20000001', [1, 1, 1]);
  await runMaintenance(database);

  const foods = await listTopFoods(database);

  expect(foods.map((food) => food.barcode)).toEqual(['20000003', '20000001', '20000002']);
});

test('lists at most 50 foods', async ({ database }) => {
  const items = Array.from({ length: 51 }, (_, index) => ({ barcode: String(2e12 + index), daysUsed: 1 }));
  await Promise.all(Array.from({ length: 3 }, () => replaceUsage(database, { installId: randomUUID(), items })));
  await runMaintenance(database);

  expect(await listTopFoods(database)).toHaveLength(50);
});
