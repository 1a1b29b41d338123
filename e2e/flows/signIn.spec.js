import { createUniqueEmail } from '../../dev/api/account.mjs';
import { requestBody } from '../../dev/api/request.mjs';
import { TEST_PASSWORD } from '../../dev/testLogins.mjs';
import { openSetting, signInWithForm } from '../support/accountSteps';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';

const NEW_PASSWORD = 'a different passphrase';

test('a new user signs up with a code typed in two groups', async ({ backend, openPhone }) => {
  const email = createUniqueEmail();
  const { page } = await openPhone(null);

  await page.getByRole('button', { name: 'Create a free account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin Keller');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  const code = await backend.mailSink.waitForCode(email);
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('button', { name: 'Verify and sign in' }).click();

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('a wrong password is refused under its field', async ({ createAccount, openPhone }) => {
  const { email } = await createAccount();
  const { page } = await openPhone(null);

  await signInWithForm(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('That e-mail and password don’t match.');
});

test('signing in offline says so and keeps the input', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const { page } = await openPhone(null, { isOffline: true });

  await signInWithForm(page, account);

  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(account.email);
});

test('an unverified address is asked for its code', async ({ backend, openPhone }) => {
  const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
  const body = { ...credentials, displayName: 'Robin Keller', homeTz: 'Europe/Berlin' };
  await requestBody(backend, 'POST /auth/signup', { body });
  const { page } = await openPhone(null);

  await signInWithForm(page, credentials);

  await expect(page.getByText(/isn’t verified yet\. Enter the code/)).toBeVisible();
});

test('a password reset signs the user in', async ({ backend, createAccount, openPhone }) => {
  const { email } = await createAccount();
  const { page } = await openPhone(null);

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill(await backend.mailSink.waitForCode(email));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('a refused refresh token keeps the cache, and the queue is sent after signing in', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.create('event');
  const phone = await openPhone(account, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await phone.goOffline();
  await openSetting(page, account.email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Renamed');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Season' }).click();
  const body = { currentPassword: account.password, newPassword: NEW_PASSWORD };
  Object.assign(account, await account.request('POST /account/password', body));

  await phone.goOnline();
  const banner = page.getByRole('button', { name: 'Sign in again to sync' });
  await expect(banner).toBeVisible();
  await expect(getSeasonRow(page, '6 Hours of Spa')).toBeVisible();
  await banner.click();
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect
    .poll(async () => (await account.pullScope('user')).users[0].displayName)
    .toBe('Alex Renamed');
});
