import type { ServerResponse } from 'node:http';

import { expect } from 'vitest';

import { startEntryPoint } from '../../test/server/entryPoint';
import { startHttpServer, test } from '../../test/server/fixtures';

test('on SIGTERM the server finishes an active request, then exits with 0', async ({ temporaryDatabase }) => {
  const pendingSourceResponses: ServerResponse[] = [];
  const server = startEntryPoint(new URL('index.ts', import.meta.url), {
    DATABASE_URL: temporaryDatabase.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PRODUCT_SOURCE_URL: await startHttpServer((_request, response) => pendingSourceResponses.push(response)),
  });
  await expect.poll(() => server.stdout).toContain('Server started');
  const { port } = JSON.parse(server.stdout);
  const lookup = fetch(`http://127.0.0.1:${port}/v1/product/4901234567894`);
  await expect.poll(() => pendingSourceResponses).toHaveLength(1);

  server.sendSignal('SIGTERM');
  await expect.poll(() => server.stdout).toContain('Server stopping');
  pendingSourceResponses[0]?.end('{"status":"success","product":{"product_name":"Tuna"}}');

  expect(await lookup).toHaveProperty('status', 200);
  expect(await server.exitCode).toBe(0);
});
