import { expect, test } from '@playwright/test';

import { getControl, openApp, pressControls } from './actions';

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, /^Chicken Dry/, 'Amount in grams');
});

test('replacing the first digit of 40 keeps the caret in position', async ({ page }) => {
  for (const key of ['End', 'ArrowLeft', 'Backspace', '3']) await page.keyboard.press(key, { delay: 50 });

  await expect(getControl(page, 'Amount in grams')).toHaveValue('30');
});

test('a tap on the backdrop closes an unchanged sheet', async ({ page }) => {
  await page.mouse.click(10, 100);

  await expect(getControl(page, 'Amount in grams')).toBeHidden();
});

test('a tap on the backdrop asks before it discards a change', async ({ page }) => {
  await pressControls(page, 'Increase by 1 g');

  await page.mouse.click(10, 100);

  await expect(page.getByText('Discard changes?')).toBeVisible();
});

test('a tap on the backdrop during the exit animation does not bring the sheet back', async ({ page }) => {
  await pressControls(page, 'Increase by 1 g', 'Save');

  await page.mouse.click(10, 100);

  await expect(page.getByLabel('Amount in grams')).toBeHidden();
  await expect(page.getByText('Discard changes?')).toBeHidden();
});
