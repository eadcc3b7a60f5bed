import type { WeightUnit } from './schemas';
import { convertFromKg, toDisplayWeight } from './weight';

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight / convertFromKg(1, unit);
}

/** Subtracts the weights as `unit` displays them, so the displayed difference agrees with both. Returns kg. */
export function subtractDisplayedWeights(weightKg: number, baselineKg: number, unit: WeightUnit): number {
  return convertToKg(toDisplayWeight(weightKg, unit) - toDisplayWeight(baselineKg, unit), unit);
}
