import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the driver's error in place of Drizzle's wrapper, whose message lists every query parameter. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
