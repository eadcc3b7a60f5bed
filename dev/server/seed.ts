import type { Database } from '@mewtrition/server/src/db/database';
import { products } from '@mewtrition/server/src/db/schema';
import { replaceUsage } from '@mewtrition/server/src/services/usage';

import { sampleCommunityFoods } from './sampleProducts';

// One user under the anonymity threshold, so one more opt-in adds it to the Community list.
// It is not in the seeded catalog, so its first lookup goes through the fake product source.
const HIDDEN_FOOD = { barcode: '4901234567894', users: 2, avgDays: 10 };

/** Stores the sample catalog and usage. The installIds are fixed, so a second run changes nothing. */
export async function seedDatabase(database: Database): Promise<void> {
  await database
    .insert(products)
    .values(sampleCommunityFoods.map(({ barcode, name, imageUrl }) => ({ barcode, name, imageUrl })))
    .onConflictDoNothing();

  const foods = [...sampleCommunityFoods, HIDDEN_FOOD];
  const installCount = Math.max(...foods.map((food) => food.users));
  for (let installIndex = 0; installIndex < installCount; installIndex += 1) {
    await replaceUsage(database, {
      installId: `5eed0000-0000-4000-8000-${String(installIndex).padStart(12, '0')}`,
      items: foods
        .filter((food) => installIndex < food.users)
        .map((food) => ({ barcode: food.barcode, daysUsed: Math.round(food.avgDays) })),
    });
  }
}
