import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request. The URL and the headers are omitted, because they hold installIds and IP addresses. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    serializers: { req: ({ id, method }: Request) => ({ id, method }) },
    customSuccessObject: buildLogEntry,
    customErrorObject: (request, response, _error, timing) => buildLogEntry(request, response, timing),
  });
}

function buildLogEntry(request: Request, response: Response, { responseTime }: { responseTime: number }): object {
  const route: { path: string } | undefined = request.route;
  return { route: route?.path ?? null, status: response.statusCode, responseTime };
}
