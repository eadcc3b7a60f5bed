import { freeze } from '@reduxjs/toolkit';
import { z } from 'zod';

import { communityCacheSchema, EMPTY_COMMUNITY_CACHE, sharingSchema } from '../../domain/communitySchemas';
import { parseMonthKey } from '../../domain/days';
import { householdSchema, monthRecordsSchema, settingsSchema, type Days } from '../../domain/schemas';
import { UnreadablePartsError, type UnreadablePart } from './errors';
import { SHARING_KEY, type GenerationKeys, type StoredState } from './layout';

const outlineSchema = householdSchema.extend({
  days: z.record(z.string(), z.unknown()),
  settings: z.unknown(),
  sharing: z.unknown(),
  communityCache: communityCacheSchema.catch(EMPTY_COMMUNITY_CACHE),
});

/** Validates each stored value separately, so that the error names every one that is unreadable. */
export function validateState(migratedState: unknown, keys: GenerationKeys): StoredState {
  const outline = outlineSchema.parse(migratedState);
  const unreadableParts: UnreadablePart[] = [];

  const days: Days = {};
  for (const [monthKey, value] of Object.entries(outline.days)) {
    const { catId, month } = parseMonthKey(monthKey);
    const cat = outline.cats.find(({ id }) => id === catId);
    if (!cat) continue;
    const records = monthRecordsSchema.safeParse(value).data;
    // Immer skips frozen objects. Without this, the first edit would freeze the whole history recursively.
    if (records) days[monthKey] = freeze(records);
    else unreadableParts.push({ kind: 'month', storageKey: keys.monthPrefix + monthKey, catName: cat.name, month });
  }

  const settings = settingsSchema.safeParse(outline.settings).data;
  if (!settings) unreadableParts.push({ kind: 'settings', storageKey: keys.settings });
  const sharing = sharingSchema.safeParse(outline.sharing).data;
  if (!sharing) unreadableParts.push({ kind: 'sharing', storageKey: SHARING_KEY });

  if (!settings || !sharing || unreadableParts.length > 0) throw new UnreadablePartsError(unreadableParts);
  return { ...outline, days, settings, sharing };
}
