import fc from 'fast-check';

import { convertToKcalPer100g, estimateKcalPer100g } from './energy';

const POUCH = { proteinPercent: 9, fatPercent: 7, fiberPercent: 1, ashPercent: 2, moisturePercent: 75 };
const NO_NUTRIENTS = { proteinPercent: 0, fatPercent: 0, fiberPercent: 0, ashPercent: 0, moisturePercent: 0 };

test.each([
  ['3450 kcal per kg', { basis: 'perKg', energy: 3450, energyUnit: 'kcal' }, null, 345],
  ['71 kcal in 3 oz', { basis: 'perPack', energy: 71, energyUnit: 'kcal' }, { amount: 3, unit: 'oz' }, 83.5],
  ['7 kcal in 14 g', { basis: 'perPack', energy: 7, energyUnit: 'kcal' }, { amount: 14, unit: 'g' }, 50],
  ['176 kJ per 100 g', { basis: 'per100g', energy: 176, energyUnit: 'kJ' }, null, 42.1],
])('convertToKcalPer100g converts %s', (_title, printedEnergy, packSize, expected) => {
  expect(convertToKcalPer100g(printedEnergy, packSize)).toBe(expected);
});

test('a stored value that is printed in kJ for a pack in ounces converts back to itself', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 10_000 }),
    fc.integer({ min: 1, max: 500 }),
    (tenths, ounces) => {
      const energy = (tenths / 1000) * ounces * 28.349523125 * 4.184;

      const kcalPer100g = convertToKcalPer100g(
        { basis: 'perPack', energy, energyUnit: 'kJ' },
        { amount: ounces, unit: 'oz' },
      );

      expect(kcalPer100g).toBe(tenths / 10);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('estimateKcalPer100g follows the NRC 2006 equations', () => {
  expect(estimateKcalPer100g(POUCH)).toBe(116.1);
});

test('estimateKcalPer100g refuses percentages that sum to more than 100', () => {
  expect(() => estimateKcalPer100g({ ...POUCH, moisturePercent: 82 })).toThrow('sum to 101');
});

test('estimateKcalPer100g accepts decimals whose floating-point sum is just over 100', () => {
  const analysis = { proteinPercent: 10.3, fatPercent: 5.4, fiberPercent: 0.1, ashPercent: 2.1, moisturePercent: 82.1 };

  expect(estimateKcalPer100g(analysis)).toBe(88.1);
});

test('estimateKcalPer100g gives 0 for pure water', () => {
  expect(estimateKcalPer100g({ ...NO_NUTRIENTS, moisturePercent: 100 })).toBe(0);
});

test('estimateKcalPer100g is never negative', () => {
  expect(estimateKcalPer100g({ ...NO_NUTRIENTS, fiberPercent: 100 })).toBe(0);
});
