import { expect, test } from '@playwright/test';

import { getControl, openApp, pressControls } from './actions';

/** Drags horizontally from the center of `locator`. */
async function dragFromCenter(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => openApp(page, { seed: 'sample' }));

test('a swipe across the days changes the month and opens no day', async ({ page }) => {
  await pressControls(page, 'Calendar');

  await dragFromCenter(page, getControl(page, /^Tuesday, January 12/), 150);

  await expect(getControl(page, 'December 2026, Choose a month')).toBeVisible();
});

test('the tooltip stays inside the chart when a drag reaches its edge', async ({ page }) => {
  await pressControls(page, 'Graphs', '1 year');
  const chart = getControl(page, /^Weight graph/);

  await dragFromCenter(page, chart, 170);

  await expect(page.getByText('Jan 17 – Jan 23, 2027')).toBeVisible();
  await expect(async () => {
    const chartBox = await chart.boundingBox();
    const tooltipBox = await getControl(page, 'Open day').boundingBox();
    expect(Math.abs(tooltipBox.x + tooltipBox.width - (chartBox.x + chartBox.width))).toBeLessThan(1);
  }).toPass();
});

test('a press on Open day opens the selected day and does not reach the chart beneath', async ({ page }) => {
  await pressControls(page, 'Graphs', /^Weight graph/, 'Open day');

  await expect(page.getByText('January 9, 2027')).toBeVisible();
});
