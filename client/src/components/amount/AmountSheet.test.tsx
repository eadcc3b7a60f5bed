import {
  advanceTime,
  buildData,
  buildDayRecord,
  buildEntry,
  buildFood,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  readStoredRecord,
  readStoredState,
  renderApp,
  restartApp,
  TODAY,
  TOMORROW,
  typeText,
} from '@mewtrition/test/app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { BackHandler } from 'react-native';

import { MealCard } from '../day/MealCard';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));
jest.mock('../day/MealCard', () => ({ MealCard: jest.fn(jest.requireActual('../day/MealCard').MealCard) }));

async function openSheet({ record, ...options } = {}) {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord(record)] }), ...options });
  await pressControl(new RegExp(`^Chicken Dry, ${record?.grams ?? 40} g`));
}

function getGramsField() {
  return screen.getByLabelText('Amount in grams');
}

test('acceptance 3, edit today only: five presses give 45 g today while the plan and tomorrow stay 40 g', async () => {
  await openSheet();

  await pressControls(...Array(5).fill('Increase by 1 g'), 'Save');

  expect(screen.getByLabelText('Chicken Dry, 45 g · plan 40 g, 171 kcal')).toBeOnTheScreen();
  expect((await readStoredState()).planItems).toMatchObject([{ grams: 40 }]);
  await restartApp(TOMORROW);
  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
});

test('the calories and the day total follow the typed grams', async () => {
  await openSheet({ record: { targetKcal: 220 } });

  await typeText('Amount in grams', '50');

  expect(screen.getByText('190 kcal')).toBeOnTheScreen();
  expect(screen.getByText('Changes today only. Day total: 190 of 220 kcal')).toBeOnTheScreen();
});

test.each([
  ['Decrease by 1 g', 0],
  ['Increase by 1 g', 1000],
])('%s stops at %d', async (label, grams) => {
  await openSheet({ record: { grams } });

  await pressControl(label);

  expect(getGramsField()).toHaveDisplayValue(String(grams));
});

test('a step gives light haptic feedback', async () => {
  await openSheet();

  await pressControl('Decrease by 1 g');

  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('holding + repeats until it is released', async () => {
  await openSheet();

  fireEvent(screen.getByLabelText('Increase by 1 g'), 'longPress');
  for (let repeatCount = 0; repeatCount < 3; repeatCount++) await advanceTime(70);
  fireEvent(screen.getByLabelText('Increase by 1 g'), 'pressOut');
  await advanceTime(500);

  expect(getGramsField()).toHaveDisplayValue('44');
});

test("pressing + does not render Home's cards again", async () => {
  await openSheet();
  const renderCount = MealCard.mock.calls.length;

  await pressControl('Increase by 1 g');

  expect(renderCount).toBeGreaterThan(0);
  expect(MealCard).toHaveBeenCalledTimes(renderCount);
});

test.each(['1001', '12.5', ''])('%j is refused with the range and stays in the field', async (text) => {
  await openSheet();

  await typeText('Amount in grams', text);
  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 0 to 1000.')).toBeOnTheScreen();
  expect(getGramsField()).toHaveDisplayValue(text);
});

test('saving an unchanged amount is not an edit', async () => {
  await openSheet();

  await pressControl('Save');

  expect(await readStoredRecord()).toMatchObject({ edited: false });
});

test('a sheet that is open across midnight saves to the date it was opened for', async () => {
  await openSheet({ time: '23:59:58' });
  await advanceTime(3000);

  await pressControls('Increase by 1 g', 'Save');

  expect(await readStoredRecord(TODAY)).toMatchObject({ entries: [{ grams: 41 }] });
  expect(await readStoredRecord(TOMORROW)).toMatchObject({ entries: [{ grams: 40 }] });
});

test.each([
  ['Ate none', 0],
  ['Ate half', 20],
  ['Ate all', 40],
])('%s records %d g of the 40 g that were served', async (label, grams) => {
  await openSheet({ record: { grams: 33 } });

  await pressControls(label, 'Save');

  expect(await readStoredRecord()).toMatchObject({ entries: [{ grams }] });
});

test('49 g served and 5 g left records 44 g', async () => {
  await openSheet();

  await pressControl('Left some…');
  await typeText('Served', '49');
  await typeText('Left', '5');
  await pressControl('Save');

  expect(await readStoredRecord()).toMatchObject({ entries: [{ grams: 44 }] });
});

test.each([
  [30, '40'],
  [49, '49'],
])('with %d g recorded of a planned 40 g, Served starts at %s', async (grams, expected) => {
  await openSheet({ record: { grams } });

  await pressControl('Left some…');

  expect(screen.getByLabelText('Served')).toHaveDisplayValue(expected);
});

test('leaving more than was served is refused', async () => {
  await openSheet();

  await pressControl('Left some…');
  await typeText('Left', '41');
  await pressControl('Save');

  expect(screen.getByText("Left can't be more than served.")).toBeOnTheScreen();
});

test.each([
  ['½ pack', '43'],
  ['1 pack', '85'],
])('%s of a 3 oz can is %s g', async (label, expected) => {
  await openSheet({ data: buildData({ foods: [buildFood({ packSize: { amount: 3, unit: 'oz' } })] }) });

  await pressControl(label);

  expect(getGramsField()).toHaveDisplayValue(expected);
});

test('a bag that exceeds the grams limit has no pack shortcut', async () => {
  await openSheet({ data: buildData({ foods: [buildFood({ packSize: { amount: 4000, unit: 'g' } })] }) });

  expect(screen.queryByLabelText(/pack$/)).toBeNull();
});

test('pressing Add twice quickly adds one entry', async () => {
  await renderApp({ data: buildData() });
  await pressControls('Add food', 'Chicken Dry, 380 kcal per 100 g', 'Increase by 1 g');

  await pressControlTwiceQuickly('Add to today');

  expect(await readStoredRecord()).toMatchObject({ entries: [{ grams: 40 }, { grams: 1 }] });
});

test('the hardware back button closes the sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const [, latestHandler] = addListener.mock.lastCall;

  act(() => void latestHandler());

  expect(screen.queryByLabelText('Amount in grams')).toBeNull();
});

test('closing with a changed amount asks first', async () => {
  await openSheet();

  await pressControls('Increase by 1 g', 'Close', 'Keep editing');

  expect(getGramsField()).toHaveDisplayValue('41');
});

test('discarding a changed amount leaves the entry as it was', async () => {
  await openSheet();

  await pressControls('Increase by 1 g', 'Close', 'Discard');

  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
});

test('a second card that is pressed while the sheet opens gets its own grams', async () => {
  await openSheet({ record: { entries: [buildEntry(), buildEntry({ id: 2, grams: 85, fromPlan: false })] } });

  fireEvent.press(screen.getByLabelText(/^Chicken Dry, 85 g/, { includeHiddenElements: true }));

  expect(getGramsField()).toHaveDisplayValue('85');
});
