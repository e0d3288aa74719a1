import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import type { AppContext } from './context';
import { BackgroundTasks } from './core/BackgroundTasks';
import { openDatabase } from './models';
import { registerControllerNamespace } from './realtime/controllerNamespace';
import { createRealtime } from './realtime/createRealtime';
import { registerPhoneNamespace } from './realtime/phoneNamespace';
import { startWorkers } from './workers';

export interface Backend {
  context: AppContext;
  port: number;
  stop(): Promise<void>;
}

/** Migrates the database, starts the workers, then listens. */
export async function startBackend(config: Config, logger: Logger): Promise<Backend> {
  const sequelize = await openDatabase(config.DATABASE_URL);
  const realtime = createRealtime(config, logger);
  const backgroundTasks = new BackgroundTasks(logger);
  const context: AppContext = { config, logger, sequelize, realtime, backgroundTasks };

  const httpServer = createServer(createApp(context));
  realtime.attachServer(httpServer);
  registerPhoneNamespace(context);
  registerControllerNamespace(context);
  const workers = await startWorkers(context);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await workers.stop();
      await realtime.closeServer();
      realtime.controllers.cancelPendingCommands();
      await backgroundTasks.waitUntilIdle();
      await realtime.closePool();
      await sequelize.close();
    },
  };
}
