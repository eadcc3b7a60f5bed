import { test as baseTest } from '@playwright/test';

const ANIMATION_MS = 800;

/** Adds `captureScreen(name)`, which writes screenshots/<phone>-<theme>/<name>.png with the phone's safe areas. */
export const test = baseTest.extend({
  captureScreen: async ({ page, context }, provideFixture, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });
    await provideFixture(async (name) => {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

export async function scrollToEnd(page) {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 5000);
}
