import { once } from 'node:events';
import type { RequestHandler } from 'express';
import type { AppContext } from '../context';

/** Measures each request, and registers it so that a shutdown waits for its response. */
export function createRequestTracker(context: AppContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = context.metrics.httpRequestSeconds.startTimer();
    const completion = once(response, 'close').then(() => {
      const route = request.route?.path ?? 'unmatched';
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
    context.activeRequests.trackTask('httpRequest', completion);
    if (context.shutdownSignal.aborted) response.setHeader('connection', 'close');
    next();
  };
}
