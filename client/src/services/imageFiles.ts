import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { resizeImage } from './resizeImage';

const DOWNLOAD_TIMEOUT_MS = 8000;

/** JPEG files in the document directory. Each function that stores an image returns its new file name. */
export interface ImageFiles {
  getImageUri: (fileName: string) => string;
  importImage: (sourceUri: string) => Promise<string>;
  /** Rejects when the download fails or stalls, or when the response is not an image. */
  downloadImage: (url: string) => Promise<string>;
  /** Resolves to null when the file is missing. */
  readImageBase64: (fileName: string) => Promise<string | null>;
  writeImageBase64: (base64: string) => string;
  deleteImage: (fileName: string) => void;
}

function getImageFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

function createFileName(): string {
  return `${randomUUID()}.jpg`;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

async function importImage(sourceUri: string): Promise<string> {
  const fileName = createFileName();
  await new File(await resizeImage(sourceUri)).move(getImageFile(fileName));
  return fileName;
}

async function downloadImage(url: string): Promise<string> {
  const temporaryFile = new File(Paths.cache, createFileName());
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    await File.downloadFileAsync(url, temporaryFile, { signal: controller.signal });
    return await importImage(temporaryFile.uri);
  } finally {
    clearTimeout(timer);
    deleteIfPresent(temporaryFile);
  }
}

export const deviceImageFiles: ImageFiles = {
  getImageUri: (fileName) => getImageFile(fileName).uri,
  importImage,
  downloadImage,
  async readImageBase64(fileName) {
    const file = getImageFile(fileName);
    return file.exists ? file.base64() : null;
  },
  writeImageBase64(base64) {
    const fileName = createFileName();
    getImageFile(fileName).write(base64, { encoding: 'base64' });
    return fileName;
  },
  deleteImage: (fileName) => deleteIfPresent(getImageFile(fileName)),
};
