import { randomBytes } from 'node:crypto';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** The development database. Tests use the same server, with a temporary database of their own. */
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gridcall';

function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

async function withClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: {
      getTypeParser: (typeId, format) =>
        typeId === pg.types.builtins.DATE ? String : pg.types.getTypeParser(typeId, format),
    },
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Runs `sql` as the database owner, whom the row policies do not restrict. Returns the rows. */
export function queryAsOwner(databaseUrl, sql, params) {
  return withClient(databaseUrl, async client => (await client.query(sql, params)).rows);
}

/** Runs `sql` under the row policies of `userId`, as a signed-in request does, and rolls it back. */
export function queryAsUser(databaseUrl, userId, sql, params) {
  return withClient(databaseUrl, async client => {
    await client.query('BEGIN; SET LOCAL ROLE gridcall_user');
    await client.query("SELECT set_config('app.user_id', $1, true)", [userId]);
    return (await client.query(sql, params)).rows;
  });
}

/** Runs `sql` on the `postgres` database, which exists before any of ours. */
export function queryMaintenanceDatabase(sql, params) {
  return queryAsOwner(getDatabaseUrl('postgres'), sql, params);
}

/** Creates the development database if it is missing. `isReset` drops it first. */
export async function prepareDevelopmentDatabase({ isReset }) {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  if (isReset) {
    await queryMaintenanceDatabase(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
    );
  }
  const rows = await queryMaintenanceDatabase('SELECT 1 FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await queryMaintenanceDatabase(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export async function createTemporaryDatabase() {
  const name = `gridcall_test_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
