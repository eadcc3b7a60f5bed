import { getControl, openApp, pressControls, typeText } from '../browser/actions';
import { scrollToEnd, test } from './capture';

test('first run', async ({ page, captureScreen }) => {
  await openApp(page);
  await getControl(page, 'Add a cat').waitFor();
  await captureScreen('first-run');
  await pressControls(page, 'Add a cat');
  await captureScreen('cat-editor-new');
  await typeText(page, 'Daily calorie target', '5000');
  await pressControls(page, 'Save cat');
  await captureScreen('cat-editor-errors');
  await typeText(page, 'Name', 'Momo');
  await typeText(page, 'Daily calorie target', '220');
  await pressControls(page, 'Save cat');
  await captureScreen('home-no-plan');
  await pressControls(page, 'Set the plan');
  await captureScreen('plan-empty');
  await pressControls(page, 'Add a food');
  await captureScreen('food-picker-empty');
});

test('home', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Momo');
  await captureScreen('home');
  await pressControls(page, 'Luna');
  await captureScreen('home-over-target');
  await pressControls(page, 'Kuro');
  await typeText(page, 'Weight', '45');
  await page.keyboard.press('Enter');
  await captureScreen('home-no-target');
  await pressControls(page, 'Set a calorie target', /^Pause recording/, 'Back');
  await captureScreen('home-paused');
});

test('amount sheet', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, /^Tuna Flakes in Jelly/);
  await captureScreen('amount-sheet');
  await pressControls(page, 'Left some…');
  await typeText(page, 'Left', '25');
  await captureScreen('amount-sheet-leftovers');
});

test('plan and foods', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Edit plan', 'Add a food');
  await captureScreen('food-picker');
  await typeText(page, 'Search foods', 'beef');
  await captureScreen('food-picker-no-match');
  await pressControls(page, 'Show all foods', /^Tuna Treat,/, '1 pack');
  await captureScreen('food-picker-amount');
  await pressControls(page, 'Add to the plan');
  await captureScreen('plan');
  await pressControls(page, /^Tuna Treat,/);
  await typeText(page, 'Amount in grams', '70');
  await pressControls(page, 'Done');
  await captureScreen('plan-treats');
  await pressControls(page, 'Back');
  await captureScreen('plan-discard');
});

test('food editor', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Add food', 'Add manually');
  await typeText(page, 'Name', 'Salmon in Gravy');
  await typeText(page, 'Calories', '3,450');
  await pressControls(page, 'Save food');
  await captureScreen('food-editor-error');
  await pressControls(page, 'Per pack', 'Complete food');
  await typeText(page, 'Pack size', '85');
  await typeText(page, 'Calories', '55');
  await captureScreen('food-editor');
  await pressControls(page, 'Not on the label?');
  await captureScreen('food-editor-estimate');
  await pressControls(page, 'Back', 'Discard', 'Edit Chicken Dry');
  await typeText(page, 'Calories', '400');
  await pressControls(page, 'Today too');
  await captureScreen('food-editor-correction');
});

test('day detail', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Open Saturday, January 23', 'Next day');
  await captureScreen('day-future');
  await pressControls(page, ...Array(4).fill('Previous day'));
  await captureScreen('day');
  await scrollToEnd(page);
  await captureScreen('day-memo');
  await pressControls(page, 'Mark as not tracked…');
  await captureScreen('day-untracked-range');
  await pressControls(page, 'Mark 1 day as not tracked');
  await captureScreen('day-untracked');
});

test('settings', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Settings');
  await captureScreen('settings');
  await pressControls(page, /^Momo,/);
  await scrollToEnd(page);
  await captureScreen('cat-editor');
  await pressControls(page, 'Back', /^Meal tags/);
  await captureScreen('tags');
  await pressControls(page, 'Dinner');
  await typeText(page, 'Name', 'breakfast');
  await pressControls(page, 'Save');
  await captureScreen('tags-duplicate');
  await pressControls(page, 'Close', 'Discard', 'Back', /^Language/);
  await captureScreen('settings-language');
  await pressControls(page, 'Close');
  await getControl(page, 'Close').waitFor({ state: 'detached' });
  await scrollToEnd(page);
  await captureScreen('settings-end');
});

test('ten cats with long names', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'crowded' });
  await pressControls(page, /^Luna 8/);
  await captureScreen('crowded-home');
  await pressControls(page, /^Tuna Treat/);
  await captureScreen('crowded-amount-sheet');
  await pressControls(page, 'Close', 'Edit plan');
  await captureScreen('crowded-plan');
  await pressControls(page, 'Add a food');
  await captureScreen('crowded-food-picker');
  await pressControls(page, 'Back', 'Back', 'Settings');
  await captureScreen('crowded-settings');
});

test('a rendering error', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Momo');
  await page.evaluate(() => delete Intl.NumberFormat.prototype.format);
  await pressControls(page, 'Luna');
  await captureScreen('rendering-error');
});
