import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { purgeAccounts } from '../src/jobs/purgeAccounts.js';
import { createEventFor, createPersonalRows } from './support/accountRows.js';
import { findTablesContaining, listTables } from './support/databaseScan.js';
import { useSyncServer } from './support/syncServer.js';

/**
 * Every table of the `public` schema, with the export section that covers it. For a new table, add
 * it here, give the user a row in `createUserWithAllData`, and extend the export and the purge.
 */
const EXPORT_SECTIONS_BY_TABLE = {
  availability_versions: 'busyYears',
  change_records: 'syncRecords',
  credentials: 'credentials',
  email_codes: 'pendingCodes',
  event_assignments: 'eventAssignments',
  events: 'personalEvents',
  hotels: 'hotels',
  meals: 'meals',
  memberships: 'memberships',
  personal_blocks: 'personalBlocks',
  queued_mails: 'queuedMails',
  schedule_items: 'scheduleItems',
  sessions: 'sessions',
  teams: 'createdTeams',
  token_families: 'signIns',
  travel_legs: 'travelLegs',
  users: 'user',
  vehicles: 'vehicles',
};
// Both hold hashes only, with no id, address or name.
const TABLES_WITHOUT_USER_DATA = ['rate_limits', 'refresh_tokens'];

const server = useSyncServer();

afterEach(() => {
  server.mailSink.refusalCode = undefined;
});

/** Returns a user who has a row in every table, and the values that identify them. */
async function createUserWithAllData() {
  const displayName = `Name ${randomUUID()}`;
  const user = await server.createUser({ displayName });
  const privateNote = `Note ${randomUUID()}`;
  await createPersonalRows(user, privateNote);

  const team = await server.createTeam();
  const member = await server.addMember(team, { user });
  const eventId = await createEventFor(team, member);

  const invitingTeam = await server.createTeam();
  const invitee = await server.addMember(invitingTeam, { user, answer: null });
  await createEventFor(invitingTeam, invitee);
  await server.addMember(await server.createTeam(), { user, answer: 'decline' });

  const { body: ownTeam } = await user.post('/teams', { name: 'Own team', colour: '#0055FF' });
  await server.addMember({ teamId: ownTeam.id, manager: user }, { role: 'manager' });

  // These two mails stay queued: one to the user, and one that contains the user's name.
  server.mailSink.refusalCode = 451;
  await server.post('/auth/password-reset', user).expect(202);
  await user.create('membership', { teamId: ownTeam.id, inviteEmail: 'invitee@example.com' });

  const membershipIds = [member.membershipId, invitee.membershipId];
  const identifiers = [user.id, user.email, displayName, privateNote, ...membershipIds];
  return { user, team, eventId, identifiers };
}

async function exportAccount(user) {
  return (await user.post('/account/export').expect(200)).body;
}

async function deleteAndPurge(user, daysSinceRequest) {
  await user.post('/account/delete', { password: user.password }).expect(204);
  await server.pool.query(
    'UPDATE users SET deletion_requested_at = now() - make_interval(days => $2) WHERE id = $1',
    [user.id, daysSinceRequest],
  );
  await purgeAccounts(server.pool);
}

const addSchema = tables => tables.map(table => `public.${table}`).toSorted();

describe('table inventory', () => {
  it('lists every table', async () => {
    const tables = (await listTables(server.pool)).filter(table => table.startsWith('public.'));

    expect(tables.toSorted()).toEqual(
      addSchema([...Object.keys(EXPORT_SECTIONS_BY_TABLE), ...TABLES_WITHOUT_USER_DATA]),
    );
  });

  it('finds user data in exactly the tables that the export covers', async () => {
    const { identifiers } = await createUserWithAllData();

    const tables = await findTablesContaining(server.pool, identifiers);

    expect(tables.toSorted()).toEqual(addSchema(Object.keys(EXPORT_SECTIONS_BY_TABLE)));
  });
});

describe('export', () => {
  it('has rows from every table with user data', async () => {
    const { user, data } = await exportAccount((await createUserWithAllData()).user);

    const sections = { ...data, user: [user] };

    const emptySections = Object.values(EXPORT_SECTIONS_BY_TABLE).filter(
      section => !sections[section]?.length,
    );
    expect(emptySections).toEqual([]);
  });

  it('has a block with its reason and calendar dates', async () => {
    const user = await server.createUser();
    await user.create('personalBlock', { reason: 'family' });

    const { data } = await exportAccount(user);

    expect(data.personalBlocks).toMatchObject([
      { type: 'timeoff', startDate: '2027-05-03', endDate: '2027-05-05', reason: 'family' },
    ]);
  });

  it('has no hash and no code', async () => {
    const accountExport = await exportAccount((await createUserWithAllData()).user);

    expect(JSON.stringify(accountExport)).not.toMatch(/argon2|hash|Buffer|"\d{6}"/i);
  });

  it("has nothing about a manager's crew", async () => {
    const { team, identifiers } = await createUserWithAllData();

    const exportText = JSON.stringify(await exportAccount(team.manager));

    expect(identifiers.filter(identifier => exportText.includes(identifier))).toEqual([]);
  });

  it('has nothing of a draft event that the user is planned into', async () => {
    const team = await server.createTeam();
    const member = await server.addMember(team);
    const eventId = await createEventFor(team, member, { status: 'draft' });

    const accountExport = await exportAccount(member);

    expect(JSON.stringify(accountExport)).not.toContain(eventId);
  });
});

describe('purge', () => {
  it('leaves no id, address, name or note of the user in any table', async () => {
    const { user, identifiers } = await createUserWithAllData();

    await deleteAndPurge(user, 14);

    expect(await findTablesContaining(server.pool, identifiers)).toEqual([]);
  });

  it("keeps the team's event with its rows", async () => {
    const { user, team, eventId } = await createUserWithAllData();

    await deleteAndPurge(user, 14);

    expect(await team.manager.pullRows(`event:${eventId}`)).toMatchObject({
      events: [{ name: 'Spa 24 Hours' }],
      sessions: [{ title: 'Free Practice' }],
      scheduleItems: [{ assigneeIds: [] }],
      hotels: [{ memberIds: [], isWholeCrew: false }],
    });
  });

  it('keeps an account until 14 days after the request', async () => {
    const user = await server.createUser();

    await deleteAndPurge(user, 13);

    const { body } = await server.post('/auth/login', user);
    expect(body.code).toBe('ACCOUNT_PENDING_DELETION');
  });

  it('still tells a returning device that the account was deleted', async () => {
    const user = await server.createUser();

    await deleteAndPurge(user, 14);

    const { body } = await server.post('/auth/refresh', user).expect(401);
    expect(body.code).toBe('ACCOUNT_DELETED');
  });

  it('frees the address for a new account', async () => {
    const user = await server.createUser();
    await deleteAndPurge(user, 14);

    const newUser = await server.createUser({ email: user.email });

    expect(newUser.id).not.toBe(user.id);
  });
});
