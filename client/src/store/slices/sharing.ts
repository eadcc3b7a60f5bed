import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_SHARING } from '../../domain/communitySchemas';

export const sharingSlice = createSlice({ name: 'sharing', initialState: INITIAL_SHARING, reducers: {} });
