import { KCAL_PER_100G_RANGE, type NumberRange } from './limits';
import { roundToDecimals } from './numbers';
import type { EnergyLabel, PackSize } from './schemas';

const KJ_PER_KCAL = 4.184;
const GRAMS_PER_PACK_UNIT: Record<PackSize['unit'], number> = { g: 1, oz: 28.349523125 };

export const PACK_AMOUNT_RANGES: Record<PackSize['unit'], NumberRange> = {
  g: { min: 0.1, max: 25_000 },
  oz: { min: 0.01, max: 880 },
};

export const DRY_FOOD_MOISTURE_PERCENT = 8;

export type PrintedEnergy = Exclude<EnergyLabel, { basis: 'estimate' }>;
export type NutrientAnalysis = Omit<Extract<EnergyLabel, { basis: 'estimate' }>, 'basis'>;

export function getPackGrams({ amount, unit }: PackSize): number {
  return amount * GRAMS_PER_PACK_UNIT[unit];
}

function getBasisGrams(basis: PrintedEnergy['basis'], packSize: PackSize | null): number {
  if (basis === 'per100g') return 100;
  if (basis === 'perKg') return 1000;
  if (!packSize) throw new Error('packSize is required for basis=perPack');
  return getPackGrams(packSize);
}

/** Rounded to the one decimal that is stored. */
export function convertToKcalPer100g({ basis, energy, energyUnit }: PrintedEnergy, packSize: PackSize | null): number {
  const kcal = energyUnit === 'kJ' ? energy / KJ_PER_KCAL : energy;
  return roundToDecimals((kcal * 100) / getBasisGrams(basis, packSize), 1);
}

/** Whether a value that is too high for 100 g would be valid for 1 kg. */
export function isLikelyPerKg(printedEnergy: PrintedEnergy): boolean {
  return (
    printedEnergy.basis === 'per100g' &&
    convertToKcalPer100g({ ...printedEnergy, basis: 'perKg' }, null) <= KCAL_PER_100G_RANGE.max
  );
}

export function sumNutrientPercent(analysis: NutrientAnalysis): number {
  const { proteinPercent, fatPercent, fiberPercent, ashPercent, moisturePercent } = analysis;
  return roundToDecimals(proteinPercent + fatPercent + fiberPercent + ashPercent + moisturePercent, 3);
}

/** Metabolizable energy by the NRC 2006 equations for cats, rounded to the one decimal that is stored. */
export function estimateKcalPer100g(analysis: NutrientAnalysis): number {
  const { proteinPercent, fatPercent, fiberPercent, moisturePercent } = analysis;
  const totalPercent = sumNutrientPercent(analysis);
  if (totalPercent > 100) throw new RangeError(`The five percentages sum to ${totalPercent}; expected at most 100`);
  if (moisturePercent === 100) return 0;

  const nitrogenFreeExtract = 100 - totalPercent;
  const grossEnergy = 5.7 * proteinPercent + 9.4 * fatPercent + 4.1 * (nitrogenFreeExtract + fiberPercent);
  const fiberPercentOfDryMatter = (fiberPercent * 100) / (100 - moisturePercent);
  const digestibilityPercent = 87.9 - 0.88 * fiberPercentOfDryMatter;
  const metabolizableEnergy = (grossEnergy * digestibilityPercent) / 100 - 0.77 * proteinPercent;
  return roundToDecimals(Math.max(metabolizableEnergy, 0), 1);
}
