import { defineConfig } from 'vitest/config';

// Creating a database or starting a server process can exceed the default timeouts on a busy machine.
const SERVER_TIMEOUT_MS = 30_000;

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      { test: { name: 'contract', include: ['contract/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/src/**/*.test.ts'],
          globalSetup: ['test/server/globalSetup.ts'],
          testTimeout: SERVER_TIMEOUT_MS,
          hookTimeout: SERVER_TIMEOUT_MS,
          expect: { poll: { timeout: SERVER_TIMEOUT_MS } },
        },
      },
    ],
  },
});
