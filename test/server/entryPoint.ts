import { fork } from 'node:child_process';

import { onTestFinished } from 'vitest';

interface RunningEntryPoint {
  /** The output so far. */
  stdout: string;
  stderr: string;
  exitCode: Promise<number | null>;
  sendSignal: (signal: NodeJS.Signals) => void;
}

/** Runs a TypeScript module in a child process, which is killed when the current test ends. */
export function startEntryPoint(
  moduleUrl: URL,
  environment: Record<string, string>,
  commandArguments: string[] = [],
): RunningEntryPoint {
  const child = fork(moduleUrl, commandArguments, {
    env: { ...process.env, ...environment },
    execArgv: ['--import', 'tsx'],
    silent: true,
  });
  const entryPoint: RunningEntryPoint = {
    stdout: '',
    stderr: '',
    exitCode: new Promise((resolve) => child.on('close', resolve)),
    sendSignal: (signal) => child.kill(signal),
  };
  child.stdout?.on('data', (chunk: Buffer) => (entryPoint.stdout += chunk.toString()));
  child.stderr?.on('data', (chunk: Buffer) => (entryPoint.stderr += chunk.toString()));
  onTestFinished(() => entryPoint.sendSignal('SIGKILL'));
  return entryPoint;
}
