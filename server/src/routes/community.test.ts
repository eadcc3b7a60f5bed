import type { UsageItem } from '@mewtrition/contract';
import { describe, expect } from 'vitest';

import { addUsers, test } from '../../../test/server/fixtures';
import type { Database } from '../db/database';
import { foodUsage, products } from '../db/schema';
import { runMaintenance } from '../services/maintenance';

const SUBMIT_PATH = '/v1/community/submit';
const installId = '3f2b8c1e-5d4a-4b6f-9a7e-1c2d3e4f5a6b';
const barcode = '4901234567894';

function listStoredItems(database: Database): Promise<UsageItem[]> {
  return database.select({ barcode: foodUsage.barcode, daysUsed: foodUsage.daysUsed }).from(foodUsage);
}

function buildItems(itemCount: number): UsageItem[] {
  return Array.from({ length: itemCount }, (_, index) => ({ barcode: String(2e13 + index), daysUsed: 36_500 }));
}

describe('GET /v1/community/top', () => {
  test('responds with the fields of the contract', async ({ api, database }) => {
    const product = { barcode, name: 'Tuna Flakes 70 g', imageUrl: 'https://example.test/i/1.jpg' };
    await database.insert(products).values(product);
    await addUsers(database, barcode, [10, 10, 11]);
    await runMaintenance(database);

    const response = await api.get('/v1/community/top');

    expect(response.body).toEqual([{ ...product, users: 3, avgDays: 10.3 }]);
  });

  test('responds with an empty list when nobody shares', async ({ api }) => {
    expect(await api.get('/v1/community/top')).toMatchObject({ status: 200, body: [] });
  });

  test('requires caches to revalidate', async ({ api }) => {
    expect(await api.get('/v1/community/top')).toHaveProperty('headers.cache-control', 'no-cache');
  });
});

describe('POST /v1/community/submit', () => {
  test("replaces the install's earlier submission", async ({ api, database }) => {
    await api.post(SUBMIT_PATH).send({ installId, items: buildItems(2) });

    await api.post(SUBMIT_PATH).send({ installId, items: [{ barcode, daysUsed: 5 }] });

    expect(await listStoredItems(database)).toEqual([{ barcode, daysUsed: 5 }]);
  });

  test("an empty list removes the install's rows", async ({ api, database }) => {
    const [existingInstallId] = await addUsers(database, barcode, [1]);

    await api.post(SUBMIT_PATH).send({ installId: existingInstallId, items: [] });

    expect(await listStoredItems(database)).toEqual([]);
  });

  test('counts two spellings of one barcode once, with the larger daysUsed', async ({ api, database }) => {
    const items = [
      { barcode: '050000429745', daysUsed: 9 },
      { barcode: '00050000429745', daysUsed: 4 },
    ];

    await api.post(SUBMIT_PATH).send({ installId, items });

    expect(await listStoredItems(database)).toEqual([{ barcode: '0050000429745', daysUsed: 9 }]);
  });

  test('accepts 1,000 items', async ({ api, database }) => {
    await api.post(SUBMIT_PATH).send({ installId, items: buildItems(1000) });

    expect(await listStoredItems(database)).toHaveLength(1000);
  });

  test('concurrent submits and deletes of one install all succeed', async ({ api }) => {
    const requests = Array.from({ length: 40 }, (_, index) =>
      index % 4 === 0
        ? api.delete(`/v1/community/${installId}`)
        : api.post(SUBMIT_PATH).send({ installId, items: buildItems(20) }),
    );

    const responses = await Promise.all(requests);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([204]));
  });

  test.for([
    ['an invalid installId', { installId: 'momo', items: [] }, 'installId'],
    ['a missing list', { installId }, 'items'],
    ['1,001 items', { installId, items: buildItems(1001) }, 'items'],
    ['a short barcode', { installId, items: [{ barcode: '123', daysUsed: 1 }] }, 'items.0.barcode'],
    ['a numeric barcode', { installId, items: [{ barcode: 4901234567894, daysUsed: 1 }] }, 'items.0.barcode'],
    ['0 days', { installId, items: [{ barcode, daysUsed: 0 }] }, 'items.0.daysUsed'],
    ['36,501 days', { installId, items: [{ barcode, daysUsed: 36_501 }] }, 'items.0.daysUsed'],
    ['fractional days', { installId, items: [{ barcode, daysUsed: 1.5 }] }, 'items.0.daysUsed'],
    ['malformed JSON', '{"installId":', 'body'],
    ['a JSON array', '[]', 'body'],
  ] as const)('rejects %s with 400 and names the field', async ([, body, field], { api }) => {
    const response = await api.post(SUBMIT_PATH).type('json').send(body);

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_request', field } });
  });

  test('names the required Content-Type when it is missing', async ({ api }) => {
    const response = await api.post(SUBMIT_PATH).type('text').send('{}');

    expect(response.body.message).toBe('body: Expected a JSON object with Content-Type: application/json');
  });

  test('rejects a body over 100 KB with 413', async ({ api }) => {
    const response = await api.post(SUBMIT_PATH).send({ installId, items: buildItems(3000) });

    expect(response).toMatchObject({ status: 413, body: { error: 'body_too_large' } });
  });

  test('a rejected submission keeps the earlier one', async ({ api, database }) => {
    await api.post(SUBMIT_PATH).send({ installId, items: [{ barcode, daysUsed: 5 }] });

    await api.post(SUBMIT_PATH).send({ installId, items: [{ barcode, daysUsed: 0 }] });

    expect(await listStoredItems(database)).toEqual([{ barcode, daysUsed: 5 }]);
  });
});

describe('DELETE /v1/community/:installId', () => {
  test("removes only that install's rows", async ({ api, database }) => {
    const [firstInstallId] = await addUsers(database, barcode, [1, 2]);

    await api.delete(`/v1/community/${firstInstallId}`);

    expect(await listStoredItems(database)).toEqual([{ barcode, daysUsed: 2 }]);
  });

  test('succeeds for an unknown install', async ({ api }) => {
    expect(await api.delete(`/v1/community/${installId}`)).toHaveProperty('status', 204);
  });

  test('rejects an invalid installId', async ({ api }) => {
    expect(await api.delete('/v1/community/momo')).toMatchObject({ status: 400, body: { field: 'installId' } });
  });
});
