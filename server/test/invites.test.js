import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildCreate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';
import { waitUntil } from './support/waitUntil.js';

const server = useSyncServer();

async function createInvite(fields) {
  const team = await server.createTeam();
  const invitee = await server.addMember(team, { answer: null, ...fields });
  return { ...team, invitee, path: `/invites/${invitee.membershipId}` };
}

async function pullInviteeMembership({ teamId, manager, invitee }) {
  const { memberships } = await manager.pullRows(`team:${teamId}`);
  return memberships.find(membership => membership.id === invitee.membershipId);
}

describe('a new invite', () => {
  it('mails the team, the inviter and the job title', async () => {
    const { invitee } = await createInvite({ jobTitle: 'Tyre engineer' });

    const mail = await server.mailSink.waitForMail(invitee.email);

    expect(mail.text).toContain(
      'Test User has invited you to join Nordkamm Racing as Tyre engineer.',
    );
  });

  it('queues one mail when its change is replayed', async () => {
    const { teamId, manager } = await server.createTeam();
    const change = buildCreate('membership', { teamId, inviteEmail: 'replay@example.com' });
    const countJobs = async () =>
      (await server.pool.query(`SELECT FROM pgboss.job WHERE name = 'send-mail'`)).rowCount;
    const initialJobCount = await countJobs();

    await manager.push([change, change]);

    expect(await countJobs()).toBe(initialJobCount + 1);
  });

  it('reaches an account that is created later, ignoring case', async () => {
    const { teamId, manager } = await server.createTeam();
    const id = await manager.create('membership', { teamId, inviteEmail: 'Later@Example.com' });

    const user = await server.createUser({ email: 'later@example.com' });

    expect((await user.pullRows('user')).invites).toMatchObject([{ id, teamId }]);
  });

  it('does not tell the manager that the address has an account', async () => {
    const membership = await pullInviteeMembership(await createInvite());

    expect(membership).toMatchObject({ status: 'invited', userId: null, displayName: null });
  });

  it("is rejected past the manager's daily limit", async () => {
    const { teamId, manager } = await createInvite();
    await server.pool.query(`UPDATE rate_limits SET points = 1000 WHERE key LIKE 'invite:%'`);

    const result = await manager.pushOne(
      buildCreate('membership', { teamId, inviteEmail: 'limit@example.com' }),
    );

    expect(result).toMatchObject({ status: 'rejected', code: 'RATE_LIMITED' });
  });

  it('is not stored past the daily limit', async () => {
    const { teamId, manager } = await createInvite();
    await server.pool.query(`UPDATE rate_limits SET points = 1000 WHERE key LIKE 'invite:%'`);
    const change = buildCreate('membership', { teamId, inviteEmail: 'unstored@example.com' });

    await manager.pushOne(change);

    const { memberships } = await manager.pullRows(`team:${teamId}`);
    expect(memberships.map(({ id }) => id)).not.toContain(change.entityId);
  });

  it('does not count against the daily limit when it is refused', async () => {
    const { teamId, manager } = await createInvite();
    await server.pool.query(`UPDATE rate_limits SET points = 998 WHERE key LIKE 'invite:%'`);
    const buildInvite = inviteEmail => buildCreate('membership', { teamId, inviteEmail });
    await manager.push([buildInvite('twice@example.com'), buildInvite('twice@example.com')]);

    const result = await manager.pushOne(buildInvite('last@example.com'));

    expect(result.status).toBe('applied');
  });

  it('counts once against the daily limit when its change is replayed', async () => {
    const { teamId, manager } = await createInvite();
    await server.pool.query(`UPDATE rate_limits SET points = 998 WHERE key LIKE 'invite:%'`);
    const replayedChange = buildCreate('membership', { teamId, inviteEmail: 'first@example.com' });
    await manager.push([replayedChange, replayedChange]);

    const result = await manager.pushOne(
      buildCreate('membership', { teamId, inviteEmail: 'second@example.com' }),
    );

    expect(result.status).toBe('applied');
  });
});

