/** Sharing succeeds and picking is cancelled, unless a test gives a function another result. */
export function createFakeDocuments() {
  return {
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(null),
  };
}

/** A result for `documents.pickFile`. */
export function buildPickedFile(text, sizeInBytes = Buffer.byteLength(text)) {
  return { sizeInBytes, readText: jest.fn().mockResolvedValue(text), dispose: jest.fn() };
}
