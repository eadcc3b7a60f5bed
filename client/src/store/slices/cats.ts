import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { moveItem, removeById, upsertById, type Move } from '../../domain/collections';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { endPause, startPause } from '../../domain/pauses';
import type { Cat } from '../../domain/schemas';
import { catDeleted, catPaused, catResumed } from '../actions';

export const catsSlice = createSlice({
  name: 'cats',
  initialState: INITIAL_OWNER_DATA.cats,
  reducers: {
    catSaved: (cats, { payload }: PayloadAction<Cat>) => upsertById(cats, payload),
    catMoved: (cats, { payload }: PayloadAction<Move>) => moveItem(cats, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(catPaused, (cats, { payload }) => upsertById(cats, startPause(payload.cat, payload.scope.today)))
      .addCase(catResumed, (cats, { payload }) => upsertById(cats, endPause(payload.cat, payload.today)))
      .addCase(catDeleted, (cats, { payload }) => removeById(cats, payload.catId)),
});

export const { catSaved, catMoved } = catsSlice.actions;
