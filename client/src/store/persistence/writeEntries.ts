import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageEntry } from './layout';

// Android stores a larger value but cannot read it back, which would make all data unreadable.
const MAX_VALUE_BYTES = 1_900_000;

function serializeEntry([key, value]: StorageEntry): [string, string] {
  const text = JSON.stringify(value);
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, so shorter values need no encoding pass.
  if (text.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new Error(`The value of key=${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return [key, text];
}

export async function writeEntries(entries: StorageEntry[]): Promise<void> {
  if (entries.length > 0) await AsyncStorage.multiSet(entries.map(serializeEntry));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
