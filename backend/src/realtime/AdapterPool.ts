import { EventEmitter } from 'node:events';
import type { Pool, PoolClient, QueryResult } from 'pg';
import type { Logger } from 'pino';
import { createPgPool } from '../core/pgPool';

/**
 * The two pool methods that Socket.IO's PostgreSQL adapter calls: `connect` for its LISTEN client
 * and `query` to publish. The adapter never releases a LISTEN client whose connection was lost,
 * so a shared pool would run out of clients.
 */
export class AdapterPool extends EventEmitter<{ listening: [] }> {
  // One client each: a second listener would duplicate events, and a second publisher reorder them.
  private readonly listenerPool: Pool;
  private readonly publisherPool: Pool;
  private listener: PoolClient | null = null;

  constructor(databaseUrl: string, logger: Logger) {
    super();
    this.listenerPool = createPgPool(databaseUrl, 1, logger);
    this.publisherPool = createPgPool(databaseUrl, 1, logger);
    this.listenerPool.on('release', () => (this.listener = null));
  }

  get isListening(): boolean {
    return this.listener !== null;
  }

  async connect(): Promise<PoolClient> {
    // The adapter retries a rejection indefinitely, which would keep the process alive.
    if (this.listenerPool.ending) return new Promise(() => undefined);
    const client = await this.listenerPool.connect();
    this.listener = client;
    client.once('end', () => {
      if (this.listener === client) client.release(true);
    });
    this.emit('listening');
    return client;
  }

  query(sql: string, values?: unknown[]): Promise<QueryResult> {
    return this.publisherPool.query(sql, values);
  }

  async end(): Promise<void> {
    // Pool.end discards queued queries, and this one completes after all of them.
    await Promise.allSettled([this.query('SELECT')]);
    const ended = Promise.all([this.listenerPool.end(), this.publisherPool.end()]);
    this.on('listening', () => this.listener?.release(true));
    this.listener?.release(true);
    await ended;
  }
}
