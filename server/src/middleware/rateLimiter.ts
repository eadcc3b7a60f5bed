import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { HttpError } from '../httpError';

/** Counts requests per client IP address in this process's memory, so that no address is ever stored. */
export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new HttpError(429, { error: 'rate_limited', message: `The limit is ${limitPerMinute} requests a minute` }));
    },
  });
}
