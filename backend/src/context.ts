import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { Config } from './config';
import type { BackgroundTasks } from './core/BackgroundTasks';
import type { Realtime } from './realtime/createRealtime';

/** The dependencies of one backend node. Services take it as their first parameter. */
export interface AppContext {
  config: Config;
  logger: Logger;
  sequelize: Sequelize;
  realtime: Realtime;
  backgroundTasks: BackgroundTasks;
}
