import { beforeAll, describe, expect, it } from 'vitest';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

// Every query here is direct SQL under the row policies of one user.
const users = {};
const ids = {};
let teamId;

async function createAssignedEvent(fields) {
  const eventId = await users.manager.create('event', { teamId, ...fields });
  for (const { membershipId } of [users.assigned, users.invited, users.removed]) {
    await users.manager.create('eventAssignment', { eventId, membershipId });
  }
  return eventId;
}

beforeAll(async () => {
  const team = await server.createTeam();
  teamId = team.teamId;
  users.manager = team.manager;
  users.assigned = await server.addMember(team);
  users.otherCrew = await server.addMember(team);
  users.invited = await server.addMember(team, { answer: null });
  users.declined = await server.addMember(team, { answer: 'decline' });
  users.removed = await server.addMember(team);
  users.stranger = (await server.createTeam()).manager;
});

const ALL_NAMES = [
  'manager',
  'assigned',
  'otherCrew',
  'invited',
  'declined',
  'removed',
  'stranger',
];

async function listReaders(sql, values) {
  const rowSets = await Promise.all(ALL_NAMES.map(name => users[name].querySql(sql, values)));
  return ALL_NAMES.filter((name, index) => rowSets[index].length > 0);
}

const listRowReaders = (table, id) => listReaders(`SELECT FROM ${table} WHERE id = $1`, [id]);

beforeAll(async () => {
  const { manager, assigned, otherCrew, removed } = users;
  const { membershipId } = assigned;
  const eventId = await createAssignedEvent();
  const draftId = await createAssignedEvent({ status: 'draft' });
  const personalId = await assigned.create('event');
  Object.assign(ids, {
    'published event': eventId,
    'draft event': draftId,
    'event cancelled after publishing': await createAssignedEvent(),
    'event cancelled as a draft': await createAssignedEvent({ status: 'draft' }),
    'unpublished event': await createAssignedEvent(),
    session: await manager.create('session', { eventId }),
    'schedule item': await manager.create('scheduleItem', { eventId }),
    meal: await manager.create('meal', { eventId }),
    'session of a draft': await manager.create('session', { eventId: draftId }),
    'schedule item of a draft': await manager.create('scheduleItem', { eventId: draftId }),
    'meal of a draft': await manager.create('meal', { eventId: draftId }),
    'whole-crew hotel': await manager.create('hotel', { eventId }),
    'own room': await manager.create('hotel', { eventId, memberIds: [membershipId] }),
    'room of unassigned crew': await manager.create('hotel', {
      eventId,
      memberIds: [otherCrew.membershipId],
    }),
    'empty room': await manager.create('hotel', { eventId, isWholeCrew: false }),
    'room at a draft': await manager.create('hotel', {
      eventId: draftId,
      memberIds: [membershipId],
    }),
    'own booked leg': await manager.create('travelLeg', { eventId, teamId, membershipId }),
    'booked leg of unassigned crew': await manager.create('travelLeg', {
      eventId,
      teamId,
      membershipId: otherCrew.membershipId,
    }),
    'booked leg of a draft': await manager.create('travelLeg', {
      eventId: draftId,
      teamId,
      membershipId,
    }),
    'vehicle at a published event': await manager.create('vehicle', {
      teamId,
      eventIds: [eventId],
    }),
    'vehicle at a draft': await manager.create('vehicle', { teamId, eventIds: [draftId] }),
    'vehicle with a driver': await manager.create('vehicle', {
      teamId,
      driverMembershipId: otherCrew.membershipId,
    }),
    'personal event': personalId,
    'personal session': await assigned.create('session', { eventId: personalId }),
    'personal schedule item': await assigned.create('scheduleItem', { eventId: personalId }),
    'personal meal': await assigned.create('meal', { eventId: personalId }),
    'personal hotel': await assigned.create('hotel', { eventId: personalId }),
    block: await assigned.create('personalBlock'),
    'self-entered leg': await assigned.create('travelLeg', { eventId }),
    team: teamId,
    profile: assigned.id,
    'name of an active member': membershipId,
    'address of a crew member': membershipId,
    'address of an invitee': users.invited.membershipId,
    'invitee as a member': users.invited.membershipId,
    invite: users.invited.membershipId,
  });
  await manager.update('event', ids['event cancelled after publishing'], { status: 'cancelled' });
  await manager.update('event', ids['event cancelled as a draft'], { status: 'cancelled' });
  await manager.update('event', ids['unpublished event'], { status: 'draft' });
  await manager.update('membership', removed.membershipId, { status: 'removed' });
});

