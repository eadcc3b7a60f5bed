import { freeze } from '@reduxjs/toolkit';
import { z } from 'zod';

import { communityCacheSchema, EMPTY_COMMUNITY_CACHE, sharingSchema } from '../../domain/communitySchemas';
import { collectIds, isMonthConsistent } from '../../domain/dataIntegrity';
import { parseMonthKey } from '../../domain/days';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { householdSchema, monthRecordsSchema, settingsSchema, type Days } from '../../domain/schemas';
import { UnreadablePartsError, type UnreadablePart } from './errors';
import { SHARING_KEY, type GenerationKeys, type StoredState } from './layout';

const outlineSchema = householdSchema.extend({
  days: z.record(z.string(), monthRecordsSchema.nullable().catch(null)),
  settings: settingsSchema.nullable().catch(null),
  sharing: sharingSchema.nullable().catch(null),
  communityCache: communityCacheSchema.catch(EMPTY_COMMUNITY_CACHE),
});

/** Validates each stored value separately, so that the error names every one that is unreadable. */
export function validateState(migratedState: unknown, keys: GenerationKeys): StoredState {
  const { days: months, settings, sharing, communityCache, ...household } = outlineSchema.parse(migratedState);
  const catIds = collectIds(household.cats);
  const foodIds = collectIds(household.foods);
  const unreadableParts: UnreadablePart[] = [];

  const days: Days = {};
  for (const [monthKey, records] of Object.entries(months)) {
    const { catId, month } = parseMonthKey(monthKey);
    if (!catIds.has(catId)) continue;
    // Immer skips frozen objects. Without this, the first edit would freeze the whole history recursively.
    if (records && isMonthConsistent(monthKey, records, foodIds)) days[monthKey] = freeze(records);
    else unreadableParts.push({ kind: 'month', storageKey: keys.monthPrefix + monthKey, catId, month });
  }

  if (!settings) unreadableParts.push({ kind: 'settings', storageKey: keys.settings });
  if (!sharing) unreadableParts.push({ kind: 'sharing', storageKey: SHARING_KEY });

  const data = { ...household, days, settings: settings ?? INITIAL_OWNER_DATA.settings };
  if (!sharing || unreadableParts.length > 0) throw new UnreadablePartsError(unreadableParts, data);
  return { ...data, sharing, communityCache };
}
