import type { Food } from './schemas';

/** Foods are archived and never removed, so a missing id is a programming error. */
export function getFood(foods: Food[], foodId: string): Food {
  const food = foods.find(({ id }) => id === foodId);
  if (!food) throw new Error(`No food has foodId=${foodId}`);
  return food;
}

/** Archived foods are included: scanning the barcode of one restores it. `barcode` is normalized. */
export function findFoodByBarcode(foods: Food[], barcode: string): Food | undefined {
  return foods.find((food) => food.barcode === barcode);
}

/** History keeps the image and barcode of a food that it uses; an unused food releases both. */
export function archiveFood(food: Food, isUsedInHistory: boolean): Food {
  return isUsedInHistory
    ? { ...food, archived: true }
    : { ...food, archived: true, barcode: null, imageUri: null, imageRemoteUrl: null };
}
