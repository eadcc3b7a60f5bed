import { buildDayRecord, buildEntry } from '@mewtrition/test/app/builders';

import { getDayKcal, getKcalOverTarget, getTargetProgress, sumKcal } from './calories';

test('sumKcal rounds an exact 104.5 up to 105', () => {
  const entries = [
    { grams: 14, kcalPer100gSnapshot: 345 },
    { grams: 40, kcalPer100gSnapshot: 83.5 },
    { grams: 6, kcalPer100gSnapshot: 380 },
  ];

  expect(sumKcal(entries)).toBe(105);
});

test('sumKcal rounds the total, not each entry', () => {
  const entry = { grams: 1, kcalPer100gSnapshot: 40 };

  expect(sumKcal([entry, entry, entry])).toBe(1);
});

test('a day without entries is a gap', () => {
  expect(getDayKcal(buildDayRecord({ entries: [] }))).toBeNull();
});

test('a day whose entries are all 0 g is a real zero', () => {
  expect(getDayKcal(buildDayRecord({ entries: [buildEntry({ grams: 0 })] }))).toBe(0);
});

test('a day that is not tracked is a gap', () => {
  expect(getDayKcal(buildDayRecord({ untracked: true }))).toBeNull();
});

test.each([
  [171, 150, 21],
  [150, 150, 0],
  [100, 150, 0],
  [171, null, 0],
])('%d kcal against a target of %s is %d over', (kcal, targetKcal, expected) => {
  expect(getKcalOverTarget(kcal, targetKcal)).toBe(expected);
});

test('getTargetProgress stops at 1', () => {
  expect(getTargetProgress(171, 150)).toBe(1);
});
