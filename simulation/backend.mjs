import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { createTemporaryDatabase, queryAsOwner } from '../dev/postgres.mjs';
import { TEST_PASSWORD } from '../dev/testLogins.mjs';
import { createApp } from '../server/src/app.js';
import { loadConfig } from '../server/src/config.js';
import { createContext } from '../server/src/context.js';
import { migrateDatabase } from '../server/src/database/migrateDatabase.js';
import { createLogger } from '../server/src/logger.js';
import { hashPassword } from '../server/src/services/passwordService.js';
import { issueTokenPair } from '../server/src/services/tokenService.js';
import { createTaskQueue } from '../src/domain/createTaskQueue.js';

/** Returns a pool that awaits `beforeCommit()` before each COMMIT, and fails it if that throws. */
function interceptCommits(pool, beforeCommit) {
  return {
    query: (...parameters) => pool.query(...parameters),
    async connect() {
      const client = await pool.connect();
      // A pipelined query must not overtake a COMMIT that is held.
      const enqueueTask = createTaskQueue();
      return {
        release: error => client.release(error),
        async query(statement, values) {
          const isCommit = typeof statement === 'string' && statement.startsWith('COMMIT');
          await enqueueTask(() => isCommit && beforeCommit());
          return client.query(statement, values);
        },
      };
    },
  };
}

/**
 * The real server's routes on a temporary database. It runs in this process, so that a fault can
 * delay or fail a COMMIT. No job worker runs: invite mails stay queued.
 */
export async function startBackend() {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url);
  const databaseName = new URL(database.url).pathname.slice(1);
  await queryAsOwner(database.url, `ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  const config = loadConfig({
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('base64url'),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@gridcall.test',
  });
  const context = await createContext(config, createLogger('silent'));
  // Jobs can still be queued. Its timers would report the virtual time as clock skew.
  await context.jobQueue.stop({ graceful: false });
  const pool = interceptCommits(context.pool, () => backend.beforeCommit?.());
  const httpServer = createApp({ ...context, pool }).listen(0, '127.0.0.1');
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  const agent = new http.Agent({ keepAlive: true });
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const query = async (sql, values) => (await pool.query(sql, values)).rows;

  const backend = {
    /** Set it to a function to run before each COMMIT of a request. */
    beforeCommit: null,
    query,
    /** Resolves with `{ status, text }`. */
    async sendRequest({ method, path, accessToken, body }) {
      const headers = { 'Content-Type': 'application/json' };
      if (accessToken) {
        headers.Authorization = `Bearer ${accessToken}`;
      }
      const { port } = httpServer.address();
      const request = http.request({ host: '127.0.0.1', port, method, path, headers, agent });
      const [response] = await once(request.end(JSON.stringify(body)), 'response');
      return { status: response.statusCode, text: await text(response) };
    },
    /** Inserts a verified account. Signing up would hash a password for each user of each seed. */
    insertUser: ({ id, email, displayName, homeTz }) =>
      query(
        `WITH inserted AS (
           INSERT INTO users (id, email, display_name, home_tz) VALUES ($1, $2, $3, $4) RETURNING id)
         INSERT INTO credentials (user_id, password_hash, email_verified_at)
         SELECT id, $5, now() FROM inserted`,
        [id, email, displayName, homeTz, passwordHash],
      ),
    issueTokenPair: userId => issueTokenPair(context, pool, userId),
    deleteData: () =>
      query(`DELETE FROM teams; DELETE FROM token_families; DELETE FROM users;
             DELETE FROM rate_limits`),
    async stop() {
      agent.destroy();
      httpServer.close();
      await context.close();
      await database.drop();
    },
  };
  return backend;
}
