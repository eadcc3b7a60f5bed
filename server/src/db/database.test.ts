import { expect } from 'vitest';

import { test } from '../../../test/server/fixtures';
import { runInTransaction } from './database';

test('runInTransaction discards a client that is disconnected during the transaction', async ({ database }) => {
  const result = runInTransaction(database, (transaction) =>
    transaction.execute('select pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(result).rejects.toThrow('Failed query');
  expect(database.$client.totalCount).toBe(0);
});

test('runInTransaction discards a client on which BEGIN fails', async ({ database }) => {
  database.$client.once('acquire', (client) => void client.end());

  const result = runInTransaction(database, (transaction) => transaction.execute('select 1'));

  await expect(result).rejects.toThrow('Failed query: begin');
  expect(database.$client.totalCount).toBe(0);
});
