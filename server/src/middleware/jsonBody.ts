import { json, type NextFunction, type Request, type Response } from 'express';

import { createFieldError, HttpError } from '../httpError';

const MAX_BODY_KILOBYTES = 100;

const parseJson = json({ limit: `${MAX_BODY_KILOBYTES}kb` });

/** Express's JSON parser, with its errors replaced because they quote the request body. */
export function parseJsonBody(request: Request, response: Response, next: NextFunction): void {
  parseJson(request, response, (error?: { status: number }) => {
    if (!error) {
      next();
    } else if (error.status === 413) {
      next(new HttpError(413, { error: 'body_too_large', message: `The body exceeds ${MAX_BODY_KILOBYTES} KB` }));
    } else {
      next(createFieldError('body', 'Expected a well-formed JSON object in UTF-8'));
    }
  });
}
