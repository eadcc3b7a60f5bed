import type { Product } from '@mewtrition/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { productMisses, products } from '../db/schema';
import { type ProductSource, ProductSourceError, ProductSourceThrottledError } from './productSource';
import { recordThrottledRequest, reserveSourceRequest } from './sourceQuota';

/** Reads the catalog, then `productSource`. The source's hits and misses are stored; its failures are not. */
export async function findProduct(
  database: Database,
  productSource: ProductSource | null,
  barcode: string,
): Promise<Product | null> {
  const [storedProduct] = await database
    .select({ barcode: products.barcode, name: products.name, imageUrl: products.imageUrl })
    .from(products)
    .where(eq(products.barcode, barcode));
  if (storedProduct) {
    return storedProduct;
  }
  if (!productSource || (await hasRecentMiss(database, barcode))) {
    return null;
  }

  const product = await fetchWithinQuota(database, productSource, barcode);
  if (product) {
    await database.insert(products).values(product).onConflictDoNothing();
  } else {
    await recordMiss(database, barcode);
  }
  return product;
}

export async function deleteExpiredMisses(transaction: Transaction): Promise<void> {
  await transaction.delete(productMisses).where(lte(productMisses.expiresAt, sql`now()`));
}

async function fetchWithinQuota(
  database: Database,
  productSource: ProductSource,
  barcode: string,
): Promise<Product | null> {
  if (!(await reserveSourceRequest(database))) {
    throw new ProductSourceError('The request quota of the product source is exhausted');
  }
  try {
    return await productSource.fetchProduct(barcode);
  } catch (error) {
    if (error instanceof ProductSourceThrottledError) {
      await recordThrottledRequest(database);
    }
    throw error;
  }
}

async function hasRecentMiss(database: Database, barcode: string): Promise<boolean> {
  const missCount = await database.$count(
    productMisses,
    and(eq(productMisses.barcode, barcode), gt(productMisses.expiresAt, sql`now()`)),
  );
  return missCount > 0;
}

async function recordMiss(database: Database, barcode: string): Promise<void> {
  const expiresAt = sql`now() + interval '1 day'`;
  await database
    .insert(productMisses)
    .values({ barcode, expiresAt })
    .onConflictDoUpdate({ target: productMisses.barcode, set: { expiresAt } });
}
