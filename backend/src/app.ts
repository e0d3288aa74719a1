import { API_PREFIX } from '@foyer/contract/endpoint';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createHealthRouter } from './api/health';
import { createRouter } from './api/route';
import { routes } from './api/v1';
import { createWellKnownRouter } from './api/wellKnown';
import type { AppContext } from './context';
import { NotFoundError } from './core/errors';
import { createErrorHandler } from './middleware/errorHandler';
import { createAddressRateLimiter } from './middleware/rateLimiter';
import { createRequestLogger } from './middleware/requestLogger';
import { createRequestTracker } from './middleware/requestTracker';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(createRequestTracker(context));
  app.use(helmet());
  app.use((_request, response, next) => {
    // The OS's HTTP cache would retain responses after sign-out.
    response.setHeader('cache-control', 'no-store');
    next();
  });
  app.use(createAddressRateLimiter());

  app.use(API_PREFIX, createRouter(context, routes));
  app.use(createHealthRouter(context));
  app.use('/.well-known', createWellKnownRouter(context.config));
  app.use(() => {
    throw new NotFoundError('Page');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
