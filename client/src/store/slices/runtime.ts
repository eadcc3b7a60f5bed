import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ALL_DATES } from '../../domain/dates';
import { daysFilled } from '../actions';

/** State that is not persisted. `openStore` sets `today` before any screen renders. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { today: ALL_DATES.firstDate, hasWriteFailed: false },
  reducers: {
    writeSettled: (runtime, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      runtime.hasWriteFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(daysFilled, (runtime, { payload }) => {
      runtime.today = payload.today;
    }),
});

export const { writeSettled } = runtimeSlice.actions;
