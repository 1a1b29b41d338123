import { DEMO_NOW, expect, test } from '../support/fixtures';

const LONG_NAME =
  'Intercontinental Endurance Challenge presented by Nordlicht Energy, round twelve';

test('season during a live weekend', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await phone.capture('season-live', { isDense: true });

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 650);
  await phone.capture('season-scrolled', { isDense: true });
  await page.mouse.wheel(0, -5000);

  await page.getByRole('checkbox', { name: 'Past' }).click();
  await phone.capture('season-past');

  await phone.goOffline();
  await phone.restart();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await phone.capture('season-offline');
});

test('season before the next weekend', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: '2027-04-27T07:41:00.000Z' });
  await phone.waitUntilFirstSynced();
  await phone.capture('season-upcoming', { isDense: true });
});

test('season without events', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount());
  await expect(phone.page.getByText('No events yet')).toBeVisible();
  await phone.capture('season-empty', { isDense: true });
});

test('season with a long name, and after it', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await account.create('event', { name: LONG_NAME, venueName: LONG_NAME });
  const phone = await openPhone(account, { now: '2027-01-10T09:00:00.000Z' });
  await phone.waitUntilFirstSynced();
  await phone.capture('season-long-name', { isDense: true });

  await phone.setNow('2027-12-01T09:00:00.000Z');
  await expect(phone.page.getByText('Nothing coming up')).toBeVisible();
  await phone.capture('season-finished');
});

test('season before the first sync', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, {
    beforeLaunch: page => page.route('**/api/sync/**', () => {}),
  });
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.capture('season-first-sync');

  await phone.goOffline();
  await phone.restart();
  await expect(phone.page.getByText('Your season hasn’t loaded yet')).toBeVisible();
  await phone.capture('season-first-sync-offline');
});
