import { sumMilliKcal } from './calories';
import { getFood } from './foods';
import { SEEDED_CATEGORY_IDS } from './initialData';
import { GRAMS_RANGE } from './limits';
import type { Food, MealEntry, PlanItem, Portion } from './schemas';

/** The share of daily calories that veterinary guidance allows for treats. */
export const MAX_TREAT_PERCENT = 10;

export function filterPlanItems(planItems: PlanItem[], catId: string): PlanItem[] {
  return planItems.filter((item) => item.catId === catId);
}

/** Copies plan items into meal entries with each food's current calories. Entry ids are the items' indexes plus 1. */
export function createPlanEntries(items: Portion[], foods: Food[]): MealEntry[] {
  return items.map(({ foodId, tagId, grams }, index) => ({
    id: index + 1,
    foodId,
    tagId,
    grams,
    kcalPer100gSnapshot: getFood(foods, foodId).kcalPer100g,
    originalGrams: grams,
    fromPlan: true,
  }));
}

/** A cat's plan has at most one item for each food and tag. */
export function hasSameFoodAndTag(left: Portion, right: Portion): boolean {
  return left.foodId === right.foodId && left.tagId === right.tagId;
}

/** Untags the items of `tagId`, adding the grams of items that then have the same cat and food. */
export function removeTagFromPlans(planItems: PlanItem[], tagId: string): PlanItem[] {
  const mergedItems: PlanItem[] = [];
  for (const planItem of planItems) {
    const item = { ...planItem, tagId: planItem.tagId === tagId ? null : planItem.tagId };
    const matchingItem = filterPlanItems(mergedItems, item.catId).find((other) => hasSameFoodAndTag(other, item));
    if (matchingItem) matchingItem.grams += item.grams;
    else mergedItems.push(item);
  }
  return mergedItems;
}

/** Returns the merged item that would exceed the grams limit if `tagId` were deleted. */
export function findOversizedMerge(planItems: PlanItem[], tagId: string): PlanItem | undefined {
  return removeTagFromPlans(planItems, tagId).find((item) => item.grams > GRAMS_RANGE.max);
}

/** The rounded share of calories from the Treat category, or null when treats supply none. */
export function getTreatPercent(entries: MealEntry[], foods: Food[]): number | null {
  const treats = entries.filter((entry) => getFood(foods, entry.foodId).categoryId === SEEDED_CATEGORY_IDS.treat);
  const treatMilliKcal = sumMilliKcal(treats);
  return treatMilliKcal === 0 ? null : Math.round((treatMilliKcal * 100) / sumMilliKcal(entries));
}
