import { Router } from 'express';
import type { AppContext } from '../context';

async function isNodeReady(context: AppContext): Promise<boolean> {
  if (context.shutdownSignal.aborted || !context.realtime.adapterPool.isListening) return false;
  try {
    await context.sequelize.authenticate();
    return true;
  } catch (error) {
    context.logger.warn({ err: error }, 'Readiness query failed');
    return false;
  }
}

export function createHealthRouter(context: AppContext): Router {
  const router = Router();
  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  router.get('/ready', async (_request, response) => {
    if (await isNodeReady(context)) response.json({ status: 'ready' });
    else response.status(503).json({ status: 'unavailable' });
  });
  return router;
}
