import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import type { Settings } from '../../domain/schemas';
import { catDeleted, daysFilled } from '../actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_OWNER_DATA.settings,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Omit<Settings, 'lastFilledDate'>>>) => {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(daysFilled, (settings, { payload }) => {
        settings.lastFilledDate = payload.today;
      })
      .addCase(catDeleted, (settings, { payload }) => {
        if (settings.selectedCatId === payload.catId) settings.selectedCatId = payload.nextCatId;
      }),
});

export const { settingsChanged } = settingsSlice.actions;
