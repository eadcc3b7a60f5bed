import { unwrapQueryError } from '../db/queryError';

/** Runs the main function of an entry point. On failure, prints the reason without a stack trace and exits with 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}

/** Returns the message of `thrown`, followed by the messages of its causes. */
export function describeError(thrown: unknown): string {
  const error = unwrapQueryError(thrown);
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}
