import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { removeTagFromPlans } from '../../domain/plan';
import { catDeleted, planSaved, tagDeleted } from '../actions';

export const planItemsSlice = createSlice({
  name: 'planItems',
  initialState: INITIAL_OWNER_DATA.planItems,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(planSaved, (items, { payload }) => [
        ...items.filter((item) => item.catId !== payload.cat.id),
        ...payload.items,
      ])
      .addCase(catDeleted, (items, { payload }) => items.filter((item) => item.catId !== payload.catId))
      .addCase(tagDeleted, (items, { payload }) => removeTagFromPlans(items, payload.tagId)),
});
