/** `options` are the dev entry's launch options. */
export async function openApp(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({ date: '2027-01-23', ...options })}`);
}

/** Finds a control by its accessible label, skipping screens that are covered by another screen, a sheet or a dialog. */
export function getControl(page, label) {
  return page.getByLabel(label, { exact: true }).and(page.locator(':not([aria-hidden="true"] *):visible'));
}

export async function pressControls(page, ...labels) {
  for (const label of labels) await getControl(page, label).click();
}

export async function typeText(page, label, text) {
  await getControl(page, label).fill(text);
}
