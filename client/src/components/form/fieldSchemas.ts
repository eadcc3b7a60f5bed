import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isInRange, type NumberRange } from '../../domain/limits';
import { parseDecimal, parseInteger } from '../../domain/numbers';
import { parseWeightKg } from '../../domain/weight';
import type { Localizer } from '../../i18n/localizer';

// Each schema turns the text of a field into its value, or into the message shown beneath the field.

export function createParsedField<Value>(
  parse: (text: string) => Value | null,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) context.addIssue({ code: 'custom', message });
    return value ?? z.NEVER;
  });
}

/** Blank text gives null. */
export function makeOptional<Value>(field: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

export function createNameField(t: TFunction, maxLength: number): z.ZodString {
  const message = t('validation.name', { max: maxLength });
  return z.string().trim().min(1, message).max(maxLength, message);
}

export function createIntegerField(t: TFunction, range: NumberRange): z.ZodType<number, string> {
  const message = t('validation.integerRange', { ...range });
  return createParsedField(parseInteger, message).refine((value) => isInRange(value, range), message);
}

export function createDecimalField(
  { t, formatNumber }: Localizer,
  range: NumberRange,
  parse: (text: string) => number | null = parseDecimal,
): z.ZodType<number, string> {
  const message = t('validation.decimalRange', { min: formatNumber(range.min), max: formatNumber(range.max) });
  return createParsedField(parse, message).refine((value) => isInRange(value, range), message);
}

/** Gives kg. Text that still shows `storedKg` gives exactly that value, so display rounding never changes it. */
export function createWeightField(
  { t, formatWeight, formatWeightValue, weightUnit }: Localizer,
  rangeKg: NumberRange,
  storedKg: number | null,
): z.ZodType<number | null, string> {
  const message = t('validation.weightRange', { min: formatWeight(rangeKg.min), max: formatWeight(rangeKg.max) });
  const parse = (text: string): number | null =>
    storedKg !== null && text === formatWeightValue(storedKg) ? storedKg : parseWeightKg(text, weightUnit, rangeKg);
  return makeOptional(createParsedField(parse, message));
}

export function getErrorMessage(result: z.ZodSafeParseResult<unknown>): string | undefined {
  return result.error?.issues[0]?.message;
}
