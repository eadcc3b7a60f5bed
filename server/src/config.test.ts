import { expect, test } from 'vitest';

import { parseConfig } from './config';

const DATABASE_URL = 'postgres://localhost/mewtrition';

test('requires only DATABASE_URL, and has no default product source', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    DATABASE_URL,
    PORT: 3000,
    HOST: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: 120,
    TRUST_PROXY_HOPS: 0,
    RANKING_REFRESH_SECONDS: 60,
  });
});

test('reports a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL: is required');
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

test('removes the trailing slash of a base URL', () => {
  const config = parseConfig({ DATABASE_URL, PRODUCT_SOURCE_URL: 'https://products.example.test/' });

  expect(config.PRODUCT_SOURCE_URL).toBe('https://products.example.test');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/mewtrition'],
  ['PORT', 'eighty'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['RANKING_REFRESH_SECONDS', '0'],
  ['PRODUCT_SOURCE_URL', 'products.example.test'],
  ['PRODUCT_SOURCE_CONTACT', '猫@example.test'],
  ['PRODUCT_IMAGE_BASE_URL', 'ftp://images.example.test'],
])('names the variable when %s is "%s"', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}:`);
});
