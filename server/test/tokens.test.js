import { SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { buildSignUp } from './support/apiClient.js';
import { useTestServer } from './support/server.js';

const server = useTestServer();

const requestRefresh = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
const refreshTokens = async tokenPair => (await requestRefresh(tokenPair).expect(200)).body;
const callSignedInRoute = tokenPair => server.post('/account/export', undefined, tokenPair);

function signToken(claims, secret) {
  return new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));
}

function advanceTokenAge(dayCount) {
  return server.pool.query(
    'UPDATE refresh_tokens SET expires_at = expires_at - make_interval(days => $1)',
    [dayCount],
  );
}

describe('login', () => {
  it('ignores the case of the address', async () => {
    const { email, password, id } = await server.createAccount();

    const { body } = await server.post('/auth/login', { email: email.toUpperCase(), password });

    expect(body.user.id).toBe(id);
  });

  it('accepts a password in another Unicode normalization form', async () => {
    const { email } = await server.createAccount({ password: 'Nürburgring-24'.normalize('NFC') });

    const password = 'Nürburgring-24'.normalize('NFD');

    await server.post('/auth/login', { email, password }).expect(200);
  });

  it('answers a wrong password and an unknown address identically', async () => {
    const { email } = await server.createAccount();

    const known = await server.post('/auth/login', { email, password: 'incorrect' });
    const unknown = await server.post('/auth/login', buildSignUp());

    expect([known.status, known.body.code]).toEqual([401, 'INVALID_CREDENTIALS']);
    expect(unknown.body).toEqual(known.body);
  });

  it('reveals an unverified address only with the right password', async () => {
    const signUp = buildSignUp();
    await server.post('/auth/signup', signUp);

    const right = await server.post('/auth/login', signUp);
    const wrong = await server.post('/auth/login', { ...signUp, password: 'incorrect' });

    expect(right.body.code).toBe('EMAIL_NOT_VERIFIED');
    expect(wrong.body.code).toBe('INVALID_CREDENTIALS');
  });
});

describe('access token', () => {
  it('expires 15 minutes after it is issued', async () => {
    const { accessToken } = await server.createAccount();

    const remainingMinutes = (decodeJwt(accessToken).exp - Date.now() / 1000) / 60;

    expect(Math.ceil(remainingMinutes)).toBe(15);
  });

  it.each([
    ['expired', (claims, secret) => signToken({ ...claims, exp: 1 }, secret)],
    ['signed with another secret', claims => signToken(claims, 'x'.repeat(32))],
    ['unsigned', claims => new UnsecuredJWT(claims).encode()],
    ['not a JWT', () => 'abc'],
  ])('is refused when it is %s', async (description, createToken) => {
    const claims = decodeJwt((await server.createAccount()).accessToken);
    const accessToken = await createToken(claims, server.context.config.jwtSecret);

    const { body } = await callSignedInRoute({ accessToken }).expect(401);

    expect(body.code).toBe('UNAUTHORIZED');
  });
});

describe('refresh token', () => {
  it('yields a working token pair', async () => {
    const tokenPair = await refreshTokens(await server.createAccount());

    await callSignedInRoute(tokenPair).expect(200);
  });

  it('stays valid when the response to it is lost', async () => {
    const account = await server.createAccount();
    await refreshTokens(account);

    const successor = await refreshTokens(account);

    await requestRefresh(successor).expect(200);
  });

  it('keeps an earlier successor valid when its response is delayed', async () => {
    const account = await server.createAccount();
    const delayedSuccessor = await refreshTokens(account);

    await refreshTokens(account);

    await requestRefresh(delayedSuccessor).expect(200);
  });

  it('accepts simultaneous presentations', async () => {
    const account = await server.createAccount();

    const responses = await Promise.all([1, 2, 3].map(() => requestRefresh(account)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  });

  it('revokes the family when it is reused after a successor was presented', async () => {
    const account = await server.createAccount();
    const latestPair = await refreshTokens(await refreshTokens(account));

    const { body } = await requestRefresh(account).expect(401);

    expect(body.code).toBe('INVALID_REFRESH_TOKEN');
    await requestRefresh(latestPair).expect(401);
    await callSignedInRoute(latestPair).expect(401);
  });

  it('is refused after another successor of the same token was presented', async () => {
    const account = await server.createAccount();
    const firstSuccessor = await refreshTokens(account);
    await refreshTokens(await refreshTokens(account));

    await requestRefresh(firstSuccessor).expect(401);
  });

  it('lasts 180 days from its last use', async () => {
    const account = await server.createAccount();
    await advanceTokenAge(179);
    await refreshTokens(account);

    await advanceTokenAge(179);

    await requestRefresh(account).expect(200);
  });

  it('expires after 180 days without use', async () => {
    const account = await server.createAccount();

    await advanceTokenAge(180);

    await requestRefresh(account).expect(401);
  });
});

describe('logout', () => {
  it('revokes both tokens of the device', async () => {
    const account = await server.createAccount();

    await server.post('/auth/logout', account).expect(204);

    await requestRefresh(account).expect(401);
    await callSignedInRoute(account).expect(401);
  });

  it('leaves other devices signed in', async () => {
    const account = await server.createAccount();
    const { body: otherDevice } = await server.post('/auth/login', account);

    await server.post('/auth/logout', account);

    await requestRefresh(otherDevice).expect(200);
  });

  it('succeeds for an unknown token', async () => {
    await server.post('/auth/logout', { refreshToken: 'unknown' }).expect(204);
  });
});
