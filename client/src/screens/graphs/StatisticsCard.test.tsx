import { buildCat, buildData, buildDayRecord, pressControls, renderApp } from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

async function openGraphs(records, overrides = {}) {
  await renderApp({ data: buildData({ dayRecords: records.map(buildDayRecord), ...overrides }) });
  await pressControls('Graphs');
}

/** Three weights a week apart, the last of them today. */
function buildWeeklyWeights(...weightsKg) {
  return ['2026-12-26', '2027-01-02', '2027-01-09'].map((date, index) => ({ date, weightKg: weightsKg[index] }));
}

test('weight shows the latest value, the change and the distance to the target', async () => {
  await openGraphs(buildWeeklyWeights(4.66, 4.62, 4.58), { cats: [buildCat({ targetWeightKg: 4.3 })] });

  expect(screen.getByLabelText('4.58 kg, latest, Jan 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('−0.08 kg, since Dec 26')).toBeOnTheScreen();
  expect(screen.getByLabelText('0.28 kg, above target')).toBeOnTheScreen();
});

test('in pounds the change and the distance are differences of the displayed weights', async () => {
  // These are shown as 9.96, 10.10 and 10.16 lb. The exact differences would round to 0.13 and 0.07 lb.
  await openGraphs(buildWeeklyWeights(4.52, null, 4.58), {
    cats: [buildCat({ targetWeightKg: 4.61 })],
    settings: { weightUnit: 'lb' },
  });

  expect(screen.getByLabelText('10.10 lb, latest, Jan 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('+0.14 lb, since Dec 26')).toBeOnTheScreen();
  expect(screen.getByLabelText('0.06 lb, below target')).toBeOnTheScreen();
});

test.each([
  [[5.04, 5, 4.96], 'Losing about 0.8% a week'],
  [[4.8, 5, 5.2], 'Gaining about 4% a week'],
  [[5.001, 5, 4.999], 'Weight is steady'],
  [[5.5, null, 4.5], 'A trend needs at least 3 weights over 14 days or more.'],
])('weekly weights of %j read "%s", without a note about the vet', async (weightsKg, expected) => {
  await openGraphs(buildWeeklyWeights(...weightsKg));

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText(/checking with the vet/)).toBeNull();
});

test('a loss above 2% a week gets a note to check with the vet', async () => {
  await openGraphs(buildWeeklyWeights(5.15, 5, 4.85));

  expect(screen.getByText(/0.5–2% a week.*checking with the vet/)).toBeOnTheScreen();
});

test('a 190 kcal day stays within target after the target goes from 200 to 180', async () => {
  await openGraphs([
    { date: '2027-01-08', grams: 50, targetKcal: 200 },
    { grams: 50, targetKcal: 180 },
  ]);

  await pressControls('Calories');

  expect(screen.getByLabelText('1 of 2, days within target')).toBeOnTheScreen();
});

test('in 1Y the average comes from the days, not from the weekly averages', async () => {
  await openGraphs([{ date: '2027-01-01', grams: 10 }, { date: '2027-01-08' }, { date: '2027-01-09' }]);

  await pressControls('Calories', '1 year');

  expect(screen.getByLabelText('114, kcal a day on average')).toBeOnTheScreen();
});

test("in 1Y the latest weight is the last one recorded, not its week's average", async () => {
  await openGraphs([{ date: '2027-01-05', weightKg: 4.4 }, { weightKg: 4.2 }]);

  await pressControls('1 year');

  expect(screen.getByLabelText('4.20 kg, latest, Jan 9')).toBeOnTheScreen();
});
