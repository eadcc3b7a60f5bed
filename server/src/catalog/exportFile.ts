import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import split from 'split2';

// Limits memory use when the file is not JSON Lines. Lines of real exports are under 100,000 characters.
const MAX_LINE_LENGTH = 5_000_000;

/** Streams the lines of a UTF-8 file, which is decompressed if `filePath` ends in `.gz`. */
export async function* readExportLines(filePath: string): AsyncGenerator<string> {
  try {
    yield* pipeline(
      createReadStream(filePath),
      filePath.toLowerCase().endsWith('.gz') ? createGunzip() : new PassThrough(),
      decodeUtf8,
      split({ maxLength: MAX_LINE_LENGTH }),
      // The callback is required but unused, because iterating the last stream throws the error of any stage.
      () => undefined,
    );
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as a complete UTF-8 JSON Lines file`, { cause: error });
  }
}

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}
