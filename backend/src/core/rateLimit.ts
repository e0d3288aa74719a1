import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { HttpError } from './errors';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

async function consumeAttempt(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const minutes = Math.ceil(error.msBeforeNext / 60_000);
    throw new HttpError(
      429,
      'rate_limited',
      `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`,
    );
  }
}

/** Returns a function that counts one attempt for `key` in this node's memory. */
export function createNodeRateLimiter(limit: RateLimit): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
  return (key) => consumeAttempt(limiter, key);
}

/** Counts one attempt for `key` in PostgreSQL, so that the limit holds across nodes. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
  await consumeAttempt(limiter, key);
}

export async function deleteExpiredRateLimits(context: AppContext): Promise<void> {
  await context.sequelize.query('DELETE FROM rate_limits WHERE expire < $now', {
    bind: { now: Date.now() },
  });
}
