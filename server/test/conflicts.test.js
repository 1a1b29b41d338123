import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCreate, buildDelete, buildUpdate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

const MINUTE_MS = 60_000;

const getTimeInMinutes = minuteCount =>
  new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();

const editAt = (minuteCount, change) => ({ ...change, updatedAt: getTimeInMinutes(minuteCount) });

let team;
let first;
let second;
let eventId;
let itemId;

const buildItemUpdate = fields => buildUpdate('scheduleItem', itemId, fields);

const pullEventRows = () => first.pullRows(`event:${eventId}`);

// Two managers, and an event with one item that were created two hours ago.
beforeEach(async () => {
  team = await server.createTeam();
  first = team.manager;
  second = await server.addMember(team, { role: 'manager' });
  const eventChange = buildCreate('event', { teamId: team.teamId });
  eventId = eventChange.entityId;
  const itemChange = buildCreate('scheduleItem', { eventId });
  itemId = itemChange.entityId;
  await first.push([editAt(-120, eventChange), editAt(-120, itemChange)], {
    deviceId: randomUUID(),
  });
});

describe('last write wins', () => {
  it('keeps edits of different fields that arrive in the order they were made', async () => {
    await first.pushOne(editAt(-20, buildItemUpdate({ startsAt: '2027-06-24T07:30:00.000Z' })));
    await second.pushOne(editAt(-10, buildItemUpdate({ note: 'Bring radios' })));

    expect((await pullEventRows()).scheduleItems).toMatchObject([
      { startsAt: '2027-06-24T07:30:00.000Z', note: 'Bring radios' },
    ]);
  });

  it('reports the older edit as superseded when it arrives last', async () => {
    await second.pushOne(editAt(-10, buildItemUpdate({ note: 'Bring radios' })));

    const result = await first.pushOne(editAt(-20, buildItemUpdate({ title: 'Debrief' })));

    expect(result.status).toBe('superseded');
    expect((await pullEventRows()).scheduleItems).toMatchObject([{ title: 'Briefing' }]);
  });

  it('reports an older edit as applied when the row already has its values', async () => {
    const fields = { startsAt: '2027-06-24T07:30:00.000Z' };
    await second.pushOne(editAt(-10, buildItemUpdate(fields)));

    expect((await first.pushOne(editAt(-20, buildItemUpdate(fields)))).status).toBe('applied');
  });

  it('reports a delete that is older than the last edit as superseded', async () => {
    await second.pushOne(editAt(-10, buildItemUpdate({ note: 'Bring radios' })));

    const result = await first.pushOne(editAt(-20, buildDelete('scheduleItem', itemId)));

    expect(result.status).toBe('superseded');
  });

  it('never lets a device lose to its own earlier write', async () => {
    await first.pushOne(editAt(-10, buildItemUpdate({ note: 'Before the clock change' })));

    const result = await first.pushOne(editAt(-70, buildItemUpdate({ note: 'After' })));

    expect(result.status).toBe('applied');
  });

  it('lets a newer edit win from a clock that is an hour slow', async () => {
    await first.pushOne(editAt(-10, buildItemUpdate({ note: 'Older' })));

    const change = editAt(-65, buildItemUpdate({ note: 'Newer' }));
    const result = await second.pushOne(change, { sentAt: getTimeInMinutes(-60) });

    expect(result.status).toBe('applied');
  });

  it('lets an older edit lose from a clock that is an hour fast', async () => {
    await first.pushOne(editAt(-10, buildItemUpdate({ note: 'Newer' })));

    const change = editAt(40, buildItemUpdate({ note: 'Older' }));
    const result = await second.pushOne(change, { sentAt: getTimeInMinutes(60) });

    expect(result.status).toBe('superseded');
  });

  it("caps an updatedAt in the future at the server's time", async () => {
    await first.pushOne(editAt(600, buildItemUpdate({ note: 'From the future' })));

    expect((await second.pushOne(buildItemUpdate({ note: 'Now' }))).status).toBe('applied');
  });

  it('does not supersede an event edit by a later edit of one of its rows', async () => {
    await second.update('scheduleItem', itemId, { note: 'Bring radios' });

    const change = editAt(-20, buildUpdate('event', eventId, { name: 'Renamed' }));

    expect((await first.pushOne(change)).status).toBe('applied');
  });
});

