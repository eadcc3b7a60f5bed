import {
  buildCat,
  buildData,
  buildDayRecord,
  buildFood,
  buildPlanItem,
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
  YESTERDAY,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

async function openFoods(overrides, services) {
  await renderApp({ data: buildData(overrides), services });
  await pressControls('Settings', /^Foods,/);
}

async function openNewFood(overrides) {
  await openFoods(overrides);
  await pressControl('Add manually');
  await typeText('Name', 'Duck');
}

async function typeAnalysis(percentByLabel) {
  await pressControl('Not on the label?');
  for (const [label, text] of Object.entries(percentByLabel)) await typeText(label, text);
}

async function readNewFoods() {
  return (await readStoredState()).foods.slice(1);
}

describe('validation', () => {
  test.each([
    ['Calories', '', 'Enter the number on the label. It can come to 0 to 1000 kcal per 100 g.'],
    ['Calories', '3450', /^This looks like kcal per kg/],
    ['Calories', '3,450', /^This looks like kcal per kg/],
    ['Calories', '34500', 'That is 34500 kcal per 100 g. The most is 1000, so check the numbers.'],
    ['Name', 'D'.repeat(81), 'Enter a name of 1 to 80 characters.'],
    ['Barcode', '1234567', 'Enter the 8 to 14 digits printed under the barcode.'],
    ['Pack size', '0', 'Enter a number from 0.1 to 25000.'],
  ])('%s %j is refused with a reason and stays in the field', async (label, text, message) => {
    await openNewFood();

    await typeText(label, text);
    await pressControl('Save food');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('choosing Per kg clears the message that suggested it', async () => {
    await openNewFood();
    await typeText('Calories', '3,450');

    await pressControls('Save food', 'Per kg');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('pressing Save twice quickly adds one food', async () => {
    await openNewFood();
    await typeText('Calories', '380');

    await pressControlTwiceQuickly('Save food');

    expect(await readNewFoods()).toMatchObject([{ name: 'Duck', kcalPer100g: 380, source: 'manual' }]);
  });

  test('a typed barcode that another food has offers to open that food', async () => {
    await openNewFood({ foods: [buildFood({ barcode: '0050000429745' })] });
    await typeText('Calories', '380');
    await typeText('Barcode', '0 50000 42974 5');

    await pressControls('Save food', 'Open that food');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chicken Dry');
  });

  test('leaving with unsaved changes asks first', async () => {
    await openNewFood();

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('calories as the label prints them', () => {
  test.each([
    ['3,450', ['Per kg'], '', '345 kcal per 100 g'],
    ['71', ['Per pack', 'Pack unit: g'], '3', '83.5 kcal per 100 g'],
    ['7', ['Per pack'], '14', '50 kcal per 100 g'],
    ['5.700', ['Per pack'], '1.500', '380 kcal per 100 g'],
    ['176', ['Energy unit: kcal'], '', '42.1 kcal per 100 g'],
    ['1,580', ['Energy unit: kcal'], '', '377.6 kcal per 100 g'],
  ])('%s with %j and the pack size %j shows %s', async (energy, labels, packSize, expected) => {
    await openNewFood();

    await pressControls(...labels);
    await typeText('Calories', energy);
    await typeText('Pack size', packSize);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a saved food opens with the label as it was entered', async () => {
    await openNewFood();
    await pressControls('Per pack', 'Pack unit: g');
    await typeText('Calories', '71');
    await typeText('Pack size', '3');

    await pressControls('Save food', 'Duck, 83.5 kcal per 100 g');

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('71');
    expect(screen.getByLabelText('Pack size')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Pack unit: oz')).toBeOnTheScreen();
  });

  test('an estimate from the analysis is marked as one', async () => {
    await openNewFood();

    await typeAnalysis({ Protein: '9', Fat: '7', Fiber: '1', Ash: '2', Moisture: '75' });
    await pressControl('Save food');

    expect(screen.getByLabelText('Duck, 116.1 kcal per 100 g (estimate)')).toBeOnTheScreen();
  });

  test('an estimate requires the moisture', async () => {
    await openNewFood();

    await typeAnalysis({ Protein: '9', Fat: '7', Fiber: '1', Ash: '2' });
    await pressControl('Save food');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 100.');
  });

  test('the dry food choice sets the moisture to 8%', async () => {
    await openNewFood();

    await pressControls('Not on the label?', 'Dry food: assume 8%');

    expect(screen.getByLabelText('Moisture')).toHaveDisplayValue('8');
  });

  test('an analysis that sums to more than 100% is refused', async () => {
    await openNewFood();

    await typeAnalysis({ Protein: '30', Fat: '7', Fiber: '1', Ash: '2', Moisture: '75' });
    await pressControl('Save food');

    expect(screen.getByRole('alert')).toHaveTextContent('These add up to 115%. The most is 100%.');
  });
});

test.each([
  [/^From now on/, [380, 380, 400]],
  [/^Today too/, [380, 400, 400]],
  [/^All 2 recorded days/, [400, 400, 400]],
])('correcting 380 to 400 with %s gives yesterday, today and tomorrow %j', async (choice, expected) => {
  await openFoods({ dayRecords: [buildDayRecord({ date: YESTERDAY })] });
  await pressControl(/^Chicken Dry/);

  await typeText('Calories', '400');
  await pressControls(choice, 'Save food');
  await restartApp(TOMORROW);

  const records = await Promise.all([YESTERDAY, TODAY, TOMORROW].map((date) => readStoredRecord(date)));
  expect(records.map((record) => record.entries[0].kcalPer100gSnapshot)).toEqual(expected);
});

test('a correction leaves history alone by default', async () => {
  await openFoods();
  await pressControl(/^Chicken Dry/);

  await typeText('Calories', '400');

  expect(screen.getByRole('radio', { name: /^From now on/ })).toBeChecked();
});

describe('deletion', () => {
  test('a food in a plan is not deleted, and the message names the cats', async () => {
    await openFoods({
      cats: [buildCat(), buildCat({ id: 'luna', name: 'Luna', sortOrder: 1 })],
      planItems: [buildPlanItem(), buildPlanItem({ id: 'luna-item', catId: 'luna' })],
    });

    await pressControls(/^Chicken Dry/, 'Delete food');

    expect(screen.getByText('Remove it from the plan of Momo, Luna first.')).toBeOnTheScreen();
  });

  test('a food that only history uses leaves the list', async () => {
    await openFoods({ planItems: [], dayRecords: [buildDayRecord()] });

    await pressControls(/^Chicken Dry/, 'Delete food', 'Delete');

    expect(screen.getByText('No foods yet')).toBeOnTheScreen();
  });

  test('history keeps the name and image of a deleted food', async () => {
    const images = { 'bag.jpg': 'image' };
    await openFoods(
      { foods: [buildFood({ imageUri: 'bag.jpg' })], planItems: [], dayRecords: [buildDayRecord()] },
      { images },
    );

    await pressControls(/^Chicken Dry/, 'Delete food', 'Delete', 'Back', 'Back');

    expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
    expect(images).toEqual({ 'bag.jpg': 'image' });
  });

  test('deleting an unused food removes its image file', async () => {
    const images = { 'bag.jpg': 'image' };
    await openFoods({ foods: [buildFood({ imageUri: 'bag.jpg' })], planItems: [] }, { images });

    await pressControls(/^Chicken Dry/, 'Delete food', 'Delete');

    expect(images).toEqual({});
  });
});
