import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCreate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

let teamId;
let manager;
let eventId;

beforeEach(async () => {
  ({ teamId, manager } = await server.createTeam());
  eventId = await manager.create('event', { teamId });
});

/** Expects the first change to reach the limit and the second to be refused with `limitText`. */
async function expectLimit([lastAllowedChange, excessChange], limitText) {
  expect(await manager.push([lastAllowedChange, excessChange])).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', statusCode: 422, message: expect.stringContaining(limitText) },
  ]);
}

describe('lengths', () => {
  it.each([
    ['event', 'name', 80],
    ['event', 'venueAddress', 200],
    ['session', 'title', 80],
    ['session', 'location', 200],
    ['session', 'note', 1000],
    ['personalBlock', 'reason', 200],
  ])('limits %s.%s to %i code points after trimming', async (entity, field, limit) => {
    const parent = entity === 'session' ? { eventId } : {};
    const changes = [limit, limit + 1].map(length =>
      buildCreate(entity, { ...parent, [field]: ` ${'🏁'.repeat(length)} ` }),
    );

    await expectLimit(changes, `${limit} characters`);
  });

  it('limits a name to 80 code points in the database too', async () => {
    const renameEvents = () => manager.querySql(`UPDATE events SET name = repeat('🏁', 81)`);

    await expect(renameEvents()).rejects.toMatchObject({ code: '23514' });
  });

  it('limits an event to 14 days', async () => {
    const changes = ['2027-06-14', '2027-06-15'].map(endDate =>
      buildCreate('event', { startDate: '2027-06-01', endDate }),
    );

    await expectLimit(changes, '14 days');
  });

  it.each(['session', 'scheduleItem'])('limits a %s to 14 days', async entity => {
    const personalEventId = await manager.create('event');
    const changes = ['2027-06-15T08:00:00.000Z', '2027-06-15T08:01:00.000Z'].map(endsAt =>
      buildCreate(entity, {
        eventId: personalEventId,
        startsAt: '2027-06-01T08:00:00.000Z',
        endsAt,
      }),
    );

    await expectLimit(changes, '14 days');
  });

  it('limits a block to 366 days', async () => {
    const changes = ['2028-12-31', '2029-01-01'].map(endDate =>
      buildCreate('personalBlock', { startDate: '2028-01-01', endDate }),
    );

    await expectLimit(changes, '366 days');
  });
});

describe('counts', () => {
  const insertMeals = mealCount =>
    server.pool.query(
      `INSERT INTO meals (event_id, kind, starts_at)
       SELECT $1, 'lunch', now() FROM generate_series(1, $2) RETURNING id`,
      [eventId, mealCount],
    );

  it('limits an event to 2,000 rows of all kinds', async () => {
    await insertMeals(1999);

    await expectLimit(
      [buildCreate('session', { eventId }), buildCreate('hotel', { eventId })],
      '2,000 rows',
    );
  });

  it('accepts a row in a full event after a deletion', async () => {
    const { rows } = await insertMeals(2000);
    await manager.delete('meal', rows[0].id);

    expect((await manager.pushOne(buildCreate('session', { eventId }))).status).toBe('applied');
  });

  it('limits a team to 500 members', async () => {
    await server.pool.query(
      `INSERT INTO memberships (team_id, invite_email)
       SELECT $1, index || '@example.com' FROM generate_series(1, 498) AS index`,
      [teamId],
    );
    const changes = ['a@example.com', 'b@example.com'].map(inviteEmail =>
      buildCreate('membership', { teamId, inviteEmail }),
    );

    await expectLimit(changes, '500 members');
  });

  it('limits a team to 2,000 events', async () => {
    await server.pool.query(
      `INSERT INTO events (team_id, name, venue_name, venue_tz, start_date, end_date)
       SELECT $1, 'Test day', 'Spa', 'UTC', current_date, current_date
       FROM generate_series(1, 1998)`,
      [teamId],
    );

    await expectLimit(
      [buildCreate('event', { teamId }), buildCreate('event', { teamId })],
      '2,000 events',
    );
  });

  it('limits a user to 5,000 blocks', async () => {
    await server.pool.query(
      `INSERT INTO personal_blocks (user_id, type, start_date, end_date)
       SELECT $1, 'other', date '2000-01-01' + index * 7, date '2000-01-01' + index * 7
       FROM generate_series(1, 4999) AS index`,
      [manager.id],
    );

    await expectLimit([buildCreate('personalBlock'), buildCreate('personalBlock')], '5,000 blocks');
  });

  it('refuses a push of 101 changes and applies none', async () => {
    const sentAt = new Date().toISOString();
    const changes = Array.from({ length: 101 }, () => ({
      ...buildCreate('personalBlock'),
      updatedAt: sentAt,
    }));

    const { body } = await manager
      .post('/sync/push', { deviceId: randomUUID(), sentAt, changes })
      .expect(422);

    expect(body.details).toEqual([{ path: 'changes', message: 'A push has at most 100 changes' }]);
    expect((await manager.pullRows('user')).personalBlocks).toEqual([]);
  });
});
