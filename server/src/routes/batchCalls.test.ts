import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { batchCalls } from './batchCalls';

test('concurrent calls share one run', async () => {
  const load = vi.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const loadBatched = batchCalls(load);

  expect(await Promise.all([loadBatched(), loadBatched()])).toEqual(['first', 'first']);
});

test('calls that arrive during a run get the result of the next run', async () => {
  const resolvers: ((result: string) => void)[] = [];
  const loadBatched = batchCalls(() => new Promise<string>((resolve) => resolvers.push(resolve)));
  const results = [loadBatched()];
  await flushPromises();

  results.push(loadBatched(), loadBatched());
  resolvers[0]?.('first');
  await flushPromises();
  resolvers[1]?.('second');

  expect(await Promise.all(results)).toEqual(['first', 'second', 'second']);
});

test('a failed run does not affect the next one', async () => {
  const load = vi.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValueOnce('second');
  const loadBatched = batchCalls(load);
  await expect(loadBatched()).rejects.toThrow('timeout');

  expect(await loadBatched()).toBe('second');
});
