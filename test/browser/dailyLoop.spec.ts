import { expect, test } from '@playwright/test';

import { getControl, openApp, pressControls, typeText } from './actions';

test('a plan that is set once is recorded three days later', async ({ page }) => {
  await openApp(page, { date: '2027-01-09' });
  await pressControls(page, 'Add a cat');
  await typeText(page, 'Name', 'Momo');
  await pressControls(page, 'Save cat', 'Set the plan', 'Add a food', 'Add manually');
  await typeText(page, 'Name', 'Chicken Dry');
  await typeText(page, 'Calories', '380');
  await pressControls(page, 'Save food');
  await typeText(page, 'Amount in grams', '40');
  await pressControls(page, 'Breakfast', 'Add to the plan', 'Save plan');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('originalGrams'));

  await openApp(page, { date: '2027-01-12' });

  await expect(page.getByText('Tuesday, January 12')).toBeVisible();
  await expect(getControl(page, 'Chicken Dry, 40 g, 152 kcal')).toBeVisible();
});
