import { createAccount } from '../api/account.mjs';
import { buildCreate, buildPushBody } from '../api/changes.mjs';
import { seedDemo } from '../demo/seedDemo.mjs';

async function pushOne(account, change) {
  const body = buildPushBody(account.deviceId, [change]);
  return (await account.request('POST /sync/push', body)).results[0];
}

const countRows = rows =>
  Object.fromEntries(Object.entries(rows).map(([name, list]) => [name, list.length]));

export function describeSyncRoutes(backend) {
  describe('/sync', () => {
    let demo;

    // The demo pushes every entity, and each response is checked against its schema.
    beforeAll(async () => {
      demo = await seedDemo(backend, { today: '2027-05-08' });
    });

    test.each([
      ['manager', { hotels: 4, travelLegs: 5 }],
      ['freelancer', { hotels: 1, travelLegs: 2 }],
    ])('sends the %s every collection of an event', async (personKey, expectedCounts) => {
      const rows = await demo[personKey].pullScope(`event:${demo.events.spa.id}`);

      expect(countRows(rows)).toEqual({
        events: 1,
        eventAssignments: 8,
        sessions: 6,
        scheduleItems: 12,
        meals: 8,
        ...expectedCounts,
      });
    });

    test('sends every collection of a team', async () => {
      const rows = await demo.manager.pullScope(`team:${demo.teams.nordlicht.id}`);

      expect(countRows(rows)).toEqual({ teams: 1, memberships: 9, vehicles: 3 });
    });

    test('sends busy ranges with dates only', async () => {
      const rows = await demo.manager.pullScope(`availability:${demo.teams.nordlicht.id}:2027`);

      expect(rows.busyRanges).toContainEqual({
        userId: demo.freelancer.id,
        startDate: '2027-05-27',
        endDate: '2027-05-28',
      });
    });

    test('lists only the user scope for an empty account', async () => {
      const { manifest } = await demo.newcomer.request('GET /sync/pull');

      expect(Object.keys(manifest)).toEqual(['user']);
    });

    test('omits the manifest and the scopes while manifestHash matches', async () => {
      const { manifestHash } = await demo.freelancer.request('GET /sync/pull');
      const response = await demo.freelancer.request(`GET /sync/pull?manifestHash=${manifestHash}`);

      expect(response).toEqual({ pulledAt: expect.any(String), manifestHash, scopes: [] });
    });

    test('applies an update and a delete', async () => {
      const account = await createAccount(backend);
      const keptBlock = await account.create('personalBlock');
      const deletedBlock = await account.create('personalBlock');
      await account.update('personalBlock', keptBlock.id, { reason: 'Dentist' });
      await account.delete('personalBlock', deletedBlock.id);

      const { personalBlocks } = await account.pullScope('user');

      expect(personalBlocks).toMatchObject([{ id: keptBlock.id, reason: 'Dentist' }]);
    });

    test('returns the first result for a replayed change', async () => {
      const account = await createAccount(backend);
      const body = buildPushBody(account.deviceId, [buildCreate('personalBlock')]);
      await account.request('POST /sync/push', body);

      expect((await account.request('POST /sync/push', body)).results).toMatchObject([
        { status: 'applied' },
      ]);
    });

    test('rejects a crew member’s edit with 403', async () => {
      const result = await pushOne(
        demo.freelancer,
        buildCreate('meal', { eventId: demo.events.spa.id }),
      );

      expect(result).toMatchObject({ status: 'rejected', statusCode: 403, code: 'FORBIDDEN' });
    });

    test.each([
      ['an unknown type', { type: 'holiday' }],
      ['an end before the start', { endDate: '2027-05-01' }],
      ['a reason of 201 characters', { reason: 'x'.repeat(201) }],
    ])('rejects a block with %s with 422', async (_description, fields) => {
      const result = await pushOne(demo.newcomer, buildCreate('personalBlock', fields));

      expect(result).toMatchObject({
        status: 'rejected',
        statusCode: 422,
        code: 'VALIDATION_FAILED',
      });
    });

    test('rejects the demotion of the last manager with 422', async () => {
      const result = await pushOne(demo.manager, {
        entity: 'membership',
        entityId: demo.teams.nordlicht.membership.id,
        operation: 'update',
        fields: { role: 'crew' },
      });

      expect(result).toMatchObject({ status: 'rejected', statusCode: 422, code: 'LAST_MANAGER' });
    });
  });
}
