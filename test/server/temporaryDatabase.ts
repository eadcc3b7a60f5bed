import { randomUUID } from 'node:crypto';

import dotenv from 'dotenv';
import { Client } from 'pg';

export interface TemporaryDatabase {
  url: string;
  /** With false, closes the open connections and rejects new ones, like a database outage. */
  setAvailable: (isAvailable: boolean) => Promise<void>;
  dropDatabase: () => Promise<void>;
}

/** Creates an empty database, without migrations, on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `mewtrition_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(getDatabaseUrl());
  url.pathname = name;

  async function setAvailable(isAvailable: boolean): Promise<void> {
    await executeStatement(`alter database ${name} allow_connections ${isAvailable}`);
    if (!isAvailable) {
      await executeStatement(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      );
    }
  }

  async function dropDatabase(): Promise<void> {
    // DROP DATABASE ... WITH (FORCE) would fail whenever an autovacuum worker is connected, except for a superuser.
    await setAvailable(false);
    await executeStatement(`drop database ${name}`);
  }

  await executeStatement(`create database ${name}`);
  return { url: url.href, setAvailable, dropDatabase };
}

/** Reads `DATABASE_URL` from the environment, or from `.env` in the working directory. */
function getDatabaseUrl(): string {
  dotenv.config({ quiet: true });
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set. Set it in the environment or in .env to a PostgreSQL URL whose role has CREATEDB.',
    );
  }
  return process.env.DATABASE_URL;
}

async function executeStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl());
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
