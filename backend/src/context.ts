import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { Config } from './config';
import type { BackgroundTasks } from './core/BackgroundTasks';
import type { Metrics } from './core/metrics';
import type { Realtime } from './realtime/createRealtime';

/** The dependencies of one backend node. Services take it as their first parameter. */
export interface AppContext {
  config: Config;
  logger: Logger;
  sequelize: Sequelize;
  /** An export holds a connection for a whole download, so it does not share the pool of unlocks. */
  exportPool: Pool;
  realtime: Realtime;
  metrics: Metrics;
  backgroundTasks: BackgroundTasks;
  /** The HTTP and socket requests that a shutdown completes before it disconnects controllers. */
  activeRequests: BackgroundTasks;
  shutdownSignal: AbortSignal;
}
