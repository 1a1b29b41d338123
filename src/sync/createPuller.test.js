import {
  createSyncedDevice,
  createTestDevice,
  dropRequest,
  PULL,
  PUSH,
  stallRequest,
} from '../../dev/testing/sync/testDevice';

const listRequestedScopeCounts = server =>
  server.listRequests(PULL).flatMap(({ query }) => query.scopes?.split(',').length ?? []);

async function createDeviceWithUnpulledEvents(eventCount) {
  const device = await createTestDevice();
  Array.from({ length: eventCount }).forEach(() => device.server.create('event'));
  return device;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('makes one request and reports no data change when nothing is new', async () => {
  const { device, server } = await createSyncedDevice();
  const listener = jest.fn();
  device.account.subscribeToDataChanges(listener);

  await device.sync();

  expect(server.requests).toHaveLength(1);
  expect(listener).not.toHaveBeenCalled();
});

test('pulls a whole event that became visible long after its last edit', async () => {
  const { device, server, team } = await createSyncedDevice({ role: 'crew' });
  const event = server.create('event', { teamId: team.id });
  server.create('session', { eventId: event.id, title: 'Edited in January' });

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([
    { title: 'Edited in January' },
  ]);
});

test('deletes the rows and marks of every scope that the manifest lacks', async () => {
  const { device, server, team, event, session } = await createSyncedDevice();
  server.update('session', session.id, { location: 'Pit lane' });
  await device.sync();
  [`team:${team.id}`, `event:${event.id}`].forEach(server.removeScope);

  await device.sync();

  expect(
    await device.query(
      'SELECT scope_key FROM records UNION SELECT scope_key FROM change_marks UNION SELECT scope_key FROM scopes',
    ),
  ).toEqual([{ scope_key: 'user' }]);
});

test('keeps an event that was created offline until its push has a result', async () => {
  const device = await createTestDevice();
  await device.create('event', { name: 'Track day' });
  device.server.intercept(PUSH, dropRequest);

  await device.sync();

  expect(await device.listEvents()).toMatchObject([{ name: 'Track day', isQueued: true }]);
});

test("applies a waiting change on top of someone else's pulled change", async () => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { note: 'Wet tyres' });
  server.update('session', session.id, { title: 'Warm-up' });
  server.intercept(PUSH, dropRequest);

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([
    { title: 'Warm-up', note: 'Wet tyres', isQueued: true },
  ]);
});

test('keeps the last good schedule when a pull fails half-way', async () => {
  const { device, server, event, session } = await createSyncedDevice();
  server.delete('session', session.id);
  server.intercept(PULL, ({ respond }) => respond());
  server.intercept(
    PULL,
    async ({ respond }) => new Response((await respond().text()).slice(0, 300)),
  );

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toHaveLength(1);
  expect(device.getStatus().isOffline).toBe(true);
});

test.each([
  ['a login page', () => new Response('<html>Paddock Wi-Fi</html>')],
  ['unrelated JSON', () => Response.json({ manifest: {}, scopes: [] })],
  ['an empty body', () => new Response(null, { status: 200 })],
  [
    'a new hash without a manifest',
    () =>
      Response.json({ pulledAt: '2027-05-01T09:00:00.000Z', manifestHash: 'other', scopes: [] }),
  ],
])('changes nothing when the pull is answered with %s', async (_, fault) => {
  const { device, server } = await createSyncedDevice();
  server.intercept(PULL, fault);

  const { error } = await device.sync();

  expect(error.code).toBe('NETWORK_ERROR');
  expect(await device.listEvents()).toHaveLength(1);
});

test('stores nothing of a large page whose last row is invalid', async () => {
  const device = await createTestDevice();
  Array.from({ length: 600 }).forEach(() => device.server.create('personalBlock'));
  device.server.create('personalBlock', { startDate: 'tomorrow' });

  const { error } = await device.sync();

  expect([error.code, await device.listBlocks()]).toEqual(['NETWORK_ERROR', []]);
});

test('stores each page as it arrives and resumes after a restart', async () => {
  const device = await createDeviceWithUnpulledEvents(20);
  device.server.intercept(PULL, ({ respond }) => respond(), 2);
  device.server.intercept(PULL, dropRequest);
  await device.sync();
  await device.restart();
  expect(await device.listEvents()).toHaveLength(16);
  expect(device.getStatus().isFirstSyncPending).toBe(true);

  await device.sync();

  expect(listRequestedScopeCounts(device.server)).toEqual([16, 4, 4]);
  expect(await device.listEvents()).toHaveLength(20);
});

test('keeps a stored page when the request for the next fails', async () => {
  const device = await createDeviceWithUnpulledEvents(1);
  device.server.create('personalBlock');
  device.server.intercept(PULL, ({ respond }) => respond());
  device.server.intercept(PULL, dropRequest);

  const { error } = await device.sync();

  expect(error.code).toBe('NETWORK_ERROR');
  expect(await device.listBlocks()).toHaveLength(1);
});

test('asks for fewer scopes after a timeout', async () => {
  const device = await createDeviceWithUnpulledEvents(20);
  device.server.intercept(PULL, ({ respond }) => respond());
  device.server.intercept(PULL, stallRequest);

  await device.sync();
  await device.sync();

  expect(listRequestedScopeCounts(device.server)).toEqual([16, 8, 8, 4]);
});

test('asks for one scope after the first page times out', async () => {
  const { device, server } = await createSyncedDevice();
  server.intercept(PULL, stallRequest);

  await device.sync();
  await device.sync();

  expect(server.listRequests(PULL)[1].query).toEqual({ scopes: 'user' });
});

test('catches up on a scope that changed between two pages', async () => {
  const device = await createDeviceWithUnpulledEvents(1);
  device.server.intercept(PULL, ({ respond }) => {
    const response = respond();
    device.server.create('personalBlock');
    return response;
  });

  await device.sync();
  await device.sync();

  expect(await device.listBlocks()).toHaveLength(1);
});
