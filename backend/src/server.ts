import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { createMetricsApp } from './api/metrics';
import { createApp } from './app';
import type { Config } from './config';
import type { AppContext } from './context';
import { BackgroundTasks } from './core/BackgroundTasks';
import { MAX_CONCURRENT_EXPORTS } from './core/limits';
import { createMetrics } from './core/metrics';
import { createPgPool } from './core/pgPool';
import { openDatabase } from './models';
import { registerControllerNamespace } from './realtime/controllerNamespace';
import { createRealtime } from './realtime/createRealtime';
import { registerPhoneNamespace } from './realtime/phoneNamespace';
import { registerPushNamespace } from './realtime/pushNamespace';
import { startWorkers } from './workers';

/** Exceeds `RELAY_COMMAND_TTL_MS`, so that an unlock in progress always gets its result. */
const DRAIN_TIMEOUT_MS = 10_000;
const SOCKET_CLOSE_TIMEOUT_MS = 2_000;

export interface Backend {
  context: AppContext;
  port: number;
  metricsPort: number | null;
  /** Completes the requests and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

function getPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

async function waitWithTimeout(task: Promise<unknown>, timeoutMs: number): Promise<void> {
  await Promise.race([task, setTimeout(timeoutMs, null, { ref: false })]);
}

async function startMetricsServer({ config, metrics }: AppContext): Promise<Server | null> {
  if (config.METRICS_PORT === undefined) return null;
  const server = createServer(createMetricsApp(metrics.registry));
  await once(server.listen(config.METRICS_PORT, config.METRICS_HOST), 'listening');
  return server;
}

/** Migrates the database, starts the workers, then listens. */
export async function startBackend(config: Config, logger: Logger): Promise<Backend> {
  const shutdownController = new AbortController();
  const activeRequests = new BackgroundTasks(logger);
  const backgroundTasks = new BackgroundTasks(logger);
  const sequelize = await openDatabase(config.DATABASE_URL);
  const realtime = await createRealtime(config, logger, activeRequests);
  const context: AppContext = {
    config,
    logger,
    sequelize,
    exportPool: createPgPool(config.DATABASE_URL, MAX_CONCURRENT_EXPORTS, logger),
    realtime,
    metrics: createMetrics(realtime),
    backgroundTasks,
    activeRequests,
    shutdownSignal: shutdownController.signal,
  };

  const httpServer = createServer(createApp(context));
  realtime.attachServers(httpServer);
  registerPhoneNamespace(context);
  registerPushNamespace(context);
  registerControllerNamespace(context);
  const workers = await startWorkers(context);
  const metricsServer = await startMetricsServer(context);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    context,
    port: getPort(httpServer),
    metricsPort: metricsServer && getPort(metricsServer),
    async stop() {
      shutdownController.abort();
      httpServer.close();
      metricsServer?.close();

      // Controllers stay connected meanwhile, because requests and jobs wait for their responses.
      await workers.stop();
      await waitWithTimeout(activeRequests.waitUntilIdle(), DRAIN_TIMEOUT_MS);

      httpServer.closeAllConnections();
      await waitWithTimeout(realtime.closeServers(), SOCKET_CLOSE_TIMEOUT_MS);
      realtime.controllers.cancelPendingCommands();
      await backgroundTasks.waitUntilIdle();

      await realtime.adapterPool.end();
      await context.exportPool.end();
      await sequelize.close();
    },
  };
}
