import { buildCat, buildDayRecord, buildEntry, buildFood, buildPlanItem } from '@mewtrition/test/app';
import { buildBackupText } from '@mewtrition/test/app/backups';
import { buildPickedFile } from '@mewtrition/test/app/fakeDocuments';

import { migrations } from '../persistence/migrations';
import { parseBackup, readBackup } from './backupFile';

const luna = buildCat({ id: 'luna' });
const planItem = buildPlanItem({ catId: 'luna' });
const record = buildDayRecord({ catId: 'luna', date: '2027-01-05' });
const barcode = '4901234567894';

afterEach(() => delete migrations[1]);

test('a backup that an editor saved with a byte order mark, indentation and CRLF is accepted', async () => {
  const text = `\ufeff${JSON.stringify(JSON.parse(buildBackupText()), null, 2).replaceAll('\n', '\r\n')}`;

  expect((await parseBackup(text)).data.cats[0].name).toBe('Luna');
});

test('an older backup passes through the migrations of device storage', async () => {
  migrations[1] = (data) => ({ ...data, settings: { ...data.settings, weightUnit: 'lb' } });

  expect((await parseBackup(buildBackupText({ version: 0 }))).data.settings.weightUnit).toBe('lb');
});

test('a sharing state in a backup is dropped', async () => {
  const { data } = await parseBackup(buildBackupText({ data: { sharing: { shareCommunity: true } } }));

  expect(data).not.toHaveProperty('sharing');
});

test.each([
  ["another app's JSON", '{"version":1,"data":{"cats":[]}}', 'notBackup'],
  ['a JSON null', 'null', 'notBackup'],
  ['a CSV file', 'Date,Cat\r\n2027-01-09,Momo', 'notBackup'],
  ['an empty file', '', 'truncated'],
  ['the first half of a backup', buildBackupText().slice(0, 900), 'truncated'],
  ['a backup without its last character', buildBackupText().slice(0, -1), 'truncated'],
  ['a newer version with another structure', '{"format":"mewtrition-backup","version":2}', 'newerFormat'],
  ['a backup without a version', buildBackupText({ version: undefined }), 'invalid'],
  ['an image named ../x', buildBackupText({ images: { '../x': 'eA==' } }), 'invalid'],
  ['an image that is not base64', buildBackupText({ images: { 'luna.jpg': '<html>' } }), 'invalid'],
  [
    'a photo reference to ../x.jpg',
    buildBackupText({ data: { cats: [{ ...luna, photoUri: '../x.jpg' }] } }),
    'invalid',
  ],
  ['grams over the limit', buildBackupText({ data: { planItems: [{ ...planItem, grams: 1001 }] } }), 'invalid'],
])('%s is refused', async (_name, text, problem) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ problem });
});

test.each([
  ['two cats with one id', { cats: [luna, luna] }, 'uniqueIds'],
  ['two entries with one id', { dayRecords: [{ ...record, entries: [buildEntry(), buildEntry()] }] }, 'uniqueEntryIds'],
  ['a repeated barcode', { foods: [buildFood({ barcode }), buildFood({ id: 'tuna', barcode })] }, 'uniqueBarcodes'],
  ['a repeated plan item', { planItems: [planItem, { ...planItem, id: 'other' }] }, 'uniquePlanItems'],
  ['a plan of a missing cat', { planItems: [{ ...planItem, catId: 'unknown' }] }, 'catReferences'],
  ['a record of a missing cat', { dayRecords: [{ ...record, catId: 'unknown' }] }, 'catReferences'],
  ['a plan with a missing food', { planItems: [{ ...planItem, foodId: 'unknown' }] }, 'foodReferences'],
  ['an entry with a missing food', { foods: [], planItems: [] }, 'consistentMonths'],
  ['a missing tag', { tags: [] }, 'tagReferences'],
  ['a missing category', { categories: [] }, 'categoryReferences'],
  ['a record under another date', { days: { 'luna:2027-01': { '2027-01-06': record } } }, 'consistentMonths'],
  ['a record under another month', { days: { 'luna:2027-02': { '2027-01-05': record } } }, 'consistentMonths'],
])('a backup with %s is refused', async (_name, data, rule) => {
  const error = await parseBackup(buildBackupText({ data })).catch((reason) => reason);

  expect(error.problem).toBe('invalid');
  expect(error.cause.message).toBe(`The backup violates integrity rules=${rule}`);
});

test('a file of exactly 100 MB is read', async () => {
  const backup = await readBackup(buildPickedFile(buildBackupText(), 100_000_000));

  expect(backup.createdDate).toBe('2027-01-05');
});

test('a file over 100 MB is refused without being read', async () => {
  const file = buildPickedFile(buildBackupText(), 100_000_001);

  await expect(readBackup(file)).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(file.readText).not.toHaveBeenCalled();
});

test('the temporary copy of a refused file is deleted', async () => {
  const file = buildPickedFile('%PDF-1.7');

  await expect(readBackup(file)).rejects.toThrow();

  expect(file.dispose).toHaveBeenCalledTimes(1);
});
