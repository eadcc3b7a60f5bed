import { readFile } from 'node:fs/promises';

import { pressControls } from './actions';

/** Presses the controls and returns the text of the file that they download. */
export async function downloadText(page, ...labels) {
  const downloadPromise = page.waitForEvent('download');
  await pressControls(page, ...labels);
  return readFile(await (await downloadPromise).path(), 'utf8');
}

/** Answers the file picker of the open restore screen. */
export async function pickBackupFile(page, text) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControls(page, /^Choose (another )?file$/);
  await (
    await chooserPromise
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
