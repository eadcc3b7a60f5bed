import { expect } from 'vitest';

import { test } from '../../../test/server/fixtures';
import { products } from '../db/schema';
import { ProductSourceError } from '../services/productSource';

const PRODUCT = { barcode: '0050000429745', name: 'Tuna Flakes 70 g', imageUrl: 'https://example.test/i/1.jpg' };

test.for(['050000429745', '0050000429745', '00050000429745'])(
  'responds to %s with the fields of the contract',
  async (barcode, { api, database }) => {
    await database.insert(products).values(PRODUCT);

    const response = await api.get(`/v1/product/${barcode}`);

    expect(response.body).toEqual(PRODUCT);
  },
);

test('an unknown barcode gets 404', async ({ api }) => {
  expect(await api.get('/v1/product/96385074')).toMatchObject({ status: 404, body: { error: 'product_not_found' } });
});

test('an invalid barcode gets 400 that names the field', async ({ api }) => {
  expect(await api.get('/v1/product/123')).toMatchObject({
    status: 400,
    body: { error: 'invalid_request', field: 'barcode', message: 'barcode: Expected 8 to 14 digits' },
  });
});

test('invalid percent-encoding gets 400', async ({ api }) => {
  expect(await api.get('/v1/product/%E0')).toMatchObject({ status: 400, body: { field: 'path' } });
});

test('a failure of the product source gets 502', async ({ startApi }) => {
  const productSource = { fetchProduct: () => Promise.reject(new ProductSourceError('timeout')) };
  const api = await startApi({ productSource });

  const response = await api.get('/v1/product/96385074');

  expect(response).toMatchObject({ status: 502, body: { error: 'product_source_unavailable' } });
});
