import { listImageFileNames, renameImageReferences } from '../../domain/imageReferences';
import type { ImageFiles } from '../../services/imageFiles';
import { deleteImages } from '../deleteImages';
import type { StorageControls } from '../StorageControlsContext';
import type { Backup } from './backupFile';

/** Images get new file names, so those of the current data are intact if the restore fails or is interrupted. */
export async function restoreBackup(
  { data, images }: Backup,
  imageFiles: ImageFiles,
  replaceData: StorageControls['replaceData'],
): Promise<void> {
  const newNameByOldName = new Map<string, string>();
  try {
    for (const fileName of listImageFileNames(data)) {
      const base64 = images[fileName];
      if (base64) newNameByOldName.set(fileName, imageFiles.writeImageBase64(base64));
    }
    await replaceData(renameImageReferences(data, newNameByOldName));
  } catch (error) {
    deleteImages(imageFiles, [...newNameByOldName.values()]);
    throw error;
  }
}
