import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { createOwnedDatabase, runSql } from './support/database.js';
import { startMailSink } from './support/mailSink.js';
import { spawnScript, startServerProcess } from './support/serverProcess.js';
import { waitUntil } from './support/waitUntil.js';

// The production set-up: two processes on one database whose owner is not a superuser, with
// requests alternating between the processes.

let database, mailSink, api;
let servers = [];

beforeAll(async () => {
  database = await createOwnedDatabase();
  mailSink = await startMailSink();
  const environment = { DATABASE_URL: database.url, SMTP_URL: mailSink.url };
  const migration = spawnScript('migrate.js', environment);
  expect(await migration.exitCode, migration.output).toBe(0);
  servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  let requestCount = 0;
  api = createApiClient(() => servers[requestCount++ % servers.length].url, mailSink);
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await mailSink?.close();
  await database?.drop();
});

const countOccurrences = text =>
  servers.flatMap(server => server.output.split('\n')).filter(line => line.includes(text)).length;

it('connects as an owner without special attributes', async () => {
  const rows = await runSql(
    database.url,
    'SELECT rolsuper, rolbypassrls, rolcreaterole FROM pg_roles WHERE rolname = current_user',
  );

  expect(rows).toEqual([{ rolsuper: false, rolbypassrls: false, rolcreaterole: false }]);
});

it('applies no migration twice', async () => {
  const migration = spawnScript('migrate.js', { DATABASE_URL: database.url });

  expect(await migration.exitCode).toBe(0);
  expect(migration.output).toBe('Applied migrations: none pending\n');
});

it('pulls from one process what was written through the other', async () => {
  const account = await api.createAccount();
  const { body: team } = await api.post('/teams', { name: 'Nordlys', colour: '#0055FF' }, account);

  const { body } = await api.get('/sync/pull', account).expect(200);

  expect(Object.keys(body.manifest)).toContain(`team:${team.id}`);
});

it('refuses a token on both processes after a logout through one', async () => {
  const account = await api.createAccount();

  await api.post('/auth/logout', account).expect(204);

  await api.get('/sync/pull', account).expect(401);
  await api.get('/sync/pull', account).expect(401);
});

it('shares rate limits between the processes', async () => {
  const statuses = [];
  for (let index = 0; index < 6; index++) {
    statuses.push((await api.post('/auth/resend-code', { email: 'shared@example.com' })).status);
  }

  expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
});

it('sends each mail once', async () => {
  const emails = Array.from({ length: 30 }, (_, index) => `once${index}@example.com`);

  await Promise.all(emails.map(email => api.createAccount({ email })));

  await waitUntil(async () => {
    const sql = `SELECT FROM pgboss.job WHERE name = 'send-mail' AND state <> 'completed'`;
    expect(await runSql(database.url, sql)).toEqual([]);
  });
  expect(mailSink.mails.filter(mail => emails.includes(mail.to))).toHaveLength(30);
});

it('registers each schedule once', async () => {
  const rows = await runSql(database.url, 'SELECT name, cron FROM pgboss.schedule ORDER BY name');

  expect(rows).toEqual([
    { name: 'delete-expired-rows', cron: '40 * * * *' },
    { name: 'purge-accounts', cron: '10 * * * *' },
  ]);
});

it('runs each scheduled job on one process', async () => {
  const jobIds = [randomUUID(), randomUUID()];

  await runSql(
    database.url,
    `INSERT INTO pgboss.job (id, name) VALUES ($1, 'purge-accounts'), ($2, 'delete-expired-rows')`,
    jobIds,
  );

  await waitUntil(async () => {
    const sql = `SELECT FROM pgboss.job WHERE id = ANY ($1) AND state = 'completed'`;
    expect(await runSql(database.url, sql, [jobIds])).toHaveLength(2);
    expect(jobIds.map(countOccurrences)).toEqual([1, 1]);
  });
});
