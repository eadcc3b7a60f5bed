import {
  buildCat,
  buildData,
  buildDayRecord,
  buildFood,
  createTestServices,
  openTestStore,
  readStoredRecord,
  readStoredState,
  setClock,
  TODAY,
} from '@mewtrition/test/app';
import {
  dumpStorage,
  failWrites,
  getDataKey,
  loadStorageDump,
  recordIntermediateDumps,
} from '@mewtrition/test/app/storageFaults';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDayKcal } from '../../domain/calories';
import { listIntegrityViolations } from '../../domain/dataIntegrity';
import { ALL_DATES } from '../../domain/dates';
import { listRecords } from '../../domain/days';
import { SEEDED_TAG_IDS } from '../../domain/initialData';
import { tagDeleted } from '../actions';
import { openStore } from '../openStore';
import { entryAdded, entryGramsSaved } from '../slices/days';
import { foodSaved } from '../slices/foods';
import { fillMissingDays } from '../thunks/autoFill';
import { deleteCat } from '../thunks/cats';
import { enableSharing } from '../thunks/community';
import { flushChanges } from '../thunks/storage';
import { writeGeneration } from './writeGeneration';

const momo = buildCat();
const luna = buildCat({ id: 'luna', name: 'Luna' });
const HISTORY_DATES = ['2026-11-15', '2026-12-24'];

function buildHistory(...cats) {
  const dayRecords = cats.flatMap(({ id }) =>
    HISTORY_DATES.map((date) => buildDayRecord({ catId: id, date, grams: 50 })),
  );
  return buildData({ cats, dayRecords, ...(cats.includes(momo) ? {} : { planItems: [] }) });
}

async function openFlushedStore(data = buildHistory(momo)) {
  const store = await openTestStore({ data });
  await store.dispatch(flushChanges());
  AsyncStorage.multiSet.mockClear();
  return store;
}

function saveGrams(store, grams) {
  store.dispatch(entryGramsSaved({ cat: momo, date: TODAY, entryId: 1, grams }));
  return store.dispatch(flushChanges());
}

function listWrittenKeys() {
  return AsyncStorage.multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
}

describe('writing changes', () => {
  test('one edit writes one key', async () => {
    const store = await openFlushedStore();

    await saveGrams(store, 45);

    expect(listWrittenKeys()).toEqual([await getDataKey('month:momo:2027-01')]);
  });

  test('a restart on the same day writes nothing', async () => {
    await openFlushedStore();

    await (await openTestStore()).dispatch(flushChanges());

    expect(listWrittenKeys()).toEqual([]);
  });

  test('a slow write is not overtaken by a later one', async () => {
    const store = await openFlushedStore();
    const multiSet = AsyncStorage.multiSet.getMockImplementation();
    AsyncStorage.multiSet.mockImplementationOnce(async (entries) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await multiSet(entries);
    });

    void saveGrams(store, 45);
    void saveGrams(store, 46);
    await jest.advanceTimersByTimeAsync(1000);

    expect((await readStoredRecord()).entries[0].grams).toBe(46);
  });

  test("deleting a cat removes its months and keeps the other cat's", async () => {
    const store = await openFlushedStore(buildHistory(momo, luna));

    store.dispatch(deleteCat(luna));
    await store.dispatch(flushChanges());

    const monthKeys = (await AsyncStorage.getAllKeys()).flatMap((key) => key.split(':month:')[1] ?? []);
    expect(monthKeys).toEqual(['momo:2026-11', 'momo:2026-12', 'momo:2027-01']);
  });

  test('a failed write is repeated by the next flush', async () => {
    const store = await openFlushedStore();
    const endFault = failWrites();
    expect(await saveGrams(store, 45)).toBe(false);
    endFault();

    expect(await store.dispatch(flushChanges())).toBe(true);

    expect((await readStoredRecord()).entries[0].grams).toBe(45);
  });

  test('a repeated write ends with the settings, which makes iOS save its key index', async () => {
    const store = await openFlushedStore();
    const endFault = failWrites();
    await saveGrams(store, 45);
    endFault();

    await store.dispatch(flushChanges());

    expect(listWrittenKeys().at(-1)).toBe(await getDataKey('settings'));
  });

  test.each([
    ['that is invalid', { kcalPer100g: NaN }],
    ['that is too large for Android to read', { imageRemoteUrl: '猫'.repeat(700_000) }],
  ])('a household %s is not written', async (_name, foodFields) => {
    const store = await openFlushedStore();
    console.error.mockImplementation(() => undefined);

    store.dispatch(foodSaved(buildFood(foodFields)));

    expect(await store.dispatch(flushChanges())).toBe(false);
    expect(listWrittenKeys()).toEqual([]);
  });
});

