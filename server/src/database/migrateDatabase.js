import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { installJobQueues } from '../jobs/jobQueue.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending SQL migrations and the job queue's schema. Returns the applied names. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // A separate schema leaves only tables with row-level security in `public`.
    migrationsSchema: 'migrations',
    migrationsTable: 'applied_migrations',
    createMigrationsSchema: true,
    // The runner prints every statement by default; failures are thrown.
    log: () => {},
  });
  await installJobQueues(databaseUrl);
  return migrations.map(migration => migration.name);
}
