import pg from 'pg';
import type { Logger } from 'pino';

/** A pool for the libraries that use node-postgres directly. */
export function createPgPool(databaseUrl: string, maxSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: maxSize });
  function logError(error: Error): void {
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  }
  // Without both listeners, a lost connection is an unhandled 'error' event and ends the process.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
