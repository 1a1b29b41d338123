import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';
import { buildEnvironment } from './support/server.js';

it.each(['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM'])('requires %s', name => {
  expect(() => loadConfig(buildEnvironment({ [name]: '' }))).toThrow(`${name} is required`);
});

it.each([
  ['JWT_SECRET', '0123456789abcdefghijklmnopqrstu', 'must have at least 32 characters'],
  ['JWT_SECRET', 'secret'.repeat(6), 'must be random'],
  ['DATABASE_URL', 'mysql://localhost/gridcall', 'must be a URL that starts with postgres://'],
  ['SMTP_URL', 'mail.example.com', 'must be a URL that starts with smtp://'],
  ['MAIL_FROM', 'Gridcall', 'must be "address" or "Name <address>"'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['TRUST_PROXY_HOPS', 'true', 'must be an integer from 0 to 10'],
])('refuses %s=%s', (name, value, problem) => {
  expect(() => loadConfig(buildEnvironment({ [name]: value }))).toThrow(`${name} ${problem}`);
});

it('trusts no proxy by default', () => {
  expect(loadConfig(buildEnvironment()).trustProxyHops).toBe(0);
});
