import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { buildSignUp, createApiClient } from './support/apiClient.js';
import { useTestDatabase } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startMailSink } from './support/mailSink.js';
import { spawnScript, startServerProcess } from './support/serverProcess.js';
import { waitUntil } from './support/waitUntil.js';

const database = useTestDatabase();

describe('start-up', () => {
  it('exits and names a weak variable without printing its value', async () => {
    const script = spawnScript('server.js', { JWT_SECRET: 'short-but-varied' });

    expect(await script.exitCode).toBe(1);
    expect(script.output).toBe(
      'Invalid configuration: JWT_SECRET must have at least 32 characters\n',
    );
  });

  it('exits and names DATABASE_URL when the database does not exist', async () => {
    const missingUrl = Object.assign(new URL(database.url), { pathname: 'gridcall_missing' }).href;

    const script = spawnScript('server.js', { DATABASE_URL: missingUrl });

    expect(await script.exitCode).toBe(1);
    expect(script.output).toContain('The database at DATABASE_URL is unreachable');
  });
});

describe('a running process', () => {
  let mailSink, proxy, server, api;

  beforeEach(async () => {
    mailSink = await startMailSink();
    proxy = await startDatabaseProxy(database.url);
    server = await startServerProcess({
      DATABASE_URL: proxy.url,
      SMTP_URL: mailSink.url,
      LOG_LEVEL: 'debug',
    });
    api = createApiClient(() => server.url, mailSink);
  });

  afterEach(async () => {
    await server.stop();
    proxy.stop();
    await mailSink.close();
  });

  /** Starts a login that waits on a table lock, inside its transaction, until `unlock()`. */
  async function startBlockedLogin(account) {
    const client = await database.pool.connect();
    onTestFinished(() => client.release(true));
    await client.query('BEGIN; LOCK token_families');
    const response = api.post('/auth/login', account).then(result => result);
    await waitUntil(async () => {
      const { rowCount } = await database.pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      expect(rowCount).toBe(1);
    });
    return { response, unlock: () => client.query('ROLLBACK') };
  }

  it('finishes a running request before it exits on SIGTERM', async () => {
    const login = await startBlockedLogin(await api.createAccount());

    const exitCode = server.stop();
    await waitUntil(() => expect(server.output).toContain('Shutting down'));
    await login.unlock();

    expect((await login.response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('answers 503 when the database stops during a transaction', async () => {
    const login = await startBlockedLogin(await api.createAccount());

    proxy.stop();

    expect((await login.response).body.code).toBe('SERVICE_UNAVAILABLE');
  });

  it('does not refuse tokens while the database is down', async () => {
    const account = await api.createAccount();

    proxy.stop();

    await api.post('/auth/refresh', account).expect(503);
    await api.post('/account/export', undefined, account).expect(503);
  });

  it('serves requests and sends mail again after the database returns', async () => {
    await api.createAccount();
    proxy.stop();
    await api.get('/health').expect(503);

    await proxy.start();

    await api.get('/health').expect(200);
    await api.createAccount();
  });

  it('logs no credential, address or row content', async () => {
    const account = await api.createAccount({ displayName: 'Private Name' });
    const code = /^\d{6}$/m.exec(mailSink.mails[0].text)[0];
    await api.get(`/unknown/${account.email}?token=${account.refreshToken}`, account);
    await api.post('/auth/login', `{"password": ${account.password}`).type('json');
    mailSink.refusalCode = 550;
    await api.post('/auth/password-reset', account);
    // The error's `detail` holds the whole failing row.
    await database.pool.query(
      `ALTER TABLE users ADD CONSTRAINT test_failure CHECK (home_tz <> 'Asia/Tokyo')`,
    );
    const failingSignUp = buildSignUp({ displayName: 'Private Name', homeTz: 'Asia/Tokyo' });
    await api.post('/auth/signup', failingSignUp).expect(500);
    await waitUntil(() => expect(server.output).toContain('Mail delivery failed'));
    await server.stop();

    expect(server.output).toContain('"constraint":"test_failure"');
    expect(server.output).not.toMatch(new RegExp(`@example\\.com|Private Name|correct|"${code}"`));
    expect(server.output).not.toContain(account.accessToken);
    expect(server.output).not.toContain(account.refreshToken);
  });
});
