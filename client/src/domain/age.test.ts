import { getAge } from './age';

test.each([
  ['2027-01-10', { unit: 'weeks', count: 0 }],
  ['2026-09-10', { unit: 'weeks', count: 17 }],
  ['2026-09-09', { unit: 'months', count: 4 }],
  ['2025-01-10', { unit: 'months', count: 23 }],
  ['2025-01-09', { unit: 'years', count: 2 }],
  ['2016-01-10', { unit: 'years', count: 10 }],
])('on 2027-01-09 the age of a cat born on %s is %j', (birthDate, expected) => {
  expect(getAge(birthDate, '2027-01-09')).toEqual(expected);
});
