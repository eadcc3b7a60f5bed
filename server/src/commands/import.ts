import path from 'node:path';

import { importCatalog, type ImportReport } from '../catalog/importCatalog';
import { loadEnvironment, parseConfig } from '../config';
import { closeDatabase, createDatabase } from '../db/database';
import { createLogger } from '../logger';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run catalog:import -w server -- FILE\nFILE is a .jsonl or .jsonl.gz product export.';

runCommand(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (fileArgument === undefined || fileArgument.startsWith('-') || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  // npm runs the script in server/ and stores the directory of the npm command in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const config = parseConfig(loadEnvironment());
  if (config.PRODUCT_IMAGE_BASE_URL === undefined) {
    console.error('PRODUCT_IMAGE_BASE_URL is not set, so no image URLs are imported.');
  }

  const database = createDatabase(config.DATABASE_URL, createLogger());
  try {
    const report = await importCatalog(database, {
      filePath,
      imageBaseUrl: config.PRODUCT_IMAGE_BASE_URL,
      onProgress: (importedCount) => console.error(`Processed ${importedCount} products...`),
    });
    printReport(report);
  } catch (error) {
    throw new Error('The import failed and the catalog is unchanged', { cause: error });
  } finally {
    await closeDatabase(database);
  }
});

function printReport({ importedCount, skippedRows }: ImportReport): void {
  const skippedCount = Object.values(skippedRows).reduce((sum, { rowCount }) => sum + rowCount, 0);
  console.log(`Imported rows: ${importedCount}`);
  console.log(`Skipped rows: ${skippedCount}`);
  for (const [reason, { rowCount, firstLineNumber }] of Object.entries(skippedRows)) {
    console.log(`  ${reason}: ${rowCount} (first on line ${firstLineNumber})`);
  }
}
