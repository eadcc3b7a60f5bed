import type { Product } from '@mewtrition/contract';
import { ne, sql } from 'drizzle-orm';

import { type Database, runInTransaction, type Transaction } from '../db/database';
import { products } from '../db/schema';
import { readExportLines } from './exportFile';
import { parseExportRow, type SkipReason } from './exportRow';

const BATCH_SIZE = 1000;

interface ImportOptions {
  filePath: string;
  imageBaseUrl?: string;
  /** Called after each full batch. */
  onProgress?: (importedCount: number) => void;
}

export interface ImportReport {
  importedCount: number;
  skippedRows: Partial<Record<SkipReason, { rowCount: number; firstLineNumber: number }>>;
}

interface NumberedProduct {
  lineNumber: number;
  product: Product;
}

/** Upserts the products of an export in one transaction, so a failed import changes nothing. Deletes no product. */
export function importCatalog(database: Database, options: ImportOptions): Promise<ImportReport> {
  return runInTransaction(database, async (transaction) => {
    const report: ImportReport = { importedCount: 0, skippedRows: {} };
    // Keyed by barcode, because one INSERT cannot update a row twice.
    const batch = new Map<string, NumberedProduct>();

    for await (const row of readProducts(options, report)) {
      if (batch.has(row.product.barcode)) {
        recordSkippedRow(report, 'duplicate barcode', row.lineNumber);
      } else {
        batch.set(row.product.barcode, row);
      }
      if (batch.size === BATCH_SIZE) {
        await upsertBatch(transaction, [...batch.values()], report);
        batch.clear();
        options.onProgress?.(report.importedCount);
      }
    }
    if (batch.size > 0) {
      await upsertBatch(transaction, [...batch.values()], report);
    }
    return report;
  });
}

/** Yields the valid rows and records the others in `report`. Throws at the end of an empty or truncated file. */
async function* readProducts(
  { filePath, imageBaseUrl }: ImportOptions,
  report: ImportReport,
): AsyncGenerator<NumberedProduct> {
  let lineNumber = 0;
  let hasProducts = false;
  let isLastRowInvalidJson = false;

  for await (const line of readExportLines(filePath)) {
    lineNumber += 1;
    if (line.trim() === '') {
      continue;
    }
    const row = parseExportRow(line, imageBaseUrl);
    isLastRowInvalidJson = 'skipReason' in row && row.skipReason === 'invalid JSON';
    if ('product' in row) {
      hasProducts = true;
      yield { lineNumber, product: row.product };
    } else {
      recordSkippedRow(report, row.skipReason, lineNumber);
    }
  }

  if (!hasProducts) {
    throw new Error(`${filePath} has no products: expected one JSON object per line, with "code" and "product_name"`);
  }
  if (isLastRowInvalidJson) {
    throw new Error(`${filePath} is truncated or is not JSON Lines: its last row is not valid JSON`);
  }
}

async function upsertBatch(transaction: Transaction, batch: NumberedProduct[], report: ImportReport): Promise<void> {
  const writtenRows = await transaction
    .insert(products)
    .values(batch.map(({ product }) => product))
    .onConflictDoUpdate({
      target: products.barcode,
      set: {
        name: sql`excluded.name`,
        // An import without PRODUCT_IMAGE_BASE_URL must not erase the stored images.
        imageUrl: sql`coalesce(excluded.image_url, ${products.imageUrl})`,
        updatedAt: sql`now()`,
      },
      // now() is constant within a transaction, so this skips the barcodes that earlier batches have written.
      setWhere: ne(products.updatedAt, sql`now()`),
    })
    .returning({ barcode: products.barcode });

  const writtenBarcodes = new Set(writtenRows.map(({ barcode }) => barcode));
  report.importedCount += writtenBarcodes.size;
  for (const { lineNumber, product } of batch) {
    if (!writtenBarcodes.has(product.barcode)) {
      recordSkippedRow(report, 'duplicate barcode', lineNumber);
    }
  }
}

function recordSkippedRow(report: ImportReport, reason: SkipReason, lineNumber: number): void {
  const { rowCount, firstLineNumber } = report.skippedRows[reason] ?? { rowCount: 0, firstLineNumber: lineNumber };
  report.skippedRows[reason] = { rowCount: rowCount + 1, firstLineNumber: Math.min(firstLineNumber, lineNumber) };
}
