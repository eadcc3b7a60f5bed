import { SEEDED_CATEGORY_IDS, SEEDED_TAG_IDS } from '@mewtrition/client/src/domain/initialData';
import type { Cat, Food, Portion } from '@mewtrition/client/src/domain/schemas';

const { completeFood, prescription, treat } = SEEDED_CATEGORY_IDS;
const { breakfast, dinner } = SEEDED_TAG_IDS;

/** A food's id is `food-` and its index here. */
export const foodTemplates: Pick<Food, 'name' | 'kcalPer100g' | 'categoryId' | 'barcode' | 'packSize'>[] = [
  { name: 'Chicken Dry', kcalPer100g: 380, categoryId: completeFood, barcode: null, packSize: null },
  {
    name: 'Tuna Flakes in Jelly',
    kcalPer100g: 64.7,
    categoryId: completeFood,
    barcode: '2000000000022',
    packSize: { amount: 85, unit: 'g' },
  },
  {
    name: 'Tuna Treat',
    kcalPer100g: 50,
    categoryId: treat,
    barcode: '2000000000053',
    packSize: { amount: 14, unit: 'g' },
  },
  { name: 'Renal Support Dry', kcalPer100g: 395, categoryId: prescription, barcode: null, packSize: null },
  {
    name: 'Turkey Pâté',
    kcalPer100g: 83.5,
    categoryId: completeFood,
    barcode: null,
    packSize: { amount: 3, unit: 'oz' },
  },
];

export interface CatTemplate extends Pick<Cat, 'name' | 'birthDate' | 'targetKcal' | 'targetWeightKg'> {
  weightKg: number;
  yearlyLossKg: number;
  plan: Portion[];
}

export const catTemplates: CatTemplate[] = [
  {
    name: 'Momo',
    birthDate: '2016-04-12',
    targetKcal: 220,
    targetWeightKg: 4.3,
    weightKg: 4.58,
    yearlyLossKg: 0.95,
    plan: [
      { foodId: 'food-0', tagId: breakfast, grams: 40 },
      { foodId: 'food-1', tagId: dinner, grams: 85 },
    ],
  },
  {
    name: 'Luna',
    birthDate: '2014-09-03',
    targetKcal: 180,
    targetWeightKg: 3.8,
    weightKg: 3.72,
    yearlyLossKg: -0.2,
    plan: [
      { foodId: 'food-3', tagId: breakfast, grams: 25 },
      { foodId: 'food-3', tagId: dinner, grams: 24 },
      { foodId: 'food-2', tagId: null, grams: 14 },
    ],
  },
  {
    name: 'Kuro',
    birthDate: null,
    targetKcal: null,
    targetWeightKg: null,
    weightKg: 5.1,
    yearlyLossKg: 0,
    plan: [
      { foodId: 'food-0', tagId: breakfast, grams: 45 },
      { foodId: 'food-4', tagId: dinner, grams: 85 },
    ],
  },
];

export const memos = [
  'Ate slowly in the morning, fine by dinner.',
  'Hairball after breakfast.',
  'Very playful today.',
  'Vet visit: keep the same plan, weigh again in a month.',
];
