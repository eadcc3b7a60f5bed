import {
  buildData,
  buildPlanItem,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  readStoredRecord,
  readStoredState,
  renderApp,
  restartApp,
  typeText,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

async function openLabels(title, overrides) {
  await renderApp({ data: buildData(overrides) });
  await pressControls('Settings', new RegExp(`^${title},`));
}

function openTagsWithUntaggedItem(grams) {
  return openLabels('Meal tags', {
    planItems: [buildPlanItem(), buildPlanItem({ id: 'untagged', tagId: null, grams })],
  });
}

async function readStoredNames(kind) {
  return (await readStoredState())[kind].map((label) => label.name);
}

test('pressing Save twice quickly adds one tag', async () => {
  await openLabels('Meal tags');
  await pressControl('Add a meal tag');

  await typeText('Name', ' Lunch ');
  await pressControlTwiceQuickly('Save');

  expect(await readStoredNames('tags')).toEqual(['Breakfast', 'Dinner', 'Lunch']);
});

test.each([
  ['  ', 'Enter a name of 1 to 30 characters.'],
  ['TREAT ', 'That name is already in use.'],
])('the category name %j is refused with the reason', async (name, message) => {
  await openLabels('Categories');
  await pressControl('Add a category');

  await typeText('Name', name);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a renamed seeded tag shows its new name on Home', async () => {
  await openLabels('Meal tags');
  await pressControl('Breakfast');

  await typeText('Name', 'Morning');
  await pressControls('Save', 'Back', 'Back');

  expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
});

test('a deleted seeded category is not seeded again', async () => {
  await openLabels('Categories');

  await pressControls('Other', 'Delete', 'Delete');
  await restartApp();

  expect(await readStoredNames('categories')).toEqual(['Complete food', 'Treat', 'Prescription']);
});

test('deleting a category leaves its foods without one', async () => {
  await openLabels('Categories');

  await pressControls('Complete food', 'Delete', 'Delete');

  expect((await readStoredState()).foods).toMatchObject([{ name: 'Chicken Dry', categoryId: null }]);
});

test('deleting a tag merges its plan item with the untagged item of the same food', async () => {
  await openTagsWithUntaggedItem(15);

  await pressControls('Breakfast', 'Delete', 'Delete');

  expect((await readStoredState()).planItems).toMatchObject([{ tagId: null, grams: 55 }]);
});

test('deleting a tag untags recorded entries and keeps their grams', async () => {
  await openTagsWithUntaggedItem(15);

  await pressControls('Breakfast', 'Delete', 'Delete');

  expect(await readStoredRecord()).toMatchObject({
    edited: false,
    entries: [
      { tagId: null, grams: 40 },
      { tagId: null, grams: 15 },
    ],
  });
});

test('deleting a tag is refused when the merged item would exceed 1000 g', async () => {
  await openTagsWithUntaggedItem(961);

  await pressControls('Breakfast', 'Delete');

  expect(screen.getByText(/^Chicken Dry would add up to 1001 g in Momo's plan/)).toBeOnTheScreen();
});

test('tags can be reordered', async () => {
  await openLabels('Meal tags');

  await pressControl('Move Dinner up');

  expect(screen.getAllByText(/^(Breakfast|Dinner)$/).map((text) => text.props.children)).toEqual([
    'Dinner',
    'Breakfast',
  ]);
});

test('a tag cannot take the heading of untagged meals', async () => {
  await openLabels('Meal tags');
  await pressControl('Add a meal tag');

  await typeText('Name', 'any time');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('That name is already in use.');
});
