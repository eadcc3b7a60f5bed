import { putRecords } from '@mewtrition/client/src/domain/days';
import { INITIAL_OWNER_DATA, SEEDED_CATEGORY_IDS, SEEDED_TAG_IDS } from '@mewtrition/client/src/domain/initialData';

// The defaults describe one household: Momo has 40 g of Chicken Dry (380 kcal per 100 g) for Breakfast.

export const TODAY = '2027-01-09';
export const YESTERDAY = '2027-01-08';
export const TOMORROW = '2027-01-10';
export const CAT_ID = 'momo';
export const FOOD_ID = 'chicken-dry';

export function buildCat(overrides = {}) {
  return {
    id: CAT_ID,
    name: 'Momo',
    photoUri: null,
    furColorIndex: 0,
    birthDate: null,
    targetKcal: null,
    targetWeightKg: null,
    sortOrder: 0,
    createdAt: '2027-01-01T09:00:00.000Z',
    createdDate: '2027-01-01',
    pauses: [],
    ...overrides,
  };
}

export function buildFood({ kcalPer100g = 380, ...overrides } = {}) {
  return {
    id: FOOD_ID,
    name: 'Chicken Dry',
    barcode: null,
    imageUri: null,
    imageRemoteUrl: null,
    categoryId: SEEDED_CATEGORY_IDS.completeFood,
    kcalPer100g,
    energyLabel: { basis: 'per100g', energy: kcalPer100g, energyUnit: 'kcal' },
    packSize: null,
    source: 'manual',
    createdAt: '2027-01-01T09:00:00.000Z',
    archived: false,
    ...overrides,
  };
}

export function buildPlanItem(overrides = {}) {
  return { id: 'plan-item', catId: CAT_ID, foodId: FOOD_ID, tagId: SEEDED_TAG_IDS.breakfast, grams: 40, ...overrides };
}

export function buildEntry(overrides = {}) {
  return {
    id: 1,
    foodId: FOOD_ID,
    tagId: SEEDED_TAG_IDS.breakfast,
    grams: 40,
    kcalPer100gSnapshot: 380,
    originalGrams: 40,
    fromPlan: true,
    ...overrides,
  };
}

/** `grams` is a shorthand for the grams of the record's single entry. */
export function buildDayRecord({ grams = 40, ...overrides } = {}) {
  return {
    catId: CAT_ID,
    date: TODAY,
    edited: false,
    untracked: false,
    memo: null,
    weightKg: null,
    targetKcal: null,
    entries: [buildEntry({ grams })],
    ...overrides,
  };
}

export function buildDays(records) {
  return putRecords({}, records);
}

/** The app was last opened yesterday, so opening it records today. Earlier days exist only as `dayRecords`. */
export function buildData({ dayRecords = [], settings = {}, ...overrides } = {}) {
  return {
    ...INITIAL_OWNER_DATA,
    cats: [buildCat()],
    foods: [buildFood()],
    planItems: [buildPlanItem()],
    days: buildDays(dayRecords),
    settings: { ...INITIAL_OWNER_DATA.settings, lastFilledDate: YESTERDAY, ...settings },
    ...overrides,
  };
}
