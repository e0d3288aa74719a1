import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/database';
import { createSequelize, selectRows } from '../../src/core/database';
import { migrateDatabase, migrations } from '../../src/migrations';

const nextMigration = {
  name: '999-country',
  sql: "ALTER TABLE organisations ADD country text DEFAULT 'GB'",
};

async function connectEmptyDatabase() {
  const database = await createTemporaryDatabase();
  const sequelize = createSequelize(database.url);
  onTestFinished(() => sequelize.close().finally(database.dropDatabase));
  return sequelize;
}

async function createDatabaseWithOrganisation(knownMigrations) {
  const sequelize = await connectEmptyDatabase();
  await migrateDatabase(sequelize, knownMigrations);
  await sequelize.query(
    "INSERT INTO organisations (name, report_email) VALUES ('Estates', 'reports@example.com')",
  );
  return sequelize;
}

function listOrganisations(sequelize) {
  return selectRows({ sequelize }, 'SELECT * FROM organisations', {});
}

describe('migrateDatabase', () => {
  it('applies each migration once when four nodes start simultaneously', async () => {
    const sequelize = await connectEmptyDatabase();

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(sequelize)));

    expect(await selectRows({ sequelize }, 'SELECT name FROM schema_migrations', {})).toHaveLength(
      migrations.length,
    );
  });

  it('keeps the data that was stored under a shorter list', async () => {
    const sequelize = await createDatabaseWithOrganisation(migrations.slice(0, 1));

    await migrateDatabase(sequelize, [...migrations, nextMigration]);

    expect(await listOrganisations(sequelize)).toMatchObject([{ name: 'Estates', country: 'GB' }]);
  });

  it('applies none of the pending migrations when one fails', async () => {
    const sequelize = await createDatabaseWithOrganisation(migrations);
    const failingMigration = { name: '999-failing', sql: 'SELECT 1 / 0' };

    await expect(
      migrateDatabase(sequelize, [...migrations, nextMigration, failingMigration]),
    ).rejects.toThrow('division by zero');

    expect((await listOrganisations(sequelize))[0]).not.toHaveProperty('country');
  });

  it('refuses a database that a later version has migrated', async () => {
    const sequelize = await createDatabaseWithOrganisation([...migrations, nextMigration]);

    await expect(migrateDatabase(sequelize)).rejects.toThrow(
      'The database has migration 999-country, which requires a later version',
    );
  });
});
