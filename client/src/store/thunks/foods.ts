import { randomUUID } from 'expo-crypto';

import { listAllRecords } from '../../domain/days';
import { archiveFood } from '../../domain/foods';
import type { CorrectionExtent } from '../../domain/propagation';
import type { Food } from '../../domain/schemas';
import type { AppThunk } from '../rootReducer';
import { selectCats, selectDays } from '../selectors';
import { kcalCorrected } from '../slices/days';
import { foodSaved } from '../slices/foods';
import { fillMissingDays } from './autoFill';
import { releaseImage } from './storage';

export type FoodDetails = Omit<Food, 'id' | 'createdAt' | 'archived'>;

/** Returns the new food's id. */
export function addFood(details: FoodDetails): AppThunk<string> {
  return (dispatch, _getState, { clock }) => {
    const id = randomUUID();
    dispatch(foodSaved({ ...details, id, createdAt: clock.getNow().toISOString(), archived: false }));
    return id;
  };
}

/** Saving an archived food restores it. */
export function updateFood(
  food: Food,
  details: FoodDetails,
  { extent, includesDistantRecords }: { extent: CorrectionExtent; includesDistantRecords: boolean },
): AppThunk {
  return (dispatch, getState) => {
    const today = dispatch(fillMissingDays());
    dispatch(foodSaved({ ...food, ...details, archived: false }));
    if (details.kcalPer100g !== food.kcalPer100g) {
      const catIds = selectCats(getState()).map((cat) => cat.id);
      const correction = { food, kcalPer100g: details.kcalPer100g, extent };
      dispatch(kcalCorrected({ catIds, correction, scope: { today, includesDistantRecords } }));
    }
    if (details.imageUri !== food.imageUri) void dispatch(releaseImage(food.imageUri));
  };
}

/** The caller first checks that no plan uses `food`. */
export function deleteFood(food: Food): AppThunk {
  return (dispatch, getState) => {
    const isUsedInHistory = listAllRecords(selectDays(getState())).some((record) =>
      record.entries.some((entry) => entry.foodId === food.id),
    );
    dispatch(foodSaved(archiveFood(food, isUsedInHistory)));
    if (!isUsedInHistory) void dispatch(releaseImage(food.imageUri));
  };
}
