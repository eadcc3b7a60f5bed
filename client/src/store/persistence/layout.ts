import { weakMapMemoize } from '@reduxjs/toolkit';

import type { CommunityCache, Sharing } from '../../domain/communitySchemas';
import { FORMAT_VERSION, householdSchema, type OwnerData } from '../../domain/schemas';

export interface StoredState extends OwnerData {
  sharing: Sharing;
  communityCache: CommunityCache;
}

/** An AsyncStorage key and the object that is stored under it as JSON. */
export type StorageEntry = [key: string, value: object];

/** Holds the id of the active generation. Replacing all data writes a new generation, then this key. */
export const GENERATION_POINTER_KEY = 'mewtrition:generation';

/** The active generation until the pointer key is first written. */
export const FIRST_GENERATION = 'first';

export const DATA_KEY_PREFIX = 'mewtrition:data:';

// These are outside the generations, so that shared data can be deleted after a restore or after starting over.
export const SHARING_KEY = 'mewtrition:sharing';
export const COMMUNITY_CACHE_KEY = 'mewtrition:communityCache';

/** Copies of unreadable values. Each is written once under a key of its own and never removed. */
export const UNREADABLE_KEY_PREFIX = 'mewtrition:unreadable:';

export interface GenerationKeys {
  prefix: string;
  household: string;
  settings: string;
  monthPrefix: string;
}

export function getGenerationKeys(generation: string): GenerationKeys {
  const prefix = `${DATA_KEY_PREFIX}${generation}:`;
  return { prefix, household: `${prefix}household`, settings: `${prefix}settings`, monthPrefix: `${prefix}month:` };
}

// Memoized because the engine detects changes by object identity.
const createHouseholdValue = weakMapMemoize(
  (cats: object, foods: object, categories: object, tags: object, planItems: object): object => ({
    version: FORMAT_VERSION,
    // No month can be opened without the household, so one that the next read would refuse is never written.
    ...householdSchema.parse({ cats, foods, categories, tags, planItems }),
  }),
);

/**
 * Batch writes are not atomic on iOS, so the batches are written in this order: a month never references
 * a cat or food that is not stored, and `lastFilledDate` never covers a month that is not stored.
 */
export function listDataBatches(data: OwnerData, keys: GenerationKeys): StorageEntry[][] {
  return [
    [[keys.household, createHouseholdValue(data.cats, data.foods, data.categories, data.tags, data.planItems)]],
    // Android cannot read an AsyncStorage value over 2 MB, so each month has its own key.
    Object.entries(data.days).map(([monthKey, month]) => [keys.monthPrefix + monthKey, month]),
    [[keys.settings, data.settings]],
  ];
}

export function listStateBatches(state: StoredState, keys: GenerationKeys): StorageEntry[][] {
  return [
    [[SHARING_KEY, state.sharing]],
    ...listDataBatches(state, keys),
    [[COMMUNITY_CACHE_KEY, state.communityCache]],
  ];
}
