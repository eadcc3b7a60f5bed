import { z } from 'zod';

import { createDecimalField, createParsedField, makeOptional } from '../../components/form/fieldSchemas';
import {
  convertToKcalPer100g,
  estimateKcalPer100g,
  isLikelyPerKg,
  PACK_AMOUNT_RANGES,
  sumNutrientPercent,
  type NutrientAnalysis,
  type PrintedEnergy,
} from '../../domain/energy';
import { KCAL_PER_100G_RANGE, PERCENT_RANGE } from '../../domain/limits';
import { parseDecimal, parseGroupedDecimal } from '../../domain/numbers';
import type { EnergyLabel, Food, PackSize } from '../../domain/schemas';
import type { Localizer } from '../../i18n/localizer';

export interface EnergyFormValues extends Record<keyof NutrientAnalysis, string> {
  basis: EnergyLabel['basis'];
  energy: string;
  energyUnit: PrintedEnergy['energyUnit'];
  packSize: string;
  packUnit: PackSize['unit'];
}

export type EnergyFormOutput = Pick<Food, 'kcalPer100g' | 'energyLabel' | 'packSize'>;

function createPackSizeField(localizer: Localizer, values: EnergyFormValues): z.ZodType<PackSize | null> {
  const unit = values.packUnit;
  // "1.500" groups thousands in grams, but no pack holds thousands of ounces.
  const parse = unit === 'g' ? parseGroupedDecimal : parseDecimal;
  const field = createDecimalField(localizer, PACK_AMOUNT_RANGES[unit], parse).transform((amount) => ({
    amount,
    unit,
  }));
  return values.basis === 'perPack' ? field : makeOptional(field);
}

function createPrintedEnergySchema(
  { t, formatKcal }: Localizer,
  { basis, energyUnit }: Omit<PrintedEnergy, 'energy'>,
  packSizeField: z.ZodType<PackSize | null>,
): z.ZodType<EnergyFormOutput> {
  const energyField = createParsedField(parseGroupedDecimal, t('energy.required', { ...KCAL_PER_100G_RANGE }));
  return z.object({ energy: energyField, packSize: packSizeField }).transform(({ energy, packSize }, context) => {
    const energyLabel = { basis, energy, energyUnit };
    const kcalPer100g = convertToKcalPer100g(energyLabel, packSize);
    const { max } = KCAL_PER_100G_RANGE;
    if (kcalPer100g > max) {
      const message = isLikelyPerKg(energyLabel)
        ? t('energy.looksPerKg', { unit: t(`units.${energyUnit}`), max })
        : t('energy.tooHigh', { kcal: formatKcal(kcalPer100g), max });
      context.addIssue({ code: 'custom', path: ['energy'], message });
    }
    return { kcalPer100g, energyLabel, packSize };
  });
}

function createEstimateSchema(
  localizer: Localizer,
  packSizeField: z.ZodType<PackSize | null>,
): z.ZodType<EnergyFormOutput> {
  const percentField = createDecimalField(localizer, PERCENT_RANGE);
  return z
    .object({
      proteinPercent: percentField,
      fatPercent: percentField,
      fiberPercent: percentField,
      ashPercent: percentField,
      moisturePercent: percentField,
      packSize: packSizeField,
    })
    .transform(({ packSize, ...analysis }, context): EnergyFormOutput => {
      const sum = sumNutrientPercent(analysis);
      if (sum > PERCENT_RANGE.max) {
        const message = localizer.t('energy.sumTooHigh', { sum: localizer.formatNumber(sum) });
        context.addIssue({ code: 'custom', path: ['moisturePercent'], message });
        return z.NEVER;
      }
      return { kcalPer100g: estimateKcalPer100g(analysis), energyLabel: { basis: 'estimate', ...analysis }, packSize };
    });
}

/** Which fields apply, and how they are read, depends on the basis and the units in `values`. */
export function createEnergySchema(localizer: Localizer, values: EnergyFormValues): z.ZodType<EnergyFormOutput> {
  const { basis, energyUnit } = values;
  const packSizeField = createPackSizeField(localizer, values);
  return basis === 'estimate'
    ? createEstimateSchema(localizer, packSizeField)
    : createPrintedEnergySchema(localizer, { basis, energyUnit }, packSizeField);
}

export function getEnergyFormValues({ formatFieldNumber }: Localizer, food: Food | undefined): EnergyFormValues {
  const label = food?.energyLabel;
  const analysis = label?.basis === 'estimate' ? label : undefined;
  const printedEnergy = label?.basis === 'estimate' ? undefined : label;
  return {
    basis: label?.basis ?? 'per100g',
    energy: formatFieldNumber(printedEnergy?.energy),
    energyUnit: printedEnergy?.energyUnit ?? 'kcal',
    packSize: formatFieldNumber(food?.packSize?.amount),
    packUnit: food?.packSize?.unit ?? 'g',
    proteinPercent: formatFieldNumber(analysis?.proteinPercent),
    fatPercent: formatFieldNumber(analysis?.fatPercent),
    fiberPercent: formatFieldNumber(analysis?.fiberPercent),
    ashPercent: formatFieldNumber(analysis?.ashPercent),
    moisturePercent: formatFieldNumber(analysis?.moisturePercent),
  };
}
