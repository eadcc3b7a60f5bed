import { getPackGrams } from './energy';
import { GRAMS_RANGE } from './limits';
import type { Food, MealEntry } from './schemas';

export interface AmountShortcut {
  name: 'ateNone' | 'ateHalf' | 'ateAll' | 'halfPack' | 'wholePack';
  grams: number;
}

/** What was in the bowl: the entry's original grams, unless more has been recorded since. */
export function getServedGrams(entry: MealEntry): number {
  return Math.max(entry.originalGrams, entry.grams);
}

export function listLeftoverShortcuts(servedGrams: number): AmountShortcut[] {
  return [
    { name: 'ateNone', grams: 0 },
    { name: 'ateHalf', grams: Math.round(servedGrams / 2) },
    { name: 'ateAll', grams: servedGrams },
  ];
}

/** Null when more is left than was served. */
export function getEatenGrams(servedGrams: number, leftGrams: number): number | null {
  return leftGrams > servedGrams ? null : servedGrams - leftGrams;
}

/** Empty without a pack size. A bag that exceeds the grams limit gives no shortcut. */
export function listPackShortcuts({ packSize }: Food): AmountShortcut[] {
  if (!packSize) return [];
  const shortcuts: AmountShortcut[] = [
    { name: 'halfPack', grams: Math.round(getPackGrams(packSize) / 2) },
    { name: 'wholePack', grams: Math.round(getPackGrams(packSize)) },
  ];
  return shortcuts.filter(({ grams }) => grams > 0 && grams <= GRAMS_RANGE.max);
}
