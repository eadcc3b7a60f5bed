import { z } from 'zod';

import {
  GRAMS_RANGE,
  KCAL_PER_100G_RANGE,
  MAX_CAT_NAME_LENGTH,
  MAX_FOOD_NAME_LENGTH,
  MAX_LABEL_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  PERCENT_RANGE,
  TARGET_KCAL_RANGE,
  TARGET_WEIGHT_KG_RANGE,
  WEIGHT_KG_RANGE,
  type NumberRange,
} from './limits';

/** The version of these schemas in device storage and backup files. Raising it requires a migration. */
export const FORMAT_VERSION = 1;

function createRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

// Ids are part of storage keys, in which ":" is the delimiter.
const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
const dateKeySchema = z.iso.date();
const instantSchema = z.iso.datetime();
const gramsSchema = createRangeSchema(GRAMS_RANGE).int();
const kcalPer100gSchema = createRangeSchema(KCAL_PER_100G_RANGE);
const targetKcalSchema = createRangeSchema(TARGET_KCAL_RANGE).int().nullable();
const percentSchema = createRangeSchema(PERCENT_RANGE);

// A relative name, because iOS moves the document directory on update. The pattern admits no path separator.
export const imageFileNameSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}\.jpg$/);

const catSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_CAT_NAME_LENGTH),
  photoUri: imageFileNameSchema.nullable(),
  /** Selects the fur color of the drawn face that is shown without a photo. */
  furColorIndex: z.int().nonnegative(),
  birthDate: dateKeySchema.nullable(),
  targetKcal: targetKcalSchema,
  targetWeightKg: createRangeSchema(TARGET_WEIGHT_KG_RANGE).nullable(),
  sortOrder: z.int(),
  createdAt: instantSchema,
  /** The local date of `createdAt`, stored because a later time zone would give another date. */
  createdDate: dateKeySchema,
  /** Dates that auto-fill skips. `lastDate` is null while the cat is paused. */
  pauses: z.array(z.object({ firstDate: dateKeySchema, lastDate: dateKeySchema.nullable() })),
});

/** What the owner copied from the package. `kcalPer100g` is derived from it on save. */
const energyLabelSchema = z.discriminatedUnion('basis', [
  z.object({
    basis: z.enum(['per100g', 'perKg', 'perPack']),
    energy: z.number().nonnegative(),
    energyUnit: z.enum(['kcal', 'kJ']),
  }),
  z.object({
    basis: z.literal('estimate'),
    proteinPercent: percentSchema,
    fatPercent: percentSchema,
    fiberPercent: percentSchema,
    ashPercent: percentSchema,
    moisturePercent: percentSchema,
  }),
]);

const packSizeSchema = z.object({ amount: z.number().positive(), unit: z.enum(['g', 'oz']) });

const foodSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_FOOD_NAME_LENGTH),
  barcode: z
    .string()
    .regex(/^\d{8,14}$/)
    .nullable(),
  imageUri: imageFileNameSchema.nullable(),
  imageRemoteUrl: z.string().nullable(),
  categoryId: idSchema.nullable(),
  kcalPer100g: kcalPer100gSchema,
  energyLabel: energyLabelSchema,
  packSize: packSizeSchema.nullable(),
  source: z.enum(['barcode', 'manual']),
  createdAt: instantSchema,
  /** A deleted food stays as an archived row, so no stored entry can reference a missing food. */
  archived: z.boolean(),
});

/** The fields that categories and tags share. */
const labelSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_LABEL_NAME_LENGTH),
  /** Set on a seeded label until it is renamed; its displayed name then follows the language. */
  translationKey: z.enum(['completeFood', 'treat', 'prescription', 'other', 'breakfast', 'dinner']).nullable(),
});
const categorySchema = labelSchema.extend({ builtIn: z.boolean() });
const tagSchema = labelSchema.extend({ sortOrder: z.int() });

/** The fields that plan items and meal entries share. */
const portionSchema = z.object({ foodId: z.string(), tagId: z.string().nullable(), grams: gramsSchema });
const planItemSchema = portionSchema.extend({ id: idSchema, catId: z.string() });

const mealEntrySchema = portionSchema.extend({
  /** Unique within its day record. */
  id: z.int(),
  kcalPer100gSnapshot: kcalPer100gSchema,
  /** The grams when the entry was created, from the plan or as first added. */
  originalGrams: gramsSchema,
  fromPlan: z.boolean(),
});

const dayRecordSchema = z.object({
  catId: z.string(),
  date: dateKeySchema,
  edited: z.boolean(),
  /** The entries are kept, so that this is reversible, but no total includes them. */
  untracked: z.boolean(),
  memo: z.string().max(MAX_MEMO_LENGTH).nullable(),
  weightKg: createRangeSchema(WEIGHT_KG_RANGE).nullable(),
  /** The cat's target on this date. */
  targetKcal: targetKcalSchema,
  entries: z.array(mealEntrySchema),
});

/** One cat's records of one month, by date. Compiled, because every start validates the whole history. */
export const monthRecordsSchema = z.compile(z.record(z.string(), dayRecordSchema));

export const settingsSchema = z.object({
  lastFilledDate: dateKeySchema.nullable(),
  selectedCatId: z.string().nullable(),
  weightUnit: z.enum(['kg', 'lb']),
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'ja', 'de']),
  lastBackupDate: dateKeySchema.nullable(),
});

/** Everything that day records reference. */
export const householdSchema = z.object({
  cats: z.array(catSchema),
  foods: z.array(foodSchema),
  categories: z.array(categorySchema),
  tags: z.array(tagSchema),
  planItems: z.array(planItemSchema),
});

/** Everything that a backup holds and a restore replaces. `days` is keyed by `catId:YYYY-MM`. */
export const ownerDataSchema = householdSchema.extend({
  days: z.record(z.string(), monthRecordsSchema),
  settings: settingsSchema,
});

export type Cat = z.infer<typeof catSchema>;
export type EnergyLabel = z.infer<typeof energyLabelSchema>;
export type PackSize = z.infer<typeof packSizeSchema>;
export type Food = z.infer<typeof foodSchema>;
export type Label = z.infer<typeof labelSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Portion = z.infer<typeof portionSchema>;
export type PlanItem = z.infer<typeof planItemSchema>;
export type MealEntry = z.infer<typeof mealEntrySchema>;
export type DayRecord = z.infer<typeof dayRecordSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type WeightUnit = Settings['weightUnit'];
export type OwnerData = z.infer<typeof ownerDataSchema>;
export type Days = OwnerData['days'];
