import { createAccount } from '../api/account.mjs';
import { getRefusal } from './responseValidation';

export function describeTeamRoutes(backend) {
  describe('/teams and /invites', () => {
    let manager, crew, team;

    beforeEach(async () => {
      [manager, crew] = await Promise.all([createAccount(backend), createAccount(backend)]);
      team = await manager.createTeam({ name: 'Corsa Vela' });
    });

    test('makes the creator an active manager', () => {
      expect(team.membership).toMatchObject({
        userId: manager.id,
        role: 'manager',
        status: 'active',
      });
    });

    test('lists an invite for its addressee', async () => {
      const { id } = await manager.invite(team, crew.email);

      expect((await crew.pullScope('user')).invites).toMatchObject([
        { id, teamName: 'Corsa Vela' },
      ]);
    });

    test('drops a declined invite', async () => {
      const invite = await manager.invite(team, crew.email);
      await crew.request(`POST /invites/${invite.id}/decline`);

      expect((await crew.pullScope('user')).invites).toEqual([]);
    });

    test('resends an invite for a manager', async () => {
      const invite = await manager.invite(team, crew.email);

      await expect(manager.request(`POST /invites/${invite.id}/resend`)).resolves.toBeUndefined();
    });

    test.each(['accept', 'decline'])("refuses to %s another person's invite", async action => {
      const invite = await manager.invite(team, crew.email);
      const route = `POST /invites/${invite.id}/${action}`;

      expect(await getRefusal(backend, route, { account: manager })).toBe('404 NOT_FOUND');
    });

    test('hides the team from a member who left', async () => {
      await manager.addMember(team, crew);
      await crew.request(`POST /teams/${team.id}/leave`);

      expect(await crew.pullScope(`team:${team.id}`)).toBeUndefined();
    });

    test('refuses to let the last manager leave', async () => {
      const route = `POST /teams/${team.id}/leave`;

      expect(await getRefusal(backend, route, { account: manager })).toBe('409 LAST_MANAGER');
    });

    test('refuses a deletion by crew', async () => {
      await manager.addMember(team, crew);
      const route = `DELETE /teams/${team.id}`;

      expect(await getRefusal(backend, route, { account: crew })).toBe('403 FORBIDDEN');
    });

    test('hides a deleted team', async () => {
      await manager.request(`DELETE /teams/${team.id}`);

      expect(await manager.pullScope(`team:${team.id}`)).toBeUndefined();
    });
  });
}
