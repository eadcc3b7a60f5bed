import type { DateKey } from '@mewtrition/client/src/domain/dates';
import { loadState } from '@mewtrition/client/src/store/persistence/loadState';
import { writeGeneration } from '@mewtrition/client/src/store/persistence/writeGeneration';

import type { LaunchOptions } from '../launchOptions';
import { createSampleData, type SampleSize } from './sampleData';

type SeedName = NonNullable<LaunchOptions['seed']>;

const SEED_SIZES: Record<SeedName, SampleSize> = {
  sample: { catCount: 3, dayCount: 365 },
  crowded: { catCount: 10, dayCount: 90, foodCount: 30, hasLongNames: true },
};

/** Never replaces what was entered, so a reload with the same URL keeps all edits. */
export async function seedEmptyStorage(seedName: SeedName, today: DateKey): Promise<void> {
  const { state } = await loadState();
  if (state.cats.length === 0) await writeGeneration(createSampleData(today, SEED_SIZES[seedName]));
}
