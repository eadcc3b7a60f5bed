import fc from 'fast-check';

import { WEIGHT_KG_RANGE } from './limits';
import { parseWeightKg, toDisplayWeight } from './weight';

test('16 lb is stored as 7.257 kg', () => {
  expect(parseWeightKg('16', 'lb', WEIGHT_KG_RANGE)).toBe(7.257);
});

test.each([
  ['0.09', 'kg'],
  ['30.01', 'kg'],
  ['0.21', 'lb'],
  ['66.15', 'lb'],
])('%s %s is out of range', (text, unit) => {
  expect(parseWeightKg(text, unit, WEIGHT_KG_RANGE)).toBeNull();
});

test('the displayed maximum in pounds is stored as the maximum in kg', () => {
  expect(parseWeightKg('66.14', 'lb', WEIGHT_KG_RANGE)).toBe(30);
});

test.each([
  ['kg', { min: 10, max: 3000 }],
  ['lb', { min: 22, max: 6614 }],
])('a weight typed in %s reads back unchanged at display precision', (unit, hundredthsRange) => {
  const property = fc.property(fc.integer(hundredthsRange), (hundredths) => {
    const weightKg = parseWeightKg((hundredths / 100).toFixed(2), unit, WEIGHT_KG_RANGE);

    expect(toDisplayWeight(weightKg, unit)).toBe(hundredths / 100);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
