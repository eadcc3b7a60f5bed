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

export interface StorageSnapshot {
  keys: GenerationKeys;
  /** The keys that hold state, including those of inactive generations. */
  storedKeys: string[];
  /** Neither migrated nor validated. A value that is not JSON is null here. */
  rawState: Record<string, unknown>;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
}

export async function readSnapshot(): Promise<StorageSnapshot> {
  const generation = await AsyncStorage.getItem(GENERATION_POINTER_KEY);
  const keys = getGenerationKeys(generation ?? FIRST_GENERATION);
  const allKeys = await AsyncStorage.getAllKeys();
  const generationKeys = allKeys.filter((key) => key.startsWith(keys.prefix));
  const deviceKeys = allKeys.filter((key) => key === SHARING_KEY || key === COMMUNITY_CACHE_KEY);
  const textByKey = new Map(await AsyncStorage.multiGet([GENERATION_POINTER_KEY, ...generationKeys, ...deviceKeys]));

  function readValue(key: string, defaultValue: unknown): unknown {
    const text = textByKey.get(key);
    return text === undefined ? defaultValue : parseJson(text);
  }

  // The household is written first, so it can be absent only when nothing else of its generation is stored.
  const isFirstRun = generation === null && generationKeys.length === 0;
  const household = readValue(keys.household, isFirstRun ? { ...INITIAL_OWNER_DATA, version: FORMAT_VERSION } : null);
  const months = generationKeys
    .filter((key) => key.startsWith(keys.monthPrefix))
    .map((key) => [key.slice(keys.monthPrefix.length), readValue(key, null)]);

  return {
    keys,
    storedKeys: [...allKeys.filter((key) => key.startsWith(DATA_KEY_PREFIX)), ...deviceKeys],
    rawState: {
      ...(typeof household === 'object' ? household : null),
      days: Object.fromEntries(months),
      settings: readValue(keys.settings, INITIAL_OWNER_DATA.settings),
      sharing: readValue(SHARING_KEY, INITIAL_SHARING),
      communityCache: readValue(COMMUNITY_CACHE_KEY, EMPTY_COMMUNITY_CACHE),
    },
  };
}
