import { de } from '@mewtrition/client/src/i18n/de';
import { ja } from '@mewtrition/client/src/i18n/ja';

import { openApp, pressControls } from '../browser/actions';
import { test } from './capture';

for (const [locale, texts] of Object.entries({ de, ja })) {
  test.describe(locale, () => {
    test.use({ locale });

    test('main screens', async ({ page, captureScreen }) => {
      const { back, close, settings } = texts.common;
      const labelsByScreen = {
        home: ['Luna'],
        'amount-sheet': [/^Tuna Treat/],
        plan: [close, texts.home.editPlan],
        'food-picker': [texts.plan.addFood],
        'food-editor': [texts.foodPicker.addManually],
        calendar: [back, back, back, texts.tabs.Calendar],
        graphs: [texts.tabs.Graphs],
        community: [texts.tabs.Community],
        settings: [settings],
      };
      await openApp(page, { seed: 'sample' });
      for (const [screenName, labels] of Object.entries(labelsByScreen)) {
        await pressControls(page, ...labels);
        await captureScreen(`${locale}-${screenName}`);
      }
    });
  });
}
