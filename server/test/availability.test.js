import { beforeEach, describe, expect, it } from 'vitest';
import { buildCreate, buildUpdate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

let team;
let manager;
let crew;

beforeEach(async () => {
  team = await server.createTeam();
  manager = team.manager;
  crew = await server.addMember(team);
});

const createBlock = (startDate, endDate) => crew.create('personalBlock', { startDate, endDate });

async function pullRanges(year) {
  const rows = await manager.pullRows(`availability:${team.teamId}:${year}`);
  return rows?.busyRanges.map(({ startDate, endDate }) => `${startDate}/${endDate}`);
}

async function listBusyDates() {
  const rows = await manager.querySql('SELECT date FROM busy_days ORDER BY date');
  return rows.map(row => row.date);
}

async function listAvailabilityYears(user) {
  const keys = Object.keys(await user.pullManifest());
  const availabilityKeys = keys.filter(key => key.startsWith('availability:'));
  return availabilityKeys.map(key => Number(key.split(':')[2])).sort();
}

async function pullEveryScope() {
  const scopes = Object.keys(await manager.pullManifest()).join();
  return { ...(await manager.pull({ scopes })), pulledAt: undefined };
}

describe('busy dates', () => {
  it('has one row for each date of overlapping blocks', async () => {
    await createBlock('2027-05-03', '2027-05-04');
    await createBlock('2027-05-04', '2027-05-05');

    expect(await listBusyDates()).toEqual(['2027-05-03', '2027-05-04', '2027-05-05']);
  });

  it('merges adjacent blocks into one range', async () => {
    await createBlock('2027-05-03', '2027-05-05');
    await createBlock('2027-05-06', '2027-05-06');
    await createBlock('2027-05-08', '2027-05-08');

    expect(await pullRanges(2027)).toEqual(['2027-05-03/2027-05-06', '2027-05-08/2027-05-08']);
  });

  it('splits a range at the new year', async () => {
    await createBlock('2020-12-30', '2021-01-02');

    expect(await pullRanges(2020)).toEqual(['2020-12-30/2020-12-31']);
    expect(await pullRanges(2021)).toEqual(['2021-01-01/2021-01-02']);
  });

  it('ignores events and deleted blocks', async () => {
    await crew.create('event');
    await crew.delete('personalBlock', await crew.create('personalBlock'));

    expect(await listBusyDates()).toEqual([]);
  });
});

describe('scopes', () => {
  const currentYear = new Date().getUTCFullYear();

  it('cover the current year, the next year and each year with a busy date', async () => {
    await createBlock('2020-05-03', '2020-05-05');

    expect(await listAvailabilityYears(manager)).toEqual([2020, currentYear, currentYear + 1]);
  });

  it('follow a block that moves to another year', async () => {
    const id = await createBlock('2020-05-03', '2020-05-05');

    await crew.update('personalBlock', id, { startDate: '2021-05-03', endDate: '2021-05-05' });

    expect(await listAvailabilityYears(manager)).toEqual([2021, currentYear, currentYear + 1]);
  });

  it('change version when a block gets another date', async () => {
    const key = `availability:${team.teamId}:2027`;
    const id = await createBlock('2027-05-03', '2027-05-05');
    const before = await manager.pullManifest();

    await crew.update('personalBlock', id, { endDate: '2027-05-06' });

    expect((await manager.pullManifest())[key]).not.toBe(before[key]);
  });

  it('do not exist for crew', async () => {
    await crew.create('personalBlock');

    expect(await listAvailabilityYears(crew)).toEqual([]);
  });
});

describe('members who are not active', () => {
  it.each([
    ['an invited', null],
    ['a declined', 'decline'],
  ])('shares no busy date of %s member', async (description, answer) => {
    const invitee = await server.addMember(team, { answer });
    await invitee.create('personalBlock', { startDate: '2020-05-03', endDate: '2020-05-05' });

    expect(await listBusyDates()).toEqual([]);
    expect(await pullRanges(2020)).toBeUndefined();
  });

  it('shares no busy date of a removed member', async () => {
    await createBlock('2020-05-03', '2020-05-05');

    await manager.update('membership', crew.membershipId, { status: 'removed' });

    expect(await listBusyDates()).toEqual([]);
    expect(await pullRanges(2020)).toBeUndefined();
  });

  it('refuses a manager who creates or updates a membership as active', async () => {
    const invitee = await server.addMember(team, { answer: null });
    const invite = { teamId: team.teamId, inviteEmail: 'new@example.com' };

    const results = await manager.push([
      buildUpdate('membership', invitee.membershipId, { status: 'active' }),
      buildCreate('membership', { ...invite, status: 'active' }),
      buildCreate('membership', { ...invite, userId: invitee.id }),
    ]);

    expect(results.map(result => result.statusCode)).toEqual([403, 403, 403]);
  });

  it("runs a manager's predicate on no date of a non-member", async () => {
    const stranger = await server.createUser();
    await stranger.create('personalBlock');

    // The cast fails, and quotes the date, for every row that reaches it.
    const rows = await manager.querySql('SELECT FROM busy_days WHERE date::text::integer = 0');

    expect(rows).toEqual([]);
  });
});

describe('the private fields of a block', () => {
  const PRIVATE_FIELDS = {
    type: 'workshop',
    reason: 'interview-7f3a9c',
    allDay: false,
    startTime: '09:41',
    endTime: '16:23',
  };
  let privatePattern;
  let blockId;

  beforeEach(async () => {
    blockId = await crew.create('personalBlock', PRIVATE_FIELDS);
    // The look-behind excludes the digits of timestamps.
    privatePattern = new RegExp(`workshop|interview-7f3a9c|(?<=")(09:41|16:23)|${blockId}`);
  });

  it("appear in none of the manager's scopes", async () => {
    const text = JSON.stringify(await pullEveryScope());

    expect(text).toContain('2027-05-03');
    expect(text).not.toMatch(privatePattern);
  });

  it("appear in none of the manager's export", async () => {
    const { text } = await manager.post('/account/export').expect(200);

    expect(text).not.toMatch(privatePattern);
  });

  it('appear in no table or view that the manager can read', async () => {
    const relations = await manager.querySql(
      `SELECT oid::regclass::text AS name FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'v')
         AND has_any_column_privilege(oid, 'SELECT')`,
    );
    const rows = await Promise.all(
      relations.map(({ name }) => manager.querySql(`SELECT * FROM ${name}`)),
    );

    expect(JSON.stringify(rows)).toContain('2027-05-03');
    expect(JSON.stringify(rows)).not.toMatch(privatePattern);
  });

  it("leave the manager's pull unchanged when they are edited", async () => {
    const before = await pullEveryScope();

    await crew.update('personalBlock', blockId, { reason: 'holiday', type: 'other', allDay: true });

    expect(await pullEveryScope()).toEqual(before);
  });

  it("leave the manager's pull unchanged when a block is added on busy dates", async () => {
    const before = await pullEveryScope();

    await createBlock('2027-05-04', '2027-05-04');

    expect(await pullEveryScope()).toEqual(before);
  });
});
