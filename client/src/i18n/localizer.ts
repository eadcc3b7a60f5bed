import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import { parseDateKey, type DateKey } from '../domain/dates';
import type { Food, Label, Tag, WeightUnit } from '../domain/schemas';
import { toDisplayWeight, WEIGHT_DISPLAY_DECIMALS } from '../domain/weight';
import type { en } from './en';
import type { Language } from './i18n';

const DATE_LOCALES = { en: enUS, ja, de };

type DateStyle = keyof typeof en.datePatterns;

/** Builds all text that depends on the language or the weight unit. */
export interface Localizer {
  t: TFunction;
  language: Language;
  weightUnit: WeightUnit;
  formatNumber: (value: number) => string;
  /** The text of a field, which parses back to exactly `value`. Undefined gives an empty field. */
  formatFieldNumber: (value: number | undefined) => string;
  formatGrams: (grams: number) => string;
  formatKcal: (kcal: number) => string;
  /** "191 of 220 kcal", or "191 kcal" without a target. */
  formatKcalOfTarget: (kcal: number, targetKcal: number | null) => string;
  /** "380 kcal per 100 g", marked when it is an estimate. */
  formatFoodEnergy: (food: Pick<Food, 'kcalPer100g' | 'energyLabel'>) => string;
  /** Two decimals in the owner's unit, without the unit. */
  formatWeightValue: (weightKg: number) => string;
  formatWeight: (weightKg: number) => string;
  formatDate: (date: DateKey | Date, style: DateStyle) => string;
  /** The name of a category or tag. */
  formatLabel: (label: Label) => string;
  /** Null gives the heading of untagged meals. */
  formatTag: (tag: Tag | null) => string;
}

export function createLocalizer(t: TFunction, language: Language, weightUnit: WeightUnit): Localizer {
  const numberFormat = new Intl.NumberFormat(language, { useGrouping: false });
  const fieldFormat = new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits: 10 });
  const weightFormat = new Intl.NumberFormat(language, { minimumFractionDigits: WEIGHT_DISPLAY_DECIMALS });

  function formatWeightValue(weightKg: number): string {
    return weightFormat.format(toDisplayWeight(weightKg, weightUnit));
  }

  function formatFieldNumber(value: number | undefined): string {
    // A fourth decimal keeps a value such as 1.125 from being read back as 1125.
    return value === undefined ? '' : fieldFormat.format(value).replace(/[.,]\d{3}$/, '$&0');
  }

  function formatKcal(kcal: number): string {
    return t('units.value', { value: numberFormat.format(kcal), unit: t('units.kcal') });
  }

  function formatLabel(label: Label): string {
    return label.translationKey ? t(`seededLabels.${label.translationKey}`) : label.name;
  }

  return {
    t,
    language,
    weightUnit,
    formatNumber: (value) => numberFormat.format(value),
    formatFieldNumber,
    formatGrams: (grams) => t('units.value', { value: numberFormat.format(grams), unit: t('units.g') }),
    formatKcal,
    formatKcalOfTarget: (kcal, targetKcal) =>
      targetKcal === null ? formatKcal(kcal) : t('units.kcalOfTarget', { kcal, target: formatKcal(targetKcal) }),
    formatFoodEnergy: ({ kcalPer100g, energyLabel }) =>
      t(energyLabel.basis === 'estimate' ? 'units.estimatedPer100g' : 'units.per100g', {
        kcal: formatKcal(kcalPer100g),
      }),
    formatWeightValue,
    formatWeight: (weightKg) =>
      t('units.value', { value: formatWeightValue(weightKg), unit: t(`units.${weightUnit}`) }),
    formatDate: (date, style) =>
      format(typeof date === 'string' ? parseDateKey(date) : date, t(`datePatterns.${style}`), {
        locale: DATE_LOCALES[language],
      }),
    formatLabel,
    formatTag: (tag) => (tag ? formatLabel(tag) : t('meals.untagged')),
  };
}
