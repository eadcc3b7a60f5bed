import { buildData, buildFood, pressControl, pressControls, renderApp, typeText } from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

import { SEEDED_CATEGORY_IDS } from '../../domain/initialData';

async function openPicker() {
  const foods = [
    buildFood(),
    buildFood({ id: 'tuna', name: 'Tuna Treat', categoryId: SEEDED_CATEGORY_IDS.treat }),
    buildFood({ id: 'turkey', name: 'Turkey Pâté' }),
    buildFood({ id: 'stick', name: 'Salmon Stick', categoryId: SEEDED_CATEGORY_IDS.treat }),
  ];
  await renderApp({ data: buildData({ foods }) });
  await pressControl('Add food');
}

function listFoodNames() {
  return screen.queryAllByLabelText(/^Edit /).map((button) => button.props.accessibilityLabel.replace('Edit ', ''));
}

test('acceptance 7, filter: Treat and "tu" list only Tuna Treat', async () => {
  await openPicker();

  await pressControl('Treat');
  await typeText('Search foods', 'tu');

  expect(listFoodNames()).toEqual(['Tuna Treat']);
});

test('a search without accents finds an accented name', async () => {
  await openPicker();

  await typeText('Search foods', 'PATE');

  expect(listFoodNames()).toEqual(['Turkey Pâté']);
});

test('a search without a match offers to show all foods', async () => {
  await openPicker();
  await typeText('Search foods', 'beef');

  await pressControl('Show all foods');

  expect(listFoodNames()).toHaveLength(4);
});

test('without foods the picker says how to add one', async () => {
  await renderApp({ data: buildData({ foods: [], planItems: [] }) });

  await pressControl('Add food');

  expect(screen.getByText('No foods yet')).toBeOnTheScreen();
});

test('saving a new food returns to the picker with that food selected', async () => {
  await openPicker();
  await pressControl('Add manually');
  await typeText('Name', 'Duck Dry');
  await typeText('Calories', '400');

  await pressControls('Save food', 'Increase by 1 g', 'Add to today');

  expect(screen.getByLabelText('Duck Dry, 1 g, 4 kcal')).toBeOnTheScreen();
});

test('saving a change made through the edit action returns to the list', async () => {
  await openPicker();
  await pressControl('Edit Tuna Treat');

  await typeText('Name', 'Bonito Treat');
  await pressControl('Save food');

  expect(listFoodNames()).toContain('Bonito Treat');
});
