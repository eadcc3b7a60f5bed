import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { removeById, upsertById } from '../../domain/collections';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import type { Category } from '../../domain/schemas';
import { categoryDeleted } from '../actions';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: INITIAL_OWNER_DATA.categories,
  reducers: {
    /** Renames the category `id`, or adds it. */
    categoryNamed: (categories, { payload: { id, name } }: PayloadAction<Pick<Category, 'id' | 'name'>>) => {
      const builtIn = categories.some((category) => category.id === id && category.builtIn);
      return upsertById(categories, { id, name, translationKey: null, builtIn });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(categoryDeleted, (categories, { payload }) => removeById(categories, payload.categoryId)),
});

export const { categoryNamed } = categoriesSlice.actions;
