import { createErrorResponse } from '../../dev/testing/sync/scriptedServer';
import { createSyncedDevice, dropRequest, PULL } from '../../dev/testing/sync/testDevice';
import { startScheduler } from './startScheduler';

const DURING_EVENT = '2027-05-08T08:00:00.000Z';

/** Starts a scheduler, and lets its first sync finish. */
async function startScheduledDevice({ now, fault } = {}) {
  const { device, server } = await createSyncedDevice({ now });
  if (fault) {
    server.intercept(PULL, fault, Infinity);
  }
  const scheduler = startScheduler({ account: device.account, services: device.services });

  /** Advances the timers, waits for the sync that is running, and returns the pull count. */
  async function countPullsAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    while (device.getStatus().isSyncing) {
      await new Promise(resolve => setImmediate(resolve));
    }
    return server.listRequests(PULL).length;
  }
  expect(await countPullsAfter(0)).toBe(1);
  return { device, server, scheduler, countPullsAfter };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('does not poll while no event is live', async () => {
  const { countPullsAfter } = await startScheduledDevice();

  expect(await countPullsAfter(600_000)).toBe(1);
});

test('syncs every 60 seconds during a live event', async () => {
  const { countPullsAfter } = await startScheduledDevice({ now: DURING_EVENT });

  expect(await countPullsAfter(59_999)).toBe(1);
  expect(await countPullsAfter(1)).toBe(2);
  expect(await countPullsAfter(60_000)).toBe(3);
});

test('starts polling when an event becomes live while the app is open', async () => {
  const { countPullsAfter } = await startScheduledDevice({ now: '2027-05-06T21:58:30.000Z' });

  expect(await countPullsAfter(60_000)).toBe(1);
  expect(await countPullsAfter(60_000)).toBe(2);
});

test('pauses in the background and syncs on foreground', async () => {
  const { scheduler, countPullsAfter } = await startScheduledDevice({ now: DURING_EVENT });

  scheduler.setForeground(false);
  expect(await countPullsAfter(600_000)).toBe(1);

  scheduler.setForeground(true);
  expect(await countPullsAfter(0)).toBe(2);
});

test('syncs after a write', async () => {
  const { device, server, countPullsAfter } = await startScheduledDevice();

  const id = await device.create('personalBlock');
  await countPullsAfter(0);

  expect(server.getRow(id)).toBeDefined();
});

test('reports a lost connection, and syncs on reconnect', async () => {
  const { device, countPullsAfter } = await startScheduledDevice();

  device.services.connectivity.setConnected(false);
  expect(device.getStatus().isOffline).toBe(true);

  device.services.connectivity.setConnected(true);
  expect(await countPullsAfter(0)).toBe(2);
  expect(device.getStatus().isOffline).toBe(false);
});

test('doubles the jittered delay after each failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { countPullsAfter } = await startScheduledDevice({ fault: dropRequest });

  expect(await countPullsAfter(1_499)).toBe(1);
  expect(await countPullsAfter(1)).toBe(2);
  expect(await countPullsAfter(2_999)).toBe(2);
  expect(await countPullsAfter(1)).toBe(3);
});

test('waits for as long as a 429 asks', async () => {
  const fault = () => createErrorResponse(429, 'RATE_LIMITED', [{ retryAfterSeconds: 30 }]);
  const { countPullsAfter } = await startScheduledDevice({ fault });

  expect(await countPullsAfter(30_000)).toBe(1);
  expect(await countPullsAfter(2_000)).toBe(2);
});

test('serves all requests made during a sync with one further sync', async () => {
  const { device, countPullsAfter } = await startScheduledDevice();

  await Promise.all([device.sync(), device.sync(), device.sync(), device.sync()]);

  expect(await countPullsAfter(0)).toBe(3);
});

test('leaves no timer after it is stopped with a request in flight', async () => {
  const { device, server, scheduler } = await startScheduledDevice();
  server.intercept(PULL, () => {
    scheduler.stop();
    device.client.close();
    return new Promise(() => {});
  });

  await device.sync();

  expect(jest.getTimerCount()).toBe(0);
});
