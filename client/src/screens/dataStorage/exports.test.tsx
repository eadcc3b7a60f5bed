import {
  buildCat,
  buildData,
  buildDayRecord,
  buildEntry,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  renderApp,
  restartApp,
  TODAY,
  TOMORROW,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

async function openSettings(data = buildData()) {
  const { documents } = await renderApp({ data });
  await pressControl('Settings');
  return documents;
}

describe('backup', () => {
  test('two quick presses share one dated file', async () => {
    const documents = await openSettings();

    await pressControlTwiceQuickly('Back up now, No backup yet');

    const text = expect.stringContaining('"name":"Momo"');
    expect(documents.shareTextFile.mock.calls).toEqual([
      [{ fileName: 'Mewtrition-backup-2027-01-09.json', mimeType: 'application/json', text }],
    ]);
  });

  test('Settings shows the date of the last backup after a restart', async () => {
    await openSettings();
    await pressControl(/^Back up now/);

    await restartApp(TOMORROW);

    await pressControl('Settings');
    expect(screen.getByText('Last created Jan 9, 2027')).toBeOnTheScreen();
  });

  test('the row shows progress until the share sheet closes', async () => {
    const documents = await openSettings();
    documents.shareTextFile.mockReturnValue(new Promise(() => undefined));

    await pressControl(/^Back up now/);

    expect(screen.getByText('Creating the backup…')).toBeOnTheScreen();
  });

  test('a failure is reported and does not count as a backup', async () => {
    const documents = await openSettings();
    documents.shareTextFile.mockRejectedValue(new Error('No space left on device'));

    await pressControl(/^Back up now/);

    expect(screen.getByText(/^The backup couldn't be created/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('About data storage offers a backup in place of the cloud backups', async () => {
    await openSettings();
    await pressControl(/^About data storage/);
    expect(screen.getByText('Not in cloud backups')).toBeOnTheScreen();

    await pressControl('Back up now');

    expect(screen.getByText(/^Backup created/)).toBeOnTheScreen();
  });
});

describe('CSV export', () => {
  const entries = [
    buildEntry({ id: 1, grams: 14, kcalPer100gSnapshot: 345, tagId: null }),
    buildEntry({ id: 2, grams: 40, kcalPer100gSnapshot: 83.5 }),
    buildEntry({ id: 3, grams: 6 }),
  ];
  const dayRecords = [
    buildDayRecord({ date: TOMORROW }),
    buildDayRecord({ date: TODAY, entries, edited: true, targetKcal: 200 }),
    buildDayRecord({ date: '2027-01-08', untracked: true, weightKg: 4.25, memo: 'Kennel' }),
    buildDayRecord({ date: '2027-01-07', grams: 0 }),
    buildDayRecord({ date: '2026-12-01', entries: [], weightKg: 4.4 }),
  ];

  async function exportLines(tableLabel, data) {
    const documents = await openSettings(buildData(data));
    await pressControls(/^Export CSV/, tableLabel);
    return documents.shareTextFile.mock.lastCall[0].text.split('\r\n');
  }

  test('daily totals have one row for each day up to today, and no totals for gaps', async () => {
    expect(await exportLines('Daily totals', { dayRecords })).toEqual([
      '\ufeffDate,Cat,Status,Amount (g),Calories (kcal),Target (kcal),Weight (kg),Memo',
      '2026-12-01,Momo,No meals recorded,,,,4.4,',
      '2027-01-07,Momo,From plan,0,0,,,',
      '2027-01-08,Momo,Not tracked,,,,4.25,Kennel',
      '2027-01-09,Momo,Edited,60,105,200,,',
    ]);
  });

  test('every meal has a row with its exact calories, and a gap has one row without a meal', async () => {
    expect(await exportLines('Every meal', { dayRecords })).toEqual([
      '\ufeffDate,Cat,Status,Meal,Food,Amount (g),kcal per 100 g,Calories (kcal)',
      '2026-12-01,Momo,No meals recorded,,,,,',
      '2027-01-07,Momo,From plan,Breakfast,Chicken Dry,0,380,0',
      '2027-01-08,Momo,Not tracked,,,,,',
      '2027-01-09,Momo,Edited,Breakfast,Chicken Dry,40,83.5,33.4',
      '2027-01-09,Momo,Edited,Breakfast,Chicken Dry,6,380,22.8',
      '2027-01-09,Momo,Edited,Any time,Chicken Dry,14,345,48.3',
    ]);
  });

  test("weights are in the owner's unit, which the header names", async () => {
    const data = { dayRecords: [buildDayRecord({ weightKg: 7.257 })], settings: { weightUnit: 'lb' } };

    const [header, row] = await exportLines('Daily totals', data);

    expect(header).toContain('Weight (lb)');
    expect(row).toBe('2027-01-09,Momo,From plan,40,152,,16,');
  });

  test("the number format follows the phone's region and not the app's language", async () => {
    useLocales.mockReturnValue([{ languageCode: 'en', decimalSeparator: ',' }]);

    expect(await exportLines('Daily totals', { dayRecords })).toContain('2027-01-08;Momo;Not tracked;;;;4,25;Kennel');
  });

  test('a cat named <b>Mo&mo</b> and a memo =1+1 stay text', async () => {
    const data = { cats: [buildCat({ name: '<b>Mo&mo</b>' })], dayRecords: [buildDayRecord({ memo: '=1+1' })] };

    expect(await exportLines('Daily totals', data)).toContain(`2027-01-09,<b>Mo&mo</b>,From plan,40,152,,,"'=1+1"`);
  });

  test('a failure is reported', async () => {
    const documents = await openSettings();
    documents.shareTextFile.mockRejectedValue(new Error('No space left on device'));

    await pressControls(/^Export CSV/, 'Every meal');

    expect(screen.getByText(/^The file couldn't be created/)).toBeOnTheScreen();
  });

  test('without a cat it says that there is nothing to export', async () => {
    await openSettings(buildData({ cats: [], planItems: [] }));

    await pressControl(/^Export CSV/);

    expect(screen.getByText(/^There are no records to export yet/)).toBeOnTheScreen();
  });
});
