import { useTranslation } from 'react-i18next';

import { showFailureToast } from '../components/toast';
import type { ImageDraft } from '../services/imageDraft';
import { useServices } from '../services/ServicesContext';

/**
 * Returns a function that stores a form's image. A failed download gives no file name, so the form is saved
 * without it. A photo that cannot be stored gives null, so the form stays open. The owner is told of both.
 */
export function useImageStorage(): (draft: ImageDraft) => Promise<{ fileName: string | null } | null> {
  const { t } = useTranslation();
  const { imageFiles } = useServices();

  return async ({ fileName, pickedUri, remoteUrl }) => {
    try {
      if (pickedUri !== null) return { fileName: await imageFiles.importImage(pickedUri) };
      if (remoteUrl !== null) return { fileName: await imageFiles.downloadImage(remoteUrl) };
      return { fileName };
    } catch {
      const isDownload = remoteUrl !== null;
      showFailureToast(t(isDownload ? 'photo.downloadFailed' : 'photo.saveFailed'));
      return isDownload ? { fileName: null } : null;
    }
  };
}
