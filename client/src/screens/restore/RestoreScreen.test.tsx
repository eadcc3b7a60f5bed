import {
  buildCat,
  buildData,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  readStoredState,
  renderApp,
} from '@mewtrition/test/app';
import { buildBackupText, pickBackupFile } from '@mewtrition/test/app/backups';
import { dumpStorage, failWrites } from '@mewtrition/test/app/storageFaults';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getDayKcal } from '../../domain/calories';
import { INITIAL_SHARING } from '../../domain/communitySchemas';
import { ALL_DATES } from '../../domain/dates';
import { listRecords } from '../../domain/days';
import { SHARING_KEY } from '../../store/persistence/layout';

const LUNA_PHOTO_URI = 'data:image/jpeg;base64,bHVuYQ==';

/** Momo's photo has the file name that the backup uses for Luna's. */
async function openRestoreScreen() {
  const images = { 'luna.jpg': 'photo of Momo' };
  const data = buildData({ cats: [buildCat({ photoUri: 'luna.jpg' })] });
  const services = await renderApp({ data, services: { images } });
  await pressControls('Settings', /^Restore from a backup/);
  return { ...services, images };
}

async function openPreview() {
  const services = await openRestoreScreen();
  await pickBackupFile(services.documents);
  return services;
}

async function readDailyKcal() {
  return listRecords((await readStoredState()).days, 'luna', ALL_DATES).map(getDayKcal);
}

test('the preview shows what the backup holds', async () => {
  await openPreview();

  expect(screen.getByText('Backup of January 5, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Luna')).toBeOnTheScreen();
  expect(screen.getByText('1 day since Jan 5, 2027')).toBeOnTheScreen();
  expect(screen.getByText('1 food · 1 photo')).toBeOnTheScreen();
  expect(screen.getByText('3 days since this backup')).toBeOnTheScreen();
});

test('cancelling the confirmation changes nothing', async () => {
  await openPreview();
  const dump = await dumpStorage();

  await pressControls('Restore this backup', 'Cancel');

  expect(await dumpStorage()).toEqual(dump);
});

test("a restore opens Home with the backup's data and a success message", async () => {
  await openPreview();

  await pressControls('Restore this backup', 'Replace');

  expect(screen.getByLabelText('Chicken Dry, 30 g, 114 kcal')).toBeOnTheScreen();
  expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
});

test('the days since the backup are filled from its plan', async () => {
  await openPreview();

  await pressControls('Restore this backup', 'Replace');

  expect(await readDailyKcal()).toEqual([95, 114, 114, 114, 114]);
});

test('the days between the backup and today can be marked as not tracked', async () => {
  await openPreview();

  await pressControls(/^Mark as not tracked/, 'Restore this backup', 'Replace');

  expect(await readDailyKcal()).toEqual([95, null, null, null, 114]);
});

test("a restore leaves only the backup's images", async () => {
  const { images } = await openPreview();

  await pressControls('Restore this backup', 'Replace');

  const [{ photoUri }] = (await readStoredState()).cats;
  expect(images).toEqual({ [photoUri]: LUNA_PHOTO_URI });
});

test('a restore succeeds when an old image cannot be deleted', async () => {
  const { imageFiles } = await openPreview();
  jest.spyOn(imageFiles, 'deleteImage').mockImplementation(() => {
    throw new Error('permission denied');
  });

  await pressControls('Restore this backup', 'Replace');

  expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
});

test("a restore leaves the phone's sharing state untouched", async () => {
  const sharing = { ...INITIAL_SHARING, installId: '0b0e7a52-3b7e-4d19-8a41-0c5e2d9b7f99' };
  await AsyncStorage.setItem(SHARING_KEY, JSON.stringify(sharing));
  await openPreview();

  await pressControls('Restore this backup', 'Replace');

  expect((await readStoredState()).sharing).toEqual(sharing);
});

test('a slow restore shows progress', async () => {
  await openPreview();
  AsyncStorage.multiSet.mockReturnValue(new Promise(() => undefined));

  await pressControls('Restore this backup', 'Replace');

  expect(screen.getByRole('progressbar', { name: 'Restoring your records…' })).toBeOnTheScreen();
});

test('a restore that cannot be written says so and leaves the old data and images', async () => {
  const { images } = await openPreview();
  const dump = await dumpStorage();
  failWrites(/month/);

  await pressControls('Restore this backup', 'Replace');

  expect(screen.getByText(/^The backup couldn't be restored/)).toBeOnTheScreen();
  expect(await dumpStorage()).toEqual(dump);
  expect(images).toEqual({ 'luna.jpg': 'photo of Momo' });
});

test('the first run restores once, without asking to replace anything', async () => {
  const images = {};
  const { documents } = await renderApp({ services: { images } });
  await pressControl('Restore from a backup');
  await pickBackupFile(documents);

  await pressControlTwiceQuickly('Restore this backup');

  expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
  expect(Object.values(images)).toEqual([LUNA_PHOTO_URI]);
});

test.each([
  ["This isn't a Mewtrition backup", '{"pets":[]}', 11],
  ['This backup is incomplete', buildBackupText().slice(0, 500), 500],
  ['This backup needs a newer app', buildBackupText({ version: 2 }), 2000],
  ['This backup is damaged', buildBackupText({ images: { '../x': 'eA==' } }), 2000],
  ['This file is too large', buildBackupText(), 100_000_001],
])('a refused file shows %p and changes nothing', async (title, text, sizeInBytes) => {
  const { documents } = await openRestoreScreen();
  const dump = await dumpStorage();

  await pickBackupFile(documents, text, sizeInBytes);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(await dumpStorage()).toEqual(dump);
});

test('a failure of the file picker is reported', async () => {
  const { documents } = await openRestoreScreen();
  documents.pickFile.mockRejectedValueOnce(new Error('Failed to read the selected document'));

  await pressControl('Choose file');

  expect(screen.getByText("This file couldn't be opened")).toBeOnTheScreen();
});

test('cancelling the file picker keeps the preview', async () => {
  await openPreview();

  await pressControl('Choose another file');

  expect(screen.getByText('Backup of January 5, 2027')).toBeOnTheScreen();
});
