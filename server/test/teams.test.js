import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEventFor } from './support/accountRows.js';
import { findTablesContaining } from './support/databaseScan.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

const deleteTeam = ({ teamId }, account) =>
  server.request('delete', `/teams/${teamId}`, { account });
const leaveTeam = ({ teamId }, user) => user.post(`/teams/${teamId}/leave`);

describe('POST /teams', () => {
  it('returns the team with its trimmed name', async () => {
    const user = await server.createUser();

    const { body } = await user
      .post('/teams', { name: ' Nordlys ', colour: '#0055FF' })
      .expect(201);

    expect(body).toMatchObject({ name: 'Nordlys', colour: '#0055FF', createdBy: user.id });
  });

  it('makes the creator its only member, as an active manager', async () => {
    const { teamId, manager } = await server.createTeam();

    const { memberships } = await manager.pullRows(`team:${teamId}`);

    expect(memberships).toMatchObject([{ userId: manager.id, role: 'manager', status: 'active' }]);
  });

  it('creates one team, with the latest name, when the request is retried', async () => {
    const user = await server.createUser();
    const request = { id: randomUUID(), name: 'Nordlys', colour: '#0055FF' };
    await user.post('/teams', request).expect(201);

    await user.post('/teams', { ...request, name: 'Nordlys Racing' }).expect(201);

    expect(await user.pullRows(`team:${request.id}`)).toMatchObject({
      teams: [{ name: 'Nordlys Racing' }],
      memberships: [{ userId: user.id }],
    });
  });

  it('refuses the id of a team in which the user is crew', async () => {
    const team = await server.createTeam();
    const crew = await server.addMember(team);

    const { body } = await crew
      .post('/teams', { id: team.teamId, name: 'Mine', colour: '#0055FF' })
      .expect(403);

    expect(body.code).toBe('FORBIDDEN');
  });

  it('refuses a colour that is not hexadecimal', async () => {
    const user = await server.createUser();

    const { body } = await user.post('/teams', { name: 'Nordlys', colour: 'blue' }).expect(422);

    expect(body.details).toMatchObject([{ path: 'colour' }]);
  });
});

describe('DELETE /teams/:teamId', () => {
  it("deletes all of the team's rows", async () => {
    const team = await server.createTeam();
    const eventId = await createEventFor(team, await server.addMember(team));

    await deleteTeam(team, team.manager).expect(204);

    expect(await findTablesContaining(server.pool, [team.teamId, eventId])).toEqual([]);
  });

  it("keeps a member's self-entered leg to a deleted event", async () => {
    const team = await server.createTeam();
    const member = await server.addMember(team);
    const legId = await member.create('travelLeg', { eventId: await createEventFor(team, member) });

    await deleteTeam(team, team.manager);

    expect((await member.pullRows('user')).travelLegs).toMatchObject([
      { id: legId, eventId: null },
    ]);
  });

  it('refuses a crew member', async () => {
    const team = await server.createTeam();

    const { body } = await deleteTeam(team, await server.addMember(team)).expect(403);

    expect(body.code).toBe('FORBIDDEN');
  });

  it("answers another team's manager as for an unknown team", async () => {
    const team = await server.createTeam();
    const { manager: otherManager } = await server.createTeam();

    const existing = await deleteTeam(team, otherManager).expect(404);
    const unknown = await deleteTeam({ teamId: randomUUID() }, otherManager);

    expect(existing.body).toEqual(unknown.body);
  });
});

describe('POST /teams/:teamId/leave', () => {
  it("removes the team and its events from the member's manifest", async () => {
    const team = await server.createTeam();
    const member = await server.addMember(team);
    await createEventFor(team, member);

    await leaveTeam(team, member).expect(204);

    expect(Object.keys(await member.pullManifest())).toEqual(['user']);
  });

  it('refuses the last active manager and names the team', async () => {
    const team = await server.createTeam();
    await server.addMember(team, { role: 'manager', answer: null });

    const { body } = await leaveTeam(team, team.manager).expect(409);

    expect(body).toMatchObject({
      code: 'LAST_MANAGER',
      details: [{ id: team.teamId, name: 'Nordkamm Racing' }],
    });
  });

  it('keeps one of two managers who leave at the same time', async () => {
    const team = await server.createTeam();
    const managers = [team.manager, await server.addMember(team, { role: 'manager' })];

    const responses = await Promise.all(managers.map(manager => leaveTeam(team, manager)));

    expect(responses.map(response => response.status).toSorted()).toEqual([204, 409]);
  });

  it('answers a non-member with NOT_FOUND', async () => {
    await leaveTeam(await server.createTeam(), await server.createUser()).expect(404);
  });
});
