import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { upsertById } from '../../domain/collections';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import type { Food } from '../../domain/schemas';
import { categoryDeleted } from '../actions';

export const foodsSlice = createSlice({
  name: 'foods',
  initialState: INITIAL_OWNER_DATA.foods,
  reducers: {
    foodSaved: (foods, { payload }: PayloadAction<Food>) => upsertById(foods, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(categoryDeleted, (foods, { payload }) =>
      foods.map((food) => (food.categoryId === payload.categoryId ? { ...food, categoryId: null } : food)),
    ),
});

export const { foodSaved } = foodsSlice.actions;
