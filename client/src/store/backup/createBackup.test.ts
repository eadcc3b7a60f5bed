import { createFakeImageFiles } from '@mewtrition/dev/fakes/imageFiles';
import {
  buildCat,
  buildData,
  buildDayRecord,
  buildEntry,
  openTestStore,
  readStoredState,
  TODAY,
} from '@mewtrition/test/app';
import { ownerDataArbitrary } from '@mewtrition/test/app/arbitraryData';
import { createFakeDocuments } from '@mewtrition/test/app/fakeDocuments';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { INITIAL_SHARING } from '../../domain/communitySchemas';
import { SHARING_KEY } from '../persistence/layout';
import { writeGeneration } from '../persistence/writeGeneration';
import { parseBackup } from './backupFile';
import { createBackupText, shareBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

const IMAGES = { 'a.jpg': 'data:image/jpeg;base64,YQ==', 'b.jpg': 'data:image/jpeg;base64,Yg==' };

/** A restore renames the image files, so they are compared by content. */
function inlineImages(data, images) {
  return {
    ...data,
    cats: data.cats.map((cat) => ({ ...cat, photoUri: cat.photoUri && images[cat.photoUri] })),
    foods: data.foods.map((food) => ({ ...food, imageUri: food.imageUri && images[food.imageUri] })),
  };
}

async function restoreOnEmptyDevice(data) {
  const text = await createBackupText(data, TODAY, createFakeImageFiles(IMAGES));
  const restoredImages = {};
  await AsyncStorage.clear();
  await restoreBackup(await parseBackup(text), createFakeImageFiles(restoredImages), writeGeneration);
  const { sharing, communityCache, ...restoredData } = await readStoredState();
  return inlineImages(restoredData, restoredImages);
}

test('backup then restore gives equal data', async () => {
  await fc.assert(
    fc.asyncProperty(ownerDataArbitrary, async (data) => {
      expect(await restoreOnEmptyDevice(data)).toEqual(inlineImages(data, IMAGES));
    }),
    { seed: 20270109, numRuns: 60 },
  );
});

test('a cat whose photo file is missing is restored without a photo', async () => {
  const { cats } = await restoreOnEmptyDevice(buildData({ cats: [buildCat({ photoUri: 'missing.jpg' })] }));

  expect(cats[0].photoUri).toBeNull();
});

test('an entry whose tag was deleted is restored untagged', async () => {
  const dayRecords = [buildDayRecord({ entries: [buildEntry({ tagId: 'deleted' })] })];

  const { days } = await restoreOnEmptyDevice(buildData({ dayRecords }));

  expect(days['momo:2027-01'][TODAY].entries).toEqual([buildEntry({ tagId: null })]);
});

test('a backup holds neither the installId nor the sharing consent', async () => {
  const installId = '0b0e7a52-3b7e-4d19-8a41-0c5e2d9b7f99';
  await AsyncStorage.setItem(SHARING_KEY, JSON.stringify({ ...INITIAL_SHARING, shareCommunity: true, installId }));
  const documents = createFakeDocuments();
  const store = await openTestStore({ data: buildData(), services: { documents } });

  await store.dispatch(shareBackup());

  expect(documents.shareTextFile.mock.lastCall[0].text).not.toMatch(new RegExp(`${installId}|shareCommunity`));
});

test('a backup that a restore would refuse as invalid is not created', async () => {
  const data = buildData({ cats: [buildCat(), buildCat()] });

  await expect(createBackupText(data, TODAY, createFakeImageFiles({}))).rejects.toMatchObject({ problem: 'invalid' });
});

test('a backup over 100 MB is not created', async () => {
  const data = buildData({ cats: [buildCat({ photoUri: 'a.jpg' })] });
  const imageFiles = { readImageBase64: async () => 'A'.repeat(100_000_000) };

  await expect(createBackupText(data, TODAY, imageFiles)).rejects.toMatchObject({ problem: 'tooLarge' });
});
