import { buildFood } from '@mewtrition/test/app/builders';

import { listSearchableFoods, searchFoods } from './search';

function searchNames(names, query) {
  const foods = listSearchableFoods(names.map((name) => buildFood({ name })));
  return searchFoods(foods, query, null).map((food) => food.name);
}

test.each([
  ['pate', 'Salmon Pâté'],
  ['TUNA', 'Tuna'],
  ['ﾏｸﾞﾛ', 'マグロ'],
  ['まぐろ', 'マグロ'],
  ['hill’s', "Hill's"],
  [' salmon  p', 'Salmon Pâté'],
])('searching %j finds %j', (query, name) => {
  expect(searchNames([name, 'Chicken'], query)).toEqual([name]);
});

test('a query is text, not a pattern', () => {
  expect(searchNames(['Senior 7+', 'Senior 77'], '7+')).toEqual(['Senior 7+']);
});

test('foods are ordered by name regardless of case and accents', () => {
  expect(searchNames(['tuna', 'Éclair', 'Duck', 'Fish'], '')).toEqual(['Duck', 'Éclair', 'Fish', 'tuna']);
});
