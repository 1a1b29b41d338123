import { buildCreate } from '../../dev/api/changes.mjs';
import { createErrorResponse } from '../../dev/testing/sync/scriptedServer';
import {
  createSyncedDevice,
  createTestDevice,
  dropRequest,
  dropResponse,
  PULL,
  PUSH,
  stallRequest,
} from '../../dev/testing/sync/testDevice';

const createBlocks = (device, count) =>
  device.account.saveChanges(Array.from({ length: count }, () => buildCreate('personalBlock')));

const listBatchSizes = server => server.listRequests(PUSH).map(({ body }) => body.changes.length);

function failBatchesWith(server, isFailingChange) {
  server.intercept(
    PUSH,
    ({ body, respond }) =>
      body.changes.some(isFailingChange) ? createErrorResponse(500, 'INTERNAL_ERROR') : respond(),
    Infinity,
  );
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('clears the queued mark once the server applies a change', async () => {
  const device = await createTestDevice();
  await device.create('personalBlock');

  await device.sync();

  expect(await device.listBlocks()).toMatchObject([{ isQueued: false }]);
  expect(device.getStatus().waitingCount).toBe(0);
});

test('sends at most 100 changes in a request', async () => {
  const device = await createTestDevice();
  await createBlocks(device, 250);

  await device.sync();

  expect(listBatchSizes(device.server)).toEqual([100, 100, 50]);
});

test.each([
  ['a lost request', dropRequest],
  ['a timeout', stallRequest],
  ['a 429', () => createErrorResponse(429, 'RATE_LIMITED')],
  ['a 503', () => createErrorResponse(503, 'SERVICE_UNAVAILABLE')],
  ['a login page with status 200', () => new Response('<html>Paddock Wi-Fi</html>')],
  ['results for other changes', () => Response.json({ results: [] })],
])('keeps the change queued and still pulls after %s', async (_, fault) => {
  const device = await createTestDevice();
  await device.create('personalBlock');
  device.server.intercept(PUSH, fault);

  const { error } = await device.sync();

  expect(error).not.toBeNull();
  expect(await device.listOutbox()).toMatchObject([{ status: 'waiting' }]);
  expect(device.getStatus()).toMatchObject({ hasSyncedThisLaunch: true, isOffline: false });
});

test('replays the same changeId and deviceId after a lost response and a restart', async () => {
  const device = await createTestDevice();
  await device.create('personalBlock');
  device.server.intercept(PUSH, dropResponse);
  await device.sync();

  await device.restart();
  await device.sync();

  const [first, second] = device.server.listRequests(PUSH).map(request => request.body);
  expect([second.deviceId, second.changes]).toEqual([first.deviceId, first.changes]);
});

test('ends with the edited row when a create times out and the row is then edited', async () => {
  const device = await createTestDevice();
  const id = await device.create('personalBlock', { reason: 'first' });
  device.server.intercept(PUSH, ({ respond }) => respond() && stallRequest());
  await device.sync();

  await device.update('personalBlock', id, { reason: 'edited' });
  await device.sync();

  expect(device.server.getRow(id).reason).toBe('edited');
  expect(await device.listBlocks()).toMatchObject([{ reason: 'edited', isQueued: false }]);
});

test('does not bring back a row that is deleted while its create is in flight', async () => {
  const device = await createTestDevice();
  const id = await device.create('personalBlock');
  device.server.intercept(PUSH, async ({ respond }) => {
    await device.delete('personalBlock', id);
    return respond();
  });

  await device.sync();
  expect(await device.listBlocks()).toEqual([]);

  await device.sync();
  expect([await device.listBlocks(), device.server.getRow(id)]).toEqual([[], undefined]);
});

test('shows the server state of a change that is discarded while in flight', async () => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });
  server.intercept(PUSH, async ({ body, respond }) => {
    await device.account.discard(body.changes[0].changeId);
    return respond();
  });

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([{ title: 'Warm-up' }]);
});

test('halves the batch after a 413', async () => {
  const device = await createTestDevice();
  await createBlocks(device, 8);
  device.server.intercept(PUSH, () => new Response('Too large', { status: 413 }), 2);

  const { error } = await device.sync();

  expect([error, listBatchSizes(device.server)]).toEqual([null, [8, 4, 2, 4, 2]]);
});

