import { removeDanglingReferences } from '../../domain/danglingReferences';
import type { OwnerData } from '../../domain/schemas';
import { listStateBatches, type GenerationKeys, type StorageEntry, type StoredState } from './layout';
import { loadState } from './loadState';
import { discardInactiveKeys, removeKeys, writeEntries } from './writeEntries';
import { writeGeneration } from './writeGeneration';

export interface StorageEngine {
  readState: () => Promise<StoredState>;
  /** Writes the keys whose object changed since the last successful write. Rejects until `readState` succeeds. */
  writeState: (state: StoredState) => Promise<void>;
  /** Replaces all owner data. After it succeeds, this engine writes nothing more. */
  replaceData: (data: OwnerData) => Promise<void>;
}

export function createStorageEngine(): StorageEngine {
  const storedValueByKey = new Map<string, object | undefined>();
  let activeKeys: GenerationKeys | null = null;
  let isReplaced = false;
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function readState(): Promise<StoredState> {
    const { keys, storedKeys, inactiveKeys, state } = await loadState();
    // This precedes every write, which may need the space that an interrupted restore occupies.
    await discardInactiveKeys(inactiveKeys);
    const valueByKey = new Map(listStateBatches(state, keys).flat());
    for (const key of storedKeys) storedValueByKey.set(key, valueByKey.get(key));
    const repairedState = removeDanglingReferences(state);
    activeKeys = keys;
    return repairedState;
  }

  async function writeBatch(batch: StorageEntry[], keys: GenerationKeys): Promise<void> {
    const changedEntries = batch.filter(([key, value]) => storedValueByKey.get(key) !== value);
    try {
      await writeEntries(changedEntries);
    } catch (error) {
      // The batch may be partly stored, so its keys have unknown values.
      for (const [key] of changedEntries) storedValueByKey.set(key, undefined);
      // iOS may have failed to save its key index. Repeating a large value does not save it again; a small one does.
      storedValueByKey.set(keys.settings, undefined);
      throw error;
    }
    for (const [key, value] of changedEntries) storedValueByKey.set(key, value);
  }

  async function writeChanges(state: StoredState): Promise<void> {
    if (isReplaced) return;
    if (!activeKeys) throw new Error('Refusing to write before the stored state has been read');
    const batches = listStateBatches(state, activeKeys);
    for (const batch of batches) await writeBatch(batch, activeKeys);
    const currentKeys = new Map(batches.flat());
    const staleKeys = [...storedValueByKey.keys()].filter((key) => !currentKeys.has(key));
    await removeKeys(staleKeys);
    for (const key of staleKeys) storedValueByKey.delete(key);
  }

  return {
    readState,
    writeState: (state) => enqueueTask(() => writeChanges(state)),
    replaceData: (data) =>
      enqueueTask(async () => {
        await writeGeneration(data);
        isReplaced = true;
      }),
  };
}
