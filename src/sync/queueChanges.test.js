import { buildCreate } from '../../dev/api/changes.mjs';
import { createSyncedDevice, createTestDevice } from '../../dev/testing/sync/testDevice';

test('keeps an offline write, marked as queued, across a restart', async () => {
  const device = await createTestDevice();
  await device.create('personalBlock', { reason: 'family' });

  await device.restart();

  expect(await device.listBlocks()).toMatchObject([{ reason: 'family', isQueued: true }]);
  expect(device.getStatus().waitingCount).toBe(1);
});

test('stores quotes, SQL and emoji as text', async () => {
  const device = await createTestDevice();
  const reason = `'); DROP TABLE records; -- "null" \\ 🏁`;

  await device.create('personalBlock', { reason });

  expect(await device.listBlocks()).toMatchObject([{ reason }]);
});

test('queues only the fields that differ from the stored row', async () => {
  const { device, session } = await createSyncedDevice();

  await device.update('session', session.id, { startsAt: session.startsAt, note: 'Wet tyres' });

  expect((await device.listOutbox())[0].fields).toEqual({ note: 'Wet tyres' });
});

test('queues nothing for an update that changes nothing', async () => {
  const { device, session } = await createSyncedDevice();

  await device.update('session', session.id, { title: 'Free Practice' });

  expect(await device.listOutbox()).toEqual([]);
});

test('gives a personal event without a status the status that the server gives it', async () => {
  const device = await createTestDevice();

  await device.create('event', { status: undefined });

  expect(await device.listEvents()).toMatchObject([{ status: 'published' }]);
});

test('queues a repeated create once', async () => {
  const device = await createTestDevice();
  const change = buildCreate('personalBlock');

  await Promise.all([device.account.saveChanges([change]), device.account.saveChanges([change])]);

  expect(await device.listOutbox()).toHaveLength(1);
});

test('saves nothing when one change updates a row that is gone', async () => {
  const device = await createTestDevice();
  const update = { entity: 'meal', operation: 'update', entityId: 'gone', fields: { note: 'A' } };

  await expect(
    device.account.saveChanges([buildCreate('personalBlock'), update]),
  ).rejects.toMatchObject({ code: 'ROW_NOT_FOUND' });

  expect([await device.listBlocks(), await device.listOutbox()]).toEqual([[], []]);
});

test('hides a deleted event at once and keeps its rows until the server accepts', async () => {
  const { device, event } = await createSyncedDevice();

  await device.delete('event', event.id);

  expect([await device.listEvents(), await device.getEventDetail(event.id)]).toEqual([[], null]);
  expect(await device.query("SELECT 1 FROM records WHERE entity = 'session'")).toHaveLength(1);
});

test('names the event of a row that is saved together with it', async () => {
  const device = await createTestDevice();
  const event = buildCreate('event', { name: 'Track day', venueTz: 'Europe/London' });

  await device.account.saveChanges([event, buildCreate('meal', { eventId: event.entityId })]);

  expect((await device.listOutbox())[1]).toMatchObject({
    title: null,
    subject: { kind: 'lunch' },
    eventName: 'Track day',
    timeZone: 'Europe/London',
  });
});

test('describes a deleted assignment by its member', async () => {
  const { device, membership, event } = await createSyncedDevice();
  const id = await device.create('eventAssignment', {
    eventId: event.id,
    membershipId: membership.id,
  });

  await device.delete('eventAssignment', id);

  expect((await device.listOutbox())[1]).toMatchObject({
    operation: 'delete',
    title: 'Alex Morgan',
    eventName: '6 Hours of Spa',
  });
});

test('restores the server state when a waiting change is discarded', async () => {
  const { device, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });

  await device.account.discard((await device.listOutbox())[0].id);

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([
    { title: 'Free Practice', isQueued: false },
  ]);
});

test('discards the dependents of a waiting create and no other change', async () => {
  const device = await createTestDevice();
  const eventId = await device.create('event');
  await device.create('session', { eventId });
  await device.create('personalBlock');

  await device.account.discard((await device.listOutbox())[0].id);

  expect(await device.listOutbox()).toMatchObject([{ entity: 'personalBlock' }]);
});

test('keeps a self-entered leg when the waiting create of its event is discarded', async () => {
  const device = await createTestDevice();
  const eventId = await device.create('event');
  await device.create('travelLeg', { eventId });

  await device.account.discard((await device.listOutbox())[0].id);

  expect(await device.listOutbox()).toMatchObject([{ entity: 'travelLeg', status: 'waiting' }]);
});
