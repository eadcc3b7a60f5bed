import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_COMMUNITY_CACHE, INITIAL_SHARING } from '../../domain/communitySchemas';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { FORMAT_VERSION } from '../../domain/schemas';
import {
  COMMUNITY_CACHE_KEY,
  DATA_KEY_PREFIX,
  FIRST_GENERATION,
  GENERATION_POINTER_KEY,
  getGenerationKeys,
  SHARING_KEY,
  type GenerationKeys,
} from './layout';
import { parseJson } from './parseJson';

export interface StorageSnapshot {
  keys: GenerationKeys;
  /** The keys that `rawState` was read from. */
  storedKeys: string[];
  /** The keys of other generations: replaced data, or an interrupted replacement. */
  inactiveKeys: string[];
  /** Neither migrated nor validated. A value that is not JSON is null here. */
  rawState: Record<string, unknown>;
}

// When iOS fails to read a key's file, it stops listing that key until the app restarts.
// Without this list, a retry would succeed without the value and the next write would make its loss permanent.
let unreadKeys: string[] = [];

/** A key without a readable value maps to null. */
async function readTexts(keys: string[]): Promise<Map<string, string | null>> {
  unreadKeys = keys;
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  unreadKeys = entries.filter(([, text]) => text === null).map(([key]) => key);
  return new Map(entries);
}

export async function readActiveGeneration(): Promise<string> {
  return (await AsyncStorage.getItem(GENERATION_POINTER_KEY)) ?? FIRST_GENERATION;
}

export async function readSnapshot(): Promise<StorageSnapshot> {
  const generation = await readActiveGeneration();
  const keys = getGenerationKeys(generation);
  const allKeys = await AsyncStorage.getAllKeys();
  const dataKeys = allKeys.filter((key) => key.startsWith(DATA_KEY_PREFIX));
  const generationKeys = [...new Set([...dataKeys, ...unreadKeys])].filter((key) => key.startsWith(keys.prefix));
  const storedKeys = [
    ...generationKeys,
    ...allKeys.filter((key) => key === SHARING_KEY || key === COMMUNITY_CACHE_KEY),
  ];
  const textByKey = await readTexts(storedKeys);

  function readValue(key: string, defaultValue: unknown): unknown {
    return textByKey.has(key) ? parseJson(textByKey.get(key) ?? '') : defaultValue;
  }

  // Data without a pointer to it is not a first run: opening empty would remove it as an inactive generation.
  const isFirstRun = generation === FIRST_GENERATION && dataKeys.length === 0;
  const household = readValue(keys.household, isFirstRun ? { ...INITIAL_OWNER_DATA, version: FORMAT_VERSION } : null);
  const months = generationKeys
    .filter((key) => key.startsWith(keys.monthPrefix))
    .map((key) => [key.slice(keys.monthPrefix.length), readValue(key, null)]);

  return {
    keys,
    storedKeys,
    inactiveKeys: dataKeys.filter((key) => !key.startsWith(keys.prefix)),
    rawState: {
      ...(typeof household === 'object' ? household : null),
      days: Object.fromEntries(months),
      settings: readValue(keys.settings, INITIAL_OWNER_DATA.settings),
      sharing: readValue(SHARING_KEY, INITIAL_SHARING),
      communityCache: readValue(COMMUNITY_CACHE_KEY, EMPTY_COMMUNITY_CACHE),
    },
  };
}
