import type { OwnerData } from './schemas';

export const SEEDED_CATEGORY_IDS = {
  completeFood: '6f1c0a52-3b7e-4d19-8a41-0c5e2d9b7f01',
  treat: '6f1c0a52-3b7e-4d19-8a41-0c5e2d9b7f02',
  prescription: '6f1c0a52-3b7e-4d19-8a41-0c5e2d9b7f03',
  other: '6f1c0a52-3b7e-4d19-8a41-0c5e2d9b7f04',
} as const;

export const SEEDED_TAG_IDS = {
  breakfast: 'b84d7e20-95a6-4c3f-9e72-1a8f6c4d3e01',
  dinner: 'b84d7e20-95a6-4c3f-9e72-1a8f6c4d3e02',
} as const;

export const INITIAL_OWNER_DATA: OwnerData = {
  cats: [],
  foods: [],
  categories: [
    { id: SEEDED_CATEGORY_IDS.completeFood, name: 'Complete food', translationKey: 'completeFood', builtIn: true },
    { id: SEEDED_CATEGORY_IDS.treat, name: 'Treat', translationKey: 'treat', builtIn: true },
    { id: SEEDED_CATEGORY_IDS.prescription, name: 'Prescription', translationKey: 'prescription', builtIn: true },
    { id: SEEDED_CATEGORY_IDS.other, name: 'Other', translationKey: 'other', builtIn: true },
  ],
  tags: [
    { id: SEEDED_TAG_IDS.breakfast, name: 'Breakfast', translationKey: 'breakfast', sortOrder: 0 },
    { id: SEEDED_TAG_IDS.dinner, name: 'Dinner', translationKey: 'dinner', sortOrder: 1 },
  ],
  planItems: [],
  days: {},
  settings: {
    lastFilledDate: null,
    selectedCatId: null,
    weightUnit: 'kg',
    appearance: 'system',
    language: 'system',
    lastBackupDate: null,
  },
};
