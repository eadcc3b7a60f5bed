import { serializeCsv } from './csv';

test('a file starts with a byte order mark and separates rows with CRLF', () => {
  expect(serializeCsv([['Cat'], ['もも']], '.')).toBe('\ufeffCat\r\nもも');
});

test.each([
  ['.', '\ufeffv1.5,4.25,,0'],
  [',', '\ufeffv1.5;4,25;;0'],
  [null, '\ufeffv1.5,4.25,,0'],
])('the decimal separator %p selects the delimiter and changes only numbers', (decimalSeparator, expected) => {
  expect(serializeCsv([['v1.5', 4.25, null, 0]], decimalSeparator)).toBe(expected);
});

test('text with a delimiter, a quote and a line break stays one cell', () => {
  expect(serializeCsv([['ate "half",\nthen slept']], '.')).toBe('\ufeff"ate ""half"",\nthen slept"');
});

test.each(['=1+1', '+1', '-2 g left', '@SUM(A1)', '=1+1\nsecond line', ' =1+1', '\t=1+1', '＝1+1'])(
  'the text %j is escaped so that it is not a formula',
  (text) => {
    expect(serializeCsv([[text]], '.')).toBe(`\ufeff"'${text}"`);
  },
);
