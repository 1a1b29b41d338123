import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';

const ADMIN_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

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

/** Creates a migrated database with a random name. */
export async function createTestDatabase() {
  const name = `gridcall_test_${randomUUID().replaceAll('-', '')}`;
  const url = Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
  await runSql(ADMIN_URL, `CREATE DATABASE ${name}`);
  const drop = () => runSql(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`);
  await migrateDatabase(url).catch(async error => {
    await drop();
    throw error;
  });
  return { url, drop };
}

/**
 * Gives the test file its own migrated database. The properties are set before the first test.
 *
 * @returns {{ url: string, pool: pg.Pool }} `pool` connects as the database owner.
 */
export function useTestDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createTestDatabase());
    const logger = createLogger('silent');
    database.pool = createPool({ databaseUrl: database.url, size: 5, logger });
  });
  afterAll(async () => {
    await database.pool?.end();
    await database.drop?.();
  });
  return database;
}
