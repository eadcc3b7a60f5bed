import { createSelector } from '@reduxjs/toolkit';

import { sortByOrder } from '../domain/collections';
import type { DateKey } from '../domain/dates';
import { getRecordOrEmpty } from '../domain/days';
import { createPlanEntries, filterPlanItems } from '../domain/plan';
import type { Cat, Category, Days, Food, PlanItem, Settings, WeightUnit } from '../domain/schemas';
import type { RootState } from './rootReducer';

export const selectToday = (state: RootState): DateKey => state.runtime.today;
export const selectSettings = (state: RootState): Settings => state.settings;
export const selectWeightUnit = (state: RootState): WeightUnit => state.settings.weightUnit;
export const selectDays = (state: RootState): Days => state.days;
export const selectCategories = (state: RootState): Category[] => state.categories;
export const selectAllPlanItems = (state: RootState): PlanItem[] => state.planItems;

/** Includes archived foods, which history still references. */
export const selectFoods = (state: RootState): Food[] => state.foods;

export const selectCats = createSelector([(state: RootState) => state.cats], (cats) => sortByOrder(cats));
export const selectTags = createSelector([(state: RootState) => state.tags], (tags) => sortByOrder(tags));

export function selectCat(state: RootState, catId: string | null | undefined): Cat | undefined {
  return state.cats.find((cat) => cat.id === catId);
}

/** Undefined only when there is no cat. */
export function selectSelectedCat(state: RootState): Cat | undefined {
  return selectCat(state, state.settings.selectedCatId) ?? selectCats(state)[0];
}

const selectPlanItems = createSelector([selectAllPlanItems, (_: RootState, catId: string) => catId], filterPlanItems);

export const selectPlanEntries = createSelector([selectPlanItems, selectFoods], createPlanEntries);

// Memoized, because an empty record is a new object on every call.
export const selectDayRecord = createSelector(
  [selectDays, (_: RootState, cat: Cat) => cat.id, (_: RootState, _cat: Cat, date: DateKey) => date],
  getRecordOrEmpty,
);
