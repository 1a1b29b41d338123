import { expect, it } from 'vitest';
import { deleteExpiredRows } from '../src/repositories/expiryRepository.js';
import { buildSignUp } from './support/apiClient.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

function subtractDays(table, column, dayCount) {
  const sql = `UPDATE ${table} SET ${column} = ${column} - make_interval(days => $1)`;
  return server.pool.query(sql, [dayCount]);
}

/** Runs the job, then counts the rows of `source`: a table name with an optional WHERE clause. */
async function countRemainingRows(source, values) {
  await deleteExpiredRows(server.pool);
  return (await server.pool.query(`SELECT FROM ${source}`, values)).rowCount;
}

it.each([
  [0, 1],
  [1, 0],
])('after %i days leaves %i codes', async (dayCount, expectedCount) => {
  const user = await server.createUser();
  await server.post('/auth/password-reset', user);

  await subtractDays('email_codes', 'expires_at', dayCount);

  expect(await countRemainingRows('email_codes WHERE user_id = $1', [user.id])).toBe(expectedCount);
});

it.each([
  [179, 1],
  [180, 0],
])('after %i days leaves %i sign-ins', async (dayCount, expectedCount) => {
  const { id } = await server.createUser();

  await subtractDays('refresh_tokens', 'expires_at', dayCount);

  expect(await countRemainingRows('token_families WHERE user_id = $1', [id])).toBe(expectedCount);
});

it.each([
  [6, 1],
  [7, 0],
])('after %i days leaves %i unverified accounts', async (dayCount, expectedCount) => {
  const signUp = buildSignUp();
  await server.post('/auth/signup', signUp);

  await subtractDays('credentials', 'password_set_at', dayCount);
  await subtractDays('email_codes', 'expires_at', dayCount);

  expect(await countRemainingRows('users WHERE email = $1', [signUp.email])).toBe(expectedCount);
});

it('keeps a verified account of any age', async () => {
  const { id } = await server.createUser();

  await subtractDays('credentials', 'password_set_at', 1000);

  expect(await countRemainingRows('users WHERE id = $1', [id])).toBe(1);
});

it.each([
  [29, 1],
  [30, 0],
])('after %i days leaves %i deleted blocks', async (dayCount, expectedCount) => {
  const user = await server.createUser();
  const blockId = await user.create('personalBlock');
  await user.create('travelLeg', { blockId });
  await user.delete('personalBlock', blockId);

  await subtractDays('personal_blocks', 'deleted_at', dayCount);

  expect(await countRemainingRows('personal_blocks WHERE id = $1', [blockId])).toBe(expectedCount);
});

it.each([
  [6, 1],
  [7, 0],
])('after %i days leaves %i undelivered mails', async (dayCount, expectedCount) => {
  const { rows } = await server.pool.query(
    `INSERT INTO queued_mails (recipient, template, parameters)
     VALUES ('a@example.com', 'accountExists', '{}') RETURNING id`,
  );

  await subtractDays('queued_mails', 'created_at', dayCount);

  expect(await countRemainingRows('queued_mails WHERE id = $1', [rows[0].id])).toBe(expectedCount);
});

it.each([
  ['deletes an expired', -60_000, 0],
  ['keeps a current', 60_000, 1],
])('%s rate-limit counter', async (key, remainingMs, expectedCount) => {
  const values = [key, Date.now() + remainingMs];

  await server.pool.query('INSERT INTO rate_limits (key, expire) VALUES ($1, $2)', values);

  expect(await countRemainingRows('rate_limits WHERE key = $1', [key])).toBe(expectedCount);
});
