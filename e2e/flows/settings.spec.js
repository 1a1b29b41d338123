import { openSetting, signInWithForm, submitAccountDeletion } from '../support/accountSteps';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow, getTimelineRows } from '../support/locators';

test('acceptance check 11: a deleted account is signed out and refused', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.create('personalBlock');
  const { page } = await openPhone(account);

  await openSetting(page, 'Delete account');
  await submitAccountDeletion(page, account.password);
  await signInWithForm(page, account);

  await expect(page.getByText('This account is pending deletion')).toBeVisible();
});

test('another phone of a deleted account erases its data on its next sync', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await expect(phone.page.getByText('No events yet')).toBeVisible();

  await account.request('POST /account/delete', { password: account.password });
  await phone.resume();

  await expect(phone.page.getByRole('button', { name: 'Create a free account' })).toBeVisible();
  expect(await phone.listDatabaseNames()).toEqual([]);
});

test('a sole manager is led to the team that needs another manager', async ({
  createAccount,
  openPhone,
}) => {
  const manager = await createAccount();
  await manager.createTeam({ name: 'Nordlicht Racing' });
  const { page } = await openPhone(manager);

  await openSetting(page, 'Delete account');
  await submitAccountDeletion(page, manager.password);
  await page.getByRole('button', { name: 'Nordlicht Racing' }).click();

  await expect(page.getByRole('tab', { name: 'Crew', selected: true })).toBeVisible();
});

test('the export is shared as JSON that holds the user’s block', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.create('personalBlock', { reason: 'Sister’s wedding' });
  const phone = await openPhone(account);

  await openSetting(phone.page, 'Export my data');

  await expect.poll(() => phone.getCalls('shareFile')).toHaveLength(1);
  const [{ content }] = await phone.getCalls('shareFile');
  expect(JSON.parse(content).data.personalBlocks).toMatchObject([{ reason: 'Sister’s wedding' }]);
});

test('home time keeps the venue’s day tab and marks the next date', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ homeTz: 'Europe/Brussels' });
  const event = await account.create('event', {
    name: 'Las Vegas Grand Prix',
    venueTz: 'America/Los_Angeles',
    startDate: '2026-11-19',
    endDate: '2026-11-21',
  });
  await account.create('session', {
    eventId: event.id,
    startsAt: '2026-11-22T04:00:00.000Z',
    endsAt: '2026-11-22T06:00:00.000Z',
  });
  const { page } = await openPhone(account, { now: '2026-11-01T12:00:00.000Z' });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Show times in home time' }).click();
  await page.getByRole('tab', { name: 'Season' }).click();
  await getSeasonRow(page, 'Las Vegas Grand Prix').click();
  await page.getByRole('tab', { name: 'Sat 21' }).click();

  await expect(getTimelineRows(page)).toContainText('05:00 +1');
  await expect(page.getByText('Home time, Brussels · UTC+1')).toBeVisible();

  await getTimelineRows(page).click();
  await page.getByRole('button', { name: 'Running late?' }).click();
  await expect(page.getByRole('checkbox', { name: '05:15 +1, was 05:00 +1' })).toBeVisible();
  await page.getByRole('dialog', { name: 'Running late?' }).getByLabel('Close').click();

  await page.getByRole('button', { name: 'Edit event' }).click();
  await page.getByRole('button', { name: /^Track sessions/ }).click();
  await page.getByRole('tab', { name: 'Sat 21' }).click();
  await expect(getTimelineRows(page)).toContainText('05:00 +1');
});

test('signing out warns about an unsent change, then erases the phone', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { now: DEMO_NOW });
  const { page } = phone;
  await expect(page.getByText('No events yet')).toBeVisible();
  await phone.goOffline();
  await openSetting(page, 'Home time zone');
  await page.getByLabel('Search by city or country').fill('lisbon');
  await page.getByRole('button', { name: 'Lisbon, Portugal' }).click();
  await expect(page.getByText('1 waiting')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change hasn’t reached your account')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out and lose changes' }).click();

  await expect(page.getByRole('button', { name: 'Create a free account' })).toBeVisible();
  expect(await phone.listDatabaseNames()).toEqual([]);
});

test('a superseded edit is kept under "Changes to send" and can be applied again', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await expect(page.getByText('No events yet')).toBeVisible();
  await phone.goOffline();
  await openSetting(page, account.email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Older Edit');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('1 waiting')).toBeVisible();
  await account.update('user', account.id, { displayName: 'Newer Edit' });

  await phone.goOnline();
  await page.getByRole('alert').getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Name: Older Edit')).toBeVisible();
  await page.getByRole('button', { name: 'Apply again' }).click();

  await expect(page.getByText('Nothing to send')).toBeVisible();
  expect((await account.pullScope('user')).users[0].displayName).toBe('Older Edit');
});