describe('who sees what', () => {
  it.each([
    ['personal event', ['assigned'], 'events'],
    ['personal session', ['assigned'], 'sessions'],
    ['personal schedule item', ['assigned'], 'schedule_items'],
    ['personal meal', ['assigned'], 'meals'],
    ['personal hotel', ['assigned'], 'hotels'],
    ['block', ['assigned'], 'personal_blocks'],
    ['self-entered leg', ['assigned'], 'travel_legs'],
    ['profile', ['assigned'], 'users'],
    ['published event', ['manager', 'assigned'], 'events'],
    ['event cancelled after publishing', ['manager', 'assigned'], 'events'],
    ['draft event', ['manager'], 'events'],
    ['unpublished event', ['manager'], 'events'],
    ['event cancelled as a draft', ['manager'], 'events'],
    ['session', ['manager', 'assigned'], 'sessions'],
    ['schedule item', ['manager', 'assigned'], 'schedule_items'],
    ['meal', ['manager', 'assigned'], 'meals'],
    ['session of a draft', ['manager'], 'sessions'],
    ['schedule item of a draft', ['manager'], 'schedule_items'],
    ['meal of a draft', ['manager'], 'meals'],
    ['whole-crew hotel', ['manager', 'assigned'], 'hotels'],
    ['own room', ['manager', 'assigned'], 'hotels'],
    ['room of unassigned crew', ['manager'], 'hotels'],
    ['empty room', ['manager'], 'hotels'],
    ['room at a draft', ['manager'], 'hotels'],
    ['own booked leg', ['manager', 'assigned'], 'travel_legs'],
    ['booked leg of unassigned crew', ['manager'], 'travel_legs'],
    ['booked leg of a draft', ['manager'], 'travel_legs'],
    ['vehicle at a published event', ['manager', 'assigned'], 'vehicles'],
    ['vehicle at a draft', ['manager'], 'vehicles'],
    ['vehicle with a driver', ['manager', 'otherCrew'], 'vehicles'],
    ['vehicle at a draft', ['manager'], 'visible_vehicles'],
    ['team', ['manager', 'assigned', 'otherCrew'], 'teams'],
    ['name of an active member', ['manager', 'assigned', 'otherCrew'], 'team_members'],
    ['invitee as a member', ['manager'], 'team_members'],
    ['address of a crew member', ['manager', 'assigned'], 'memberships'],
    ['address of an invitee', ['manager'], 'memberships'],
    ['invite', ['invited'], 'pending_invites'],
  ])('shows the %s to exactly %j', async (rowName, expectedReaders, table) => {
    expect(await listRowReaders(table, ids[rowName])).toEqual(expectedReaders);
  });

  it('shows assignments to managers and to the crew of the event', async () => {
    const readers = await listReaders('SELECT FROM event_assignments WHERE event_id = $1', [
      ids['published event'],
    ]);

    expect(readers).toEqual(['manager', 'assigned']);
  });

  it('shows busy dates to managers only', async () => {
    expect(await listReaders('SELECT FROM busy_days')).toEqual(['manager']);
  });

  it('shows busy ranges to managers only', async () => {
    const readers = await listReaders('SELECT FROM list_busy_ranges($1, 2027)', [teamId]);

    expect(readers).toEqual(['manager']);
  });
});

describe('direct writes', () => {
  const PERMISSION_DENIED = { code: '42501' };

  it.each([
    ['activate an invite', `UPDATE memberships SET status = 'active' WHERE status = 'invited'`],
    ['restore a member', `UPDATE memberships SET status = 'active' WHERE status = 'removed'`],
    ['rewrite user_id', 'UPDATE memberships SET user_id = get_current_user_id()'],
    ['redirect an invite', `UPDATE memberships SET invite_email = 'other@example.com'`],
    [
      'insert an active membership',
      `INSERT INTO memberships (team_id, user_id, invite_email, status)
       SELECT id, get_current_user_id(), 'other@example.com', 'active' FROM teams`,
    ],
    ['move an event to another team', 'UPDATE events SET team_id = gen_random_uuid()'],
    ['move a session to another event', 'UPDATE sessions SET event_id = gen_random_uuid()'],
    ['set published_at', 'UPDATE events SET published_at = now()'],
    ['change their own address', `UPDATE users SET email = 'other@example.com'`],
    ['read availability versions', 'SELECT FROM availability_versions'],
  ])('refuses a manager who tries to %s', async (description, sql) => {
    await expect(users.manager.querySql(sql)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('does not let crew set their own role', async () => {
    const sql = `UPDATE memberships SET role = 'manager' RETURNING id`;

    expect(await users.assigned.querySql(sql)).toEqual([]);
  });

  it("does not let a manager accept another user's invite", async () => {
    const rows = await users.manager.querySql(`SELECT answer_invite($1, 'active')`, [ids.invite]);

    expect(rows).toEqual([{ answer_invite: false }]);
  });
});

describe('schema', () => {
  async function listNames(sql) {
    return (await server.pool.query(sql)).rows.map(row => row.name);
  }

  it('has row security on every table', async () => {
    const tables = await listNames(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity`,
    );

    expect(tables).toEqual([]);
  });

  it('has security_barrier or security_invoker on every view that users can read', async () => {
    const views = await listNames(
      `SELECT relname AS name FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
         AND has_table_privilege('gridcall_user', oid, 'SELECT')
         AND (reloptions && '{security_barrier=true,security_invoker=true}') IS NOT TRUE`,
    );

    expect(views).toEqual([]);
  });

  it('fixes the search_path of every SECURITY DEFINER function', async () => {
    const functions = await listNames(
      `SELECT proname AS name FROM pg_proc
       WHERE pronamespace = 'public'::regnamespace AND prosecdef AND proconfig IS NULL`,
    );

    expect(functions).toEqual([]);
  });

  it('shows no event while app.user_id is empty', async () => {
    const results = await server.pool.query(
      `SET LOCAL ROLE gridcall_user; SET LOCAL app.user_id = ''; SELECT FROM events`,
    );

    expect(results.at(-1).rows).toEqual([]);
  });
});
