import { zodResolver } from '@hookform/resolvers/zod';
import { parseTypedBarcode } from '@mewtrition/contract';
import type { Resolver, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNameField, createParsedField, makeOptional } from '../../components/form/fieldSchemas';
import { MAX_FOOD_NAME_LENGTH } from '../../domain/limits';
import type { Food } from '../../domain/schemas';
import type { Localizer } from '../../i18n/localizer';
import type { ProductPrefill } from '../../navigation/routes';
import { NO_IMAGE, type ImageDraft } from '../../services/imageDraft';
import { createEnergySchema, getEnergyFormValues, type EnergyFormOutput, type EnergyFormValues } from './energyForm';

export interface FoodFormValues extends EnergyFormValues {
  name: string;
  image: ImageDraft;
  categoryId: string | null;
  barcode: string;
}

export interface FoodFormOutput extends EnergyFormOutput, Pick<Food, 'name' | 'categoryId' | 'barcode'> {
  image: ImageDraft;
}

export type FoodForm = UseFormReturn<FoodFormValues, unknown, FoodFormOutput>;

export function getFoodFormValues(localizer: Localizer, food?: Food, product?: ProductPrefill): FoodFormValues {
  return {
    ...getEnergyFormValues(localizer, food),
    name: food?.name ?? product?.name ?? '',
    image: { ...NO_IMAGE, fileName: food?.imageUri ?? null, remoteUrl: product?.imageUrl ?? null },
    categoryId: food?.categoryId ?? null,
    barcode: food?.barcode ?? product?.barcode ?? '',
  };
}

export function createFoodResolver(
  localizer: Localizer,
  initialBarcode: string,
): Resolver<FoodFormValues, unknown, FoodFormOutput> {
  const { t } = localizer;
  // An untouched barcode is already normalized. Parsing it as typed could take a scanned EAN-8 for a UPC-E.
  const parseBarcode = (text: string): string | null => (text === initialBarcode ? text : parseTypedBarcode(text));
  const identitySchema = z.object({
    name: createNameField(t, MAX_FOOD_NAME_LENGTH),
    image: z.custom<ImageDraft>(),
    categoryId: z.string().nullable(),
    barcode: makeOptional(createParsedField(parseBarcode, t('foodEditor.barcodeInvalid'))),
  });

  return (values, context, options) => {
    const fieldsSchema: z.ZodType<FoodFormOutput> = identitySchema.and(createEnergySchema(localizer, values));
    return zodResolver(fieldsSchema as z.ZodType<FoodFormOutput, FoodFormValues>)(values, context, options);
  };
}
