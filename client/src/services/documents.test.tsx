import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from './documents';

// expo-file-system runs on the in-memory native mock that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: createCacheFile('print.pdf', `PDF of ${html}`).uri,
  }));
});

test('sharePdf prints A4 pages with margins', async () => {
  await deviceDocuments.sharePdf({ fileName: 'Momo.pdf', html: 'report' });

  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html: 'report', width: 595, height: 842, margins, textZoom: 100 });
});

test('sharePdf replaces an earlier file of the same name', async () => {
  await deviceDocuments.sharePdf({ fileName: 'Momo.pdf', html: 'a week' });

  await deviceDocuments.sharePdf({ fileName: 'Momo.pdf', html: 'a year' });

  expect(await getSharedFile().text()).toBe('PDF of a year');
});

test.each([
  ['Momo 2027-01-09.pdf', 'Momo-2027-01-09.pdf'],
  ['<b>Mo&mo</b> [1]|%.pdf', 'b-Mo-mo-b-1-.pdf'],
  ['../../Momo.pdf', 'Momo.pdf'],
  ['もも🐈Müsli.pdf', 'もも-Müsli.pdf'],
])('sharePdf shares %p from the cache as %p', async (fileName, expectedName) => {
  await deviceDocuments.sharePdf({ fileName, html: 'report' });

  expect(shareAsync).toHaveBeenCalledWith(Paths.cache.uri + encodeURI(expectedName), { mimeType: 'application/pdf' });
});

test.each([
  ['printing', printToFileAsync],
  ['sharing', shareAsync],
])('sharePdf rejects when %s fails', async (_name, nativeFunction) => {
  nativeFunction.mockRejectedValueOnce(new Error('native failure'));

  await expect(deviceDocuments.sharePdf({ fileName: 'Momo.pdf', html: '' })).rejects.toThrow('native failure');
});

test('shareTextFile leaves a UTF-8 file with its byte order mark for the receiver to read', async () => {
  await deviceDocuments.shareTextFile({ fileName: 'days.csv', mimeType: 'text/csv', text: '\ufeffü' });

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xbc]);
});

test('pickFile resolves to null when the owner cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocuments.pickFile()).toBeNull();
});

describe('a picked file', () => {
  let copy;

  beforeEach(() => {
    copy = createCacheFile('copy.json', '"猫"');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'backup.json' }] });
  });

  test('has a size even when the document provider reports none', async () => {
    expect((await deviceDocuments.pickFile()).sizeInBytes).toBe(5);
  });

  test('is read as UTF-8', async () => {
    expect(await (await deviceDocuments.pickFile()).readText()).toBe('"猫"');
  });

  test('has its copy deleted by dispose', async () => {
    (await deviceDocuments.pickFile()).dispose();

    expect(copy.exists).toBe(false);
  });
});
