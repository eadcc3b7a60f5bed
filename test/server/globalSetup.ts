import { describeError } from '@mewtrition/server/src/commands/runCommand';

import { createTemporaryDatabase } from './temporaryDatabase';

/** Fails the run with one message, instead of one per test, when no temporary database can be created. */
export default async function checkDatabaseAccess(): Promise<void> {
  try {
    const temporaryDatabase = await createTemporaryDatabase();
    await temporaryDatabase.dropDatabase();
  } catch (error) {
    // Vitest would report a thrown error under the misleading heading "No test files found".
    console.error(`The server tests need PostgreSQL: ${describeError(error)}`);
    process.exit(1);
  }
}
