import { defineConfig } from '@playwright/test';

import { baseConfig } from '../browser/baseConfig';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

export default defineConfig(baseConfig, {
  projects: PHONES.flatMap(({ viewport, insets }) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
      metadata: { insets },
    })),
  ),
});
