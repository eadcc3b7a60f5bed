import type { CommunityFood } from '@mewtrition/contract';
import { and, desc, eq, exists, gte, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { foodRanking, foodUsage, products } from '../db/schema';

const MIN_USER_COUNT = 3;
const MAX_FOOD_COUNT = 50;

/**
 * Reads the counts of the last refresh. The anonymity threshold is checked against the live rows, so a food
 * is hidden as soon as a delete takes it under `MIN_USER_COUNT`.
 */
export async function listTopFoods(database: Database): Promise<CommunityFood[]> {
  const hasEnoughUsers = exists(
    database
      .select({ barcode: foodUsage.barcode })
      .from(foodUsage)
      .where(eq(foodUsage.barcode, foodRanking.barcode))
      .offset(MIN_USER_COUNT - 1),
  );
  return database
    .select({
      barcode: foodRanking.barcode,
      name: sql<string>`coalesce(${products.name}, ${foodRanking.barcode})`,
      imageUrl: products.imageUrl,
      users: foodRanking.users,
      avgDays: foodRanking.avgDays,
    })
    .from(foodRanking)
    .leftJoin(products, eq(products.barcode, foodRanking.barcode))
    .where(and(gte(foodRanking.users, MIN_USER_COUNT), hasEnoughUsers))
    .orderBy(desc(foodRanking.users), foodRanking.barcode)
    .limit(MAX_FOOD_COUNT);
}

/** Recomputes the counts without blocking readers. */
export async function refreshRanking(transaction: Transaction): Promise<void> {
  await transaction.refreshMaterializedView(foodRanking).concurrently();
}
