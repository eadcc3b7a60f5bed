import { readFile } from 'node:fs/promises';

import { getControl, openApp, pressControls, typeText } from '../browser/actions';
import { scrollToEnd, test } from './capture';

const PERIODS = ['1 week', '1 month', '3 months', '1 year'];

async function tapChart(page, widthRatio) {
  const chart = getControl(page, /^(Weight|Calorie) graph/);
  const { width, height } = await chart.boundingBox();
  await chart.click({ position: { x: width * widthRatio, y: height / 2 } });
}

test('history before any record', async ({ page, captureScreen }) => {
  await openApp(page);
  await pressControls(page, 'Calendar');
  await captureScreen('calendar-no-cat');
  await pressControls(page, 'Graphs');
  await captureScreen('graphs-no-cat');
  await pressControls(page, 'Add a cat');
  await typeText(page, 'Name', 'Momo');
  await pressControls(page, 'Save cat', 'Calendar');
  await captureScreen('calendar-no-data');
  await pressControls(page, 'Graphs', 'Calories');
  await captureScreen('graphs-no-meals');
  await pressControls(page, 'Weight');
  await captureScreen('graphs-no-weight');
  await pressControls(page, "Add today's weight");
  await typeText(page, 'Weight', '4.2');
  await pressControls(page, 'Back');
  await captureScreen('graphs-one-weight');
});

test('calendar', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Calendar');
  await captureScreen('calendar');
  await pressControls(page, 'Previous month');
  await captureScreen('calendar-past-month');
  await pressControls(page, /Choose a month$/);
  await captureScreen('calendar-month-sheet');
});

test('calendar with most days over target', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Luna', 'Calendar');
  await scrollToEnd(page);
  await captureScreen('calendar-over-target');
});

for (const metric of ['Weight', 'Calories']) {
  test(`${metric} graphs`, async ({ page, captureScreen }) => {
    const prefix = `graphs-${metric.toLowerCase()}`;
    await openApp(page, { seed: 'sample' });
    await pressControls(page, 'Graphs', metric);
    for (const period of PERIODS) {
      await pressControls(page, period);
      await scrollToEnd(page);
      await captureScreen(`${prefix}-${period.replace(' ', '-')}`);
    }
    await tapChart(page, 0.02);
    await captureScreen(`${prefix}-tooltip-first`);
    await pressControls(page, '3 months');
    await tapChart(page, 0.98);
    await captureScreen(`${prefix}-tooltip-last`);
  });
}

test('rapid weight loss with long names', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'crowded' });
  await typeText(page, 'Weight', '4.1');
  await page.keyboard.press('Enter');
  await pressControls(page, 'Graphs');
  await scrollToEnd(page);
  await captureScreen('graphs-rapid-loss');
  await pressControls(page, 'Vet report');
  await captureScreen('vet-report-long-name');
});

test('vet report', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Graphs', 'Vet report');
  await captureScreen('vet-report');
  await pressControls(page, 'Share PDF');
  await captureScreen('vet-report-created');
  await pressControls(page, /^Last day/);
  await typeText(page, 'Date picker', '2025-01-01');
  await scrollToEnd(page);
  await captureScreen('vet-report-no-records');
  // The preview shares a file through an object URL.
  await page.evaluate(() => delete URL.createObjectURL);
  await pressControls(page, 'Share PDF');
  await captureScreen('vet-report-failed');
});

test('vet report pages', async ({ page, context }, { project }) => {
  const longMemo = 'Ate slowly in the morning and left some jelly, but was playful by the evening. '.repeat(6);
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Open Saturday, January 23');
  for (const memo of [`${longMemo}\n\n${longMemo}`, '<b>Mo&mo</b> =1+1', 'w'.repeat(400), longMemo]) {
    await typeText(page, 'Memo', memo);
    await pressControls(page, 'Previous day');
  }
  await pressControls(page, 'Back', 'Graphs', 'Vet report');

  for (const period of PERIODS) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressControls(page, period, 'Share PDF')]);
    const reportPage = await context.newPage();
    await reportPage.setContent(await readFile(await download.path(), 'utf8'));
    await reportPage.pdf({
      path: `screenshots/${project.name}/vet-report-${period.replace(' ', '-')}.pdf`,
      format: 'A4',
    });
    await reportPage.close();
  }
});
