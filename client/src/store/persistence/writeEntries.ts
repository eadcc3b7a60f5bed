import AsyncStorage from '@react-native-async-storage/async-storage';

import { exceedsUtf8Size } from '../../domain/utf8';
import type { StorageEntry } from './layout';

// Android stores a larger value but cannot read it back, which would make all data unreadable.
const MAX_VALUE_BYTES = 1_900_000;

function serializeEntry([key, value]: StorageEntry): [string, string] {
  const text = JSON.stringify(value);
  if (exceedsUtf8Size(text, MAX_VALUE_BYTES)) {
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

/** Removes keys of inactive generations. A failure is ignored, because the next successful read tries again. */
export async function discardInactiveKeys(keys: string[]): Promise<void> {
  await removeKeys(keys).catch(() => undefined);
}
