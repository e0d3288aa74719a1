import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from './database';

// A LISTEN connection sends nothing, and Linux's default is to probe it only after two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

/** A pool for the libraries that use node-postgres directly. */
export function createPgPool(databaseUrl: string, maxSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionString: databaseUrl,
    max: maxSize,
  });
  function logError(error: Error): void {
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  }
  // Without both listeners, a lost connection is an unhandled 'error' event and ends the process.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
