import { describe, expect, it } from 'vitest';
import { withUserTransaction } from '../src/database/transactions.js';
import { buildCreate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

// Midnight in this zone is on the previous UTC date, which exposes a DATE parsed as a Date.
process.env.TZ = 'Europe/Berlin';

const server = useSyncServer();

const DAY_MS = 24 * 60 * 60 * 1000;
const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

const listKeys = page => page.scopes.map(scope => scope.key);

async function createEventInDays(user, dayCount, fields) {
  const date = new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
  return `event:${await user.create('event', { startDate: date, endDate: date, ...fields })}`;
}

describe('rows', () => {
  it('returns a block with its dates and wall times as they were sent', async () => {
    const user = await server.createUser();
    const fields = {
      type: 'workshop',
      startDate: '2026-05-03',
      endDate: '2026-05-03',
      allDay: false,
      startTime: '00:00',
      endTime: '17:30',
      reason: 'family',
    };
    const id = await user.create('personalBlock', fields);

    const { personalBlocks } = await user.pullRows('user');

    expect(personalBlocks).toEqual([{ id, userId: user.id, ...fields, updatedAt: INSTANT }]);
  });

  it('returns every kind of row in the scope of its event', async () => {
    const { teamId, manager } = await server.createTeam();
    const { membershipId } = manager;
    const eventId = await manager.create('event', { teamId, venueLat: 50.4372, venueLng: 5.9714 });
    await manager.create('eventAssignment', { eventId, membershipId });
    await manager.create('travelLeg', { eventId, teamId, membershipId });
    for (const entity of ['session', 'scheduleItem', 'meal', 'hotel']) {
      await manager.create(entity, { eventId });
    }

    expect(await manager.pullRows(`event:${eventId}`)).toMatchObject({
      events: [{ teamId, ownerUserId: null, venueLat: 50.4372, publishedAt: INSTANT }],
      eventAssignments: [{ membershipId }],
      sessions: [{ startsAt: '2027-06-24T09:00:00.000Z', note: '', isTimeConfirmed: true }],
      scheduleItems: [{ endsAt: null, assigneeIds: [], needsAssignee: false }],
      meals: [{ kind: 'lunch', location: '' }],
      hotels: [{ checkIn: '2027-06-23', memberIds: [], isWholeCrew: true }],
      travelLegs: [{ membershipId, ownerUserId: null, departTz: 'Europe/London' }],
    });
  });

  it('keeps a self-entered leg in the user scope and out of its event scope', async () => {
    const user = await server.createUser();
    const eventId = await user.create('event');
    const id = await user.create('travelLeg', { eventId });

    expect((await user.pullRows('user')).travelLegs).toMatchObject([{ id, eventId }]);
    expect((await user.pullRows(`event:${eventId}`)).travelLegs).toEqual([]);
  });

  it('gives crew the active members, with no address but their own', async () => {
    const team = await server.createTeam();
    const crew = await server.addMember(team);
    await server.addMember(team, { answer: null });

    const { memberships } = await crew.pullRows(`team:${team.teamId}`);

    expect(Object.fromEntries(memberships.map(row => [row.userId, row.inviteEmail]))).toEqual({
      [team.manager.id]: null,
      [crew.id]: crew.email,
    });
  });

  it('gives crew only the visible events of a vehicle', async () => {
    const { teamId, manager, crew, eventId } = await server.createTeamWithEvent();
    const draftId = await manager.create('event', { teamId, status: 'draft' });
    await manager.create('vehicle', { teamId, eventIds: [draftId, eventId] });

    const { vehicles } = await crew.pullRows(`team:${teamId}`);

    expect(vehicles).toMatchObject([{ eventIds: [eventId] }]);
  });

  it("gives a manager all of a vehicle's events, in the order sent", async () => {
    const { teamId, manager, eventId } = await server.createTeamWithEvent();
    const draftId = await manager.create('event', { teamId, status: 'draft' });
    await manager.create('vehicle', { teamId, eventIds: [draftId, eventId] });

    const { vehicles } = await manager.pullRows(`team:${teamId}`);

    expect(vehicles).toMatchObject([{ eventIds: [draftId, eventId] }]);
  });

  it('gives a manager invited and declined members, but not removed ones', async () => {
    const team = await server.createTeam();
    await server.addMember(team, { answer: null });
    await server.addMember(team, { answer: 'decline' });
    const removed = await server.addMember(team);
    await team.manager.update('membership', removed.membershipId, { status: 'removed' });

    const { memberships } = await team.manager.pullRows(`team:${team.teamId}`);

    expect(memberships.map(row => row.status).sort()).toEqual(['active', 'declined', 'invited']);
  });
});

describe('requests', () => {
  it('sends no manifest and no scopes while manifestHash matches', async () => {
    const { manager } = await server.createTeam();
    const { manifestHash, pulledAt } = await manager.pull();

    const page = await manager.pull({ manifestHash, since: pulledAt });

    expect(page).toEqual({ pulledAt: INSTANT, manifestHash, scopes: [] });
  });

  it('sends only the scope that changed after since', async () => {
    const user = await server.createUser();
    await user.create('event');
    const eventId = await user.create('event');
    const { manifestHash, pulledAt } = await user.pull();
    await user.create('session', { eventId });

    expect(listKeys(await user.pull({ manifestHash, since: pulledAt }))).toEqual([
      `event:${eventId}`,
    ]);
  });

  it('sends an old event whole once the user is assigned to it', async () => {
    const team = await server.createTeam();
    const crew = await server.addMember(team);
    const eventId = await team.manager.create('event', { teamId: team.teamId });
    const sessionId = await team.manager.create('session', { eventId });
    const { manifestHash, pulledAt } = await crew.pull();
    await team.manager.create('eventAssignment', { eventId, membershipId: crew.membershipId });

    const { scopes } = await crew.pull({ manifestHash, since: pulledAt });

    expect(scopes).toMatchObject([{ rows: { sessions: [{ id: sessionId }] } }]);
  });

  it('changes the version for a write that commits after a later pull', async () => {
    const user = await server.createUser();
    const eventId = await user.create('event');

    const pageBeforeCommit = await withUserTransaction(server.pool, user.id, async client => {
      await client.query(`UPDATE events SET name = 'Renamed' WHERE id = $1`, [eventId]);
      return user.pull();
    });
    const { manifestHash, pulledAt, manifest } = pageBeforeCommit;
    const page = await user.pull({ manifestHash, since: pulledAt });

    expect(page.manifest[`event:${eventId}`]).not.toBe(manifest[`event:${eventId}`]);
  });

  it('accepts a since with more fraction digits than PostgreSQL parses', async () => {
    const user = await server.createUser();

    const page = await user.pull({ since: `2020-01-01T00:00:00.${'1'.repeat(200)}Z` });

    expect(listKeys(page)).toEqual(['user']);
  });

  it('sends requested scopes although manifestHash matches', async () => {
    const user = await server.createUser();
    const { manifestHash } = await user.pull();

    expect(listKeys(await user.pull({ manifestHash, scopes: 'user' }))).toEqual(['user']);
  });

  it('ignores repeated, malformed and invisible scope keys', async () => {
    const user = await server.createUser();
    const { teamId } = await server.createTeam();
    const scopes = `team:${teamId},event:x,,user,user,availability:${teamId}:2027,__proto__`;

    expect(listKeys(await user.pull({ scopes }))).toEqual(['user']);
  });
});

describe('paging', () => {
  it('starts a first sync with the user, the team, and the live and next events', async () => {
    const { teamId, manager } = await server.createTeam();
    await createEventInDays(manager, -10, { teamId });
    await createEventInDays(manager, 5, { teamId, status: 'cancelled' });
    await createEventInDays(manager, 20, { teamId });
    const nextKey = await createEventInDays(manager, 10, { teamId });
    const liveKey = await createEventInDays(manager, 0, { teamId });

    expect(listKeys(await manager.pull())).toEqual(['user', `team:${teamId}`, liveKey, nextKey]);
  });

  it('lists upcoming events soonest first, then past events most recent first', async () => {
    const user = await server.createUser();
    const oldKey = await createEventInDays(user, -30);
    const laterKey = await createEventInDays(user, 30);
    const recentKey = await createEventInDays(user, -5);
    const nextKey = await createEventInDays(user, 5);

    const keys = Object.keys(await user.pullManifest());

    expect(keys).toEqual(['user', nextKey, laterKey, recentKey, oldKey]);
  });

  it('sends at most 24 scopes, in the order asked', async () => {
    const user = await server.createUser();
    const changes = Array.from({ length: 25 }, () => buildCreate('event'));
    await user.push(changes);
    const keys = changes.map(change => `event:${change.entityId}`);

    expect(listKeys(await user.pull({ scopes: keys.join() }))).toEqual(keys.slice(0, 24));
  });

  it('sends a scope that exceeds the page size whole and alone', async () => {
    const user = await server.createUser();
    const eventId = await user.create('event');
    await user.querySql(
      `INSERT INTO meals (event_id, kind, starts_at, note)
       SELECT $1, 'lunch', now(), repeat('x', 1000) FROM generate_series(1, 700)`,
      [eventId],
    );

    const { scopes } = await user.pull({ scopes: `event:${eventId},user` });

    expect(scopes.map(scope => scope.rows.meals?.length)).toEqual([700]);
  });
});
