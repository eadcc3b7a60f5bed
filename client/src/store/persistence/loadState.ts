import { z } from 'zod';

import { FORMAT_VERSION } from '../../domain/schemas';
import type { StoredState } from './layout';
import { migrateToCurrentFormat } from './migrations';
import { readSnapshot, type StorageSnapshot } from './readSnapshot';
import { validateState } from './validateState';
import { writeGeneration } from './writeGeneration';

interface LoadedState extends Omit<StorageSnapshot, 'rawState'> {
  state: StoredState;
}

/** Reads, migrates and validates the stored state. A failure rejects and leaves the stored data unchanged. */
export async function loadState(): Promise<LoadedState> {
  const { rawState, ...snapshot } = await readSnapshot();
  const version = z.int().parse(rawState.version);
  const state = validateState(await migrateToCurrentFormat(rawState, version), snapshot.keys);
  if (version === FORMAT_VERSION) return { ...snapshot, state };

  // Migrating key by key could be interrupted and leave months of two formats under one version number.
  await writeGeneration(state);
  return loadState();
}
