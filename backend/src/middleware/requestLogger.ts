import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'x-request-id';

/** Logs the path only: query strings, headers and bodies can hold personal data and secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { requestId, method, path, status: response.statusCode, durationMs },
        'Request completed',
      );
    });
    next();
  };
}
