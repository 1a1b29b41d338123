import { describe, expect, it } from 'vitest';
import { buildSignUp } from './support/apiClient.js';
import { useTestServer } from './support/server.js';

const NEW_PASSWORD = 'a brand new password';

const server = useTestServer();

async function requestReset({ email }) {
  await server.post('/auth/password-reset', { email }).expect(202);
  return { email, code: await server.mailSink.waitForCode(email), newPassword: NEW_PASSWORD };
}

const confirmReset = reset => server.post('/auth/password-reset/confirm', reset);

function changePassword(account, currentPassword = account.password) {
  return server.post('/account/password', { currentPassword, newPassword: NEW_PASSWORD }, account);
}

describe('password reset', () => {
  it('replaces the password', async () => {
    const account = await server.createAccount();

    await confirmReset(await requestReset(account)).expect(204);

    await server.post('/auth/login', account).expect(401);
    await server.post('/auth/login', { ...account, password: NEW_PASSWORD }).expect(200);
  });

  it('revokes access and refresh tokens', async () => {
    const account = await server.createAccount();

    await confirmReset(await requestReset(account));

    await server.post('/account/export', undefined, account).expect(401);
    await server.post('/auth/refresh', account).expect(401);
  });

  it('accepts a code only once', async () => {
    const reset = await requestReset(await server.createAccount());
    await confirmReset(reset);

    const { body } = await confirmReset(reset);

    expect(body.code).toBe('INVALID_CODE');
  });

  it('refuses a verification code', async () => {
    const signUp = buildSignUp();
    await server.post('/auth/signup', signUp);
    const code = await server.mailSink.waitForCode(signUp.email);

    await confirmReset({ email: signUp.email, code, newPassword: NEW_PASSWORD }).expect(422);
  });

  it('verifies an unverified address', async () => {
    const signUp = buildSignUp();
    await server.post('/auth/signup', signUp);
    await server.mailSink.waitForCode(signUp.email);

    await confirmReset(await requestReset(signUp));

    await server.post('/auth/login', { ...signUp, password: NEW_PASSWORD }).expect(200);
  });

  it('does not reveal that an address is unknown', async () => {
    const email = 'unknown@example.com';
    await server.post('/auth/password-reset', { email }).expect(202, '');

    const { body } = await confirmReset({ email, code: '123456', newPassword: NEW_PASSWORD });

    expect(body.code).toBe('INVALID_CODE');
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    const account = await server.createAccount();

    await changePassword(account).expect(200);

    await server.post('/auth/login', account).expect(401);
    await server.post('/auth/login', { ...account, password: NEW_PASSWORD }).expect(200);
  });

  it('returns a working token pair', async () => {
    const { body: tokenPair } = await changePassword(await server.createAccount());

    await server.post('/account/export', undefined, tokenPair).expect(200);
    await server.post('/auth/refresh', tokenPair).expect(200);
  });

  it('signs out the other devices', async () => {
    const account = await server.createAccount();
    const { body: otherDevice } = await server.post('/auth/login', account);

    await changePassword(account);

    await server.post('/account/export', undefined, otherDevice).expect(401);
    await server.post('/auth/refresh', otherDevice).expect(401);
  });

  it('refuses a wrong current password without a 401', async () => {
    const { body } = await changePassword(await server.createAccount(), 'incorrect').expect(403);

    expect(body.code).toBe('INVALID_PASSWORD');
  });
});
