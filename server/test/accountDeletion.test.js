import { expect, it } from 'vitest';
import { buildSignUp } from './support/apiClient.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

const deleteAccount = user => user.post('/account/delete', { password: user.password });

it('refuses a wrong password and keeps the account', async () => {
  const user = await server.createUser();

  const { body } = await deleteAccount({ ...user, password: 'incorrect' }).expect(403);

  expect(body.code).toBe('INVALID_PASSWORD');
  await server.post('/auth/login', user).expect(200);
});

it('reveals the pending deletion only with the right password', async () => {
  const user = await server.createUser();
  await deleteAccount(user).expect(204);

  const right = await server.post('/auth/login', user);
  const wrong = await server.post('/auth/login', { ...user, password: 'incorrect' });

  expect(right.body.code).toBe('ACCOUNT_PENDING_DELETION');
  expect(wrong.body.code).toBe('INVALID_CREDENTIALS');
});

it('revokes the access token of another device and tells it to erase its data', async () => {
  const user = await server.createUser();
  const { body: otherDevice } = await server.post('/auth/login', user);

  await deleteAccount(user);

  await server.get('/sync/pull', otherDevice).expect(401);
  const { body } = await server.post('/auth/refresh', otherDevice);
  expect(body.code).toBe('ACCOUNT_DELETED');
});

it('cannot be undone by a reset code that was requested earlier', async () => {
  const user = await server.createUser();
  await server.post('/auth/password-reset', user);
  const code = await server.mailSink.waitForCode(user.email);

  await deleteAccount(user);

  const reset = { email: user.email, code, newPassword: 'a brand new password' };
  await server.post('/auth/password-reset/confirm', reset).expect(422);
});

it('answers a new sign-up with a mail about the deletion', async () => {
  const user = await server.createUser();
  await deleteAccount(user);

  await server.post('/auth/signup', buildSignUp({ email: user.email })).expect(202);

  const mail = await server.mailSink.waitForMail(user.email);
  expect(mail.subject).toBe('Your Gridcall account is being deleted');
});

it('hides the busy dates at once', async () => {
  const team = await server.createTeam();
  const member = await server.addMember(team);
  await member.create('personalBlock');

  await deleteAccount(member);

  expect(await team.manager.querySql('SELECT date FROM busy_days')).toEqual([]);
});

it('ends the memberships at once', async () => {
  const team = await server.createTeam();

  await deleteAccount(await server.addMember(team));

  const { memberships } = await team.manager.pullRows(`team:${team.teamId}`);
  expect(memberships.map(membership => membership.userId)).toEqual([team.manager.id]);
});

it('lists only the teams without another active manager', async () => {
  const team = await server.createTeam();
  await server.addMember(team, { role: 'manager', answer: null });
  await server.addMember(await server.createTeam(), { user: team.manager, role: 'manager' });

  const { body } = await deleteAccount(team.manager).expect(409);

  expect(body.code).toBe('LAST_MANAGER');
  expect(body.details).toEqual([{ id: team.teamId, name: 'Nordkamm Racing' }]);
});

it('changes nothing for a sole manager', async () => {
  const { manager } = await server.createTeam();

  await deleteAccount(manager).expect(409);

  await server.get('/sync/pull', manager).expect(200);
  await server.post('/auth/login', manager).expect(200);
});

it('keeps one of two managers who delete their accounts at the same time', async () => {
  const team = await server.createTeam();
  const secondManager = await server.addMember(team, { role: 'manager' });

  const responses = await Promise.all([team.manager, secondManager].map(deleteAccount));

  expect(responses.map(response => response.status).toSorted()).toEqual([204, 409]);
});
