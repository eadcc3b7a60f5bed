import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Creates a connection pool. It connects on demand, so it recovers from an outage without a restart. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    allowExitOnIdle: true,
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle clients only.
  pool.on('error', () => logger.warn('Removed a failed idle client from the database pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  return drizzle(pool);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

export async function isDatabaseAvailable(database: Database): Promise<boolean> {
  try {
    await database.execute(sql`select 1`);
    return true;
  } catch {
    return false;
  }
}

/** Use this instead of `database.transaction`, which never releases its pool client when BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // `true` destroys the client, whose connection may be broken or still running a query that timed out.
    client.release(true);
    throw error;
  }
}
