import path from 'node:path';

import { expect } from 'vitest';

import { startEntryPoint } from '../../../test/server/entryPoint';
import { test, writeTemporaryFile } from '../../../test/server/fixtures';

const ENTRY_POINT_URL = new URL('import.ts', import.meta.url);

test('imports a file relative to INIT_CWD and prints the report', async ({ temporaryDatabase }) => {
  const filePath = await writeTemporaryFile('export.jsonl', '{"code":"96385074","product_name":"Tuna"}\n{"code":"1"}');
  const environment = { DATABASE_URL: temporaryDatabase.url, INIT_CWD: path.dirname(filePath) };

  const command = startEntryPoint(ENTRY_POINT_URL, environment, ['export.jsonl']);

  expect(await command.exitCode).toBe(0);
  expect(command.stdout).toBe('Imported rows: 1\nSkipped rows: 1\n  invalid barcode: 1 (first on line 2)\n');
});

test('exits with 1 and the reason for an empty file', async ({ temporaryDatabase }) => {
  const filePath = await writeTemporaryFile('export.jsonl', '');

  const command = startEntryPoint(ENTRY_POINT_URL, { DATABASE_URL: temporaryDatabase.url }, [filePath]);

  expect(await command.exitCode).toBe(1);
  expect(command.stderr).toContain(`The import failed and the catalog is unchanged: ${filePath} has no products`);
});

test('exits with 1 and the usage when FILE is missing', async () => {
  const command = startEntryPoint(ENTRY_POINT_URL, {});

  expect(await command.exitCode).toBe(1);
  expect(command.stderr).toContain('Usage: npm run catalog:import -w server -- FILE');
});
