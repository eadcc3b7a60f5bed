import { describe, expect, test } from 'vitest';

import { communityListSchema, productSchema, submissionSchema, truncateProductName } from './api';

const INSTALL_ID = '3f2b8c1e-5d4a-4b6f-9a7e-1c2d3e4f5a6b';
const PRODUCT = { barcode: '4901234567894', name: 'Tuna Flakes 70 g', imageUrl: 'https://example.test/i/1.jpg' };

describe('truncateProductName', () => {
  test('keeps a name of 80 characters', () => {
    expect(truncateProductName('a'.repeat(80))).toBe('a'.repeat(80));
  });

  test('truncates a name of 109 characters to 80', () => {
    expect(truncateProductName('a'.repeat(109))).toBe('a'.repeat(80));
  });

  test('drops a surrogate pair that crosses the limit', () => {
    expect(truncateProductName(`${'a'.repeat(79)}🐈`)).toBe('a'.repeat(79));
  });

  test('keeps a surrogate pair that ends at the limit', () => {
    expect(truncateProductName(`${'a'.repeat(78)}🐈b`)).toBe(`${'a'.repeat(78)}🐈`);
  });
});

describe('productSchema', () => {
  test('accepts a product without an image', () => {
    expect(productSchema.parse({ ...PRODUCT, imageUrl: null }).imageUrl).toBeNull();
  });

  test('truncates a long name', () => {
    expect(productSchema.parse({ ...PRODUCT, name: 'a'.repeat(109) }).name).toBe('a'.repeat(80));
  });

  test('rejects an imageUrl that is not HTTP', () => {
    expect(productSchema.safeParse({ ...PRODUCT, imageUrl: 'file:///photo.jpg' }).success).toBe(false);
  });
});

describe('communityListSchema', () => {
  test('accepts a fractional avgDays', () => {
    const foods = [{ ...PRODUCT, users: 3, avgDays: 12.5 }];

    expect(communityListSchema.parse(foods)).toEqual(foods);
  });
});

describe('submissionSchema', () => {
  test('normalizes barcodes', () => {
    const submission = { installId: INSTALL_ID, items: [{ barcode: '050000429745', daysUsed: 1 }] };

    expect(submissionSchema.parse(submission).items).toEqual([{ barcode: '0050000429745', daysUsed: 1 }]);
  });

  test('lowercases the installId', () => {
    expect(submissionSchema.parse({ installId: INSTALL_ID.toUpperCase(), items: [] }).installId).toBe(INSTALL_ID);
  });

  test('removes fields that are not in the contract', () => {
    const submission = { installId: INSTALL_ID, items: [], catName: 'Momo' };

    expect(submissionSchema.parse(submission)).toEqual({ installId: INSTALL_ID, items: [] });
  });
});
