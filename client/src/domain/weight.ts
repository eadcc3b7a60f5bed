import { clampToRange, isInRange, type NumberRange } from './limits';
import { parseDecimal, roundToDecimals } from './numbers';
import type { WeightUnit } from './schemas';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export const WEIGHT_DISPLAY_DECIMALS = 2;

// Grams are finer than 0.01 lb, so a weight typed in pounds reads back unchanged.
const WEIGHT_STORAGE_DECIMALS = 3;

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

/** The value in `unit`, rounded as it is displayed. */
export function toDisplayWeight(weightKg: number, unit: WeightUnit): number {
  return roundToDecimals(convertFromKg(weightKg, unit), WEIGHT_DISPLAY_DECIMALS);
}

/** Subtracts the weights as `unit` displays them, so the displayed difference agrees with both. Returns kg. */
export function subtractDisplayedWeights(weightKg: number, baselineKg: number, unit: WeightUnit): number {
  return convertToKg(toDisplayWeight(weightKg, unit) - toDisplayWeight(baselineKg, unit), unit);
}

/** Returns kg, or null unless `text` is a number within `rangeKg` as that range is displayed in `unit`. */
export function parseWeightKg(text: string, unit: WeightUnit, rangeKg: NumberRange): number | null {
  const value = parseDecimal(text);
  const displayRange = { min: toDisplayWeight(rangeKg.min, unit), max: toDisplayWeight(rangeKg.max, unit) };
  if (value === null || !isInRange(value, displayRange)) return null;
  return clampToRange(roundToDecimals(convertToKg(value, unit), WEIGHT_STORAGE_DECIMALS), rangeKg);
}
