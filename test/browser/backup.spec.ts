import { expect, test } from '@playwright/test';

import { getControl, openApp, pressControls, typeText } from './actions';
import { downloadText, pickBackupFile } from './storageActions';

test('a backup brings the records to a fresh install', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await typeText(page, 'Weight', '4.44');
  await page.keyboard.press('Enter');
  const backupText = await downloadText(page, 'Settings', /^Back up now/);
  const expectedCsv = await downloadText(page, /^Export CSV/, 'Every meal');

  await page.evaluate(() => localStorage.clear());
  await openApp(page);
  await pressControls(page, 'Restore from a backup');
  await pickBackupFile(page, backupText);
  await pressControls(page, 'Restore this backup');

  await expect(page.getByText('Backup restored.')).toBeVisible();
  await expect(getControl(page, 'Weight')).toHaveValue('4.44');
  expect(await downloadText(page, 'Settings', /^Export CSV/, 'Every meal')).toBe(expectedCsv);
});
