import { createContext, use } from 'react';

import type { OwnerData } from '../domain/schemas';

export interface StorageControls {
  /** Reads storage again and restarts the interface from the result. */
  reopenStore: () => Promise<void>;
  /** Replaces all owner data atomically, then reopens the store. If it rejects, the previous data is intact. */
  replaceData: (data: OwnerData) => Promise<void>;
}

export const StorageControlsContext = createContext<StorageControls | null>(null);

export function useStorageControls(): StorageControls {
  const controls = use(StorageControlsContext);
  if (!controls) throw new Error('useStorageControls requires a StoreLoader ancestor');
  return controls;
}
