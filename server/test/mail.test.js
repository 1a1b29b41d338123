import { afterEach, describe, expect, it } from 'vitest';
import { withOwnerTransaction, withUserTransaction } from '../src/database/transactions.js';
import { renderMail } from '../src/mail/templates.js';
import { buildSignUp } from './support/apiClient.js';
import { useTestServer } from './support/server.js';
import { waitUntil } from './support/waitUntil.js';

const server = useTestServer();

function buildInvite(to, teamName = 'Nordlys Racing') {
  return { to, template: 'invite', parameters: { teamName, inviterName: 'Mara', jobTitle: '' } };
}

function enqueueMail(mail) {
  return withOwnerTransaction(server.pool, client =>
    server.context.mailQueue.enqueue(client, mail),
  );
}

async function countQueuedMails(recipient) {
  const sql = 'SELECT FROM queued_mails WHERE recipient = $1';
  return (await server.pool.query(sql, [recipient])).rowCount;
}

const waitForRefusal = address =>
  waitUntil(() => expect(server.mailSink.refusedAddresses).toContain(address));

afterEach(() => {
  server.mailSink.refusalCode = undefined;
});

describe('mail queue', () => {
  it('delivers a mail after an SMTP outage', async () => {
    server.mailSink.refusalCode = 451;
    await enqueueMail(buildInvite('outage@example.com'));
    await waitForRefusal('outage@example.com');

    server.mailSink.refusalCode = undefined;

    const mail = await server.mailSink.waitForMail('outage@example.com');
    expect(mail.subject).toBe('Join Nordlys Racing on Gridcall');
  });

  it('keeps only the latest code for an address during an outage', async () => {
    server.mailSink.refusalCode = 451;
    const signUp = buildSignUp();
    await server.post('/auth/signup', signUp);

    await server.post('/auth/resend-code', signUp);

    expect(await countQueuedMails(signUp.email)).toBe(1);
  });

  it('drops a mail whose recipient is rejected permanently', async () => {
    server.mailSink.refusalCode = 550;

    await enqueueMail(buildInvite('rejected@example.com'));

    await waitUntil(async () => expect(await countQueuedMails('rejected@example.com')).toBe(0));
  });

  it('queues nothing when the transaction rolls back', async () => {
    const transaction = withOwnerTransaction(server.pool, async client => {
      await server.context.mailQueue.enqueue(client, buildInvite('rollback@example.com'));
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await countQueuedMails('rollback@example.com')).toBe(0);
  });

  it('leaves a user transaction under gridcall_user', async () => {
    const account = await server.createAccount();

    const { rows } = await withUserTransaction(server.pool, account.id, async client => {
      await server.context.mailQueue.enqueue(client, buildInvite('role@example.com'));
      return client.query('SELECT current_user');
    });

    expect(rows).toEqual([{ current_user: 'gridcall_user' }]);
  });

  it('keeps a line break in a team name out of the headers', async () => {
    await enqueueMail(buildInvite('header@example.com', 'Team\r\nBcc: other@example.com'));

    const mail = await server.mailSink.waitForMail('header@example.com');

    expect(mail.subject).toBe('Join Team Bcc: other@example.com on Gridcall');
  });
});

describe('renderMail', () => {
  it('escapes names in the HTML part and leaves them unchanged in the text part', () => {
    const parameters = { teamName: '<b>A&B</b>', inviterName: '"Mara"', jobTitle: '<i>' };

    const { html, text } = renderMail('invite', parameters);

    expect(text).toContain('"Mara" has invited you to join <b>A&B</b> as <i>.');
    expect(html).toContain('&quot;Mara&quot; has invited you to join &lt;b&gt;A&amp;B&lt;/b&gt;');
    expect(html).not.toMatch(/<[bi]>/);
  });

  it('puts the code in both parts', () => {
    const { html, text } = renderMail('verification', { code: '042917' });

    expect(text).toContain('\n042917\n');
    expect(html).toContain('>042917<');
  });
});
