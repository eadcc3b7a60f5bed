import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { type Database, isDatabaseAvailable } from '../db/database';
import { createFieldError, HttpError } from '../httpError';
import { ProductSourceError } from '../services/productSource';

export function rejectUnknownRoute(): never {
  throw new HttpError(404, { error: 'route_not_found', message: 'No endpoint has this method and path' });
}

export function createErrorHandler(database: Database, logger: Logger): ErrorRequestHandler {
  return async (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, body } = await classifyError(error, database);
    if (status >= 500) {
      logger.error({ req: { id: request.id }, err: error }, body.message);
    }
    response.status(status).json(body);
  };
}

async function classifyError(error: unknown, database: Database): Promise<HttpError> {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof URIError) {
    return createFieldError('path', 'Invalid percent-encoding');
  }
  if (error instanceof ProductSourceError) {
    return new HttpError(502, { error: 'product_source_unavailable', message: 'The product source is unavailable' });
  }
  // The driver has no common error type for an outage, so a probe query distinguishes an outage from a bug.
  if (!(await isDatabaseAvailable(database))) {
    return new HttpError(503, { error: 'database_unavailable', message: 'The database is unavailable' });
  }
  return new HttpError(500, { error: 'internal_error', message: 'Internal server error' });
}
