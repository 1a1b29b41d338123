import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export function buildSignUp(overrides) {
  return {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse battery',
    displayName: 'Test User',
    homeTz: 'Europe/Berlin',
    ...overrides,
  };
}

/** @param {() => string} getBaseUrl Called for each request. */
export function createApiClient(getBaseUrl, mailSink) {
  /** Returns a supertest request. `account` is a result of `createAccount`, or any token pair. */
  function request(method, path, { account, body } = {}) {
    const pendingRequest = supertest(getBaseUrl())[method](path);
    if (account) pendingRequest.auth(account.accessToken, { type: 'bearer' });
    return pendingRequest.send(body);
  }

  const post = (path, body, account) => request('post', path, { account, body });
  const get = (path, account) => request('get', path, { account });

  /** Signs up and verifies. Resolves with `{ id, email, password, accessToken, refreshToken, user }`. */
  async function createAccount(overrides) {
    const signUp = buildSignUp(overrides);
    const { email, password } = signUp;
    await post('/auth/signup', signUp).expect(202);
    const code = await mailSink.waitForCode(email.toLowerCase());
    const { body } = await post('/auth/verify', { email, password, code }).expect(200);
    return { ...body, id: body.user.id, email: body.user.email, password };
  }

  return { request, post, get, createAccount };
}
