export interface NumberRange {
  min: number;
  max: number;
}

export const GRAMS_RANGE: NumberRange = { min: 0, max: 1000 };
export const KCAL_PER_100G_RANGE: NumberRange = { min: 0, max: 1000 };
export const TARGET_KCAL_RANGE: NumberRange = { min: 1, max: 2000 };
export const TARGET_WEIGHT_KG_RANGE: NumberRange = { min: 0.5, max: 15 };
export const WEIGHT_KG_RANGE: NumberRange = { min: 0.1, max: 30 };
export const PERCENT_RANGE: NumberRange = { min: 0, max: 100 };

export const MAX_CAT_NAME_LENGTH = 30;
export const MAX_FOOD_NAME_LENGTH = 80;
export const MAX_LABEL_NAME_LENGTH = 30;
export const MAX_MEMO_LENGTH = 1000;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}
