import { z } from 'zod';

import {
  createIntegerField,
  createNameField,
  createWeightField,
  makeOptional,
} from '../../components/form/fieldSchemas';
import type { DateKey } from '../../domain/dates';
import { MAX_CAT_NAME_LENGTH, TARGET_KCAL_RANGE, TARGET_WEIGHT_KG_RANGE } from '../../domain/limits';
import type { Cat } from '../../domain/schemas';
import type { Localizer } from '../../i18n/localizer';
import { NO_IMAGE, type ImageDraft } from '../../services/imageDraft';
import type { CatProfile } from '../../store/thunks/cats';
import { furColors } from '../../theme/colors';

export interface CatFormValues {
  name: string;
  photo: ImageDraft;
  furColorIndex: number;
  birthDate: DateKey | null;
  targetKcal: string;
  targetWeightKg: string;
}

export type CatFormOutput = Omit<CatProfile, 'photoUri'> & { photo: ImageDraft };

export function createCatFormSchema(
  localizer: Localizer,
  cat: Cat | undefined,
): z.ZodType<CatFormOutput, CatFormValues> {
  const { t } = localizer;
  return z.object({
    name: createNameField(t, MAX_CAT_NAME_LENGTH),
    photo: z.custom<ImageDraft>(),
    furColorIndex: z.int(),
    birthDate: z.string().nullable(),
    targetKcal: makeOptional(createIntegerField(t, TARGET_KCAL_RANGE)),
    targetWeightKg: createWeightField(localizer, TARGET_WEIGHT_KG_RANGE, cat?.targetWeightKg ?? null),
  });
}

/** `catCount` gives each new cat the next fur color. */
export function getCatFormValues(localizer: Localizer, cat: Cat | undefined, catCount: number): CatFormValues {
  return {
    name: cat?.name ?? '',
    photo: { ...NO_IMAGE, fileName: cat?.photoUri ?? null },
    furColorIndex: cat?.furColorIndex ?? catCount % furColors.length,
    birthDate: cat?.birthDate ?? null,
    targetKcal: String(cat?.targetKcal ?? ''),
    targetWeightKg: cat?.targetWeightKg ? localizer.formatWeightValue(cat.targetWeightKg) : '',
  };
}
