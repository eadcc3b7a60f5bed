import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { OwnerData } from '../../domain/schemas';
import { GENERATION_POINTER_KEY, getGenerationKeys, listDataBatches } from './layout';
import { writeEntries } from './writeEntries';

/**
 * Replaces all owner data atomically: until the pointer key is written, the previous generation stays active.
 * The next successful load removes the keys of inactive generations.
 */
export async function writeGeneration(data: OwnerData): Promise<void> {
  const generation = randomUUID();
  for (const batch of listDataBatches(data, getGenerationKeys(generation))) await writeEntries(batch);
  await AsyncStorage.setItem(GENERATION_POINTER_KEY, generation);
}
