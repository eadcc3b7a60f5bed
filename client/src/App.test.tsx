import {
  buildCat,
  buildData,
  pickDate,
  pressControl,
  pressControls,
  readStoredState,
  renderApp,
  restartApp,
  resumeApp,
  typeAndBlur,
  typeText,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

async function typeTexts(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
}

async function addCat(textByLabel, ...labels) {
  await pressControl('Add a cat');
  await typeTexts(textByLabel);
  await pressControls(...labels, 'Save cat');
}

/** Starts in Plan Editor and ends in the sheet that asks for the new food's amount. */
async function createFood(labels, textByLabel) {
  await pressControls('Add a food', 'Add manually', ...labels);
  await typeTexts(textByLabel);
  await pressControl('Save food');
}

async function planGrams(text) {
  await typeText('Amount in grams', text);
  await pressControl('Add to the plan');
}

test('journey: a 16 lb cat with a US bag and can', async () => {
  await renderApp();
  await addCat({ Name: 'Tank', 'Daily calorie target': '230', 'Target weight': '13' }, 'Weight unit: kg');
  await typeAndBlur('Weight', '16');
  await pressControl('Set the plan');
  await createFood(['Per kg'], { Name: 'Weight Control', Calories: '3,450' });
  await planGrams('45');
  await createFood(['Per pack', 'Pack unit: g'], { Name: 'Chicken Can', Calories: '71', 'Pack size': '3' });
  await pressControls('1 pack', 'Add to the plan', 'Save plan');

  await restartApp('2027-01-16');

  expect(screen.getByText('16.00 lb on Jan 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight Control, 45 g, 155 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chicken Can, 85 g, 71 kcal')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '226 of 230 kcal' })).toBeOnTheScreen();
});

test('journey: three cats with decimal commas, an estimated pouch and leftovers', async () => {
  await renderApp();
  await addCat({ Name: 'Minka', 'Target weight': '4,2' });
  await pressControl('Set the plan');
  await createFood(['Not on the label?'], {
    Name: 'Pouch',
    Protein: '9,0',
    Fat: '7,0',
    Fiber: '1',
    Ash: '2',
    Moisture: '75',
  });
  await planGrams('170');
  await pressControl('Save plan');
  for (const name of ['Felix', 'Susi']) {
    await addCat({ Name: name });
    await pressControls('Set the plan', "Copy Minka's plan", 'Save plan');
  }
  await typeAndBlur('Weight', '3,85');
  await pressControls(/^Pouch/, 'Left some…');
  await typeText('Left', '20');
  await pressControl('Save');

  await restartApp();

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('3.85');
  expect(screen.getByLabelText('Pouch, 150 g · plan 170 g, 174 kcal')).toBeOnTheScreen();
  await pressControl('Felix');
  expect(screen.getByLabelText('Pouch, 170 g, 197 kcal')).toBeOnTheScreen();
});

test('journey: a kitten with stick treats, a date-line crossing and a week not tracked', async () => {
  setTimeZone('Asia/Tokyo');
  await renderApp();
  await addCat({ Name: 'こむぎ' });
  await pressControl('Set the plan');
  await createFood([], { Name: 'Kitten Dry', Calories: '４００' });
  await planGrams('40');
  await createFood(['Per pack', 'Treat'], { Name: 'Stick', Calories: '7', 'Pack size': '14' });
  await pressControls('1 pack', 'Add to the plan');
  expect(screen.getByText(/treats 4%$/)).toBeOnTheScreen();
  await pressControl('Save plan');

  // 09:00 on January 11 in Tokyo is 14:00 on January 10 in Honolulu.
  await resumeApp('2027-01-11');
  setTimeZone('Pacific/Honolulu');
  await resumeApp();
  expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
  await pressControls('Edit plan', /^Kitten Dry/);
  await typeText('Amount in grams', '50');
  await pressControls('Done', 'Save plan');

  await restartApp('2027-01-19');
  await pressControls('Calendar', /^Monday, January 18/, 'Mark as not tracked…');
  await pickDate('First day', '2027-01-12');
  await pressControls('Mark 7 days as not tracked', 'Back');

  // January 9 at 167 kcal, and January 10, 11 and 19 at 207 kcal.
  expect(screen.getByLabelText('197, kcal a day on average')).toBeOnTheScreen();
  const [january] = Object.values((await readStoredState()).days);
  expect(Object.keys(january)).toHaveLength(11);
});

test('a rendering error shows a screen from which the app can be restarted', async () => {
  console.error.mockImplementation(() => undefined);
  const getImageUri = jest.fn(() => {
    throw new Error('injected rendering error');
  });
  await renderApp({
    data: buildData({ cats: [buildCat({ photoUri: 'momo.jpg' })] }),
    services: { imageFiles: { getImageUri } },
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getImageUri.mockReturnValue('file:///momo.jpg');
  await pressControl('Try again');

  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
});
