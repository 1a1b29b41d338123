import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { buildCreate } from './support/builders.js';
import { useTestDatabase } from './support/database.js';
import { startMailSink } from './support/mailSink.js';
import { startServerProcess } from './support/serverProcess.js';

const database = useTestDatabase();

it('logs no private field of a block that is applied, rejected or fails', async () => {
  const mailSink = await startMailSink();
  onTestFinished(() => mailSink.close());
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: mailSink.url,
    LOG_LEVEL: 'debug',
  });
  onTestFinished(() => server.stop());
  const api = createApiClient(() => server.url, mailSink);
  const account = await api.createAccount();
  const entityId = randomUUID();

  function pushBlock(overrides) {
    const sentAt = new Date().toISOString();
    const fields = { type: 'workshop', reason: 'interview-7f3a9c', ...overrides };
    const change = { ...buildCreate('personalBlock', fields), entityId, updatedAt: sentAt };
    return api.post('/sync/push', { deviceId: randomUUID(), sentAt, changes: [change] }, account);
  }

  await pushBlock({ endDate: '2027-05-01' }).expect(200);
  await pushBlock({ allDay: false, startTime: '09:41', endTime: '16:23' }).expect(200);
  await api.get('/sync/pull', account).expect(200);
  // The message of this error holds the whole row.
  await database.pool.query(`
    CREATE FUNCTION raise_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE ''%'', NEW; END';
    CREATE TRIGGER raise_row BEFORE INSERT ON personal_blocks
      FOR EACH ROW EXECUTE FUNCTION raise_row()`);
  await pushBlock().expect(500);
  await server.stop();

  expect(server.output).toContain('"code":"P0001"');
  // The look-behind excludes the digits of log timestamps.
  expect(server.output).not.toMatch(
    new RegExp(`workshop|interview-7f3a9c|(?<![T:])(09:41|16:23)|${entityId}`),
  );
});
