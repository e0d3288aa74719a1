import type { RequestHandler } from 'express';
import { ADDRESS_REQUEST_LIMIT } from '../core/limits';
import { createNodeRateLimiter } from '../core/rateLimit';

export function createAddressRateLimiter(): RequestHandler {
  const consumeRequest = createNodeRateLimiter(ADDRESS_REQUEST_LIMIT);
  return async (request, _response, next) => {
    await consumeRequest(String(request.ip));
    next();
  };
}
