import { buildCreate } from '../../dev/api/changes.mjs';
import {
  createSyncedDevice,
  dropRequest,
  FORBIDDEN,
  PULL,
  PUSH,
} from '../../dev/testing/sync/testDevice';

async function createRejectedEvent({ sessionCount }) {
  const { device, server, team } = await createSyncedDevice();
  const event = buildCreate('event', { teamId: team.id, name: 'Monza' });
  const sessions = Array.from({ length: sessionCount }, (_, index) =>
    buildCreate('session', { eventId: event.entityId, title: `Stint ${index}` }),
  );
  await device.account.saveChanges([event, ...sessions]);
  const notices = [];
  device.account.subscribeToNotices(notice => notices.push(notice));
  server.decideResult = () => FORBIDDEN;
  await device.sync();
  server.decideResult = () => undefined;
  return { device, server, eventId: event.entityId, notices };
}

test.each([
  ['rejected', FORBIDDEN],
  ['superseded', { status: 'superseded' }],
])('reverts a %s change even if the pull fails, and keeps its fields', async (status, result) => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });
  server.decideResult = () => result;
  server.intercept(PULL, dropRequest);

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([
    { title: 'Free Practice', isQueued: false },
  ]);
  expect(await device.listOutbox()).toMatchObject([
    { status, fields: { title: 'Warm-up' }, canApplyAgain: true },
  ]);
});

test('keeps an applied change visible when the pull fails', async () => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });
  server.intercept(PULL, dropRequest);

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([
    { title: 'Warm-up', isQueued: false },
  ]);
});

test('reverts only the rejected one of two changes to a row', async () => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });
  await device.update('session', session.id, { note: 'Wet tyres' });
  server.decideResult = change => (change.fields.title ? FORBIDDEN : undefined);
  server.intercept(PULL, dropRequest);

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toMatchObject([
    { title: 'Free Practice', note: 'Wet tyres' },
  ]);
});

test('restores an event with its rows when its delete is rejected', async () => {
  const { device, server, event } = await createSyncedDevice();
  await device.delete('event', event.id);
  server.decideResult = () => FORBIDDEN;
  server.intercept(PULL, dropRequest);

  await device.sync();

  expect((await device.getEventDetail(event.id)).sessions).toHaveLength(1);
});

test("deletes an event's rows when its delete is applied", async () => {
  const { device, server, event } = await createSyncedDevice();
  await device.delete('event', event.id);
  server.intercept(PULL, dropRequest);

  await device.sync();

  expect(await device.query("SELECT 1 FROM records WHERE scope_key LIKE 'event:%'")).toEqual([]);
});

test('requests the scope of a rejected change again', async () => {
  const { device, server, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { title: 'Warm-up' });
  server.decideResult = () => FORBIDDEN;

  await device.sync();

  expect(server.listRequests(PULL).at(-1).query.scopes).toBe(`event:${event.id}`);
});

test('describes a rejected change after its team is gone', async () => {
  const { device, server, team, event, session } = await createSyncedDevice();
  await device.update('session', session.id, { note: 'Wet tyres' });
  server.decideResult = () => FORBIDDEN;
  [`team:${team.id}`, `event:${event.id}`].forEach(server.removeScope);

  await device.sync();

  expect(await device.listOutbox()).toMatchObject([
    {
      title: 'Free Practice',
      eventName: '6 Hours of Spa',
      fields: { note: 'Wet tyres' },
      errorCode: 'FORBIDDEN',
      canApplyAgain: false,
    },
  ]);
});

describe('a booked leg that moves to another event', () => {
  async function createMovedLeg() {
    const { device, server, team, membership, event } = await createSyncedDevice();
    const booking = { teamId: team.id, membershipId: membership.id, eventId: event.id };
    const leg = server.create('travelLeg', booking);
    const otherEvent = server.create('event', { teamId: team.id });
    await device.sync();
    await device.update('travelLeg', leg.id, { eventId: otherEvent.id });
    const listLegs = async ({ id }) => (await device.getEventDetail(id)).travelLegs;
    return { device, server, event, otherEvent, leg, listLegs };
  }

  test('returns to its event when the move is rejected', async () => {
    const { device, server, event, listLegs } = await createMovedLeg();
    server.decideResult = () => FORBIDDEN;

    await device.sync();

    expect(await listLegs(event)).toHaveLength(1);
  });

  test('stays moved when its previous event is pulled before the push', async () => {
    const { device, server, otherEvent, leg, listLegs } = await createMovedLeg();
    server.update('travelLeg', leg.id, { note: 'Gate 4' });
    server.intercept(PUSH, dropRequest);

    await device.sync();

    expect(await listLegs(otherEvent)).toMatchObject([{ note: 'Gate 4', isQueued: true }]);
  });
});

test('groups the dependents of a rejected create under it, with one notice', async () => {
  const { device, notices } = await createRejectedEvent({ sessionCount: 120 });

  const entries = await device.listOutbox();

  expect(entries.map(entry => [entry.title, entry.dependents.length])).toEqual([['Monza', 120]]);
  expect(notices).toMatchObject([{ entries: [{ title: 'Monza', status: 'rejected' }] }]);
  expect(device.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 1 });
});

test('applies a group again in order, with new changeIds', async () => {
  const { device, server, eventId } = await createRejectedEvent({ sessionCount: 2 });

  await device.account.applyAgain((await device.listOutbox())[0].id);
  await device.sync();

  const changes = server.listRequests(PUSH).flatMap(({ body }) => body.changes);
  expect(new Set(changes.map(change => change.changeId)).size).toBe(6);
  expect(changes.slice(3).map(({ fields }) => fields.name ?? fields.title)).toEqual([
    'Monza',
    'Stint 0',
    'Stint 1',
  ]);
  expect((await device.getEventDetail(eventId)).sessions).toHaveLength(2);
});

test('discards a whole group', async () => {
  const { device } = await createRejectedEvent({ sessionCount: 2 });

  await device.account.discard((await device.listOutbox())[0].id);

  expect(await device.query('SELECT 1 FROM outbox')).toEqual([]);
});