describe('a mail that an SMTP outage delays', () => {
  async function createDelayedInvite() {
    const team = await server.createTeam();
    const inviteEmail = `${randomUUID()}@example.com`;
    server.mailSink.refusalCode = 451;
    const id = await team.manager.create('membership', { teamId: team.teamId, inviteEmail });
    await waitUntil(() => expect(server.mailSink.refusedAddresses).toContain(inviteEmail));
    return { ...team, id, inviteEmail };
  }

  /** Ends the outage, and returns the mails that `address` has when none is queued for it. */
  async function listMailsAfterOutage(address) {
    server.mailSink.refusalCode = undefined;
    await waitUntil(async () => {
      const sql = 'SELECT FROM queued_mails WHERE recipient = $1';
      expect((await server.pool.query(sql, [address])).rowCount).toBe(0);
    });
    return server.mailSink.mails.filter(mail => mail.to === address);
  }

  it('is not sent after the invite is withdrawn', async () => {
    const { manager, id, inviteEmail } = await createDelayedInvite();

    await manager.update('membership', id, { status: 'removed' });

    expect(await listMailsAfterOutage(inviteEmail)).toEqual([]);
  });

  it('is not sent after the team is deleted', async () => {
    const { manager, teamId, inviteEmail } = await createDelayedInvite();

    await server.request('delete', `/teams/${teamId}`, { account: manager }).expect(204);

    expect(await listMailsAfterOutage(inviteEmail)).toEqual([]);
  });
});

describe('answering', () => {
  it('activates the membership with the offered role on acceptance', async () => {
    const invite = await createInvite({ role: 'manager' });

    await invite.invitee.post(`${invite.path}/accept`).expect(204);

    expect(await pullInviteeMembership(invite)).toMatchObject({
      status: 'active',
      role: 'manager',
      userId: invite.invitee.id,
    });
  });

  it('shares no identity on a decline', async () => {
    const invite = await createInvite();

    await invite.invitee.post(`${invite.path}/decline`).expect(204);

    expect(await pullInviteeMembership(invite)).toMatchObject({ status: 'declined', userId: null });
  });

  it.each(['accept', 'decline'])('succeeds when the same %s is repeated', async answer => {
    const { invitee, path } = await createInvite({ answer });

    await invitee.post(`${path}/${answer}`).expect(204);
  });

  it.each(['accept', 'decline'])("refuses to %s another address's invite", async answer => {
    const { path } = await createInvite();
    const otherUser = await server.createUser();

    await otherUser.post(`${path}/${answer}`).expect(404);
  });

  it('refuses acceptance after a decline', async () => {
    const { invitee, path } = await createInvite({ answer: 'decline' });

    await invitee.post(`${path}/accept`).expect(404);
  });

  it('refuses acceptance after the invite is withdrawn', async () => {
    const { manager, invitee, path } = await createInvite();
    await manager.update('membership', invitee.membershipId, { status: 'removed' });

    await invitee.post(`${path}/accept`).expect(404);
  });
});

describe('resending', () => {
  it('sends the mail again', async () => {
    const { manager, invitee, path } = await createInvite();
    await server.mailSink.waitForMail(invitee.email);

    await manager.post(`${path}/resend`).expect(204);

    const mail = await server.mailSink.waitForMail(invitee.email);
    expect(mail.subject).toBe('Join Nordkamm Racing on Gridcall');
  });

  it('refuses the fourth resend of one invite within an hour', async () => {
    const { manager, path } = await createInvite();
    const statuses = [];

    for (let index = 0; index < 4; index++) {
      statuses.push((await manager.post(`${path}/resend`)).status);
    }

    expect(statuses).toEqual([204, 204, 204, 429]);
  });

  it('refuses a crew member', async () => {
    const invite = await createInvite();
    const member = await server.addMember(invite);

    await member.post(`${invite.path}/resend`).expect(403);
  });

  it('refuses an invite that is already accepted', async () => {
    const { manager, path } = await createInvite({ answer: 'accept' });

    await manager.post(`${path}/resend`).expect(404);
  });

  it('refuses an unknown invite', async () => {
    const { manager } = await server.createTeam();

    await manager.post(`/invites/${randomUUID()}/resend`).expect(404);
  });
});
