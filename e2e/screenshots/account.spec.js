import { createUniqueEmail } from '../../dev/api/account.mjs';
import { TEST_PASSWORD } from '../../dev/testLogins.mjs';
import { openSetting, signInWithForm, submitAccountDeletion } from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { DEMO_NOW, expect, test } from '../support/fixtures';

test('sign in and reset the password', async ({ demo, openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await expect(page.getByText('Know where to be')).toBeVisible();
  await phone.capture('sign-in', { isDense: true });

  await signInWithForm(page, { email: demo.newcomer.email, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('sign-in-wrong-password');

  await phone.goOffline();
  await pressButton(page, 'Sign in');
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await phone.capture('sign-in-offline');
  await phone.goOnline();

  await pressButton(page, 'Forgot your password?');
  await phone.capture('reset-password');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await phone.capture('reset-password-code', { isDense: true });
});

test('sign up', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await pressButton(page, 'Create a free account');
  await phone.capture('sign-up', { isDense: true });
  await pressButton(page, 'Create account');
  await phone.capture('sign-up-errors');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin Keller');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(createUniqueEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByLabel('Six-digit code').fill('48291');
  await pressButton(page, 'Verify and sign in');
  await phone.capture('sign-up-code');
});

test('settings', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await phone.capture('settings', { isDense: true });

  for (const [rowName, screenshotName, closeLabel] of [
    [demo.manager.email, 'settings-profile', 'Close'],
    ['Home time zone', 'settings-time-zone', 'Close'],
    ['Changes to send', 'outbox-empty', 'Back'],
    ['Privacy', 'settings-privacy', 'Back'],
    ['Change password', 'settings-password', 'Close'],
    ['Sign out', 'settings-sign-out', 'Close'],
  ]) {
    await page.getByRole('button', { name: rowName }).click();
    await phone.capture(screenshotName);
    await pressButton(page, closeLabel);
  }

  await pressButton(page, 'Delete account');
  await phone.capture('delete-account', { isDense: true });
  await submitAccountDeletion(page, demo.manager.password);
  await expect(page.getByText('You’re the only manager')).toBeVisible();
  await phone.capture('delete-account-sole-manager');
});

test('changes to send, and signing in again', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await account.create('event');
  const phone = await openPhone(account, { now: DEMO_NOW });
  const { page } = phone;
  const renameUser = async name => {
    await openSetting(page, account.email);
    await page.getByRole('textbox', { name: 'Your name' }).fill(name);
    await pressButton(page, 'Save');
    await expect(page.getByText('Queued')).toBeVisible();
  };
  await phone.waitUntilFirstSynced();
  await phone.goOffline();
  await renameUser('Alex Lindqvist');
  await phone.capture('settings-offline');

  await account.update('user', account.id, { displayName: 'Alexandra Morgan' });
  await phone.goOnline();
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('rejection-toast');

  await phone.goOffline();
  await phone.restart();
  await renameUser('Alex Morgan');
  await openSetting(page, 'Changes to send');
  await phone.capture('outbox', { isDense: true });

  const body = { currentPassword: account.password, newPassword: 'a different passphrase' };
  await account.request('POST /account/password', body);
  await phone.goOnline();
  await phone.restart();
  await expect(page.getByText('Sign in again to sync')).toBeVisible();
  await phone.capture('season-sign-in-again');
  await page.getByRole('button', { name: 'Sign in again to sync' }).click();
  await phone.capture('reauthenticate');
});
