import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { OwnerData } from '../domain/schemas';
import type { Services } from '../services/services';
import type { StoredState } from './persistence/layout';
import { createStorageEngine } from './persistence/storageEngine';
import { rootReducer, type AppDispatch, type RootState } from './rootReducer';
import { daysSlice } from './slices/days';
import { runtimeSlice, writeSettled } from './slices/runtime';
import { fillMissingDays } from './thunks/autoFill';

export interface OpenedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Replaces all stored owner data. The store is obsolete afterwards and has to be opened again. */
  replaceData: (data: OwnerData) => Promise<void>;
}

/**
 * Resolves to a rehydrated store with every day up to today recorded, or rejects if storage is unreadable.
 * The read happens before redux-persist starts, because it answers a failed read by storing the initial state.
 */
export async function openStore(services: Services): Promise<OpenedStore> {
  const engine = createStorageEngine();
  const storedState = await engine.readState();

  async function writeState(state: StoredState): Promise<void> {
    // redux-persist keeps mutating the object that it passes.
    await engine.writeState({ ...state });
    if (store.getState().runtime.hasWriteFailed) store.dispatch(writeSettled({ hasFailed: false }));
  }

  function reportWriteFailure(): void {
    store.dispatch(writeSettled({ hasFailed: true }));
  }

  // persistor.flush() resolves after a failed write and does not repeat it, so the state is written again here.
  async function flushStorage(): Promise<boolean> {
    await persistor.flush();
    if (store.getState().runtime.hasWriteFailed) await writeState(store.getState()).catch(reportWriteFailure);
    return !store.getState().runtime.hasWriteFailed;
  }

  async function replaceData(data: OwnerData): Promise<void> {
    // The sharing state outlives the replacement, and a change to it may still be unwritten.
    await flushStorage();
    await engine.replaceData(data);
  }

  const persistConfig = {
    key: 'root',
    storage: {
      getItem: async (): Promise<StoredState> => storedState,
      setItem: (_key: string, state: StoredState): Promise<void> => writeState(state),
      removeItem: (): Promise<void> => Promise.reject(new Error('Purging is not supported; use replaceData')),
    },
    serialize: false,
    deserialize: false,
    timeout: 0,
    blacklist: [runtimeSlice.name],
    writeFailHandler: reportWriteFailure,
  };

  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, flushStorage } },
        // These development checks would traverse the whole history on every action.
        immutableCheck: { ignoredPaths: [daysSlice.name] },
        serializableCheck: { ignoredPaths: [daysSlice.name], ignoreActions: true },
      }),
  });

  let resolveRehydration: () => void;
  const persistor = persistStore(store, null, () => resolveRehydration());
  await new Promise<void>((resolve) => (resolveRehydration = resolve));

  store.dispatch(fillMissingDays());
  return { store, replaceData };
}