describe('stopping after any single write', () => {
  /** Returns the state that a restart on `date` opens, for each point at which `action` could have been stopped. */
  async function restartAfterEachWrite(action, date = TODAY) {
    const states = [];
    for (const dump of await recordIntermediateDumps(action)) {
      await loadStorageDump(dump);
      const store = await openTestStore({ date });
      await store.dispatch(flushChanges());
      states.push({ ...store.getState(), storageKeys: await AsyncStorage.getAllKeys() });
    }
    return states;
  }

  function listDailyKcal(state, catId = momo.id) {
    return listRecords(state.days, catId, ALL_DATES).map(getDayKcal);
  }

  test('of the first run opens an empty app', async () => {
    const states = await restartAfterEachWrite(async () => (await openTestStore()).dispatch(flushChanges()));

    expect(states.map((state) => state.cats)).toEqual([[], [], [], []]);
  });

  test('of an auto-fill over three months loses no record and misses no day', async () => {
    const store = await openFlushedStore();
    await saveGrams(store, 45);
    setClock('2027-03-10');

    store.dispatch(fillMissingDays());
    const states = await restartAfterEachWrite(() => store.dispatch(flushChanges()), '2027-03-10');

    expect(states.map((state) => listDailyKcal(state))).toEqual(Array(4).fill([190, 190, 171, ...Array(60).fill(152)]));
  });

  test('of a new food and its first entry never leaves the entry without its food', async () => {
    const store = await openFlushedStore();
    const portion = { foodId: 'tuna', tagId: null, grams: 10 };

    store.dispatch(foodSaved(buildFood({ id: 'tuna' })));
    store.dispatch(entryAdded({ cat: momo, date: TODAY, portion, kcalPer100g: 380 }));
    const states = await restartAfterEachWrite(() => store.dispatch(flushChanges()));

    expect(states.map(listIntegrityViolations)).toEqual([[], []]);
  });

  test('of a tag deletion keeps every total and no reference to the tag', async () => {
    const store = await openFlushedStore();

    store.dispatch(tagDeleted({ tagId: SEEDED_TAG_IDS.breakfast }));
    const states = await restartAfterEachWrite(() => store.dispatch(flushChanges()));

    expect(states.map((state) => listDailyKcal(state))).toEqual(Array(4).fill([190, 190, 152]));
    expect(states.flatMap(listIntegrityViolations)).toEqual([]);
  });

  test("of a cat deletion removes that cat's months at the next start", async () => {
    const store = await openFlushedStore(buildHistory(momo, luna));

    store.dispatch(deleteCat(luna));
    const states = await restartAfterEachWrite(() => store.dispatch(flushChanges()));

    expect(states.flatMap((state) => state.storageKeys.filter((key) => key.includes('luna')))).toEqual([]);
    expect(states.map((state) => listDailyKcal(state))).toEqual(Array(4).fill([190, 190, 152]));
  });

  test('of a restore leaves the old data or the new', async () => {
    await openFlushedStore();

    const states = await restartAfterEachWrite(() => openFlushedStore(buildHistory(luna)));

    const oldData = { cats: [momo], momoKcal: [190, 190, 152], lunaKcal: [], keyCount: 8 };
    const newData = { cats: [luna], momoKcal: [], lunaKcal: [190, 190, null], keyCount: 8 };
    expect(
      states.map((state) => ({
        cats: state.cats,
        momoKcal: listDailyKcal(state),
        lunaKcal: listDailyKcal(state, luna.id),
        keyCount: state.storageKeys.length,
      })),
    ).toEqual([...Array(4).fill(oldData), ...Array(8).fill(newData)]);
  });
});

describe('replacing all data', () => {
  test('a failure part-way frees the space that it took', async () => {
    await openFlushedStore();
    const dump = await dumpStorage();
    failWrites(/settings/);

    await expect(writeGeneration(buildHistory(luna))).rejects.toThrow('disk is full');

    expect(await dumpStorage()).toEqual(dump);
  });

  test('a pointer write that reports failure after taking effect, as on iOS, keeps the old data', async () => {
    await openFlushedStore();
    AsyncStorage.setItem.mockImplementation(async (key, value) => {
      await AsyncStorage.multiSet([[key, value]]);
      throw new Error('Failed to write manifest file.');
    });

    await expect(writeGeneration(buildHistory(luna))).rejects.toThrow('manifest');

    expect((await readStoredState()).cats).toEqual([momo]);
  });

  test('an unwritten change to the sharing state is kept', async () => {
    const { store, replaceData } = await openStore(createTestServices());
    store.dispatch(enableSharing());

    await replaceData(buildHistory(luna));

    expect((await readStoredState()).sharing.shareCommunity).toBe(true);
  });

  test('the obsolete store writes nothing afterwards', async () => {
    await openFlushedStore();
    const { store, replaceData } = await openStore(createTestServices());
    await replaceData(buildHistory(luna));
    const dump = await dumpStorage();

    await saveGrams(store, 45);

    expect(await dumpStorage()).toEqual(dump);
  });
});
