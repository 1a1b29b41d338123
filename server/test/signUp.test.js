import { describe, expect, it } from 'vitest';
import { buildSignUp } from './support/apiClient.js';
import { useTestServer } from './support/server.js';

const server = useTestServer();

async function signUp(overrides) {
  const body = buildSignUp(overrides);
  await server.post('/auth/signup', body).expect(202);
  return { ...body, code: await server.mailSink.waitForCode(body.email) };
}

const getOtherCode = code => (code === '000000' ? '000001' : '000000');

async function verifyWithWrongCode(registration, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const code = getOtherCode(registration.code);
    await server.post('/auth/verify', { ...registration, code }).expect(422);
  }
}

describe('sign-up', () => {
  it('stores the trimmed name and the lower-case address', async () => {
    const { user } = await server.createAccount({
      email: 'Mara.Lind@Example.com',
      displayName: '  Mara Lind ',
      homeTz: 'Pacific/Auckland',
    });

    expect(user).toMatchObject({
      email: 'mara.lind@example.com',
      displayName: 'Mara Lind',
      homeTz: 'Pacific/Auckland',
    });
  });

  it('answers a taken address like a new one and keeps its password', async () => {
    const account = await server.createAccount();

    await server
      .post('/auth/signup', buildSignUp({ email: account.email, password: 'another password' }))
      .expect(202, '');

    await server.post('/auth/login', account).expect(200);
  });

  it('tells the owner of a taken address by mail', async () => {
    const { email } = await server.createAccount();

    await server.post('/auth/signup', buildSignUp({ email }));

    const mail = await server.mailSink.waitForMail(email);
    expect(mail.subject).toBe('You already have a Gridcall account');
  });

  it('replaces the password and name of an unverified earlier sign-up', async () => {
    const { email } = await signUp({ password: 'first password', displayName: 'First' });
    const second = await signUp({ email, password: 'second password', displayName: 'Second' });

    const { body } = await server.post('/auth/verify', second).expect(200);

    expect(body.user.displayName).toBe('Second');
    await server.post('/auth/login', { email, password: 'first password' }).expect(401);
  });

  it('accepts simultaneous sign-ups with one address', async () => {
    const body = buildSignUp();

    const responses = await Promise.all([1, 2, 3].map(() => server.post('/auth/signup', body)));

    expect(responses.map(response => response.status)).toEqual([202, 202, 202]);
  });

  it('counts a name in code points', async () => {
    await server.post('/auth/signup', buildSignUp({ displayName: '🏁'.repeat(80) })).expect(202);
  });

  it.each([
    ['password', 'a'.repeat(9), 'Must have 10 to 128 characters'],
    ['password', 'a'.repeat(129), 'Must have 10 to 128 characters'],
    ['displayName', '   ', 'Must have 1 to 80 characters'],
    ['displayName', 'a'.repeat(81), 'Must have 1 to 80 characters'],
    ['displayName', 'a\0b', 'Must not contain NUL characters or unpaired surrogates'],
    ['homeTz', 'Europe/Atlantis', 'Must be an IANA time zone'],
    ['email', 'no-domain', 'Invalid email address'],
  ])('names the rule that an invalid %s violates (%#)', async (path, value, message) => {
    const { body } = await server.post('/auth/signup', buildSignUp({ [path]: value })).expect(422);

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ path, message }] });
  });
});

describe('verification', () => {
  it('refuses the right code with a wrong password', async () => {
    const registration = await signUp();

    const { body } = await server.post('/auth/verify', { ...registration, password: 'incorrect' });

    expect(body.code).toBe('INVALID_CREDENTIALS');
  });

  it('accepts a code only once', async () => {
    const registration = await signUp();
    await server.post('/auth/verify', registration).expect(200);

    const { body } = await server.post('/auth/verify', registration);

    expect(body.code).toBe('INVALID_CODE');
  });

  it('accepts the right code on the fifth attempt', async () => {
    const registration = await signUp();

    await verifyWithWrongCode(registration, 4);

    await server.post('/auth/verify', registration).expect(200);
  });

  it('refuses the right code on the sixth attempt', async () => {
    const registration = await signUp();

    await verifyWithWrongCode(registration, 5);

    await server.post('/auth/verify', registration).expect(422);
  });

  it('refuses a code after 15 minutes', async () => {
    const registration = await signUp();

    await server.pool.query(`UPDATE email_codes SET expires_at = expires_at - interval '15 min'`);

    await server.post('/auth/verify', registration).expect(422);
  });

  it('gives a resent code five new attempts', async () => {
    const registration = await signUp();
    await verifyWithWrongCode(registration, 5);

    await server.post('/auth/resend-code', registration).expect(202);

    const code = await server.mailSink.waitForCode(registration.email);
    await server.post('/auth/verify', { ...registration, code }).expect(200);
  });

  it('answers a resend for an unknown address like one for a known address', async () => {
    await server.post('/auth/resend-code', { email: 'unknown@example.com' }).expect(202, '');
  });
});
