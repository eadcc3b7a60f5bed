import { removeDanglingReferences } from '../../domain/danglingReferences';
import type { Days, OwnerData } from '../../domain/schemas';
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

function pickChangedMonths(days: Days, previousDays: Days): Days {
  const changedDays: Days = {};
  for (const monthKey of Object.keys(days)) {
    const month = days[monthKey];
    if (month && month !== previousDays[monthKey]) changedDays[monthKey] = month;
  }
  return changedDays;
}

export function createStorageEngine(): StorageEngine {
  const storedValueByKey = new Map<string, object | undefined>();
  // Lets a write skip the unchanged history. It is null until a write has completed, and after one has failed.
  let lastWrittenDays: Days | null = null;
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

  async function removeDeletedMonths(days: Days, { monthPrefix }: GenerationKeys): Promise<void> {
    const deletedKeys = [...storedValueByKey.keys()].filter(
      (key) => key.startsWith(monthPrefix) && !days[key.slice(monthPrefix.length)],
    );
    await removeKeys(deletedKeys);
    for (const key of deletedKeys) storedValueByKey.delete(key);
  }

  async function writeChanges(state: StoredState): Promise<void> {
    if (isReplaced) return;
    if (!activeKeys) throw new Error('Refusing to write before the stored state has been read');
    const previousDays = lastWrittenDays;
    lastWrittenDays = null;
    const batches = listStateBatches({ ...state, days: pickChangedMonths(state.days, previousDays ?? {}) }, activeKeys);
    for (const batch of batches) await writeBatch(batch, activeKeys);
    const mayHaveDeletedMonths = !previousDays || Object.keys(previousDays).some((monthKey) => !state.days[monthKey]);
    if (mayHaveDeletedMonths) await removeDeletedMonths(state.days, activeKeys);
    lastWrittenDays = state.days;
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
