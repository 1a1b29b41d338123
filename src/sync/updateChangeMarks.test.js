import { randomUUID } from 'node:crypto';
import { createSyncedDevice, dropResponse, PUSH } from '../../dev/testing/sync/testDevice';

const AT_0700 = '2027-05-08T07:00:00.000Z';
const AT_0730 = '2027-05-08T07:30:00.000Z';
const AT_0800 = '2027-05-08T08:00:00.000Z';

async function syncAndListChanges(device, event) {
  expect((await device.sync()).error).toBeNull();
  return device.listEventChanges(event.id);
}

async function createDeviceWithMovedSession() {
  const context = await createSyncedDevice();
  context.server.update('session', context.session.id, { startsAt: AT_0730 });
  await context.device.sync();
  return context;
}

test('marks nothing on a first sync', async () => {
  const { device, event } = await createSyncedDevice();

  expect(await device.listEventChanges(event.id)).toEqual([]);
});

test('marks nothing in a newly visible event', async () => {
  const { device, server, team } = await createSyncedDevice();
  const event = server.create('event', { teamId: team.id });
  server.create('session', { eventId: event.id });

  expect(await syncAndListChanges(device, event)).toEqual([]);
});

test('keeps a mark and its count across a restart', async () => {
  const { device, event } = await createDeviceWithMovedSession();

  await device.restart();

  expect(await device.listEventChanges(event.id)).toMatchObject([
    {
      kind: 'updated',
      changedFields: ['startsAt'],
      previous: { startsAt: AT_0800 },
      current: { startsAt: AT_0730 },
    },
  ]);
  expect(await device.listEvents()).toMatchObject([{ changeCount: 1 }]);
});

test('compares a second move with the acknowledged time', async () => {
  const { device, server, event, session } = await createDeviceWithMovedSession();

  server.update('session', session.id, { startsAt: AT_0700 });

  expect(await syncAndListChanges(device, event)).toMatchObject([
    { previous: { startsAt: AT_0800 }, current: { startsAt: AT_0700 } },
  ]);
});

test('compares with the new time once the user has acknowledged it', async () => {
  const { device, server, event, session } = await createDeviceWithMovedSession();
  await device.account.acknowledgeChanges(event.id);

  server.update('session', session.id, { startsAt: AT_0700 });

  expect(await syncAndListChanges(device, event)).toMatchObject([
    { previous: { startsAt: AT_0730 } },
  ]);
});

test('drops the mark of an item that is moved back', async () => {
  const { device, server, event, session } = await createDeviceWithMovedSession();

  server.update('session', session.id, { startsAt: AT_0800 });

  expect(await syncAndListChanges(device, event)).toEqual([]);
});

test('keeps a removal through later pulls, in time order with an addition', async () => {
  const { device, server, event, session } = await createSyncedDevice();
  server.delete('session', session.id);
  await device.sync();

  server.create('meal', { eventId: event.id });

  expect(await syncAndListChanges(device, event)).toMatchObject([
    { kind: 'removed', previous: { title: 'Free Practice' }, current: null },
    { kind: 'added', previous: null, current: { kind: 'lunch' } },
  ]);
});

test('marks a cancellation and new dates', async () => {
  const { device, server, event } = await createSyncedDevice();

  server.update('event', event.id, { status: 'cancelled', endDate: '2027-05-10' });

  expect(await syncAndListChanges(device, event)).toMatchObject([
    { entity: 'event', changedFields: ['endDate', 'status'] },
  ]);
});

test("marks the user's room and travel, and not another member's", async () => {
  const { device, server, team, membership, event } = await createSyncedDevice();

  for (const membershipId of [membership.id, randomUUID()]) {
    server.create('hotel', { eventId: event.id, memberIds: [membershipId] });
    server.create('travelLeg', { eventId: event.id, teamId: team.id, membershipId });
  }

  expect(await syncAndListChanges(device, event)).toMatchObject([
    { entity: 'hotel', current: { memberIds: [membership.id] } },
    { entity: 'travelLeg', current: { membershipId: membership.id } },
  ]);
});

test('does not mark an item that has ended', async () => {
  const { device, server, event, session } = await createSyncedDevice({
    now: '2027-05-08T09:01:00.000Z',
  });

  server.update('session', session.id, { startsAt: AT_0730 });

  expect(await syncAndListChanges(device, event)).toEqual([]);
});

test('marks an upcoming item that is moved into the past', async () => {
  const { device, server, event, session } = await createSyncedDevice({
    now: '2027-05-08T07:45:00.000Z',
  });

  server.update('session', session.id, { startsAt: AT_0700, endsAt: AT_0730 });

  expect(await syncAndListChanges(device, event)).toHaveLength(1);
});

test('does not mark a draft', async () => {
  const { device, server, event } = await createSyncedDevice({ status: 'draft' });

  server.create('meal', { eventId: event.id });

  expect(await syncAndListChanges(device, event)).toEqual([]);
});

test.each([
  ['arrives', ({ respond }) => respond()],
  ['is lost', dropResponse],
])("does not mark the user's own changes when the push response %s", async (_, handlePush) => {
  const { device, server, event, session } = await createSyncedDevice();
  const { id: deletedMealId } = server.create('meal', { eventId: event.id });
  await device.sync();
  await device.account.acknowledgeChanges(event.id);
  await device.update('session', session.id, { startsAt: AT_0730 });
  await device.update('session', session.id, { startsAt: AT_0700 });
  await device.create('scheduleItem', { eventId: event.id });
  await device.delete('meal', deletedMealId);
  server.intercept(PUSH, handlePush);

  await device.sync();

  expect(await device.listEventChanges(event.id)).toEqual([]);
  expect(await syncAndListChanges(device, event)).toEqual([]);
});

test("marks the change that superseded the user's own", async () => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { startsAt: AT_0730 });
  server.update('session', session.id, { startsAt: AT_0700 });
  server.decideResult = () => ({ status: 'superseded' });

  expect(await syncAndListChanges(device, event)).toMatchObject([
    { previous: { startsAt: AT_0800 }, current: { startsAt: AT_0700 } },
  ]);
});

test('drops a mark when the user moves that item themselves', async () => {
  const { device, event, session } = await createDeviceWithMovedSession();

  await device.update('session', session.id, { startsAt: AT_0700 });

  expect(await syncAndListChanges(device, event)).toEqual([]);
});
