import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { test } from '../../../test/server/fixtures';
import { productMisses, products, sourceRequests } from '../db/schema';
import { findProduct } from './productLookup';
import { ProductSourceError, ProductSourceThrottledError } from './productSource';

const BARCODE = '4901234567894';
const PRODUCT = { barcode: BARCODE, name: 'Tuna Flakes 70 g', imageUrl: null };

describe('caching', () => {
  test('a catalog hit does not query the source', async ({ database }) => {
    const fetchProduct = vi.fn();
    await database.insert(products).values(PRODUCT);

    await findProduct(database, { fetchProduct }, BARCODE);

    expect(fetchProduct).not.toHaveBeenCalled();
  });

  test("a catalog miss returns the source's product", async ({ database }) => {
    expect(await findProduct(database, { fetchProduct: async () => PRODUCT }, BARCODE)).toEqual(PRODUCT);
  });

  test('a source hit is stored', async ({ database }) => {
    await findProduct(database, { fetchProduct: async () => PRODUCT }, BARCODE);

    expect(await findProduct(database, null, BARCODE)).toEqual(PRODUCT);
  });

  test.for([
    { elapsedHours: 22, expected: null },
    { elapsedHours: 26, expected: PRODUCT },
  ])('a source miss lasts one day: $elapsedHours hours later', async ({ elapsedHours, expected }, { database }) => {
    await findProduct(database, { fetchProduct: async () => null }, BARCODE);
    await database.update(productMisses).set({ expiresAt: sql`expires_at - make_interval(hours => ${elapsedHours})` });

    expect(await findProduct(database, { fetchProduct: async () => PRODUCT }, BARCODE)).toEqual(expected);
  });

  test('a product imported after a source miss is found', async ({ database }) => {
    const productSource = { fetchProduct: async () => null };
    await findProduct(database, productSource, BARCODE);

    await database.insert(products).values(PRODUCT);

    expect(await findProduct(database, productSource, BARCODE)).toEqual(PRODUCT);
  });

  test('a source failure is not stored as a miss', async ({ database }) => {
    const fetchProduct = vi.fn().mockRejectedValueOnce(new ProductSourceError('timeout')).mockResolvedValue(PRODUCT);
    await expect(findProduct(database, { fetchProduct }, BARCODE)).rejects.toThrow('timeout');

    expect(await findProduct(database, { fetchProduct }, BARCODE)).toEqual(PRODUCT);
  });
});

describe("the source's rate limit", () => {
  test('at most 15 of 20 concurrent lookups reach the source', async ({ database }) => {
    const fetchProduct = vi.fn().mockResolvedValue(null);
    const barcodes = Array.from({ length: 20 }, (_, index) => String(2e12 + index));

    await Promise.allSettled(barcodes.map((barcode) => findProduct(database, { fetchProduct }, barcode)));

    expect(fetchProduct).toHaveBeenCalledTimes(15);
  });

  test('no request is sent after a throttled one', async ({ database }) => {
    const fetchProduct = vi.fn().mockRejectedValue(new ProductSourceThrottledError('throttled'));
    await expect(findProduct(database, { fetchProduct }, BARCODE)).rejects.toThrow('throttled');

    await expect(findProduct(database, { fetchProduct }, BARCODE)).rejects.toThrow('quota');
  });

  test('requests resume a minute after a throttled one', async ({ database }) => {
    await database
      .insert(sourceRequests)
      .values({ isThrottled: true, requestedAt: sql`now() - interval '61 seconds'` });

    expect(await findProduct(database, { fetchProduct: async () => PRODUCT }, BARCODE)).toEqual(PRODUCT);
  });
});
