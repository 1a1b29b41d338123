import { afterAll, beforeAll } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/startServer.js';
import { createApiClient } from './apiClient.js';
import { useTestDatabase } from './database.js';
import { startMailSink } from './mailSink.js';

export function buildEnvironment(overrides) {
  return {
    DATABASE_URL: 'postgres://localhost/gridcall',
    JWT_SECRET: 'test-secret-0123456789-abcdefghijklmnop',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Gridcall <no-reply@example.com>',
    PORT: '0',
    ...overrides,
  };
}

/**
 * Gives the test file a running server with its own database and mail sink. Before the first test
 * the result has `pool` (as the database owner), `context`, `url`, `mailSink`, and the functions of
 * `createApiClient`. Set LOG_LEVEL=error to see the server's errors.
 */
export function useTestServer(environmentOverrides) {
  const database = useTestDatabase();
  const testServer = {};
  let server;

  beforeAll(async () => {
    const mailSink = await startMailSink();
    const config = loadConfig(
      buildEnvironment({
        DATABASE_URL: database.url,
        SMTP_URL: mailSink.url,
        ...environmentOverrides,
      }),
    );
    server = await startServer(config, createLogger(process.env.LOG_LEVEL ?? 'silent'));
    const url = `http://127.0.0.1:${server.port}`;
    const client = createApiClient(() => url, mailSink);
    Object.assign(testServer, client, {
      pool: database.pool,
      context: server.context,
      url,
      mailSink,
    });
  });

  afterAll(async () => {
    await server?.stop();
    await testServer.mailSink?.close();
  });

  return testServer;
}
