import { createContext, use } from 'react';

import type { OwnerData } from '../domain/schemas';

/** Both functions restart the interface and resolve once the new one is mounted, so a toast can follow them. */
export interface StorageControls {
  /** Reads storage again and resolves to whether the store opened. */
  reopenStore: () => Promise<boolean>;
  /**
   * Replaces all owner data atomically, deletes the images that only the previous data used and reopens the store.
   * If it rejects, the previous data is intact.
   */
  replaceData: (data: OwnerData) => Promise<void>;
}

export const StorageControlsContext = createContext<StorageControls | null>(null);

export function useStorageControls(): StorageControls {
  const controls = use(StorageControlsContext);
  if (!controls) throw new Error('useStorageControls requires a StoreLoader ancestor');
  return controls;
}
