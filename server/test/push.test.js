import { beforeAll, describe, expect, it } from 'vitest';
import { buildCreate, buildDelete, buildUpdate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

const FORBIDDEN = { status: 'rejected', statusCode: 403, code: 'FORBIDDEN' };
const INVALID = { status: 'rejected', statusCode: 422, code: 'VALIDATION_FAILED' };
const INVALID_REFERENCE = { status: 'rejected', statusCode: 422, code: 'INVALID_REFERENCE' };

describe('validation', () => {
  let user;
  let eventId;

  beforeAll(async () => {
    user = await server.createUser();
    eventId = await user.create('event');
  });

  it.each([
    ['an unknown entity', { entity: 'password' }],
    ['an unknown operation', { operation: 'upsert' }],
    ['a malformed changeId', { changeId: 'first' }],
    ['a malformed entityId', { entityId: 7 }],
    ['fields that are not an object', { fields: [] }],
    ['a field name with a NUL character', { fields: { 'a\0\ud800': 1 } }],
  ])('rejects only the change with %s', async (description, overrides) => {
    const changes = [
      { ...buildCreate('personalBlock'), ...overrides },
      buildCreate('personalBlock'),
    ];

    expect(await user.push(changes)).toMatchObject([INVALID, { status: 'applied' }]);
  });

  it.each([
    ['personalBlock', { endDate: '2027-05-02' }, 'endDate must be on or after startDate'],
    ['personalBlock', { startDate: '2027-02-30' }, 'startDate'],
    ['personalBlock', { reasn: 'family' }, 'reasn'],
    [
      'personalBlock',
      { endDate: '2027-05-03', allDay: false, startTime: '10:00', endTime: '09:00' },
      'endTime must be after startTime',
    ],
    ['event', { name: '   ' }, 'name'],
    ['event', { venueTz: 'Mars/Olympus' }, 'venueTz'],
    ['event', { venueLat: 50 }, 'venueLat and venueLng'],
    ['travelLeg', { arriveAt: '2027-06-23T07:59:00.000Z' }, 'arriveAt must be on or after'],
  ])('rejects a %s with %j and names the rule', async (entity, fields, expectedText) => {
    const result = await user.pushOne(buildCreate(entity, fields));

    expect(result).toMatchObject({ ...INVALID, message: expect.stringContaining(expectedText) });
  });

  it('checks an update against the stored fields', async () => {
    const id = await user.create('session', { eventId });

    const change = buildUpdate('session', id, { startsAt: '2027-06-24T10:30:00.000Z' });

    expect(await user.pushOne(change)).toMatchObject(INVALID);
  });

  it('rejects a session whose start and end are in the same millisecond', async () => {
    const times = { startsAt: '2027-06-24T09:00:00.0001Z', endsAt: '2027-06-24T09:00:00.0009Z' };

    const result = await user.pushOne(buildCreate('session', { eventId, ...times }));

    expect(result).toMatchObject(INVALID);
  });

  it('stores text with SQL and JSON syntax unchanged', async () => {
    const note = `'); DROP TABLE meals; -- "\\u0000" $1 {a,b}`;
    const id = await user.create('meal', { eventId, location: note });
    await user.update('meal', id, { note });

    const { meals } = await user.pullRows(`event:${eventId}`);

    expect(meals).toMatchObject([{ location: note, note }]);
  });

  it('clears a field that an update sets to null', async () => {
    const id = await user.create('personalBlock', { reason: 'family' });
    await user.update('personalBlock', id, { reason: null });

    expect((await user.pullRows('user')).personalBlocks).toContainEqual(
      expect.objectContaining({ id, reason: null }),
    );
  });

  it('accepts a whole pulled row as the fields of an update', async () => {
    const [event] = (await user.pullRows(`event:${eventId}`)).events;

    const result = await user.pushOne(buildUpdate('event', eventId, { ...event, name: 'Renamed' }));

    expect(result.status).toBe('applied');
  });
});

describe('permissions', () => {
  let team;
  let otherTeam;
  let crew;
  const ids = {};
  const createFields = {};

  beforeAll(async () => {
    team = await server.createTeam();
    otherTeam = await server.createTeam();
    crew = await server.addMember(team);
    const { teamId, manager } = team;
    const { membershipId } = crew;
    const eventId = await manager.create('event', { teamId });
    Object.assign(createFields, {
      event: { teamId },
      membership: { teamId, inviteEmail: 'new@example.com' },
      vehicle: { teamId, eventIds: [eventId] },
      eventAssignment: { eventId, membershipId },
      session: { eventId },
      scheduleItem: { eventId },
      meal: { eventId },
      hotel: { eventId },
      travelLeg: { eventId, teamId, membershipId },
    });
    for (const [entity, fields] of Object.entries(createFields)) {
      ids[entity] = await manager.create(entity, fields);
    }
    Object.assign(ids, { team: teamId, membership: membershipId, event: eventId });
    ids.otherEvent = await otherTeam.manager.create('event', { teamId: otherTeam.teamId });
  });

  describe.each([
    ['team', { name: 'Renamed' }],
    ['membership', { role: 'manager' }],
    ['vehicle', { label: 'Renamed' }],
    ['event', { name: 'Renamed' }],
    ['eventAssignment', {}],
    ['session', { title: 'Renamed' }],
    ['scheduleItem', { note: 'Edited' }],
    ['meal', { note: 'Edited' }],
    ['hotel', { note: 'Edited' }],
    ['travelLeg', { note: 'Edited' }],
  ])('%s', (entity, fields) => {
    const buildChanges = () => [
      buildCreate(entity, createFields[entity]),
      buildUpdate(entity, ids[entity], fields),
      buildDelete(entity, ids[entity]),
    ];

    it('refuses every write by crew with 403', async () => {
      expect(await crew.push(buildChanges())).toMatchObject([FORBIDDEN, FORBIDDEN, FORBIDDEN]);
    });

    it("refuses every write by another team's manager with 403", async () => {
      const results = await otherTeam.manager.push(buildChanges());

      expect(results).toMatchObject([FORBIDDEN, FORBIDDEN, FORBIDDEN]);
    });
  });

  it('refuses the queued edit of a manager who was demoted', async () => {
    const demoted = await server.addMember(team, { role: 'manager' });
    await team.manager.update('membership', demoted.membershipId, { role: 'crew' });

    const result = await demoted.pushOne(buildUpdate('session', ids.session, { note: 'Edited' }));

    expect(result).toMatchObject(FORBIDDEN);
  });

  it('refuses a block for another user', async () => {
    const change = buildCreate('personalBlock', { userId: crew.id });

    expect(await team.manager.pushOne(change)).toMatchObject(FORBIDDEN);
  });

  it("refuses an update of another user's profile", async () => {
    const change = buildUpdate('user', crew.id, { displayName: 'Renamed' });

    expect(await team.manager.pushOne(change)).toMatchObject(FORBIDDEN);
  });

  it("rejects a create with the id of another user's row", async () => {
    const entityId = await crew.create('personalBlock');

    const result = await team.manager.pushOne({ ...buildCreate('personalBlock'), entityId });

    expect(result).toMatchObject(INVALID);
  });

  it('refuses to move a session to another event', async () => {
    const eventId = await team.manager.create('event', { teamId: team.teamId });

    const result = await team.manager.pushOne(buildUpdate('session', ids.session, { eventId }));

    expect(result).toMatchObject(FORBIDDEN);
  });

  it.each([
    ['eventAssignment', membershipId => ({ membershipId })],
    ['travelLeg', membershipId => ({ membershipId })],
    ['scheduleItem', membershipId => ({ assigneeIds: [membershipId] })],
    ['hotel', membershipId => ({ memberIds: [membershipId] })],
    ['vehicle', membershipId => ({ driverMembershipId: membershipId })],
  ])('rejects a %s that names a member of another team', async (entity, buildFields) => {
    const fields = { ...createFields[entity], ...buildFields(otherTeam.manager.membershipId) };

    expect(await team.manager.pushOne(buildCreate(entity, fields))).toMatchObject(
      INVALID_REFERENCE,
    );
  });

  it("rejects a vehicle at another team's event", async () => {
    const change = buildUpdate('vehicle', ids.vehicle, { eventIds: [ids.otherEvent] });

    expect(await team.manager.pushOne(change)).toMatchObject(INVALID_REFERENCE);
  });

  it("rejects a self-entered leg on another team's event", async () => {
    const change = buildCreate('travelLeg', { eventId: ids.otherEvent });

    expect(await crew.pushOne(change)).toMatchObject(INVALID_REFERENCE);
  });

  it("rejects a self-entered leg on another user's block", async () => {
    const change = buildCreate('travelLeg', { blockId: await crew.create('personalBlock') });

    expect(await team.manager.pushOne(change)).toMatchObject(INVALID_REFERENCE);
  });
});
