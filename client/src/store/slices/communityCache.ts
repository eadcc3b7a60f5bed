import { createSlice } from '@reduxjs/toolkit';

import { EMPTY_COMMUNITY_CACHE } from '../../domain/communitySchemas';

export const communityCacheSlice = createSlice({
  name: 'communityCache',
  initialState: EMPTY_COMMUNITY_CACHE,
  reducers: {},
});
