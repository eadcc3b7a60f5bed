import type { CommunityFood } from '@mewtrition/contract';

import type { Database, Transaction } from '../db/database';

const MIN_USER_COUNT = 3;
const MAX_FOOD_COUNT = 50;

// The EXISTS subquery reads at most MIN_USER_COUNT index entries per food, however many users the food has.
const TOP_FOODS_QUERY = `
  select barcode, coalesce(name, barcode) as name, image_url as "imageUrl", users, avg_days as "avgDays"
  from food_ranking
  left join products using (barcode)
  where users >= ${MIN_USER_COUNT}
    and exists (select from food_usage where food_usage.barcode = food_ranking.barcode offset ${MIN_USER_COUNT - 1})
  order by users desc, barcode
  limit ${MAX_FOOD_COUNT}`;

/**
 * Reads the counts of the last refresh. The anonymity threshold is also checked against the live rows, so a food
 * is hidden as soon as a delete takes it under `MIN_USER_COUNT`.
 */
export async function listTopFoods(database: Database): Promise<CommunityFood[]> {
  // A prepared statement on the driver, because Drizzle's query building and row mapping triple the CPU time.
  const { rows } = await database.$client.query<CommunityFood>({ name: 'top_foods', text: TOP_FOODS_QUERY });
  return rows;
}

/** Recomputes the counts without blocking readers. The view is defined in migrations/0001_food_ranking.sql. */
export async function refreshRanking(transaction: Transaction): Promise<void> {
  await transaction.execute('refresh materialized view concurrently food_ranking');
}