describe('deleted rows', () => {
  it('does not revive a deleted row with an update', async () => {
    await second.delete('scheduleItem', itemId);

    const result = await first.pushOne(buildItemUpdate({ note: 'Bring radios' }));

    expect(result).toMatchObject({ status: 'rejected', statusCode: 422, code: 'NOT_FOUND' });
    expect((await pullEventRows()).scheduleItems).toEqual([]);
  });

  it('does not revive a deleted block with an update', async () => {
    const id = await first.create('personalBlock');
    await first.delete('personalBlock', id);

    const result = await first.pushOne(buildUpdate('personalBlock', id, { reason: 'family' }));

    expect(result.code).toBe('NOT_FOUND');
    expect((await first.pullRows('user')).personalBlocks).toEqual([]);
  });

  it('applies the second delete of a row', async () => {
    await second.delete('scheduleItem', itemId);

    expect((await first.pushOne(buildDelete('scheduleItem', itemId))).status).toBe('applied');
  });

  it('clears the reason of a deleted block', async () => {
    await first.delete('personalBlock', await first.create('personalBlock', { reason: 'family' }));

    const rows = await first.querySql('SELECT reason, deleted_at FROM personal_blocks');

    expect(rows).toEqual([{ reason: null, deleted_at: expect.any(Date) }]);
  });
});

describe('two managers', () => {
  it('applies both assignments of the same member and stores one', async () => {
    const fields = { eventId, membershipId: second.membershipId };
    await first.create('eventAssignment', fields);

    expect((await second.pushOne(buildCreate('eventAssignment', fields))).status).toBe('applied');
    expect((await pullEventRows()).eventAssignments).toHaveLength(1);
  });

  it("keeps the first manager's assignment when the second undoes a duplicate", async () => {
    const fields = { eventId, membershipId: second.membershipId };
    await first.create('eventAssignment', fields);
    const duplicate = buildCreate('eventAssignment', fields);

    await second.push([duplicate, buildDelete('eventAssignment', duplicate.entityId)]);

    expect((await pullEventRows()).eventAssignments).toMatchObject([fields]);
  });

  it('reports an unassignment that is older than a duplicate assignment as superseded', async () => {
    const fields = { eventId, membershipId: second.membershipId };
    const original = buildCreate('eventAssignment', fields);
    await first.pushOne(editAt(-30, original));
    await second.pushOne(editAt(-10, buildCreate('eventAssignment', fields)));

    const result = await first.pushOne(
      editAt(-20, buildDelete('eventAssignment', original.entityId)),
    );

    expect(result.status).toBe('superseded');
    expect((await pullEventRows()).eventAssignments).toMatchObject([fields]);
  });

  it('applies an unassignment that is newer than a duplicate assignment', async () => {
    const fields = { eventId, membershipId: second.membershipId };
    const original = buildCreate('eventAssignment', fields);
    await first.pushOne(editAt(-30, original));
    await second.pushOne(editAt(-20, buildCreate('eventAssignment', fields)));

    await first.pushOne(editAt(-10, buildDelete('eventAssignment', original.entityId)));

    expect((await pullEventRows()).eventAssignments).toEqual([]);
  });

  it('rejects a duplicate assignment from a crew member', async () => {
    const crew = await server.addMember(team);
    const fields = { eventId, membershipId: crew.membershipId };
    await first.create('eventAssignment', fields);

    expect((await crew.pushOne(buildCreate('eventAssignment', fields))).code).toBe('FORBIDDEN');
  });

  it('rejects the second invite of an address, whatever its case', async () => {
    const { teamId } = team;
    await first.create('membership', { teamId, inviteEmail: 'ana@example.com' });

    const change = buildCreate('membership', { teamId, inviteEmail: 'Ana@Example.com' });

    expect((await second.pushOne(change)).code).toBe('ALREADY_INVITED');
  });

  it('keeps one manager when both demote themselves at once', async () => {
    const results = await Promise.all(
      [first, second].map(manager =>
        manager.pushOne(buildUpdate('membership', manager.membershipId, { role: 'crew' })),
      ),
    );

    expect(results.map(result => result.code ?? result.status).sort()).toEqual([
      'LAST_MANAGER',
      'applied',
    ]);
  });

  it('does not deadlock when removals race edits of the same rows', async () => {
    const { teamId } = team;
    const invites = Array.from({ length: 20 }, (_, index) =>
      buildCreate('membership', { teamId, inviteEmail: `crew${index}@example.com` }),
    );
    await first.push(invites);
    const assigneeIds = invites.map(change => change.entityId);

    await Promise.all([
      first.push(assigneeIds.map(id => buildUpdate('membership', id, { status: 'removed' }))),
      second.push(assigneeIds.map(() => buildItemUpdate({ assigneeIds }))),
    ]);

    expect((await pullEventRows()).scheduleItems).toMatchObject([{ assigneeIds: [] }]);
  });
});
