import { getGenerationKeys } from '@mewtrition/client/src/store/persistence/layout';
import { readActiveGeneration } from '@mewtrition/client/src/store/persistence/readSnapshot';
import AsyncStorage from '@react-native-async-storage/async-storage';

// In the AsyncStorage mock, getItem, setItem and removeItem call the multi functions, so these faults affect them too.

export const CORRUPT_JSON = '{"2026-12-24":{"catId":"mo';

/** Every stored key and its text. */
export async function dumpStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function loadStorageDump(textByKey) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(textByKey));
}

/** `name` is `household`, `settings` or `month:<catId>:<YYYY-MM>`. */
export async function getDataKey(name) {
  return getGenerationKeys(await readActiveGeneration()).prefix + name;
}

export async function corruptValue(name) {
  await AsyncStorage.setItem(await getDataKey(name), CORRUPT_JSON);
}

export async function setStoredVersion(version) {
  await AsyncStorage.mergeItem(await getDataKey('household'), JSON.stringify({ version }));
}

/** Makes each write that includes a matching key fail. Returns a function that ends the fault. */
export function failWrites(keyPattern = /./) {
  const multiSet = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    if (entries.some(([key]) => keyPattern.test(key))) throw new Error('database or disk is full');
    return multiSet(entries);
  });
  // redux-persist logs each failed write.
  const logError = console.error.getMockImplementation();
  console.error.mockImplementation((...values) => values[0] === 'Error storing data' || logError(...values));
  return () => AsyncStorage.multiSet.mockImplementation(multiSet);
}

/** Runs `action` and returns what storage would hold if the app stopped after each single key, also within a batch. */
export async function recordIntermediateDumps(action) {
  const dumps = [];
  const implementations = ['multiSet', 'multiRemove'].map((name) => [name, AsyncStorage[name].getMockImplementation()]);
  for (const [name, implementation] of implementations) {
    AsyncStorage[name].mockImplementation(async (items) => {
      for (const item of items) {
        await implementation([item]);
        dumps.push(await dumpStorage());
      }
    });
  }
  await action();
  for (const [name, implementation] of implementations) AsyncStorage[name].mockImplementation(implementation);
  return dumps;
}
