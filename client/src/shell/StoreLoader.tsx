import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { listImageFileNames } from '../domain/imageReferences';
import { INITIAL_OWNER_DATA } from '../domain/initialData';
import type { OwnerData } from '../domain/schemas';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useServices } from '../services/ServicesContext';
import { deleteImages } from '../store/deleteImages';
import { openStore, type OpenedStore } from '../store/openStore';
import { UnreadablePartsError } from '../store/persistence/errors';
import { writeGeneration } from '../store/persistence/writeGeneration';
import { StorageControlsContext } from '../store/StorageControlsContext';
import { InterfaceProviders } from './InterfaceProviders';

type LoadResult = { status: 'failed'; error: unknown } | ({ status: 'opened' } & OpenedStore);

interface Load {
  result: LoadResult;
  /** Counts the loads. As a key, it restarts the interface after each one. */
  sequenceNumber: number;
  onMounted: () => void;
}

function listLoadedImages(result: LoadResult): string[] {
  if (result.status === 'opened') return listImageFileNames(result.store.getState());
  return result.error instanceof UnreadablePartsError ? listImageFileNames(result.error.readableData) : [];
}

/** Renders `children` once the store is open, and the recovery screen when storage is unreadable. */
export function StoreLoader({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [load, setLoad] = useState<Load | null>(null);

  const reopenStore = useCallback(async () => {
    const result = await openStore(services).then(
      (openedStore): LoadResult => ({ status: 'opened', ...openedStore }),
      (error: unknown): LoadResult => ({ status: 'failed', error }),
    );
    await new Promise<void>((onMounted) => {
      setLoad((previousLoad) => ({ result, sequenceNumber: (previousLoad?.sequenceNumber ?? 0) + 1, onMounted }));
    });
    return result.status === 'opened';
  }, [services]);

  useEffect(() => {
    void reopenStore();
  }, [reopenStore]);

  useEffect(() => {
    if (!load) return;
    hideSplashScreen();
    load.onMounted();
  }, [load]);

  if (!load) return null;
  const { result, sequenceNumber } = load;

  async function replaceData(data: OwnerData): Promise<void> {
    await (result.status === 'opened' ? result.replaceData(data) : writeGeneration(data));
    const usedImages = new Set(listImageFileNames(data));
    const unusedImages = listLoadedImages(result).filter((fileName) => !usedImages.has(fileName));
    deleteImages(services.imageFiles, unusedImages);
    await reopenStore();
  }

  return (
    <StorageControlsContext key={sequenceNumber} value={{ reopenStore, replaceData }}>
      {result.status === 'opened' ? (
        <Provider store={result.store}>{children}</Provider>
      ) : (
        <InterfaceProviders settings={INITIAL_OWNER_DATA.settings}>
          <RecoveryScreen error={result.error} />
        </InterfaceProviders>
      )}
    </StorageControlsContext>
  );
}
