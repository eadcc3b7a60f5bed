import { describe, expect, test } from 'vitest';

import { parseExportRow } from './exportRow';

const IMAGE_BASE_URL = 'https://images.example.test';

function parseFields(fields: object): unknown {
  return parseExportRow(JSON.stringify({ code: '4901234567894', product_name: 'Tuna', ...fields }), IMAGE_BASE_URL);
}

describe('barcode', () => {
  test.each([
    ['normalizes a UPC-A', '050000429745', '0050000429745'],
    ['expands a UPC-E', '04252614', '0042100005264'],
    ['accepts a number', 4901234567894, '4901234567894'],
  ])('%s', (_description, code, expected) => {
    expect(parseFields({ code })).toHaveProperty('product.barcode', expected);
  });

  test.each(['123', '123456789012345', null, undefined])('skips a row whose code is %s', (code) => {
    expect(parseFields({ code })).toEqual({ skipReason: 'invalid barcode' });
  });
});

describe('imageUrl', () => {
  test.each([
    ["prefers the product's language", { de: { rev: '3' }, fr: { rev: '7' } }, 'front_fr.7.400.jpg'],
    ['falls back to another language', { de: { rev: '3' } }, 'front_de.3.400.jpg'],
    ['accepts a numeric revision', { fr: { rev: 12 } }, 'front_fr.12.400.jpg'],
    ['ignores an image without a revision', { fr: {}, it: { rev: 2 } }, 'front_it.2.400.jpg'],
  ])('%s', (_description, front, expectedFileName) => {
    const row = parseFields({ lang: 'fr', images: { selected: { front } } });

    expect(row).toHaveProperty('product.imageUrl', `${IMAGE_BASE_URL}/490/123/456/7894/${expectedFileName}`);
  });

  test("uses the export's unexpanded code, padded to 13 digits", () => {
    const row = parseFields({ code: '04252614', images: { selected: { front: { en: { rev: 1 } } } } });

    expect(row).toHaveProperty('product.imageUrl', `${IMAGE_BASE_URL}/000/000/425/2614/front_en.1.400.jpg`);
  });

  test.each([undefined, null, {}, { selected: {} }])('is null when images is %j', (images) => {
    expect(parseFields({ images })).toHaveProperty('product.imageUrl', null);
  });
});
