import { buildDayRecord } from '@mewtrition/test/app/builders';

import { shiftDate } from './dates';
import { isRapidLoss, summarizeCalories, summarizeWeights } from './statistics';

/** `weightsByDay` maps a number of days after 1 December to a weight in kg. */
function summarizeWeightsByDay(weightsByDay) {
  return summarizeWeights(
    Object.entries(weightsByDay).map(([day, weightKg]) =>
      buildDayRecord({ date: shiftDate('2026-12-01', Number(day)), weightKg }),
    ),
  );
}

test('the average leaves out days without entries and days that are not tracked', () => {
  const records = [buildDayRecord(), buildDayRecord({ entries: [] }), buildDayRecord({ grams: 90, untracked: true })];

  expect(summarizeCalories(records)).toMatchObject({ averageKcal: 152, dayCount: 1 });
});

test('the average includes a day whose entries are all 0 g', () => {
  expect(summarizeCalories([buildDayRecord(), buildDayRecord({ grams: 0 })]).averageKcal).toBe(76);
});

test('there is no average without a day total', () => {
  expect(summarizeCalories([]).averageKcal).toBeNull();
});

test('days within target compare each day that had a target with its own', () => {
  const records = [200, 152, 151, null].map((targetKcal) => buildDayRecord({ targetKcal }));

  expect(summarizeCalories(records)).toMatchObject({ withinTargetDayCount: 2, targetDayCount: 3 });
});

test('a weight counts on a day that is not tracked', () => {
  expect(summarizeWeights([buildDayRecord({ weightKg: 4.2, untracked: true })]).latest.weightKg).toBe(4.2);
});

test('the trend is the weekly slope in percent of the mean weight', () => {
  expect(summarizeWeightsByDay({ 0: 5.05, 7: 5, 14: 4.95 }).weeklyTrendPercent).toBe(-1);
});

test('the trend fits all weights by date, not only the first and the last', () => {
  // Sxy = -3.8 and Sxx = 254 give -0.105 kg a week, of a mean of 5 kg. The end points alone would give -1.4%.
  expect(summarizeWeightsByDay({ 0: 5, 1: 5.2, 20: 4.8 }).weeklyTrendPercent).toBe(-2.1);
});

test('two weights give no trend', () => {
  expect(summarizeWeightsByDay({ 0: 5, 30: 4.8 }).weeklyTrendPercent).toBeNull();
});

test('weights that are at most 13 days apart give no trend', () => {
  expect(summarizeWeightsByDay({ 0: 5, 7: 4.9, 13: 4.8 }).weeklyTrendPercent).toBeNull();
});

test.each([
  ['a loss of 2.0%', { 0: 5.1, 7: 5, 14: 4.9 }, false],
  ['a loss of 2.1%', { 0: 5.105, 7: 5, 14: 4.895 }, true],
  ['a gain of 4%', { 0: 4.8, 7: 5, 14: 5.2 }, false],
])('isRapidLoss for %s a week', (_description, weightsByDay, expected) => {
  expect(isRapidLoss(summarizeWeightsByDay(weightsByDay))).toBe(expected);
});
