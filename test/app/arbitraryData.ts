import { shiftDate } from '@mewtrition/client/src/domain/dates';
import { SEEDED_CATEGORY_IDS, SEEDED_TAG_IDS } from '@mewtrition/client/src/domain/initialData';
import fc from 'fast-check';

import { buildCat, buildData, buildFood, TODAY } from './builders';

const CAT_IDS = ['momo', 'luna'];
const FOOD_IDS = ['chicken', 'tuna'];

const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 15 });
const date = fc.integer({ min: -400, max: 2 }).map((offset) => shiftDate(TODAY, offset));
const grams = fc.integer({ min: 0, max: 1000 });
const kcalPer100g = fc.integer({ min: 0, max: 10_000 }).map((tenths) => tenths / 10);
const targetKcal = fc.option(fc.integer({ min: 1, max: 2000 }));
const weightKg = fc.option(fc.integer({ min: 500, max: 15_000 }).map((weightGrams) => weightGrams / 1000));
const tagId = fc.constantFrom(null, ...Object.values(SEEDED_TAG_IDS));
const imageFileName = fc.constantFrom(null, 'a.jpg', 'b.jpg');

function createCatArbitrary(id) {
  const pauses = fc.array(fc.record({ firstDate: date, lastDate: fc.option(date) }), { maxLength: 2 });
  return fc
    .record({
      name: text,
      photoUri: imageFileName,
      birthDate: fc.option(date),
      targetKcal,
      targetWeightKg: weightKg,
      pauses,
    })
    .map((fields) => buildCat({ id, ...fields }));
}

function createFoodArbitrary(id) {
  const categoryId = fc.constantFrom(null, ...Object.values(SEEDED_CATEGORY_IDS));
  const packSize = fc.option(fc.record({ amount: fc.integer({ min: 1 }), unit: fc.constantFrom('g', 'oz') }));
  return fc
    .record({ name: text, imageUri: imageFileName, categoryId, kcalPer100g, packSize, archived: fc.boolean() })
    .map((fields) => buildFood({ id, ...fields }));
}

function createPlanItemArbitrary(catId) {
  return fc
    .record({ foodId: fc.constantFrom(...FOOD_IDS), tagId, grams })
    .map((fields) => ({ id: catId, catId, ...fields }));
}

const entry = fc.record({
  id: fc.nat(),
  foodId: fc.constantFrom(...FOOD_IDS),
  tagId,
  grams,
  kcalPer100gSnapshot: kcalPer100g,
  originalGrams: grams,
  fromPlan: fc.boolean(),
});

const dayRecord = fc.record({
  catId: fc.constantFrom(...CAT_IDS),
  date,
  edited: fc.boolean(),
  untracked: fc.boolean(),
  memo: fc.option(text),
  weightKg,
  targetKcal,
  entries: fc.uniqueArray(entry, { selector: ({ id }) => id, maxLength: 4 }),
});

/** Valid owner data as it is after today's backup. Its images are named a.jpg and b.jpg. */
export const ownerDataArbitrary = fc
  .record({
    cats: fc.tuple(...CAT_IDS.map(createCatArbitrary)),
    foods: fc.tuple(...FOOD_IDS.map(createFoodArbitrary)),
    planItems: fc.tuple(...CAT_IDS.map(createPlanItemArbitrary)),
    dayRecords: fc.array(dayRecord),
    settings: fc.record({
      lastFilledDate: fc.constant(TODAY),
      lastBackupDate: fc.constant(TODAY),
      selectedCatId: fc.constantFrom(null, ...CAT_IDS),
      weightUnit: fc.constantFrom('kg', 'lb'),
      appearance: fc.constantFrom('system', 'light', 'dark'),
      language: fc.constantFrom('system', 'en', 'ja', 'de'),
    }),
  })
  .map(buildData);
