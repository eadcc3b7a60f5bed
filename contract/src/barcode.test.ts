import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { expandUpcE, normalizeBarcode, parseScannedBarcode, parseTypedBarcode } from './barcode';

describe('normalizeBarcode', () => {
  test.each([
    ['spaces', ' 4 901234 567894 '],
    ['hyphens', '4-901234-567894'],
    ['en dashes', '4–901234–567894'],
    ['full-width digits', '４９０１２３４５６７８９４'],
    ['Japanese keyboard separators', '４　９０１２３４ー５６７８９４'],
  ])('accepts %s', (_description, text) => {
    expect(normalizeBarcode(text)).toBe('4901234567894');
  });

  test.each(['', '1234567', '123456789012345', '49012345678X4', '4901234.567894', '4.90123E+12'])(
    'rejects "%s"',
    (text) => {
      expect(normalizeBarcode(text)).toBeNull();
    },
  );

  test.each([
    ['96385074', '96385074'],
    ['0000096385074', '96385074'],
    ['0000000012345', '00012345'],
    ['123456789', '0000123456789'],
    ['123456789012', '0123456789012'],
    ['14901234567891', '14901234567891'],
  ])('strips and pads the leading zeros of %s to give %s', (text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });

  test.each(['050000429745', '0050000429745', '00050000429745'])('maps %s to the EAN-13 form', (text) => {
    expect(normalizeBarcode(text)).toBe('0050000429745');
  });

  test('is idempotent', () => {
    const barcodes = fc
      .tuple(fc.stringMatching(/^\d{1,14}$/), fc.integer({ min: 8, max: 14 }))
      .map(([digits, length]) => digits.padStart(length, '0'));

    fc.assert(
      fc.property(barcodes, (text) => {
        const barcode = normalizeBarcode(text) ?? 'rejected';
        expect(normalizeBarcode(barcode)).toBe(barcode);
      }),
      { seed: 1 },
    );
  });
});

describe('expandUpcE', () => {
  test.each([
    ['01234505', '012000003455'],
    ['04252614', '042100005264'],
    ['01234523', '012200003453'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands %s to %s', (digits, expected) => {
    expect(expandUpcE(digits)).toBe(expected);
  });

  test('throws unless given 8 digits', () => {
    expect(() => expandUpcE('425261')).toThrow('digits must be exactly 8 digits, received "425261"');
  });
});

describe('parseTypedBarcode', () => {
  test.each(['04252614', '0 425261 4', '０４２５２６１４'])('expands the UPC-E "%s"', (text) => {
    expect(parseTypedBarcode(text)).toBe('0042100005264');
  });

  test('keeps 8 digits that fail the UPC-E check digit', () => {
    expect(parseTypedBarcode('04252615')).toBe('04252615');
  });

  test('keeps 8 digits that pass the UPC-E check digit but do not start with 0', () => {
    expect(parseTypedBarcode('14252611')).toBe('14252611');
  });

  test('normalizes a UPC-A', () => {
    expect(parseTypedBarcode('0 50000 42974 5')).toBe('0050000429745');
  });

  test('rejects text that is not a barcode', () => {
    expect(parseTypedBarcode('0425261x')).toBeNull();
  });
});

describe('parseScannedBarcode', () => {
  test('expands a upc_e symbol', () => {
    expect(parseScannedBarcode('upc_e', '04252614')).toBe('0042100005264');
  });

  test('does not expand an ean8 symbol with the digits of a valid UPC-E', () => {
    expect(parseScannedBarcode('ean8', '04252614')).toBe('04252614');
  });

  test('accepts a upc_e symbol that the scanner has already expanded', () => {
    expect(parseScannedBarcode('upc_e', '042100005264')).toBe('0042100005264');
  });

  test.each(['ean13', 'upc_a'])('normalizes a UPC-A reported as %s', (symbolType) => {
    expect(parseScannedBarcode(symbolType, '050000429745')).toBe('0050000429745');
  });

  test('rejects data that is not a barcode', () => {
    expect(parseScannedBarcode('upc_e', 'abc')).toBeNull();
  });
});
