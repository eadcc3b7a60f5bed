import { createMigrate, type MigrationManifest } from 'redux-persist';

import { FORMAT_VERSION } from '../../domain/schemas';
import { NewerFormatError } from './errors';

/** Each entry converts the previous format to the version that is its key, for device storage and backup files. */
export const migrations: MigrationManifest = {};

export async function migrateToCurrentFormat(data: object, version: number): Promise<unknown> {
  // createMigrate passes newer data through, and validation would then strip the fields that it does not know.
  if (version > FORMAT_VERSION) throw new NewerFormatError(version);
  return createMigrate(migrations)({ ...data, _persist: { version, rehydrated: false } }, FORMAT_VERSION);
}
