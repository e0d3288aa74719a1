import pg from 'pg';

/**
 * Terminates every connection to one database and refuses new ones, as a restart of PostgreSQL
 * does. Returns the function that ends the outage.
 */
export async function startDatabaseOutage(databaseUrl: string) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const client = new pg.Client(Object.assign(new URL(databaseUrl), { pathname: 'postgres' }).href);
  const alterSql = `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS`;
  await client.connect();
  await client.query(`${alterSql} false`);
  await client.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
    databaseName,
  ]);
  return async function endOutage() {
    await client.query(`${alterSql} true`);
    await client.end();
  };
}
