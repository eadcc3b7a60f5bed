import type { ImageFiles } from '../services/imageFiles';

/** Deletes files that no stored data references. It never throws. */
export function deleteImages(imageFiles: ImageFiles, fileNames: string[]): void {
  for (const fileName of fileNames) {
    try {
      imageFiles.deleteImage(fileName);
    } catch {
      // A leftover file only takes space, whereas an error here would report a completed replacement as failed.
    }
  }
}
