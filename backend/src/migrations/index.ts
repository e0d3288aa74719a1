import type { Sequelize, Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { selectRows } from '../core/database';
import { accountsSql } from './001-accounts';
import { propertiesSql } from './002-properties';
import { grantsSql } from './003-grants';
import { entranceAccessSql } from './004-entrance-access';
import { logsSql } from './005-logs';
import { callsSql } from './006-calls';
import { devicesSql } from './007-devices';
import { clusterSql } from './008-cluster';

export interface Migration {
  name: string;
  sql: string;
}

/** Append only: a released migration is never edited. */
export const migrations: Migration[] = [
  { name: '001-accounts', sql: accountsSql },
  { name: '002-properties', sql: propertiesSql },
  { name: '003-grants', sql: grantsSql },
  { name: '004-entrance-access', sql: entranceAccessSql },
  { name: '005-logs', sql: logsSql },
  { name: '006-calls', sql: callsSql },
  { name: '007-devices', sql: devicesSql },
  { name: '008-cluster', sql: clusterSql },
];

// Umzug's SequelizeStorage writes outside the transaction, so a crash could lose a migration's record.
function createStorage(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      const rows = await selectRows<{ name: string }>(
        { sequelize },
        'SELECT name FROM schema_migrations',
        {},
        transaction,
      );
      return rows.map((row) => row.name);
    },
    async logMigration({ name }) {
      await sequelize.query('INSERT INTO schema_migrations VALUES ($name)', {
        bind: { name },
        transaction,
      });
    },
    async unlogMigration({ name }) {
      throw new Error(`Migration ${name} cannot be reverted; restore a backup instead`);
    },
  };
}

/** Applies all pending migrations in one transaction. An advisory lock serialises the nodes. */
export async function migrateDatabase(
  sequelize: Sequelize,
  knownMigrations = migrations,
): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    await sequelize.query(
      `SELECT pg_advisory_xact_lock(hashtext('foyer:migrations'));
       CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)`,
      { transaction },
    );
    const storage = createStorage(sequelize, transaction);
    const appliedNames = await storage.executed({ context: {} });
    const unknownName = appliedNames.find(
      (name) => !knownMigrations.some((known) => known.name === name),
    );
    if (unknownName) {
      throw new Error(`The database has migration ${unknownName}, which requires a later version`);
    }
    const umzug = new Umzug({
      migrations: knownMigrations.map(({ name, sql }) => ({
        name,
        up: () => sequelize.query(sql, { transaction }),
      })),
      storage,
      logger: undefined,
    });
    await umzug.up();
  });
}
