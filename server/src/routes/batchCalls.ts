/**
 * Runs one `load` at a time. The calls that arrive while it runs share the next run, not the active one,
 * so a result always reflects the writes that finished before its call.
 */
export function batchCalls<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let activeRun: Promise<Result> | null = null;
  let queuedRun: Promise<Result> | null = null;

  async function queueRun(): Promise<Result> {
    await Promise.allSettled([activeRun]);
    queuedRun = null;
    activeRun = load();
    return activeRun;
  }

  return () => {
    queuedRun ??= queueRun();
    return queuedRun;
  };
}
