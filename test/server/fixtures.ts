import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from '@mewtrition/server/src/app';
import { parseConfig } from '@mewtrition/server/src/config';
import { closeDatabase, createDatabase, type Database } from '@mewtrition/server/src/db/database';
import { applyMigrations } from '@mewtrition/server/src/db/migrations';
import { createLogger } from '@mewtrition/server/src/logger';
import type { ProductSource } from '@mewtrition/server/src/services/productSource';
import { replaceUsage } from '@mewtrition/server/src/services/usage';
import supertest from 'supertest';
import { test as baseTest, onTestFinished } from 'vitest';

import { startLoopbackServer } from './loopbackServer';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase';

interface ApiOptions {
  productSource?: ProductSource;
  environment?: Record<string, string>;
}

interface Fixtures {
  /** A migrated database, shared by the tests of one file. */
  temporaryDatabase: TemporaryDatabase;
  /** A connection pool to `temporaryDatabase`, whose tables are empty at the start of each test. */
  database: Database;
  logger: ReturnType<typeof createLogger>;
  /** The lines that `logger` has written in this test. */
  logLines: string[];
  startApi: (options?: ApiOptions) => Promise<supertest.Agent>;
  /** A client of an app with the default settings and no product source. */
  api: supertest.Agent;
}

export const test = baseTest.extend<Fixtures>({
  temporaryDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const temporaryDatabase = await createTemporaryDatabase();
      try {
        await applyMigrations(temporaryDatabase.url);
        await provide(temporaryDatabase);
      } finally {
        await temporaryDatabase.dropDatabase();
      }
    },
    { scope: 'file' },
  ],
  database: async ({ temporaryDatabase, logger }, provide) => {
    await temporaryDatabase.setAvailable(true);
    const database = createDatabase(temporaryDatabase.url, logger);
    await database.execute(
      'truncate products, product_misses, source_requests, food_usage; refresh materialized view food_ranking',
    );
    await provide(database);
    await closeDatabase(database);
  },
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  logLines: ({}, provide) => provide([]),
  logger: ({ logLines }, provide) => provide(createLogger({ write: (line) => logLines.push(line) })),
  startApi: ({ temporaryDatabase, database, logger }, provide) =>
    provide(async ({ productSource = null, environment } = {}) => {
      const config = parseConfig({ DATABASE_URL: temporaryDatabase.url, ...environment });
      return supertest(await startHttpServer(createApp({ database, productSource, config, logger })));
    }),
  api: async ({ startApi }, provide) => provide(await startApi()),
});

/** Serves `listener` until the current test ends, and returns the base URL. */
export async function startHttpServer(listener: RequestListener): Promise<string> {
  const { url, close } = await startLoopbackServer(listener);
  onTestFinished(close);
  return url;
}

/** Stores a submission of `barcode` from a new install for each value of `daysUsedValues`. Returns the installIds. */
export function addUsers(database: Database, barcode: string, daysUsedValues: number[]): Promise<string[]> {
  return Promise.all(
    daysUsedValues.map(async (daysUsed) => {
      const installId = randomUUID();
      await replaceUsage(database, { installId, items: [{ barcode, daysUsed }] });
      return installId;
    }),
  );
}

/** Writes a file that is removed when the current test ends, and returns its path. */
export async function writeTemporaryFile(fileName: string, content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'mewtrition-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
