import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { categoriesSlice } from './slices/categories';
import { catsSlice } from './slices/cats';
import { communityCacheSlice } from './slices/communityCache';
import { daysSlice } from './slices/days';
import { foodsSlice } from './slices/foods';
import { planItemsSlice } from './slices/planItems';
import { runtimeSlice } from './slices/runtime';
import { settingsSlice } from './slices/settings';
import { sharingSlice } from './slices/sharing';
import { tagsSlice } from './slices/tags';

export const rootReducer = combineSlices(
  catsSlice,
  foodsSlice,
  categoriesSlice,
  tagsSlice,
  planItemsSlice,
  daysSlice,
  settingsSlice,
  sharingSlice,
  communityCacheSlice,
  runtimeSlice,
);

interface ThunkContext extends Services {
  /** Writes pending changes now and resolves to whether all of them are stored. */
  flushStorage: () => Promise<boolean>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
