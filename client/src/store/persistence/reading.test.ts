import {
  buildData,
  buildDayRecord,
  buildEntry,
  openTestStore,
  readStoredRecord,
  readStoredState,
  TODAY,
} from '@mewtrition/test/app';
import {
  CORRUPT_JSON,
  corruptValue,
  dumpStorage,
  failWrites,
  getDataKey,
  setStoredVersion,
} from '@mewtrition/test/app/storageFaults';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { listAllRecords } from '../../domain/days';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { flushChanges } from '../thunks/storage';
import { NewerFormatError, UnreadablePartsError } from './errors';
import { COMMUNITY_CACHE_KEY, GENERATION_POINTER_KEY, SHARING_KEY, UNREADABLE_KEY_PREFIX } from './layout';
import { migrations } from './migrations';
import { recoverReadableData } from './partialRecovery';
import { createStorageEngine } from './storageEngine';
import { writeGeneration } from './writeGeneration';

const DECEMBER = 'month:momo:2026-12';
const JANUARY = 'month:momo:2027-01';

function storeHistory(lastFilledDate = '2027-01-07') {
  const dayRecords = [buildDayRecord({ date: '2026-12-24', grams: 55 }), buildDayRecord({ date: lastFilledDate })];
  return writeGeneration(buildData({ dayRecords, settings: { lastFilledDate } }));
}

async function installThrowingMigration() {
  migrations[1] = () => {
    throw new Error('migration failed');
  };
  await setStoredVersion(0);
}

beforeEach(() => storeHistory());
afterEach(() => delete migrations[1]);

describe('a failed read', () => {
  test.each([
    ['a read error', () => AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O error')), 'I/O error'],
    ['an error while reading a value', () => AsyncStorage.multiGet.mockRejectedValueOnce(new Error('busy')), 'busy'],
  ])('%s leaves the stored bytes unchanged', async (_name, injectFault, expectedError) => {
    const dump = await dumpStorage();
    injectFault();

    await expect(openTestStore()).rejects.toThrow(expectedError);

    await jest.advanceTimersByTimeAsync(60_000);
    expect(await dumpStorage()).toEqual(dump);
  });

  test.each([
    ['a corrupt household', () => corruptValue('household'), 'expected number'],
    ['a corrupt month', () => corruptValue(DECEMBER), UnreadablePartsError],
    ['corrupt settings', () => corruptValue('settings'), UnreadablePartsError],
    ['a corrupt sharing state', () => AsyncStorage.setItem(SHARING_KEY, CORRUPT_JSON), UnreadablePartsError],
    ['a missing household', async () => AsyncStorage.removeItem(await getDataKey('household')), 'expected number'],
    ['a missing generation pointer', () => AsyncStorage.removeItem(GENERATION_POINTER_KEY), 'expected number'],
    ['a throwing migration', installThrowingMigration, 'migration failed'],
    ['a newer format version', () => setStoredVersion(2), NewerFormatError],
  ])('%s leaves the stored bytes unchanged', async (_name, damageStorage, expectedError) => {
    await damageStorage();
    const dump = await dumpStorage();

    await expect(openTestStore()).rejects.toThrow(expectedError);

    await jest.advanceTimersByTimeAsync(60_000);
    expect(await dumpStorage()).toEqual(dump);
  });

  test('the engine refuses to write after it', async () => {
    const state = await readStoredState();
    await corruptValue('household');
    const engine = createStorageEngine();
    await expect(engine.readState()).rejects.toThrow();

    await expect(engine.writeState(state)).rejects.toThrow('Refusing to write');
  });

  test('a month that references a missing food is unreadable', async () => {
    await writeGeneration(
      buildData({ dayRecords: [buildDayRecord({ entries: [buildEntry({ foodId: 'unknown' })] })] }),
    );

    await expect(openTestStore()).rejects.toMatchObject({ parts: [{ catId: 'momo', month: '2027-01' }] });
  });

  test('a retry reports the month that iOS stopped listing after failing to read its file', async () => {
    const decemberKey = await getDataKey(DECEMBER);
    const multiGet = AsyncStorage.multiGet.getMockImplementation();
    AsyncStorage.multiGet.mockImplementationOnce(multiGet).mockImplementationOnce(async () => {
      await AsyncStorage.removeItem(decemberKey);
      throw new Error('Failed to read storage file.');
    });
    await expect(openTestStore()).rejects.toThrow('Failed to read storage file.');

    await expect(openTestStore()).rejects.toMatchObject({ parts: [{ month: '2026-12' }] });
  });
});

describe('a successful read', () => {
  test('a read that takes a minute writes nothing meanwhile and opens the stored records', async () => {
    const allKeys = await AsyncStorage.getAllKeys();
    AsyncStorage.getAllKeys.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 60_000, allKeys)));
    AsyncStorage.multiSet.mockClear();

    const storePromise = openTestStore();
    await jest.advanceTimersByTimeAsync(59_000);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
    expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect((await storePromise).getState().days['momo:2026-12']['2026-12-24'].entries[0].grams).toBe(55);
  });

  test('an older format is migrated once', async () => {
    migrations[1] = (data) => ({ ...data, cats: data.cats.map((cat) => ({ ...cat, name: `${cat.name}!` })) });
    await setStoredVersion(0);

    await openTestStore();

    expect((await readStoredState()).cats[0].name).toBe('Momo!');
  });

  test('a corrupt community cache is dropped', async () => {
    await AsyncStorage.setItem(COMMUNITY_CACHE_KEY, CORRUPT_JSON);

    expect((await openTestStore()).getState().communityCache.foods).toEqual([]);
  });

  test('each month is frozen', async () => {
    expect(Object.values((await readStoredState()).days).map(Object.isFrozen)).toEqual([true, true]);
  });
});

