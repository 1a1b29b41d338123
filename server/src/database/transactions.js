import pg from 'pg';

const commitCallbacksByClient = new WeakMap();

// One round trip. A multi-statement query takes no parameters, hence the escaped literal.
const buildUserBeginSql = (userId, mode = '') => `
  BEGIN ${mode};
  SET LOCAL ROLE gridcall_user;
  SET LOCAL app.user_id = ${pg.escapeLiteral(userId)}`;

async function runTransaction(pool, beginSql, operation) {
  const client = await pool.connect();
  commitCallbacksByClient.set(client, new Set());
  let rollbackError;
  try {
    await client.query(beginSql);
    const result = await operation(client);
    await client.query('COMMIT');
    commitCallbacksByClient.get(client).forEach(callback => callback());
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(caughtError => {
      rollbackError = caughtError;
    });
    throw error;
  } finally {
    // With an error argument the pool destroys the connection instead of reusing it.
    client.release(rollbackError);
  }
}

/** Runs `operation(client)` in a transaction as the database owner, which row policies exempt. */
export function withOwnerTransaction(pool, operation) {
  return runTransaction(pool, 'BEGIN', operation);
}

/**
 * Runs `operation(client)` in a transaction under the row policies of `userId`.
 * With `isReadOnlySnapshot`, the transaction is repeatable-read and read-only.
 */
export function withUserTransaction(pool, userId, operation, { isReadOnlySnapshot = false } = {}) {
  const mode = isReadOnlySnapshot ? 'ISOLATION LEVEL REPEATABLE READ READ ONLY' : '';
  return runTransaction(pool, buildUserBeginSql(userId, mode), operation);
}

/**
 * Inside `withUserTransaction`, ends the open transaction and begins the next in one round trip.
 *
 * @param {'COMMIT' | 'ROLLBACK'} command
 */
export async function chainUserTransaction(client, userId, command) {
  const commitCallbacks = commitCallbacksByClient.get(client);
  commitCallbacksByClient.set(client, new Set());
  await client.query(`${command}; ${buildUserBeginSql(userId)}`);
  if (command === 'COMMIT') commitCallbacks.forEach(callback => callback());
}

/**
 * `Promise.all` for tasks that share a client. It rejects only after every task has ended, so none
 * of them can send a query after the transaction's rollback.
 */
export async function waitForTasks(tasks) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

/**
 * Runs `operation()` as the database owner inside the open transaction of `client`, then restores
 * the previous role. When `operation` throws, the caller's rollback restores the role.
 */
export async function withOwnerRole(client, operation) {
  const [previous] = await client.query('SHOW role; SET LOCAL ROLE NONE');
  const result = await operation();
  await client.query(`SELECT set_config('role', $1, true)`, [previous.rows[0].role]);
  return result;
}

/** Calls `callback()` once after the open transaction of `client` commits. */
export function runAfterCommit(client, callback) {
  commitCallbacksByClient.get(client).add(callback);
}
