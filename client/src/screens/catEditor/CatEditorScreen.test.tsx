import {
  buildCat,
  buildData,
  buildDayRecord,
  pickDate,
  PICKED_PHOTO_URI,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  readStoredRecord,
  readStoredState,
  renderApp,
  restartApp,
  TODAY,
  typeText,
  YESTERDAY,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

async function openNewCat(services) {
  const activeServices = await renderApp({ services });
  await pressControl('Add a cat');
  await typeText('Name', 'Momo');
  return activeServices;
}

async function openMomo(overrides, services) {
  await renderApp({ data: buildData(overrides), services });
  await pressControls('Settings', /^Momo,/);
}

async function readStoredCats() {
  return (await readStoredState()).cats;
}

test('a new cat is stored with its birth date and targets', async () => {
  await openNewCat();

  await typeText('Daily calorie target', '220');
  await typeText('Target weight', '4,3');
  await pickDate('Birth date', '2020-04-12');
  await pressControl('Save cat');

  expect(await readStoredCats()).toMatchObject([
    { name: 'Momo', targetKcal: 220, targetWeightKg: 4.3, birthDate: '2020-04-12', createdDate: TODAY },
  ]);
});

test.each([
  ['Name', '   ', 'Enter a name of 1 to 30 characters.'],
  ['Name', 'M'.repeat(31), 'Enter a name of 1 to 30 characters.'],
  ['Daily calorie target', '0', 'Enter a whole number from 1 to 2000.'],
  ['Daily calorie target', '2001', 'Enter a whole number from 1 to 2000.'],
  ['Target weight', '16', 'Enter a weight from 0.50 kg to 15.00 kg.'],
])('%s %j is refused with its range and stays in the field', async (label, text, message) => {
  await openNewCat();

  await typeText(label, text);
  await pressControl('Save cat');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

test('pressing Save twice quickly adds one cat', async () => {
  await openNewCat();

  await pressControlTwiceQuickly('Save cat');

  expect(await readStoredCats()).toHaveLength(1);
});

test('choosing to keep editing keeps the typed text', async () => {
  await openNewCat();

  await pressControls('Back', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Momo');
});

test('choosing to discard leaves without a cat', async () => {
  await openNewCat();

  await pressControls('Back', 'Discard');

  expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
});

test('switching to pounds reads a typed target as pounds', async () => {
  await openNewCat();

  await typeText('Target weight', '16');
  await pressControls('Weight unit: kg', 'Save cat');

  expect(await readStoredCats()).toMatchObject([{ name: 'Momo', targetWeightKg: 7.257 }]);
});

test('switching to pounds converts a stored target and saves it unchanged', async () => {
  await openMomo({ cats: [buildCat({ targetWeightKg: 4.25 })] });

  await pressControl('Weight unit: kg');

  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('9.37');
  await pressControl('Save cat');
  expect(await readStoredCats()).toMatchObject([{ targetWeightKg: 4.25 }]);
});

test('unsaved changes are still protected after switching the unit', async () => {
  await openMomo({ cats: [buildCat({ targetWeightKg: 4.25 })] });
  await typeText('Name', 'Mochi');

  await pressControls('Weight unit: kg', 'Back', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochi');
});

test('a new target applies to today and not to past days', async () => {
  await openMomo({
    cats: [buildCat({ targetKcal: 200 })],
    dayRecords: [buildDayRecord({ date: YESTERDAY, targetKcal: 200 })],
  });

  await typeText('Daily calorie target', '180');
  await pressControl('Save cat');

  expect(await readStoredRecord(YESTERDAY)).toMatchObject({ targetKcal: 200 });
  expect(await readStoredRecord(TODAY)).toMatchObject({ targetKcal: 180 });
});

test('replacing the photo stores the new file and removes the old one', async () => {
  const images = { 'old.jpg': 'old photo' };
  await openMomo({ cats: [buildCat({ photoUri: 'old.jpg' })] }, { images });

  await pressControls('Change photo', 'Save cat');

  const [{ photoUri }] = await readStoredCats();
  expect(images).toEqual({ [photoUri]: PICKED_PHOTO_URI });
});

test('discarding the form stores no photo', async () => {
  const images = {};
  await openNewCat({ images });

  await pressControls('Choose photo', 'Back', 'Discard');

  expect(images).toEqual({});
});

test('a photo that cannot be stored keeps the form open with a message', async () => {
  const { imageFiles } = await openNewCat();
  jest.spyOn(imageFiles, 'importImage').mockRejectedValue(new Error('disk full'));

  await pressControls('Choose photo', 'Save cat');

  expect(screen.getByText("The photo couldn't be saved. Try again, or remove it.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Momo');
});

test('deleting a cat removes its plan, records and photo, and keeps the foods', async () => {
  const images = { 'momo.jpg': 'photo' };
  await openMomo({ cats: [buildCat({ photoUri: 'momo.jpg' })] }, { images });

  await pressControls('Delete cat', 'Delete');

  const { cats, planItems, days, foods } = await readStoredState();
  expect({ cats, planItems, days, images }).toEqual({ cats: [], planItems: [], days: {}, images: {} });
  expect(foods).toHaveLength(1);
});

test('cancelling the deletion keeps the cat', async () => {
  await openMomo();

  await pressControls('Delete cat', 'Cancel');

  expect(await readStoredCats()).toHaveLength(1);
});

test('deleting the last cat shows the empty state', async () => {
  await openMomo();

  await pressControls('Delete cat', 'Delete', 'Back');

  expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
});

test('deleting the selected cat selects the next one', async () => {
  const cats = [
    buildCat({ id: 'kuro', name: 'Kuro' }),
    buildCat({ sortOrder: 1 }),
    buildCat({ id: 'luna', name: 'Luna', sortOrder: 2 }),
  ];
  await openMomo({ cats, settings: { selectedCatId: 'momo' } });

  await pressControls('Delete cat', 'Delete', 'Back');

  expect(screen.getByRole('radio', { name: 'Luna' })).toBeChecked();
});

test('pausing instead of deleting keeps the history and stops the recording', async () => {
  await openMomo();

  await pressControls('Delete cat', 'Pause instead');
  await restartApp('2027-01-12');

  expect(Object.keys((await readStoredState()).days['momo:2027-01'])).toEqual([TODAY]);
});

test('Home resumes a paused cat', async () => {
  await renderApp({ data: buildData({ cats: [buildCat({ pauses: [{ firstDate: '2027-01-03', lastDate: null }] })] }) });

  await pressControl('Resume');

  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
});
