import { type DestinationStream, type Logger, pino } from 'pino';

import { unwrapQueryError } from './db/queryError';

export function createLogger(destination?: DestinationStream): Logger {
  // pino's default `hostname` field is omitted, because many hosts are named after their IP address.
  return pino({ base: { pid: process.pid }, serializers: { err: serializeError } }, destination);
}

/** Copies an allowlist of fields, because PostgreSQL errors carry row values, such as an installId, in the others. */
function serializeError(thrown: unknown): object {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
