import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const STORED_IMAGE_WIDTH = 400;
const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a small JPEG copy in the cache. Re-encoding also drops metadata such as the location. */
export async function resizeImage(sourceUri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(sourceUri).resize({ width: STORED_IMAGE_WIDTH }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
