import {
  advanceTime,
  buildCat,
  buildData,
  buildDayRecord,
  buildEntry,
  buildPlanItem,
  pressControl,
  pressControls,
  readStoredRecord,
  readStoredState,
  renderApp,
  restartApp,
  resumeApp,
  TOMORROW,
  typeText,
  YESTERDAY,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

import { SEEDED_TAG_IDS } from '../../domain/initialData';

test('acceptance 1, empty start: a fresh install asks for the first cat', async () => {
  await renderApp();

  expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
});

test('acceptance 2, auto-fill: yesterday and today each show 40 g and 152 kcal', async () => {
  await renderApp({ data: buildData(), date: YESTERDAY });

  await restartApp('2027-01-09');

  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
  await pressControls('Open Saturday, January 9', 'Previous day');
  expect(screen.getByText('January 8, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
});

test('acceptance 4, over target: 171 kcal against 150 shows a full ring and 21 kcal over', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ grams: 45, targetKcal: 150 })] }) });

  expect(screen.getByRole('progressbar', { name: '171 of 150 kcal' })).toHaveAccessibilityValue({ now: 100 });
  expect(screen.getByText("21 kcal over today's target")).toBeOnTheScreen();
});

test('acceptance 9, multiple cats: switching changes the totals, the ring and the weight row', async () => {
  const data = buildData({
    cats: [buildCat({ targetKcal: 200 }), buildCat({ id: 'luna', name: 'Luna', targetKcal: 152, sortOrder: 1 })],
    planItems: [buildPlanItem(), buildPlanItem({ id: 'luna-item', catId: 'luna', grams: 20 })],
    dayRecords: [
      buildDayRecord({ date: YESTERDAY, weightKg: 4.6 }),
      buildDayRecord({ catId: 'luna', date: '2027-01-02', weightKg: 3.1 }),
    ],
  });
  await renderApp({ data });

  await pressControl('Luna');

  expect(screen.getByLabelText('Total food, 20 g')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '76 of 152 kcal' })).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByText('3.10 kg on Jan 2')).toBeOnTheScreen();
});

test('the selected cat is remembered after a restart', async () => {
  await renderApp({ data: buildData({ cats: [buildCat(), buildCat({ id: 'luna', name: 'Luna', sortOrder: 1 })] }) });
  await pressControl('Luna');

  await restartApp();

  expect(screen.getByRole('radio', { name: 'Luna' })).toBeChecked();
});

test('a cat without a target has totals and no ring', async () => {
  await renderApp({ data: buildData() });

  expect(screen.getByLabelText('Total calories, 152 kcal')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('150.4 kcal against a target of 150 is not over', async () => {
  const entries = [buildEntry({ kcalPer100gSnapshot: 376 })];
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ entries, targetKcal: 150 })] }) });

  expect(screen.getByLabelText('Left for today, 0 kcal')).toBeOnTheScreen();
  expect(screen.queryByText(/over today's target/)).toBeNull();
});

test('cards are grouped in tag order with untagged entries last', async () => {
  const entries = [
    buildEntry({ tagId: null }),
    buildEntry({ id: 2, tagId: SEEDED_TAG_IDS.dinner }),
    buildEntry({ id: 3 }),
  ];
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ entries })] }) });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Today', 'Meals', 'Breakfast', 'Dinner', 'Any time']);
});

test('a cat without a plan gets a prompt that opens Plan Editor', async () => {
  await renderApp({ data: buildData({ planItems: [] }) });

  await pressControl('Set the plan');

  expect(screen.getByText("Momo's daily plan")).toBeOnTheScreen();
});

test('Add food records a one-off entry and leaves the plan unchanged', async () => {
  await renderApp({ data: buildData() });

  await pressControls('Add food', 'Chicken Dry, 380 kcal per 100 g');
  await typeText('Amount in grams', '10');
  await pressControl('Add to today');

  expect(screen.getByLabelText('Total calories, 190 kcal')).toBeOnTheScreen();
  expect((await readStoredState()).planItems).toEqual([buildPlanItem()]);
});

test('today can be reset to the plan', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ grams: 55, edited: true, weightKg: 4.2 })] }) });

  await pressControls('Reset today to the plan', 'Reset');

  expect(await readStoredRecord()).toMatchObject({ entries: [{ grams: 40 }], edited: false, weightKg: 4.2 });
});

test('returning to the foreground on a later day records the days between', async () => {
  await renderApp({ data: buildData() });

  await resumeApp('2027-01-12');

  expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
  expect(await readStoredRecord('2027-01-11')).toMatchObject({ entries: [{ grams: 40 }] });
});

test('local midnight records the new day while the app is open', async () => {
  await renderApp({ data: buildData(), time: '23:59:58' });

  await advanceTime(2100);

  expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
  expect(await readStoredRecord(TOMORROW)).toMatchObject({ entries: [{ grams: 40 }] });
});

test('Undo after a reset to the plan does not record the food twice', async () => {
  await renderApp({ data: buildData() });

  await pressControls(/^Chicken Dry/, 'Remove from this day', 'Reset today to the plan', 'Reset', 'Undo');

  expect(screen.getByLabelText('Total food, 40 g')).toBeOnTheScreen();
});

test("a reset to the plan gives today a food's corrected calories", async () => {
  await renderApp({
    data: buildData({ dayRecords: [buildDayRecord({ entries: [buildEntry({ kcalPer100gSnapshot: 38 })] })] }),
  });

  await pressControls('Reset today to the plan', 'Reset');

  expect(screen.getByLabelText('Total calories, 152 kcal')).toBeOnTheScreen();
});
