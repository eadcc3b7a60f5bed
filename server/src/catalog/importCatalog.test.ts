import { gzipSync } from 'node:zlib';

import { describe, expect, vi } from 'vitest';

import { test, writeTemporaryFile } from '../../../test/server/fixtures';
import type { Database } from '../db/database';
import { products } from '../db/schema';
import { importCatalog } from './importCatalog';

const FIRST_BARCODE = '2000000000000';

/** Builds one line of an export. Index 0 has `FIRST_BARCODE`. */
function buildLine(index: number, name = `Food ${index}`): string {
  return `${JSON.stringify({ code: String(Number(FIRST_BARCODE) + index), product_name: name })}\n`;
}

function buildExport(rowCount: number): string {
  return Array.from({ length: rowCount }, (_, index) => buildLine(index)).join('');
}

async function listNames(database: Database): Promise<string[]> {
  const rows = await database.select().from(products).orderBy(products.barcode);
  return rows.map((row) => row.name);
}

describe('a valid export', () => {
  test.for([
    ['plain text', 'export.jsonl', buildExport(2)],
    ['gzip', 'export.jsonl.gz', gzipSync(buildExport(2))],
    ['a byte order mark', 'export.jsonl', `\ufeff${buildExport(2)}`],
    ['CRLF and blank lines', 'export.jsonl', buildExport(2).replaceAll('\n', '\r\n\r\n')],
    ['a last line without a newline', 'export.jsonl', buildExport(2).trimEnd()],
  ] as const)('reads %s', async ([, fileName, content], { database }) => {
    await importCatalog(database, { filePath: await writeTemporaryFile(fileName, content) });

    expect(await listNames(database)).toEqual(['Food 0', 'Food 1']);
  });

  test('stores SQL syntax in a name as text', async ({ database }) => {
    const filePath = await writeTemporaryFile('export.jsonl', buildLine(0, "Momo's $1 Tuna'); --"));

    await importCatalog(database, { filePath });

    expect(await listNames(database)).toEqual(["Momo's $1 Tuna'); --"]);
  });

  test('reports skipped rows by reason', async ({ database }) => {
    const lines = [buildLine(0), '{"code":\n', '{"code":"1"}\n', buildLine(1, ''), buildLine(2, ''), buildLine(0)];
    const filePath = await writeTemporaryFile('export.jsonl', lines.join(''));

    expect(await importCatalog(database, { filePath })).toEqual({
      importedCount: 1,
      skippedRows: {
        'invalid JSON': { rowCount: 1, firstLineNumber: 2 },
        'invalid barcode': { rowCount: 1, firstLineNumber: 3 },
        'missing name': { rowCount: 2, firstLineNumber: 4 },
        'duplicate barcode': { rowCount: 1, firstLineNumber: 6 },
      },
    });
  });

  test('skips a duplicate of a barcode in an earlier batch', async ({ database }) => {
    const filePath = await writeTemporaryFile('export.jsonl', buildExport(1000) + buildLine(0));

    expect(await importCatalog(database, { filePath })).toEqual({
      importedCount: 1000,
      skippedRows: { 'duplicate barcode': { rowCount: 1, firstLineNumber: 1001 } },
    });
  });

  test('reports progress after each full batch', async ({ database }) => {
    const filePath = await writeTemporaryFile('export.jsonl', buildExport(2001));
    const onProgress = vi.fn();

    await importCatalog(database, { filePath, onProgress });

    expect(onProgress.mock.calls).toEqual([[1000], [2000]]);
  });

  test('a second import updates its products and keeps the others', async ({ database }) => {
    await importCatalog(database, { filePath: await writeTemporaryFile('export.jsonl', buildExport(2)) });

    await importCatalog(database, { filePath: await writeTemporaryFile('export.jsonl', buildLine(0, 'Renamed')) });

    expect(await listNames(database)).toEqual(['Renamed', 'Food 1']);
  });

  test('an import without imageBaseUrl keeps a stored image', async ({ database }) => {
    const imageUrl = 'https://example.test/i/1.jpg';
    await database.insert(products).values({ barcode: FIRST_BARCODE, name: 'Original', imageUrl });

    await importCatalog(database, { filePath: await writeTemporaryFile('export.jsonl', buildLine(0)) });

    expect(await database.select().from(products)).toMatchObject([{ name: 'Food 0', imageUrl }]);
  });
});

describe('an invalid export fails and leaves the catalog unchanged', () => {
  test.for([
    ['an empty file', 'export.jsonl', '', 'has no products'],
    ['an empty gzip archive', 'export.jsonl.gz', gzipSync(''), 'has no products'],
    ['an HTML page', 'export.jsonl', '<html>Not found</html>', 'has no products'],
    ['a truncated file', 'export.jsonl', buildExport(1500).slice(0, -10), 'is truncated'],
    ['a truncated gzip archive', 'export.jsonl.gz', gzipSync(buildExport(1500)).subarray(0, -4), 'Cannot read'],
    ['Latin-1 text', 'export.jsonl', Buffer.from(buildLine(0, 'Pâté'), 'latin1'), 'Cannot read'],
    ['a line over the length limit', 'export.jsonl', 'a'.repeat(6_000_000), 'Cannot read'],
  ] as const)('%s', async ([, fileName, content, expectedMessage], { database }) => {
    await database.insert(products).values({ barcode: FIRST_BARCODE, name: 'Original' });
    const filePath = await writeTemporaryFile(fileName, content);

    await expect(importCatalog(database, { filePath })).rejects.toThrow(expectedMessage);

    expect(await listNames(database)).toEqual(['Original']);
  });

  test.for(['missing.jsonl', 'missing.jsonl.gz'])('the nonexistent file %s', async (filePath, { database }) => {
    await expect(importCatalog(database, { filePath })).rejects.toHaveProperty('cause.code', 'ENOENT');
  });
});
