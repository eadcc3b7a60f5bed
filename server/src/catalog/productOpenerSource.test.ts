import type { IncomingMessage } from 'node:http';

import type { Product } from '@mewtrition/contract';
import { expect, test } from 'vitest';

import { startHttpServer } from '../../../test/server/fixtures';
import { ProductSourceError, ProductSourceThrottledError } from '../services/productSource';
import { createProductOpenerSource } from './productOpenerSource';

const BARCODE = '4901234567894';

async function fetchFromStub(status: number, body: object | string): Promise<Product | null> {
  const baseUrl = await startHttpServer((_request, response) => {
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  return createProductOpenerSource({ baseUrl }).fetchProduct(BARCODE);
}

test('sends the documented request', async () => {
  const requests: IncomingMessage[] = [];
  const baseUrl = await startHttpServer((request, response) => {
    requests.push(request);
    response.writeHead(404).end('{"status":"failure"}');
  });

  await createProductOpenerSource({ baseUrl, contact: 'operator@example.test' }).fetchProduct(BARCODE);

  expect(requests).toMatchObject([
    {
      url: '/api/v3/product/4901234567894?fields=code,lang,product_name,product_name_en,brands,image_front_url',
      headers: { 'user-agent': 'Mewtrition/1.0 (operator@example.test)' },
    },
  ]);
});

test.each(['success', 'success_with_warnings'])('returns the product of a "%s" response', async (status) => {
  const product = { product_name: 'Tuna', brands: 'Acme', image_front_url: 'https://example.test/i/1.jpg' };

  expect(await fetchFromStub(200, { status, product })).toEqual({
    barcode: BARCODE,
    name: 'Acme Tuna',
    imageUrl: 'https://example.test/i/1.jpg',
  });
});

test.each([undefined, '', 'front.jpg'])('returns no image when image_front_url is %j', async (imageUrl) => {
  const product = { product_name: 'Tuna', image_front_url: imageUrl };

  expect(await fetchFromStub(200, { status: 'success', product })).toHaveProperty('imageUrl', null);
});

test('returns null for a product without a name', async () => {
  expect(await fetchFromStub(200, { status: 'success', product: {} })).toBeNull();
});

test('returns null for an unknown barcode', async () => {
  expect(await fetchFromStub(404, { status: 'failure' })).toBeNull();
});

test.each([429, 503])('reports status %d as throttling', async (status) => {
  await expect(fetchFromStub(status, '<html>Too many requests</html>')).rejects.toThrow(ProductSourceThrottledError);
});

test.each([
  [404, '<html>Not found</html>'],
  [404, '{"message":"No such route"}'],
  [200, '<html>Maintenance</html>'],
  [200, '{"status":"failure"}'],
  [500, ''],
])('reports status %d with the body %j as a failure', async (status, body) => {
  await expect(fetchFromStub(status, body)).rejects.toThrow(ProductSourceError);
});

test('reports a dropped connection as a failure', async () => {
  const baseUrl = await startHttpServer((_request, response) => response.destroy());

  await expect(createProductOpenerSource({ baseUrl }).fetchProduct(BARCODE)).rejects.toThrow(ProductSourceError);
});

test('times out when the body stalls', async () => {
  const baseUrl = await startHttpServer((_request, response) => response.write('{"status":'));

  const result = createProductOpenerSource({ baseUrl, timeoutMs: 100 }).fetchProduct(BARCODE);

  await expect(result).rejects.toHaveProperty('cause.name', 'TimeoutError');
});
