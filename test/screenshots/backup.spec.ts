import { getControl, openApp, pressControls } from '../browser/actions';
import { downloadText, pickBackupFile } from '../browser/storageActions';
import { scrollToEnd, test } from './capture';

// AsyncStorage is localStorage in the browser preview.

async function reopenWithValue(page, keyPattern, text) {
  await page.evaluate(
    ([pattern, value]) => {
      for (const key of Object.keys(localStorage)) if (pattern.test(key)) localStorage.setItem(key, value);
    },
    [keyPattern, text],
  );
  await openApp(page);
  await getControl(page, 'Try again').waitFor();
}

async function failWrites(page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
}

test('your data', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Settings');
  await getControl(page, /^Restore from a backup/).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen('data-settings');
  await pressControls(page, /^Export CSV/);
  await captureScreen('data-csv-choice');
  await downloadText(page, 'Cancel', /^Back up now/);
  await captureScreen('data-backup-created');
  await pressControls(page, /^About data storage/);
  await page.locator('[aria-hidden="true"]', { hasText: 'Backup created' }).waitFor({ state: 'attached' });
  await captureScreen('data-about');
  await scrollToEnd(page);
  await captureScreen('data-about-end');
});

test('restore', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  const backupText = await downloadText(page, 'Settings', /^Back up now/);

  async function openPreview() {
    await openApp(page, { date: '2027-02-05' });
    await pressControls(page, 'Settings', /^Restore from a backup/);
    await pickBackupFile(page, backupText);
    await getControl(page, 'Restore this backup').waitFor();
  }

  await openPreview();
  await captureScreen('restore-preview');
  await pressControls(page, /^Mark as not tracked/);
  await scrollToEnd(page);
  await captureScreen('restore-preview-end');
  await pressControls(page, 'Restore this backup');
  await captureScreen('restore-confirmation');
  await pressControls(page, 'Replace');
  await page.getByText('Backup restored.').waitFor();
  await captureScreen('restore-success');

  await openPreview();
  await failWrites(page);
  await pressControls(page, 'Restore this backup', 'Replace');
  await captureScreen('restore-failure');
});

test('refused backups', async ({ page, captureScreen }) => {
  await openApp(page);
  await pressControls(page, 'Restore from a backup');
  await captureScreen('restore-start');
  const textByName = {
    'other-app': '{"pets":[]}',
    truncated: '{"format":"mewtrition-backup","vers',
    newer: '{"format":"mewtrition-backup","version":99}',
    damaged: '{"format":"mewtrition-backup","version":1}',
  };
  for (const [name, text] of Object.entries(textByName)) {
    await pickBackupFile(page, text);
    await captureScreen(`restore-refused-${name}`);
  }

  const filePropertiesByName = {
    'refused-too-large': () => Object.defineProperty(File.prototype, 'size', { value: 2e8, writable: true }),
    'refused-unreadable': () => Object.assign(File.prototype, { size: 1, text: () => Promise.reject(new Error()) }),
    progress: () => Object.assign(File.prototype, { text: () => new Promise(() => undefined) }),
  };
  for (const [name, overrideFileProperties] of Object.entries(filePropertiesByName)) {
    await page.evaluateHandle(overrideFileProperties);
    await pickBackupFile(page, '{}');
    await captureScreen(`restore-${name}`);
  }
});

test('recovery', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await page.waitForFunction(() => 'mewtrition:sharing' in localStorage);
  await reopenWithValue(page, /cat-0:2026-1[12]|cat-1:2026-03/, '{');
  await captureScreen('recovery-months');
  await reopenWithValue(page, /:(settings|sharing)$/, '{');
  await scrollToEnd(page);
  await captureScreen('recovery-all-parts');
  await reopenWithValue(page, /:household$/, '{"version":99}');
  await captureScreen('recovery-newer-format');
  await reopenWithValue(page, /:household$/, '{');
  await captureScreen('recovery-unreadable');
  await pressControls(page, 'Start over');
  await captureScreen('recovery-start-over');
  await pressControls(page, 'Cancel', 'Try again');
  await captureScreen('recovery-retry-failed');
});

test('write failure', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await getControl(page, 'Luna').waitFor();
  await failWrites(page);
  await pressControls(page, 'Luna', 'Try again');
  await captureScreen('recovery-write-failure');
});
