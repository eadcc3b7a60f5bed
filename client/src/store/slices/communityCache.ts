import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_COMMUNITY_CACHE, type CommunityCache } from '../../domain/communitySchemas';

export const communityCacheSlice = createSlice({
  name: 'communityCache',
  initialState: EMPTY_COMMUNITY_CACHE,
  reducers: {
    communityListFetched: (_cache, { payload }: PayloadAction<CommunityCache>) => payload,
  },
});

export const { communityListFetched } = communityCacheSlice.actions;
export const selectCommunityCache = communityCacheSlice.selectSlice;
