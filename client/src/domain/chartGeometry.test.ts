import { buildCat, buildDayRecord, TODAY } from '@mewtrition/test/app/builders';
import fc from 'fast-check';

import { createChartGeometry } from './chartGeometry';
import { createChartSeries } from './chartSeries';
import { getPresetRange } from './ranges';
import { toDisplayWeight } from './weight';

// The plot spans x = 40 to 240 and y = 28 to 200, so each of the 20 default days is 10 wide.
const SIZE = { width: 258, height: 224 };
const TWENTY_DAYS = { firstDate: '2027-01-01', lastDate: '2027-01-20' };

function createGeometry(metric, records, { targetWeightKg = null, weightUnit = 'kg', range = TWENTY_DAYS } = {}) {
  const series = createChartSeries(metric, buildCat({ targetWeightKg }), records.map(buildDayRecord), range);
  return createChartGeometry(series, SIZE, {
    weightUnit,
    unitLabel: 'unit',
    formatValueTick: (value) => String(metric === 'weight' ? toDisplayWeight(value, weightUnit) : value),
    formatDateTick: ({ date }) => date,
  });
}

function listValueTicks({ labels }) {
  return labels.filter(({ anchor, text }) => anchor === 'end' && text !== 'unit').map(({ text }) => Number(text));
}

describe('values on days 1, 2 and 20', () => {
  const records = ['2027-01-01', '2027-01-02', '2027-01-20'].map((date) => ({ date, weightKg: 4 }));

  test('are on a linear time axis', () => {
    expect(createGeometry('weight', records).points.map(({ x }) => x)).toEqual([45, 55, 235]);
  });

  test('have a solid line only between the adjacent days', () => {
    expect(createGeometry('weight', records).linePath).toBe('M45.0,114.0L55.0,114.0');
  });

  test('have a connector across a weight gap', () => {
    expect(createGeometry('weight', records).gapPath).toBe('M55.0,114.0L235.0,114.0');
  });

  test('have no connector across a calorie gap', () => {
    expect(createGeometry('calories', records).gapPath).toBe('');
  });
});

test('one weight gives round ticks around it', () => {
  expect(listValueTicks(createGeometry('weight', [{ weightKg: 4.2 }]))).toEqual([4.1, 4.15, 4.2, 4.25, 4.3]);
});

test('ticks are round numbers in pounds when that is the unit', () => {
  const geometry = createGeometry('weight', [{ weightKg: 7.257 }], { targetWeightKg: 6, weightUnit: 'lb' });

  expect(listValueTicks(geometry)).toEqual([13, 14, 15, 16, 17]);
});

test('a flat calorie series gives round ticks around it', () => {
  const geometry = createGeometry('calories', [{ date: '2027-01-08' }, { date: '2027-01-09' }]);

  expect(listValueTicks(geometry)).toEqual([100, 120, 140, 160, 180, 200]);
});

test('the calorie axis has no negative tick', () => {
  expect(listValueTicks(createGeometry('calories', [{ grams: 0 }]))).toEqual([0, 10, 20, 30, 40]);
});

test('the axis includes a target outside the data', () => {
  const geometry = createGeometry('weight', [{ weightKg: 6.8 }], { targetWeightKg: 4.3 });

  expect(listValueTicks(geometry)).toEqual([4, 5, 6, 7]);
});

test('the weight axis of a kitten far below its target does not start at zero', () => {
  const geometry = createGeometry('weight', [{ weightKg: 0.6 }], { targetWeightKg: 4 });

  expect(listValueTicks(geometry)).toEqual([1, 2, 3, 4, 5]);
});

test('a changed calorie target is one line with a vertical step at the start of that day', () => {
  const records = [
    { date: '2027-01-10', grams: 50, targetKcal: 200 },
    { date: '2027-01-11', grams: 50, targetKcal: 180 },
  ];

  expect(createGeometry('calories', records).targetPath).toBe('M40.0,96.8L140.0,96.8L140.0,131.2L240.0,131.2');
});

test.each([
  ['month', ['2026-12-12', '2026-12-26', '2027-01-09']],
  ['quarter', ['2026-11-01', '2026-12-01', '2027-01-01']],
  ['year', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
])('a narrow chart of a %s labels only the dates that have room', (preset, expected) => {
  const { labels } = createGeometry('calories', [{}], { range: getPresetRange(preset, TODAY) });

  expect(labels.filter(({ anchor }) => anchor === 'middle').map(({ text }) => text)).toEqual(expected);
});

test('any weights and target give points inside the plot and at least two distinct positive ticks', () => {
  const weights = fc.integer({ min: 100, max: 30_000 }).map((grams) => grams / 1000);
  const units = fc.constantFrom('kg', 'lb');
  fc.assert(
    fc.property(weights, weights, fc.option(weights), units, (firstKg, lastKg, targetWeightKg, weightUnit) => {
      const records = [{ date: '2027-01-01', weightKg: firstKg }, { weightKg: lastKg }];
      const geometry = createGeometry('weight', records, { targetWeightKg, weightUnit });
      const ticks = listValueTicks(geometry);

      expect(geometry.points.every(({ y }) => y >= 28 && y <= 200)).toBe(true);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.every((tick, index) => tick > (ticks[index - 1] ?? 0))).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
