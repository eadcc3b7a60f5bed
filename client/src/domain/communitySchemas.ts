import { communityListSchema } from '@mewtrition/contract';
import { z } from 'zod';

export const sharingSchema = z.object({
  shareCommunity: z.boolean(),
  /** Created when sharing is first turned on. */
  installId: z.string().nullable(),
  /** When the last successful submission was sent. */
  lastSyncAt: z.iso.datetime().nullable(),
  /** The local date of `lastSyncAt`. */
  lastSyncDate: z.iso.date().nullable(),
  /** The items of the latest submission, which are `pending` until the backend accepts them. */
  queue: z.array(z.object({ barcode: z.string(), daysUsed: z.int(), pending: z.boolean() })),
  pendingDelete: z.boolean(),
});

export const communityCacheSchema = z.object({ foods: communityListSchema, fetchedAt: z.iso.datetime().nullable() });

export type Sharing = z.infer<typeof sharingSchema>;
export type CommunityCache = z.infer<typeof communityCacheSchema>;

export const INITIAL_SHARING: Sharing = {
  shareCommunity: false,
  installId: null,
  lastSyncAt: null,
  lastSyncDate: null,
  queue: [],
  pendingDelete: false,
};

export const EMPTY_COMMUNITY_CACHE: CommunityCache = { foods: [], fetchedAt: null };
