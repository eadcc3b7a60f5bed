import { parseDecimal, parseGroupedDecimal, parseInteger, roundToDecimals } from './numbers';

const NON_NUMBERS = ['', ' ', 'abc', '-1', '1e3', '4.2.5', '.', '12g', '0x10', 'Infinity', '1 2', '9'.repeat(400)];

test.each([
  ['4.25', 4.25],
  ['4,25', 4.25],
  ['４．２５', 4.25],
  ['４。２５', 4.25],
  ['٤٫٢٥', 4.25],
  ['4,250', 4.25],
  ['  4.25\u00a0', 4.25],
  ['.5', 0.5],
  ['4.', 4],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(NON_NUMBERS)('parseDecimal gives null for non-number %#', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each(['3450', '3,450', '3.450', '3 450', '3\u202f450', "3'450", '３，４５０', '3450.0'])(
  'parseInteger reads %j as 3450',
  (text) => {
    expect(parseInteger(text)).toBe(3450);
  },
);

test.each(NON_NUMBERS)('parseInteger gives null for non-number %#', (text) => {
  expect(parseInteger(text)).toBeNull();
});

test.each(['12.5', '12,50', '0.500'])('parseInteger gives null for the fraction %j', (text) => {
  expect(parseInteger(text)).toBeNull();
});

test.each([
  ['1,580', 1580],
  ['1.500', 1500],
  ['83,5', 83.5],
  ['1,580.5', 1580.5],
  ['1.580,5', 1580.5],
  ['0.085', 0.085],
])('parseGroupedDecimal reads %j as %d', (text, expected) => {
  expect(parseGroupedDecimal(text)).toBe(expected);
});

test('roundToDecimals rounds a half up although its binary value is slightly lower', () => {
  expect(roundToDecimals(1.005, 2)).toBe(1.01);
});
