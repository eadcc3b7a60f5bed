import { buildCat, buildDayRecord, TODAY } from '@mewtrition/test/app/builders';

import { createChartSeries } from './chartSeries';
import { getPresetRange } from './ranges';

function createCalorieSeries(preset, records) {
  return createChartSeries('calories', buildCat(), records.map(buildDayRecord), getPresetRange(preset, TODAY));
}

test.each([
  ['week', '2027-01-03'],
  ['month', '2026-12-11'],
  ['quarter', '2026-10-12'],
  ['year', '2026-01-10'],
])('the %s range starts on %s and ends today', (preset, firstDate) => {
  expect(getPresetRange(preset, TODAY)).toEqual({ firstDate, lastDate: '2027-01-09' });
});

test('three months have a point for each day', () => {
  const { points } = createCalorieSeries('quarter', [{ date: '2027-01-08', grams: 50 }, { date: '2027-01-09' }]);

  expect(points.map(({ value }) => value)).toEqual([190, 152]);
});

test('a year has seven-day buckets counted back from today, and the oldest is cut off by the range', () => {
  const records = [{ date: '2026-01-10' }, { date: '2027-01-02' }, { date: '2027-01-03' }];

  expect(createCalorieSeries('year', records).points.map(({ period }) => period)).toEqual([
    { firstDate: '2026-01-10', lastDate: '2026-01-10' },
    { firstDate: '2026-12-27', lastDate: '2027-01-02' },
    { firstDate: '2027-01-03', lastDate: '2027-01-09' },
  ]);
});

test('a bucket averages only the days that have a value', () => {
  const { points } = createCalorieSeries('year', [
    { date: '2027-01-03', grams: 50 },
    { date: '2027-01-04', grams: 0 },
    { date: '2027-01-05', entries: [] },
    { date: '2027-01-06', untracked: true },
  ]);

  expect(points).toMatchObject([{ value: 95, latestDate: '2027-01-04' }]);
});

test('the calorie target steps on the date when it changed', () => {
  const { targetSteps } = createCalorieSeries('week', [
    { date: '2027-01-04', targetKcal: 200 },
    { date: '2027-01-05', targetKcal: 200 },
    { date: '2027-01-07', targetKcal: 180 },
  ]);

  expect(targetSteps).toEqual([
    { period: { firstDate: '2027-01-03', lastDate: '2027-01-06' }, value: 200 },
    { period: { firstDate: '2027-01-07', lastDate: '2027-01-09' }, value: 180 },
  ]);
});

test('days that were fed without a target have no target step', () => {
  const records = [{ date: '2027-01-04' }, { date: '2027-01-05', targetKcal: 200 }, { date: '2027-01-08' }];

  expect(createCalorieSeries('week', records).targetSteps).toEqual([
    { period: { firstDate: '2027-01-05', lastDate: '2027-01-07' }, value: 200 },
  ]);
});
