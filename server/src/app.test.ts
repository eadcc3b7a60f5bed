import { describe, expect } from 'vitest';

import { test } from '../../test/server/fixtures';

const INSTALL_ID = '3f2b8c1e-5d4a-4b6f-9a7e-1c2d3e4f5a6b';
const SUBMISSION = { installId: INSTALL_ID, items: [{ barcode: '4901234567894', daysUsed: 3 }] };

test('GET /health responds with 200', async ({ api }) => {
  expect(await api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('an unknown path gets a JSON 404', async ({ api }) => {
  expect(await api.get('/v2/cats')).toMatchObject({ status: 404, body: { error: 'route_not_found' } });
});

test('an unexpected error gets a 500 without its message', async ({ startApi }) => {
  const api = await startApi({ productSource: { fetchProduct: () => Promise.reject(new TypeError('internal')) } });

  const response = await api.get('/v1/product/4901234567894');

  expect(response).toMatchObject({ status: 500, body: { error: 'internal_error', message: 'Internal server error' } });
});

test('cross-origin requests are not allowed', async ({ api }) => {
  const response = await api.get('/v1/community/top').set('Origin', 'https://example.test');

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

describe('rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };

  test('a request over the limit gets 429 with Retry-After', async ({ startApi }) => {
    const api = await startApi({ environment });
    await api.get('/v1/community/top');

    expect(await api.get('/v1/community/top')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { error: 'rate_limited' },
    });
  });

  test('health checks are exempt', async ({ startApi }) => {
    const api = await startApi({ environment });
    await api.get('/v1/community/top');

    expect(await api.get('/health')).toHaveProperty('status', 200);
  });

  test('X-Forwarded-For is ignored by default', async ({ startApi }) => {
    const api = await startApi({ environment });
    await api.get('/v1/community/top').set('X-Forwarded-For', '203.0.113.1');

    expect(await api.get('/v1/community/top').set('X-Forwarded-For', '203.0.113.2')).toHaveProperty('status', 429);
  });

  test('each client behind a trusted proxy has its own limit', async ({ startApi }) => {
    const api = await startApi({ environment: { ...environment, TRUST_PROXY_HOPS: '1' } });
    await api.get('/v1/community/top').set('X-Forwarded-For', '203.0.113.1');

    expect(await api.get('/v1/community/top').set('X-Forwarded-For', '203.0.113.2')).toHaveProperty('status', 200);
  });
});

describe('database outage', () => {
  test.for([
    ['get', '/health'],
    ['get', '/v1/product/4901234567894'],
    ['get', '/v1/community/top'],
    ['delete', `/v1/community/${INSTALL_ID}`],
  ] as const)('%s %s gets 503', async ([method, path], { api, temporaryDatabase }) => {
    await temporaryDatabase.setAvailable(false);

    expect(await api[method](path)).toHaveProperty('status', 503);
  });

  test('a submission succeeds once the database is back', async ({ api, temporaryDatabase }) => {
    await temporaryDatabase.setAvailable(false);
    await api.post('/v1/community/submit').send(SUBMISSION).expect(503);

    await temporaryDatabase.setAvailable(true);

    expect(await api.post('/v1/community/submit').send(SUBMISSION)).toHaveProperty('status', 204);
  });
});

describe('logs', () => {
  test('a request is logged by its route pattern, without an installId or IP address', async ({ api, logLines }) => {
    await api.delete(`/v1/community/${INSTALL_ID}`).set('X-Forwarded-For', '203.0.113.1');

    expect(logLines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        req: { id: 1, method: 'DELETE' },
        route: '/v1/community/:installId',
        status: 204,
        responseTime: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });

  test('an unknown path is not logged', async ({ api, logLines }) => {
    await api.get(`/v1/community/${INSTALL_ID}`);

    expect(logLines).toEqual([expect.not.stringContaining(INSTALL_ID)]);
  });

  test('a malformed body is not logged', async ({ api, logLines }) => {
    await api.post('/v1/community/submit').type('json').send(`{"installId":"${INSTALL_ID}",`);

    expect(logLines).toEqual([expect.not.stringContaining(INSTALL_ID)]);
  });
});
