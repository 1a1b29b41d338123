import { beforeEach, describe, expect, it } from 'vitest';
import { buildCreate, buildUpdate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

let teamId, manager, crew, eventId;

beforeEach(async () => {
  ({ teamId, manager, crew, eventId } = await server.createTeamWithEvent());
});

const removeCrew = () => manager.update('membership', crew.membershipId, { status: 'removed' });
const pullEventRows = () => manager.pullRows(`event:${eventId}`);
const pullVehicles = async () => (await manager.pullRows(`team:${teamId}`)).vehicles;
const pullOwnLegs = async () => (await crew.pullRows('user')).travelLegs;

describe('removing a member', () => {
  it("takes the team's scopes out of their manifest", async () => {
    await removeCrew();

    expect(Object.keys(await crew.pullManifest())).toEqual(['user']);
  });

  it('takes them out of assignments, legs, items, rooms and vehicles', async () => {
    const { membershipId } = crew;
    const bothIds = [membershipId, manager.membershipId];
    await manager.create('travelLeg', { eventId, teamId, membershipId });
    await manager.create('scheduleItem', { eventId, assigneeIds: bothIds });
    await manager.create('hotel', { eventId, memberIds: bothIds });
    await manager.create('vehicle', { teamId, driverMembershipId: membershipId });

    await removeCrew();

    expect(await pullEventRows()).toMatchObject({
      eventAssignments: [],
      travelLegs: [],
      scheduleItems: [{ assigneeIds: [manager.membershipId], needsAssignee: false }],
      hotels: [{ memberIds: [manager.membershipId] }],
    });
    expect(await pullVehicles()).toMatchObject([{ driverMembershipId: null }]);
  });

  it("does not turn their room into the whole crew's", async () => {
    await manager.create('hotel', { eventId, memberIds: [crew.membershipId] });

    await removeCrew();

    expect((await pullEventRows()).hotels).toMatchObject([{ memberIds: [], isWholeCrew: false }]);
  });

  it('marks an item that only they were assigned to as needing an assignee', async () => {
    await manager.create('scheduleItem', { eventId, assigneeIds: [crew.membershipId] });

    await removeCrew();

    const { scheduleItems } = await pullEventRows();
    expect(scheduleItems).toMatchObject([{ assigneeIds: [], needsAssignee: true }]);
  });

  it('clears needsAssignee when the item gets an assignee', async () => {
    const id = await manager.create('scheduleItem', { eventId, assigneeIds: [crew.membershipId] });
    await removeCrew();

    await manager.update('scheduleItem', id, { assigneeIds: [manager.membershipId] });

    expect((await pullEventRows()).scheduleItems).toMatchObject([{ needsAssignee: false }]);
  });

  it("makes their item the whole crew's when that edit was queued before the removal", async () => {
    const id = await manager.create('scheduleItem', { eventId, assigneeIds: [crew.membershipId] });
    await removeCrew();

    await manager.update('scheduleItem', id, { assigneeIds: [] });

    expect((await pullEventRows()).scheduleItems).toMatchObject([{ needsAssignee: false }]);
  });

  it('drops them from an item that was queued before the removal', async () => {
    await removeCrew();

    await manager.create('scheduleItem', { eventId, assigneeIds: [crew.membershipId] });

    const { scheduleItems } = await pullEventRows();
    expect(scheduleItems).toMatchObject([{ assigneeIds: [], needsAssignee: true }]);
  });

  it('rejects an assignment that was queued before the removal', async () => {
    await removeCrew();

    const change = buildCreate('eventAssignment', { eventId, membershipId: crew.membershipId });

    expect((await manager.pushOne(change)).code).toBe('MEMBER_REMOVED');
  });

  it('applies a second removal', async () => {
    await removeCrew();

    const change = buildUpdate('membership', crew.membershipId, { status: 'removed' });

    expect((await manager.pushOne(change)).status).toBe('applied');
  });

  it('gives them none of their earlier events after a new invite', async () => {
    await removeCrew();

    await server.addMember({ teamId, manager }, { user: crew });

    expect(Object.keys(await crew.pullManifest())).toEqual(['user', `team:${teamId}`]);
  });

  it.each([{ status: 'removed' }, { role: 'crew' }])(
    'rejects %j for the last manager, even with another one invited',
    async fields => {
      await server.addMember({ teamId, manager }, { role: 'manager', answer: null });

      const result = await manager.pushOne(buildUpdate('membership', manager.membershipId, fields));

      expect(result).toMatchObject({ status: 'rejected', statusCode: 422, code: 'LAST_MANAGER' });
    },
  );

  it('takes an invitee who declines out of the event', async () => {
    const invitee = await server.addMember({ teamId, manager }, { answer: null });
    await manager.create('eventAssignment', { eventId, membershipId: invitee.membershipId });

    await invitee.post(`/invites/${invitee.membershipId}/decline`).expect(204);

    const { eventAssignments } = await pullEventRows();
    expect(eventAssignments).toMatchObject([{ membershipId: crew.membershipId }]);
  });
});

describe('deleting an event', () => {
  it('takes it off its vehicles', async () => {
    const keptId = await manager.create('event', { teamId });
    await manager.create('vehicle', { teamId, eventIds: [eventId, keptId] });

    await manager.delete('event', eventId);

    expect(await pullVehicles()).toMatchObject([{ eventIds: [keptId] }]);
  });

  it('drops it from a vehicle that was queued before the deletion', async () => {
    await manager.delete('event', eventId);

    await manager.create('vehicle', { teamId, eventIds: [eventId] });

    expect(await pullVehicles()).toMatchObject([{ eventIds: [] }]);
  });

  it('rejects a booked leg that was queued before the deletion with NOT_FOUND', async () => {
    await manager.delete('event', eventId);

    const change = buildCreate('travelLeg', { eventId, teamId, membershipId: crew.membershipId });

    expect((await manager.pushOne(change)).code).toBe('NOT_FOUND');
  });
});

describe('a self-entered leg', () => {
  it('survives the deletion of its event', async () => {
    await crew.create('travelLeg', { eventId });

    await manager.delete('event', eventId);

    expect(await pullOwnLegs()).toMatchObject([{ eventId: null }]);
  });

  it('survives the deletion of a team with vehicles, rooms and booked legs', async () => {
    const { membershipId } = crew;
    const eventIds = [eventId, await manager.create('event', { teamId })];
    await manager.create('vehicle', { teamId, eventIds, driverMembershipId: membershipId });
    await manager.create('hotel', { eventId, memberIds: [membershipId] });
    await manager.create('travelLeg', { eventId, teamId, membershipId });
    await crew.create('travelLeg', { eventId });

    await server.request('delete', `/teams/${teamId}`, { account: manager }).expect(204);

    expect(await pullOwnLegs()).toMatchObject([{ eventId: null }]);
  });

  it('survives the deletion of its block', async () => {
    const blockId = await crew.create('personalBlock');
    await crew.create('travelLeg', { blockId });

    await crew.delete('personalBlock', blockId);

    expect(await pullOwnLegs()).toMatchObject([{ blockId: null }]);
  });

  it('is stored when it arrives after the deletion of its event and block', async () => {
    const blockId = await crew.create('personalBlock');
    await crew.delete('personalBlock', blockId);
    await manager.delete('event', eventId);

    await crew.create('travelLeg', { eventId, blockId });

    expect(await pullOwnLegs()).toMatchObject([{ eventId: null, blockId: null }]);
  });

  it('is stored when it arrives after the clean-up of its deleted block', async () => {
    const blockId = await crew.create('personalBlock');
    await crew.delete('personalBlock', blockId);
    await server.pool.query('DELETE FROM personal_blocks WHERE id = $1', [blockId]);

    await crew.create('travelLeg', { blockId });

    expect(await pullOwnLegs()).toMatchObject([{ blockId: null }]);
  });

  it("is stored when it arrives after the owner's removal from the team", async () => {
    await removeCrew();

    await crew.create('travelLeg', { eventId });

    expect(await pullOwnLegs()).toHaveLength(1);
  });
});
