import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;

/** Serves the dev entry and drives it with the Chromium on PATH, or the one at CHROMIUM_PATH. */
export const baseConfig = defineConfig({
  // The first page load waits for Metro to bundle the app, which takes minutes on a small machine without a cache.
  timeout: 420_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  outputDir: '../../test-results',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npx expo start --no-dev --port ${PREVIEW_PORT}`,
    cwd: '../../dev',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
