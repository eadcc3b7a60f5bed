import { serializeBackup } from '@mewtrition/client/src/store/backup/backupFile';

import { pressControl } from './actions';
import { buildCat, buildData, buildDayRecord, buildPlanItem } from './builders';
import { buildPickedFile } from './fakeDocuments';

/** A backup of January 5, in which Luna has a photo and ate 25 g of the 30 g in her plan. */
export function buildBackupText({ data, ...overrides } = {}) {
  return serializeBackup({
    createdDate: '2027-01-05',
    data: buildData({
      cats: [buildCat({ id: 'luna', name: 'Luna', photoUri: 'luna.jpg' })],
      planItems: [buildPlanItem({ catId: 'luna', grams: 30 })],
      dayRecords: [buildDayRecord({ catId: 'luna', date: '2027-01-05', grams: 25, edited: true })],
      settings: { lastFilledDate: '2027-01-05' },
      ...data,
    }),
    images: { 'luna.jpg': 'bHVuYQ==' },
    ...overrides,
  });
}

/** Answers the file picker of the open restore screen. */
export async function pickBackupFile(documents, text = buildBackupText(), sizeInBytes = undefined) {
  documents.pickFile.mockResolvedValueOnce(buildPickedFile(text, sizeInBytes));
  await pressControl(/^Choose (another )?file$/);
}
