import { describe, expect, it } from 'vitest';
import { getNetworkKey } from '../src/middleware/limitRate.js';
import { useTestServer } from './support/server.js';

async function postRepeatedly(server, path, body, count) {
  for (let index = 0; index < count; index++) {
    const { status } = await server.post(path, body);
    expect(status).not.toBe(429);
  }
}

/** Sets the counters that exist for `limitName` past any limit. */
function exhaustLimit(server, limitName) {
  return server.pool.query(`UPDATE rate_limits SET points = 1000000 WHERE key LIKE $1 || ':%'`, [
    limitName,
  ]);
}

function logOutFrom(server, forwardedFor) {
  return server.post('/auth/logout', { refreshToken: 'a' }).set('X-Forwarded-For', forwardedFor);
}

describe('without a proxy', () => {
  const server = useTestServer();

  it('refuses the 21st password attempt for an address, with Retry-After', async () => {
    const account = await server.createAccount();
    await postRepeatedly(server, '/auth/login', { ...account, password: 'incorrect' }, 20);

    const response = await server.post('/auth/login', account).expect(429);

    expect(response.body.code).toBe('RATE_LIMITED');
    expect(response.headers['retry-after']).toMatch(/^[1-9]\d{0,2}$/);
  });

  it('lets another account at the same IP address sign in', async () => {
    await server.post('/auth/login', { email: 'limited@example.com', password: 'incorrect' });
    await exhaustLimit(server, 'passwordAttempt');

    await server.post('/auth/login', await server.createAccount()).expect(200);
  });

  it('does not count successful sign-ins', async () => {
    await postRepeatedly(server, '/auth/login', await server.createAccount(), 21);
  });

  it('refuses the sixth code request for an address', async () => {
    const body = { email: 'codes@example.com' };
    await postRepeatedly(server, '/auth/resend-code', body, 5);

    await server.post('/auth/password-reset', body).expect(429);
  });

  it('refuses the 31st code attempt for an address', async () => {
    const body = { email: 'attempts@example.com', code: '123456', newPassword: 'a new password' };
    await postRepeatedly(server, '/auth/password-reset/confirm', body, 30);

    await server.post('/auth/password-reset/confirm', body).expect(429);
  });

  it('limits sync per user', async () => {
    const limitedAccount = await server.createAccount();
    await server.get('/sync/pull', limitedAccount).expect(200);

    await exhaustLimit(server, 'sync');

    await server.get('/sync/pull', limitedAccount).expect(429);
    await server.get('/sync/pull', await server.createAccount()).expect(200);
  });

  it('ignores X-Forwarded-For', async () => {
    await logOutFrom(server, '192.0.2.1');
    await exhaustLimit(server, 'refreshByIp');

    await logOutFrom(server, '192.0.2.2').expect(429);
  });
});

describe('behind one proxy', () => {
  const server = useTestServer({ TRUST_PROXY_HOPS: '1' });

  it('counts by the address that the proxy appended', async () => {
    await logOutFrom(server, '192.0.2.1');
    await exhaustLimit(server, 'refreshByIp');

    await logOutFrom(server, '192.0.2.9, 192.0.2.1').expect(429);
    await logOutFrom(server, '192.0.2.2').expect(204);
  });
});

describe('getNetworkKey', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
    ['2001:db8::5:6', '2001:db8:0:0'],
    ['::1', '0:0:0:0'],
  ])('maps %s to %s', (address, expectedKey) => {
    expect(getNetworkKey(address)).toBe(expectedKey);
  });
});
