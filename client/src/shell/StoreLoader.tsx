import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { INITIAL_OWNER_DATA } from '../domain/initialData';
import type { OwnerData } from '../domain/schemas';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useServices } from '../services/ServicesContext';
import { openStore, type OpenedStore } from '../store/openStore';
import { writeGeneration } from '../store/persistence/writeGeneration';
import { StorageControlsContext } from '../store/StorageControlsContext';
import { InterfaceProviders } from './InterfaceProviders';

type LoadResult = { status: 'loading' } | { status: 'failed'; error: unknown } | ({ status: 'opened' } & OpenedStore);

/** Renders `children` once the store is open, and the recovery screen when storage is unreadable. */
export function StoreLoader({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<LoadResult>({ status: 'loading' });
  const [loadCount, setLoadCount] = useState(0);

  const reopenStore = useCallback(() => {
    function showResult(nextResult: LoadResult): void {
      setResult(nextResult);
      setLoadCount((count) => count + 1);
    }
    return openStore(services).then(
      (openedStore) => showResult({ status: 'opened', ...openedStore }),
      (error: unknown) => showResult({ status: 'failed', error }),
    );
  }, [services]);

  async function replaceData(data: OwnerData): Promise<void> {
    await (result.status === 'opened' ? result.replaceData(data) : writeGeneration(data));
    await reopenStore();
  }

  useEffect(() => {
    void reopenStore();
  }, [reopenStore]);

  useEffect(() => {
    if (result.status !== 'loading') hideSplashScreen();
  }, [result.status]);

  return (
    <StorageControlsContext value={{ reopenStore, replaceData }}>
      {result.status === 'failed' && (
        <InterfaceProviders settings={INITIAL_OWNER_DATA.settings}>
          <RecoveryScreen error={result.error} />
        </InterfaceProviders>
      )}
      {result.status === 'opened' && (
        <Provider key={loadCount} store={result.store}>
          {children}
        </Provider>
      )}
    </StorageControlsContext>
  );
}
