// Invented products. The app's fakes import this file too, so it must not import Node modules.
import type { CommunityFood, Product } from '@mewtrition/contract';

export const sampleCommunityFoods: CommunityFood[] = [
  { barcode: '2000000000015', name: 'Indoor Chicken & Rice', imageUrl: null, users: 128, avgDays: 94 },
  { barcode: '2000000000022', name: 'Tuna Flakes in Jelly', imageUrl: null, users: 96, avgDays: 61 },
  { barcode: '2000000000039', name: 'Kidney Care Pouch', imageUrl: null, users: 54, avgDays: 143 },
  { barcode: '2000000000046', name: 'Salmon Pâté', imageUrl: null, users: 41, avgDays: 38 },
  { barcode: '2000000000053', name: 'Tuna Treat', imageUrl: null, users: 17, avgDays: 22 },
];

export const sampleProducts: Product[] = [
  { barcode: '4901234567894', name: 'Tuna Flakes 70 g', imageUrl: null },
  ...sampleCommunityFoods.map(({ barcode, name, imageUrl }) => ({ barcode, name, imageUrl })),
];
