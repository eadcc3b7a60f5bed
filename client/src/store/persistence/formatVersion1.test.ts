import { createFakeImageFiles } from '@mewtrition/dev/fakes/imageFiles';
import { openTestStore } from '@mewtrition/test/app';
import { loadStorageDump } from '@mewtrition/test/app/storageFaults';
import backupFixture from '@mewtrition/test/fixtures/backup-v1.json';
import storageFixture from '@mewtrition/test/fixtures/storage-v1.json';

import { getDayKcal } from '../../domain/calories';
import { listAllRecords } from '../../domain/days';
import { parseBackup } from '../backup/backupFile';
import { restoreBackup } from '../backup/restoreBackup';
import { writeGeneration } from './writeGeneration';

// The fixtures stand for data on owners' phones. If a schema change fails these tests, add a migration.

async function restoreFixture(images = {}) {
  await restoreBackup(await parseBackup(JSON.stringify(backupFixture)), createFakeImageFiles(images), writeGeneration);
}

async function openState() {
  return (await openTestStore({ date: '2027-01-01' })).getState();
}

test.each([
  ['storage snapshot', () => loadStorageDump(storageFixture)],
  ['backup', () => restoreFixture()],
])('a version 1 %s opens with its cats, foods, records and settings', async (_name, loadFixture) => {
  await loadFixture();

  const { cats, foods, days, settings } = await openState();

  expect(cats.map((cat) => cat.name)).toEqual(['Momo', 'くろ']);
  expect(foods.map((food) => food.name)).toEqual(['Chicken Dry', 'Tuna Pâté']);
  expect(listAllRecords(days).map((record) => [record.date, getDayKcal(record), record.weightKg, record.memo])).toEqual(
    [
      ['2026-12-30', null, null, null],
      ['2026-12-31', 194, 4.25, 'Vet visit'],
      ['2027-01-01', null, 7.257, null],
      ['2027-01-01', 152, null, null],
    ],
  );
  expect(settings.weightUnit).toBe('lb');
});

test('a version 1 storage snapshot keeps its sharing state', async () => {
  await loadStorageDump(storageFixture);

  expect((await openState()).sharing).toMatchObject({ shareCommunity: true, installId: expect.any(String) });
});

test('a version 1 backup restores its photo', async () => {
  const images = {};

  await restoreFixture(images);

  const [{ photoUri }] = (await openState()).cats;
  expect(images[photoUri]).toBe(`data:image/jpeg;base64,${backupFixture.images['momo.jpg']}`);
});
