import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { OwnerData } from '../../domain/schemas';
import { GENERATION_POINTER_KEY, getGenerationKeys, listDataBatches } from './layout';
import { readActiveGeneration } from './readSnapshot';
import { discardInactiveKeys, writeEntries } from './writeEntries';

async function activateGeneration(generation: string): Promise<void> {
  const previousGeneration = await readActiveGeneration();
  try {
    await AsyncStorage.setItem(GENERATION_POINTER_KEY, generation);
  } catch (error) {
    // iOS keeps the value of a failed write in memory and stores it with the next write of any small value.
    await AsyncStorage.setItem(GENERATION_POINTER_KEY, previousGeneration);
    throw error;
  }
}

/**
 * Replaces all owner data atomically: until the pointer key is written, the previous generation stays active.
 * Opening the store removes the keys of inactive generations.
 */
export async function writeGeneration(data: OwnerData): Promise<void> {
  const generation = randomUUID();
  const batches = listDataBatches(data, getGenerationKeys(generation));
  try {
    for (const batch of batches) await writeEntries(batch);
  } catch (error) {
    // The likely cause is full storage, and the active generation needs that space for its own writes.
    await discardInactiveKeys(batches.flat().map(([key]) => key));
    throw error;
  }
  await activateGeneration(generation);
}
