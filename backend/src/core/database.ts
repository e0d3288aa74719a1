import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';

const MAX_POOL_SIZE = 10;

/** `keepAlive` detects a connection whose server has become unreachable. */
export const CONNECTION_OPTIONS = { connectionTimeoutMillis: REQUEST_TIMEOUT_MS, keepAlive: true };

export function createSequelize(databaseUrl: string): Sequelize {
  return new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: MAX_POOL_SIZE, idle: 300_000, acquire: REQUEST_TIMEOUT_MS },
    define: { underscored: true, timestamps: false },
    // JIT compilation takes longer than any of Foyer's queries takes to run.
    dialectOptions: { ...CONNECTION_OPTIONS, options: '-c jit=off' },
  });
}

/** Runs SQL that returns rows. Values are passed in `bind` and referenced as `$name`. */
export function selectRows<Row extends object>(
  { sequelize }: { sequelize: Sequelize },
  sql: string,
  bind: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row[]> {
  return sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind, transaction });
}