describe('continuing without the unreadable parts', () => {
  async function continueWithRest() {
    const error = await openTestStore().catch((reason) => reason);
    await writeGeneration(await recoverReadableData(error, TODAY));
    const store = await openTestStore();
    await store.dispatch(flushChanges());
    return store.getState();
  }

  function listTrackedDates({ days }) {
    return listAllRecords(days)
      .flatMap((record) => (record.untracked ? [] : record.date))
      .sort();
  }

  async function listCopiedTexts() {
    return Object.entries(await dumpStorage()).flatMap(([key, text]) =>
      key.startsWith(UNREADABLE_KEY_PREFIX) ? text : [],
    );
  }

  test('keeps the readable months', async () => {
    await corruptValue(JANUARY);

    await continueWithRest();

    expect((await readStoredRecord('2026-12-24')).entries[0].grams).toBe(55);
  });

  test('keeps the copy of the bytes after starting over', async () => {
    await corruptValue(JANUARY);
    await continueWithRest();

    const store = await openTestStore({ data: INITIAL_OWNER_DATA });
    await store.dispatch(flushChanges());

    expect(await listCopiedTexts()).toEqual([CORRUPT_JSON]);
  });

  test('does not overwrite an earlier copy of the same key', async () => {
    await AsyncStorage.setItem(SHARING_KEY, '{first');
    await continueWithRest();
    await AsyncStorage.setItem(SHARING_KEY, '{second');

    await continueWithRest();

    expect(await listCopiedTexts()).toEqual(['{first', '{second']);
  });

  test('changes nothing when the copy cannot be written', async () => {
    await corruptValue(JANUARY);
    const dump = await dumpStorage();
    failWrites(/unreadable/);

    await expect(continueWithRest()).rejects.toThrow('disk is full');

    expect(await dumpStorage()).toEqual(dump);
  });

  test('fills only the days of the skipped month that had not been recorded yet', async () => {
    await corruptValue(JANUARY);

    expect(listTrackedDates(await continueWithRest())).toEqual(['2026-12-24', '2027-01-08', TODAY]);
  });

  test('marks today as not tracked when its record was in the skipped month', async () => {
    await storeHistory(TODAY);
    await corruptValue(JANUARY);

    await continueWithRest();

    expect((await readStoredRecord()).untracked).toBe(true);
  });

  test('resumes auto-fill after the last record when the settings are unreadable', async () => {
    await corruptValue('settings');

    expect(listTrackedDates(await continueWithRest())).toEqual(['2026-12-24', '2027-01-07', '2027-01-08', TODAY]);
  });

  test('does not refill a skipped month when the settings are unreadable too', async () => {
    await corruptValue('settings');
    await corruptValue(JANUARY);

    expect(listTrackedDates(await continueWithRest())).toEqual(['2026-12-24']);
  });
});
