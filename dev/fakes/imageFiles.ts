import type { ImageFiles } from '@mewtrition/client/src/services/imageFiles';
import { randomUUID } from 'expo-crypto';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** Keeps each image as its URI in `uriByFileName`: a plain object in tests, localStorage in a browser. */
export function createFakeImageFiles(uriByFileName: Record<string, string>): ImageFiles {
  function storeUri(uri: string): string {
    const fileName = `${randomUUID()}.jpg`;
    uriByFileName[fileName] = uri;
    return fileName;
  }

  return {
    getImageUri: (fileName) => uriByFileName[fileName] ?? DATA_URI_PREFIX,
    importImage: async (sourceUri) => storeUri(sourceUri),
    downloadImage: async (url) => storeUri(url),
    readImageBase64: async (fileName) => uriByFileName[fileName]?.split(';base64,')[1] ?? null,
    writeImageBase64: (base64) => storeUri(DATA_URI_PREFIX + base64),
    deleteImage(fileName) {
      delete uriByFileName[fileName];
    },
  };
}