test('pulls after a timeout and halves the batch of the next sync', async () => {
  const { device, server } = await createSyncedDevice();
  await createBlocks(device, 8);
  server.intercept(PUSH, stallRequest);

  await device.sync();
  await device.sync();

  expect(server.requests.slice(0, 3).map(({ route }) => route)).toEqual([PUSH, PULL, PUSH]);
  expect(listBatchSizes(server)).toEqual([8, 4, 4]);
});

test('delays only the dependents of a change that keeps failing', async () => {
  const device = await createTestDevice();
  const eventId = await device.create('event');
  await device.create('session', { eventId });
  await createBlocks(device, 5);
  failBatchesWith(device.server, change => change.entityId === eventId);

  await device.sync();

  expect(await device.listOutbox()).toMatchObject([
    { entity: 'event', status: 'waiting', attemptCount: 1 },
    { entity: 'session', status: 'waiting', attemptCount: 0 },
  ]);
});

test('sends new changes before, and apart from, a change that keeps failing', async () => {
  const { device, server } = await createSyncedDevice();
  const eventId = await device.create('event');
  failBatchesWith(server, change => change.entityId === eventId);
  await device.sync();
  await createBlocks(device, 2);

  await device.sync();

  expect(
    server.listRequests(PUSH).map(({ body }) => body.changes.map(change => change.entity)),
  ).toEqual([['event'], ['personalBlock'], ['personalBlock'], ['event']]);
});

test('reaches a valid change that is queued behind many failing ones', async () => {
  const device = await createTestDevice();
  await createBlocks(device, 5);
  const eventId = await device.create('event');
  failBatchesWith(device.server, change => change.entity === 'personalBlock');

  await device.sync();
  await device.sync();

  expect(device.server.getRow(eventId)).toBeDefined();
});

test('stops pushing to a server that fails every request', async () => {
  const device = await createTestDevice();
  await createBlocks(device, 100);
  failBatchesWith(device.server, () => true);

  await device.sync();

  expect(listBatchSizes(device.server)).toEqual([100, 50, 25, 13, 7, 4, 2, 1, 1, 1]);
});

test('keeps a new assignment behind the failing delete of the previous one', async () => {
  const { device, server, membership, event } = await createSyncedDevice();
  const fields = { eventId: event.id, membershipId: membership.id };
  const previousId = await device.create('eventAssignment', fields);
  await device.sync();
  await device.delete('eventAssignment', previousId);
  const nextId = await device.create('eventAssignment', fields);
  failBatchesWith(server, change => change.operation === 'delete');

  await device.sync();

  expect(server.getRow(nextId)).toBeUndefined();
});

test("keeps the user's own demotion behind a team edit that fails", async () => {
  const { device, server, membership, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });
  await device.update('membership', membership.id, { role: 'crew' });
  failBatchesWith(server, change => change.entity === 'session');

  await device.sync();
  await device.sync();

  expect(server.getRow(membership.id).role).toBe('manager');
});

test("sends another manager's demotion past a team edit that fails", async () => {
  const { device, server, team, session } = await createSyncedDevice();
  const invite = { teamId: team.id, inviteEmail: 'sam@gridcall.test', role: 'manager' };
  const otherManager = server.create('membership', invite);
  await device.sync();
  await device.update('session', session.id, { title: 'Warm-up' });
  await device.update('membership', otherManager.id, { role: 'crew' });
  failBatchesWith(server, change => change.entity === 'session');

  await device.sync();

  expect(server.getRow(otherManager.id).role).toBe('crew');
});

test('does not publish an event before an earlier edit of its timetable', async () => {
  const { device, server, event, session } = await createSyncedDevice({ status: 'draft' });
  await device.update('session', session.id, { startsAt: '2027-05-08T08:30:00.000Z' });
  await device.update('event', event.id, { status: 'published' });
  failBatchesWith(server, change => change.entity === 'session');

  await device.sync();
  await device.sync();

  expect(server.getRow(event.id).status).toBe('draft');
});
