import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/foyer_dev';

export class DatabaseUnreachableError extends Error {
  constructor(cause: Error & { code?: string }) {
    const { host, username } = new URL(DEV_DATABASE_URL);
    super(
      `Cannot connect to PostgreSQL at ${host} as user "${username}" (${cause.message || cause.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a server and a user that may create databases.',
    );
  }
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnreachableError(error);
  });
  return client.query(sql, values).finally(() => client.end());
}

export async function ensureDevDatabase(): Promise<void> {
  const databaseName = new URL(DEV_DATABASE_URL).pathname.slice(1);
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

export interface TemporaryDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database on the server that `DEV_DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `foyer_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    async dropDatabase() {
      await runAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
