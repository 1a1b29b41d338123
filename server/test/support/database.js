import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';
// The database that DATABASE_URL names may not exist yet.
const ADMIN_URL = Object.assign(new URL(SERVER_URL), { pathname: '/postgres' }).href;
// duplicate_object, or unique_violation when another test file creates the role concurrently.
const ROLE_EXISTS_CODES = ['42710', '23505'];

/** Runs one statement on its own connection, and returns the rows. */
export async function runSql(databaseUrl, sql, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

const generateName = () => `gridcall_test_${randomUUID().replaceAll('-', '')}`;

/** Creates an empty database with a random name. */
async function createDatabase(ownerName = 'DEFAULT') {
  const name = generateName();
  await runSql(ADMIN_URL, `CREATE DATABASE ${name} OWNER ${ownerName}`);
  return {
    url: Object.assign(new URL(ADMIN_URL), { pathname: name }).href,
    drop: () => runSql(ADMIN_URL, `DROP DATABASE ${name}`),
  };
}

/** Creates an empty database and an unprivileged owner, as docs/deployment.md describes. */
export async function createOwnedDatabase() {
  const username = generateName();
  const password = randomUUID();
  await runSql(ADMIN_URL, 'CREATE ROLE gridcall_user NOLOGIN').catch(error => {
    if (!ROLE_EXISTS_CODES.includes(error.code)) throw error;
  });
  await runSql(
    ADMIN_URL,
    `CREATE ROLE ${username} LOGIN PASSWORD '${password}';
     GRANT gridcall_user TO ${username};
     GRANT ${username} TO CURRENT_USER`,
  );
  const database = await createDatabase(username);
  return {
    url: Object.assign(new URL(database.url), { username, password }).href,
    async drop() {
      await database.drop();
      await runSql(ADMIN_URL, `DROP ROLE ${username}`);
    },
  };
}

/**
 * Gives the test file its own migrated database. The properties are set before the first test.
 *
 * @returns {{ url: string, pool: pg.Pool }} `pool` connects as the database owner.
 */
export function useTestDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createDatabase());
    await migrateDatabase(database.url);
    const logger = createLogger('silent');
    database.pool = createPool({ databaseUrl: database.url, size: 5, logger });
  });
  afterAll(async () => {
    await database.pool?.end();
    await database.drop?.();
  });
  return database;
}
