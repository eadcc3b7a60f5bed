import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { deviceImageFiles } from './imageFiles';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const RESIZED_BASE64 = 'cmVzaXplZA==';
const resize = jest.fn();

beforeEach(() => {
  async function saveAsync() {
    const file = new File(Paths.cache, 'resized.jpg');
    file.write(RESIZED_BASE64, { encoding: 'base64' });
    return { uri: file.uri };
  }
  resize.mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  ImageManipulator.manipulate.mockReturnValue({ resize });
});

test('importImage stores a copy that is 400 pixels wide', async () => {
  const fileName = await deviceImageFiles.importImage('file:///photo.heic');

  expect(resize).toHaveBeenCalledWith({ width: 400 });
  expect(await deviceImageFiles.readImageBase64(fileName)).toBe(RESIZED_BASE64);
});

test('a stored image has a name relative to the document directory', () => {
  const fileName = deviceImageFiles.writeImageBase64(RESIZED_BASE64);

  expect(fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
  expect(deviceImageFiles.getImageUri(fileName)).toBe(Paths.document.uri + fileName);
});

test('a deleted image reads as null, and deleting it again does not throw', async () => {
  const fileName = deviceImageFiles.writeImageBase64(RESIZED_BASE64);

  deviceImageFiles.deleteImage(fileName);
  deviceImageFiles.deleteImage(fileName);

  expect(await deviceImageFiles.readImageBase64(fileName)).toBeNull();
});

test('downloadImage stores a resized copy and leaves nothing in the cache', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file.write('original'));

  const fileName = await deviceImageFiles.downloadImage('https://example.test/1.jpg');

  expect(await deviceImageFiles.readImageBase64(fileName)).toBe(RESIZED_BASE64);
  expect(Paths.cache.list()).toEqual([]);
});

test('downloadImage aborts a stalled download after 8 s', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(
      (_url, _file, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
    );

  const download = deviceImageFiles.downloadImage('https://example.test/1.jpg');
  jest.advanceTimersByTime(8000);

  await expect(download).rejects.toThrow('aborted');
});
