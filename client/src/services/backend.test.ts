import { setUpFakeServer } from '@mewtrition/test/app/backendConnection';

import { createBackendClient } from './backend';

const BARCODE = '4901234567894';
const INSTALL_ID = '3f2b8c1e-7a54-4d09-9b6e-2c81d5a7e410';

const backend = setUpFakeServer();

function fetchProduct(barcode = BARCODE) {
  return createBackendClient(backend.server.url).productLookup.fetchProduct(barcode);
}

test('fetchProduct returns a known product', async () => {
  expect(await fetchProduct()).toEqual({
    kind: 'success',
    value: { barcode: BARCODE, name: 'Tuna Flakes 70 g', imageUrl: 'https://example.test/i/1.jpg' },
  });
});

test('an unknown barcode gives an httpError with status 404', async () => {
  expect(await fetchProduct('96385074')).toEqual({ kind: 'httpError', status: 404 });
});

test('a dropped connection gives offline', async () => {
  backend.server.fault = { type: 'drop' };

  expect(await fetchProduct()).toEqual({ kind: 'offline' });
});

test('a product that violates the contract gives invalidResponse', async () => {
  backend.server.products = [{ barcode: BARCODE, name: 'Tuna', imageUrl: 'file:///photo.jpg' }];

  expect(await fetchProduct()).toEqual({ kind: 'invalidResponse' });
});

test("a captive portal's HTML gives invalidResponse", async () => {
  globalThis.fetch = async () => ({ ok: true, text: async () => '<html>Sign in</html>' });

  expect(await fetchProduct()).toEqual({ kind: 'invalidResponse' });
});

test('a response within 8 s does not time out', async () => {
  const resultPromise = fetchProduct();

  jest.advanceTimersByTime(7999);

  expect(await resultPromise).toMatchObject({ kind: 'success' });
});

describe('a body that never settles, even after an abort, as with expo/fetch on Android', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn(async () => ({ ok: true, text: () => new Promise(() => {}) }));
  });

  test('gives timeout after 8 s', async () => {
    const resultPromise = fetchProduct();

    await jest.advanceTimersByTimeAsync(8000);

    expect(await resultPromise).toEqual({ kind: 'timeout' });
  });

  test('has its request aborted', async () => {
    void fetchProduct();

    await jest.advanceTimersByTimeAsync(8000);

    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });
});

test('requests omit cookies', async () => {
  globalThis.fetch = jest.fn(fetch);

  await fetchProduct();

  expect(fetch.mock.lastCall[1].credentials).toBe('omit');
});

test('submitUsage posts JSON', async () => {
  await createBackendClient(backend.server.url).communityApi.submitUsage({ installId: INSTALL_ID, items: [] });

  expect(backend.server.requests).toMatchObject([
    {
      method: 'POST',
      path: '/v1/community/submit',
      headers: { 'content-type': 'application/json' },
      body: `{"installId":"${INSTALL_ID}","items":[]}`,
    },
  ]);
});

test('a trailing slash in apiUrl is ignored', async () => {
  await createBackendClient(`${backend.server.url}/`).communityApi.fetchTopFoods();

  expect(backend.server.requests).toMatchObject([{ path: '/v1/community/top' }]);
});

test.each([undefined, ''])('with apiUrl=%p every result is offline and nothing is sent', async (apiUrl) => {
  globalThis.fetch = jest.fn();
  const { productLookup, communityApi } = createBackendClient(apiUrl);

  const results = await Promise.all([
    productLookup.fetchProduct(BARCODE),
    communityApi.fetchTopFoods(),
    communityApi.submitUsage({ installId: INSTALL_ID, items: [] }),
    communityApi.deleteUsage(INSTALL_ID),
  ]);

  expect(results).toEqual(Array(4).fill({ kind: 'offline' }));
  expect(fetch).not.toHaveBeenCalled();
});
