import { beforeEach, expect, it } from 'vitest';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

let teamId, manager, crew, eventId;

beforeEach(async () => {
  ({ teamId, manager, crew, eventId } = await server.createTeamWithEvent());
});

/** Returns the kinds of the scopes that `operation` adds to, changes in or drops from a manifest. */
async function listChangedScopeKinds(user, operation) {
  const before = await user.pullManifest();
  await operation();
  const after = await user.pullManifest();
  const changedKeys = Object.keys({ ...before, ...after }).filter(
    key => before[key] !== after[key],
  );
  return [...new Set(changedKeys.map(key => key.split(':')[0]))].sort();
}

it.each(['session', 'scheduleItem', 'meal', 'hotel'])(
  'changes the event version with each write of a %s',
  async entity => {
    let id;
    const kinds = [
      await listChangedScopeKinds(
        crew,
        async () => (id = await manager.create(entity, { eventId })),
      ),
      await listChangedScopeKinds(crew, () => manager.update(entity, id, { note: 'Edited' })),
      await listChangedScopeKinds(crew, () => manager.delete(entity, id)),
    ];

    expect(kinds).toEqual([['event'], ['event'], ['event']]);
  },
);

it('changes the version of the event that a booked leg moves away from', async () => {
  const id = await manager.create('travelLeg', {
    eventId,
    teamId,
    membershipId: crew.membershipId,
  });
  const draftId = await manager.create('event', { teamId, status: 'draft' });

  const moveLeg = () => manager.update('travelLeg', id, { eventId: draftId });

  expect(await listChangedScopeKinds(crew, moveLeg)).toEqual(['event']);
});

it('changes every scope of a member who is promoted', async () => {
  const promote = () => manager.update('membership', crew.membershipId, { role: 'manager' });

  expect(await listChangedScopeKinds(crew, promote)).toEqual(['availability', 'event', 'team']);
});

it("changes the team version with a member's name", async () => {
  const rename = () => crew.update('user', crew.id, { displayName: 'Renamed' });

  expect(await listChangedScopeKinds(manager, rename)).toEqual(['team']);
});

it("changes the team version when an event's vehicle becomes hidden", async () => {
  await manager.create('vehicle', { teamId, eventIds: [eventId] });

  const unpublish = () => manager.update('event', eventId, { status: 'draft' });

  expect(await listChangedScopeKinds(crew, unpublish)).toEqual(['event', 'team']);
});

it("changes the team version when an event of the driver's vehicle becomes hidden", async () => {
  const driverMembershipId = crew.membershipId;
  await manager.create('vehicle', { teamId, driverMembershipId, eventIds: [eventId] });

  const unpublish = () => manager.update('event', eventId, { status: 'draft' });

  expect(await listChangedScopeKinds(crew, unpublish)).toEqual(['event', 'team']);
});

it('changes the user version when an invite arrives, changes and is withdrawn', async () => {
  const user = await server.createUser();
  let id;
  const invite = async () => {
    id = await manager.create('membership', { teamId, inviteEmail: user.email });
  };

  const kinds = [
    await listChangedScopeKinds(user, invite),
    await listChangedScopeKinds(user, () => manager.update('team', teamId, { name: 'Renamed' })),
    await listChangedScopeKinds(user, () =>
      manager.update('membership', id, { status: 'removed' }),
    ),
  ];

  expect(kinds).toEqual([['user'], ['user'], ['user']]);
});

it('changes the user version when a self-entered leg loses its event', async () => {
  await crew.create('travelLeg', { eventId });

  const deleteEvent = () => manager.delete('event', eventId);

  expect(await listChangedScopeKinds(crew, deleteEvent)).toEqual(['event', 'user']);
});

it("changes nothing for a manager with a member's own leg, event or home zone", async () => {
  const editPersonalRows = async () => {
    await crew.create('travelLeg', { eventId });
    await crew.create('event');
    await crew.update('user', crew.id, { homeTz: 'Asia/Tokyo' });
  };

  expect(await listChangedScopeKinds(manager, editPersonalRows)).toEqual([]);
});

it('changes nothing for crew when a draft is planned', async () => {
  const planDraft = async () => {
    const draftId = await manager.create('event', { teamId, status: 'draft' });
    await manager.create('eventAssignment', { eventId: draftId, membershipId: crew.membershipId });
  };

  expect(await listChangedScopeKinds(crew, planDraft)).toEqual([]);
});
