import { Router } from 'express';
import type { AppContext } from '../context';

export function createHealthRouter(context: AppContext): Router {
  const router = Router();
  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  router.get('/ready', async (_request, response) => {
    await context.sequelize.authenticate();
    response.json({ status: 'ready' });
  });
  return router;
}
