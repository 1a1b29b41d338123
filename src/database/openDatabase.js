import { createReadWriteQueue } from './createReadWriteQueue.js';
import { MIGRATIONS } from './migrations.js';

/** @typedef {(sql: string, params?: unknown[]) => Promise<object[]>} Execute */

export const getDatabaseName = userId => `gridcall-${userId}.sqlite`;

async function runTransaction(execute, task) {
  await execute('BEGIN IMMEDIATE');
  try {
    const result = await task(execute);
    await execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors (a full disk), and ROLLBACK then fails.
    await execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function applyMigrations(execute, migrations) {
  const [{ user_version: storedVersion }] = await execute('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} exceeds supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await runTransaction(execute, async () => {
      for (const statement of migrations[index]) {
        await execute(statement);
      }
      await execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/**
 * Opens and migrates the database `name`. Reads and writes share one connection and one queue,
 * so a read never sees a partial transaction. A task must not call `read` or `write` itself.
 * The connection runs statements in call order, so those that are not awaited share a round trip.
 */
export async function openDatabase(sqlite, name, migrations = MIGRATIONS) {
  const connection = await sqlite.open(name);
  const execute = async (sql, params = []) => connection.execute(sql, params);
  try {
    await Promise.all([
      // Overwrites deleted content, so a removed team's rows do not remain in free pages.
      execute('PRAGMA secure_delete = ON'),
      // Android 12 and earlier give SQLite no temporary directory, so a large sort or statement
      // journal would fail with a disk I/O error.
      execute('PRAGMA temp_store = MEMORY'),
      applyMigrations(execute, migrations),
    ]);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const { enqueueRead, enqueueWrite } = createReadWriteQueue();
  let closing = null;
  const enqueueIfOpen = (enqueueTask, task) =>
    closing ? Promise.reject(new Error('The database is closed')) : enqueueTask(task);

  return {
    /** @param {(execute: Execute) => Promise<any>} task */
    read: task => enqueueIfOpen(enqueueRead, () => task(execute)),
    /** @param {(execute: Execute) => Promise<any>} task Runs in one transaction. */
    write: task => enqueueIfOpen(enqueueWrite, () => runTransaction(execute, task)),
    /** Closes the connection after the queued tasks. */
    close() {
      closing ??= enqueueWrite(() => connection.close());
      return closing;
    },
  };
}
