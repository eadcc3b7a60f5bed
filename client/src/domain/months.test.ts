import { getMonthRange, listMonthWeeks, shiftMonth } from './months';

test('getMonthRange includes 29 February in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  { firstWeekday: 1, firstDate: '2026-12-27', lastDate: '2027-02-06' },
  { firstWeekday: 2, firstDate: '2026-12-28', lastDate: '2027-01-31' },
  { firstWeekday: 6, firstDate: '2027-01-01', lastDate: '2027-02-04' },
  { firstWeekday: 7, firstDate: '2026-12-26', lastDate: '2027-02-05' },
])('listMonthWeeks covers the month with whole weeks from weekday $firstWeekday', ({ firstWeekday, ...expected }) => {
  const dates = listMonthWeeks('2027-01', firstWeekday).flat();

  expect({ firstDate: dates[0], lastDate: dates.at(-1) }).toEqual(expected);
});
