import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, test } from '@playwright/test';

import { createTemporaryDatabase } from '../server/temporaryDatabase';
import { getControl, openApp, pressControls, typeText } from './actions';

function waitForPort(serverProcess) {
  return new Promise((resolve, reject) => {
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      if (line.includes('Server started')) resolve(JSON.parse(line).port);
    });
    serverProcess.on('exit', (exitCode) => reject(new Error(`The backend exited with exitCode=${exitCode}`)));
  });
}

let database;
let backend;

test.beforeAll(async () => {
  database = await createTemporaryDatabase();
  const serverProcess = fork(require.resolve('@mewtrition/dev/server/index.ts'), {
    env: { ...process.env, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' },
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  backend = { serverProcess, exitPromise: once(serverProcess, 'exit') };
  backend.url = `http://127.0.0.1:${await waitForPort(serverProcess)}`;
});

test.afterAll(async () => {
  backend?.serverProcess.kill();
  await backend?.exitPromise;
  await database?.dropDatabase();
});

/** The backend refreshes its ranking periodically, so the tab is reopened until `assertList` passes. */
async function waitForCommunityList(page, assertList) {
  await expect(async () => {
    await pressControls(page, 'Home', 'Community');
    await assertList({ timeout: 2000 });
  }).toPass();
}

// In the seed data, two other installs use the scanned product.
test('a scanned food is listed with 3 owners after opting in, and is gone after opting out', async ({ page }) => {
  await openApp(page, { api: backend.url });
  await pressControls(page, 'Add a cat');
  await typeText(page, 'Name', 'Momo');
  await pressControls(page, 'Save cat', 'Scan a barcode', 'Tap to scan');
  await expect(getControl(page, 'Name')).toHaveValue('Tuna Flakes 70 g');
  await typeText(page, 'Calories', '80');
  await pressControls(page, 'Save food', 'Add to the plan');
  await typeText(page, 'Amount in grams', '70');
  await pressControls(page, 'Add to the plan', 'Save plan', 'Community');
  const scannedFoodRow = getControl(page, /^Tuna Flakes 70 g, \d+ owners/);
  await expect(getControl(page, /^Indoor Chicken & Rice, 128 owners/)).toBeVisible();
  await expect(scannedFoodRow).toBeHidden();

  await pressControls(page, /^Sharing is off/, 'Share my foods', 'Back');
  await waitForCommunityList(page, (options) => expect(scannedFoodRow).toContainText('3 owners', options));

  await pressControls(page, /^Sharing is on/, 'Share my foods', 'Back');
  await waitForCommunityList(page, (options) => expect(scannedFoodRow).toBeHidden(options));
  await expect(getControl(page, /^Indoor Chicken & Rice, 128 owners/)).toBeVisible();
  await expect(scannedFoodRow).toBeHidden();
});
