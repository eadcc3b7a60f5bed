import {
  buildCat,
  buildData,
  buildDayRecord,
  buildFood,
  buildPlanItem,
  pressControl,
  pressControls,
  readStoredRecord,
  readStoredState,
  renderApp,
  typeAndBlur,
  typeText,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

import { SEEDED_CATEGORY_IDS, SEEDED_TAG_IDS } from '../../domain/initialData';

const DISTANT_DATE = '2027-01-20';

async function openPlan(overrides) {
  await renderApp({ data: buildData(overrides) });
  await pressControl('Edit plan');
}

async function changeGrams(text) {
  await pressControl(/^Chicken Dry/);
  await typeText('Amount in grams', text);
  await pressControl('Done');
}

async function addChicken(text, tagName) {
  await pressControls('Add a food', /^Chicken Dry/, tagName);
  await typeText('Amount in grams', text);
  await pressControl('Add to the plan');
}

function openPlanWithTreat(grams) {
  return openPlan({
    foods: [
      buildFood(),
      buildFood({ id: 'treat', name: 'Stick', kcalPer100g: 100, categoryId: SEEDED_CATEGORY_IDS.treat }),
    ],
    planItems: [buildPlanItem(), buildPlanItem({ id: 'treat-item', foodId: 'treat', grams })],
  });
}

test('the total follows unsaved changes', async () => {
  await openPlan({ cats: [buildCat({ targetKcal: 200 })] });

  await changeGrams('50');

  expect(screen.getByLabelText('190 of 200 kcal, 50 g, 10 kcal under target')).toBeOnTheScreen();
});

test('the same food can have another amount under another tag', async () => {
  await openPlan();

  await addChicken('15', 'Dinner');
  await pressControl('Save plan');

  expect((await readStoredState()).planItems).toMatchObject([
    { tagId: SEEDED_TAG_IDS.breakfast, grams: 40 },
    { tagId: SEEDED_TAG_IDS.dinner, grams: 15 },
  ]);
});

test('adding a food and tag that the plan has opens the existing item', async () => {
  await openPlan();

  await addChicken('15', 'Breakfast');

  expect(screen.getByText('This food is already in the plan for this meal.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount in grams')).toHaveDisplayValue('40');
});

test('moving an item to a tag that has its food is refused', async () => {
  await openPlan({
    planItems: [buildPlanItem(), buildPlanItem({ id: 'dinner', tagId: SEEDED_TAG_IDS.dinner, grams: 10 })],
  });

  await pressControls('Chicken Dry, 38 kcal, 10 g', 'Breakfast', 'Done');

  expect(screen.getByRole('alert')).toHaveTextContent('This food is already in the plan for this meal.');
});

test('a removed item leaves the plan', async () => {
  await openPlan();

  await pressControls(/^Chicken Dry/, 'Remove from the plan', 'Save plan');

  expect((await readStoredState()).planItems).toEqual([]);
});

test("after a weight is entered, saving the plan replaces today's meals and keeps the weight", async () => {
  await renderApp({ data: buildData() });
  await typeAndBlur('Weight', '4.2');
  await pressControl('Edit plan');

  await changeGrams('30');
  await pressControl('Save plan');

  expect(await readStoredRecord()).toMatchObject({ weightKg: 4.2, entries: [{ grams: 30 }] });
});

test.each([
  ['Keep today', 45],
  ['Apply to today too', 30],
])('when today is edited, %s leaves it at %d g', async (choice, grams) => {
  await openPlan({ dayRecords: [buildDayRecord({ grams: 45, edited: true })] });

  await changeGrams('30');
  await pressControls('Save plan', choice);

  expect(await readStoredRecord()).toMatchObject({ entries: [{ grams }] });
});

test.each([
  ['Keep those days', 40],
  ['Change them too', 30],
])('with a record far after today, %s leaves it at %d g', async (choice, grams) => {
  await openPlan({ dayRecords: [buildDayRecord({ date: DISTANT_DATE })] });

  await changeGrams('30');
  await pressControls('Save plan', choice);

  expect(await readStoredRecord(DISTANT_DATE)).toMatchObject({ entries: [{ grams }] });
});

test('saving an unchanged plan asks nothing and leaves an edited today as it is', async () => {
  await openPlan({ dayRecords: [buildDayRecord({ grams: 45, edited: true })] });

  await pressControl('Save plan');

  expect(screen.getByLabelText('Total food, 45 g')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openPlan();

  await changeGrams('30');
  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test("an empty plan can start as a copy of another cat's", async () => {
  await openPlan({ cats: [buildCat(), buildCat({ id: 'luna', name: 'Luna' })], settings: { selectedCatId: 'luna' } });

  await pressControls("Copy Momo's plan", 'Save plan');

  expect((await readStoredState()).planItems).toMatchObject([
    { catId: 'momo', grams: 40 },
    { catId: 'luna', grams: 40 },
  ]);
});

test('treats at 10% of the calories get no note', async () => {
  await openPlanWithTreat(17);

  expect(screen.getByText(/treats 10%$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Treats are more than/)).toBeNull();
});

test('treats above 10% of the calories get a note', async () => {
  await openPlanWithTreat(38);

  expect(screen.getByText(/treats 20%$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Treats are more than 10%/)).toBeOnTheScreen();
});

test('deleting a food that only the unsaved plan uses removes it from that plan', async () => {
  await openPlan({ planItems: [] });
  await addChicken('15', 'Dinner');

  await pressControls('Add a food', 'Edit Chicken Dry', 'Delete food', 'Delete', 'Back');

  expect(screen.getByText('What does Momo usually eat?')).toBeOnTheScreen();
});

test('saving on a paused day does not offer to record today', async () => {
  await openPlan({
    cats: [buildCat({ pauses: [{ firstDate: '2027-01-05', lastDate: null }] })],
    dayRecords: [buildDayRecord({ entries: [], memo: 'at the kennel', edited: true })],
  });

  await changeGrams('30');
  await pressControl('Save plan');

  expect(screen.getByLabelText('Total food, 0 g')).toBeOnTheScreen();
});
