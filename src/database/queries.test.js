import { createSyncedDevice } from '../../dev/testing/sync/testDevice';
import { hasLiveEvent } from './eventQueries';
import { listTravelLegs } from './personalQueries';
import { getTeamDetail, listTeamAssignments, listTeams } from './teamQueries';

const createInvite = (device, team) =>
  device.create('membership', { teamId: team.id, inviteEmail: 'sam@gridcall.test' });

test('lists events by start date with their team, assignment and permission', async () => {
  const { device, server, team, membership, event } = await createSyncedDevice({ role: 'crew' });
  server.create('eventAssignment', { eventId: event.id, membershipId: membership.id });
  await device.sync();
  await device.create('event', { name: 'Track day', startDate: '2027-04-01' });

  expect(await device.listEvents()).toMatchObject([
    { name: 'Track day', team: null, isAssigned: true, canEdit: true, isQueued: true },
    {
      name: '6 Hours of Spa',
      team: { id: team.id, name: 'Nordkamm Racing', colour: '#E8442E' },
      isAssigned: true,
      canEdit: false,
      crewCount: 1,
      isQueued: false,
    },
  ]);
});

test('lets a manager edit an event without being assigned to it', async () => {
  const { device } = await createSyncedDevice();

  expect(await device.listEvents()).toMatchObject([{ isAssigned: false, canEdit: true }]);
});

test("gives an event its team-booked legs and the user's own", async () => {
  const { device, team, membership, event } = await createSyncedDevice();
  const booking = { teamId: team.id, membershipId: membership.id, eventId: event.id };
  await device.create('travelLeg', { ...booking, fromText: 'Booked' });
  await device.create('travelLeg', {
    eventId: event.id,
    fromText: 'Own',
    departAt: '2027-05-05T07:00:00.000Z',
  });
  await device.create('travelLeg', { fromText: 'Unrelated' });

  const { travelLegs } = await device.getEventDetail(event.id);

  expect(travelLegs.map(leg => leg.fromText)).toEqual(['Own', 'Booked']);
});

test("leaves other members' legs out of the user's travel", async () => {
  const { device, team, membership, event } = await createSyncedDevice();
  const booking = { teamId: team.id, eventId: event.id };
  await device.create('travelLeg', { ...booking, membershipId: membership.id, fromText: 'Mine' });
  await device.create('travelLeg', { ...booking, membershipId: await createInvite(device, team) });

  expect(await device.account.read(listTravelLegs)).toMatchObject([{ fromText: 'Mine' }]);
});

test('hides the booked legs of a locally deleted event', async () => {
  const { device, team, membership, event } = await createSyncedDevice();
  await device.create('travelLeg', {
    teamId: team.id,
    eventId: event.id,
    membershipId: membership.id,
  });

  await device.delete('event', event.id);

  expect(await device.account.read(listTravelLegs)).toEqual([]);
});

test('counts only active members of a team', async () => {
  const { device, team } = await createSyncedDevice();
  await createInvite(device, team);

  expect(await device.account.read(listTeams)).toMatchObject([
    { memberCount: 1, membership: { role: 'manager' } },
  ]);
});

test('hides a member and their assignments as soon as the removal is queued', async () => {
  const { device, team, membership, event } = await createSyncedDevice();
  const membershipId = await createInvite(device, team);
  await device.create('eventAssignment', { eventId: event.id, membershipId });

  await device.update('membership', membershipId, { status: 'removed' });

  const parameters = { teamId: team.id };
  expect((await device.account.read(getTeamDetail, parameters)).memberships).toMatchObject([
    { id: membership.id },
  ]);
  expect(await device.account.read(listTeamAssignments, parameters)).toEqual([]);
  expect((await device.getEventDetail(event.id)).assignments).toEqual([]);
});

test.each([
  ['2027-05-06T13:59:00.000Z', false],
  ['2027-05-06T14:00:00.000Z', true],
  ['2027-05-09T13:59:00.000Z', true],
  ['2027-05-09T14:00:00.000Z', false],
])('at %s, an event in Sydney on 7-9 May is live: %s', async (now, expected) => {
  const { device } = await createSyncedDevice({ venueTz: 'Australia/Sydney' });

  expect(await device.account.read(hasLiveEvent, { now, deviceTimeZone: 'UTC' })).toBe(expected);
});
