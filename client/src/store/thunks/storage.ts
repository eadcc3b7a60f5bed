import type { AppThunk } from '../rootReducer';

export function flushChanges(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { flushStorage }) => flushStorage();
}

/** Deletes an image file only once the state that no longer references it is stored. */
export function releaseImage(fileName: string | null): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { flushStorage, imageFiles }) => {
    if (fileName !== null && (await flushStorage())) imageFiles.deleteImage(fileName);
  };
}
