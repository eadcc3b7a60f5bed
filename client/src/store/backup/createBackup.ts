import { removeDanglingReferences } from '../../domain/danglingReferences';
import type { DateKey } from '../../domain/dates';
import { listImageFileNames } from '../../domain/imageReferences';
import type { OwnerData } from '../../domain/schemas';
import { exceedsUtf8Size } from '../../domain/utf8';
import type { ImageFiles } from '../../services/imageFiles';
import type { AppThunk } from '../rootReducer';
import { settingsChanged } from '../slices/settings';
import { fillMissingDays } from '../thunks/autoFill';
import { BackupError, MAX_BACKUP_BYTES, parseBackup, serializeBackup, type Backup } from './backupFile';

async function readImages(data: OwnerData, imageFiles: ImageFiles): Promise<Backup['images']> {
  const images: Backup['images'] = {};
  for (const fileName of listImageFileNames(data)) {
    const base64 = await imageFiles.readImageBase64(fileName);
    if (base64 !== null) images[fileName] = base64;
  }
  return images;
}

/** Resolves to the text of a backup file. Rejects with a `BackupError` if a restore would refuse that file. */
export async function createBackupText(state: OwnerData, today: DateKey, imageFiles: ImageFiles): Promise<string> {
  // `state` may be the whole store, whose installId and sharing consent must stay on this phone.
  const { cats, foods, categories, tags, planItems, days } = removeDanglingReferences(state);
  const settings = { ...state.settings, lastBackupDate: today };
  const data = { cats, foods, categories, tags, planItems, days, settings };
  const text = serializeBackup({ createdDate: today, data, images: await readImages(data, imageFiles) });
  if (exceedsUtf8Size(text, MAX_BACKUP_BYTES)) throw new BackupError('tooLarge');
  await parseBackup(text);
  return text;
}

/** Reads the store and not storage, so the backup includes changes whose write has failed. */
export function shareBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { documents, imageFiles }) => {
    const today = dispatch(fillMissingDays());
    const text = await createBackupText(getState(), today, imageFiles);
    await documents.shareTextFile({ fileName: `Mewtrition-backup-${today}.json`, mimeType: 'application/json', text });
    dispatch(settingsChanged({ lastBackupDate: today }));
  };
}
