import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow, getTimelineRows, listTextsInVisualOrder } from '../support/locators';
import { openWeekend } from '../support/weekend';

/** Saturday at Spa, which is two hours ahead of `utcTime`. */
const getSaturdayInstant = utcTime => `2027-05-08T${utcTime}:00.000Z`;

async function createWeekend(createAccount) {
  const [manager, crew] = await Promise.all([createAccount(), createAccount()]);
  const team = await manager.createTeam();
  const membership = await manager.addMember(team, crew);
  const event = await manager.createTeamEvent(team, {}, [membership]);
  const eventId = event.id;
  const qualifying = await manager.create('session', {
    eventId,
    title: 'Qualifying',
    startsAt: getSaturdayInstant('12:00'),
    endsAt: getSaturdayInstant('12:30'),
  });
  await manager.create('session', { eventId });
  await manager.create('scheduleItem', {
    eventId,
    startsAt: getSaturdayInstant('09:30'),
    location: 'Garage 14',
    assigneeIds: [membership.id],
  });
  await manager.create('meal', { eventId });
  await manager.create('hotel', { eventId, memberIds: [membership.id] });
  return { manager, crew, event, qualifying };
}

test('acceptance check 7: the weekend merges its items and shows the hotel', async ({
  createAccount,
  openPhone,
}) => {
  const { crew } = await createWeekend(createAccount);

  const { page } = await openWeekend(openPhone, crew, { timeZone: 'America/Los_Angeles' });

  await expect
    .poll(() => listTextsInVisualOrder(getTimelineRows(page)))
    .toEqual([
      '10:00 11:00 Free Practice On track · 1 h Now',
      '11:30 Pit stop practice Garage 14 You',
      '12:30 Lunch Team hospitality',
      '14:00 14:30 Qualifying On track · 30 min',
    ]);
  await expect(page.getByRole('button', { name: 'Hôtel des Sources' })).toContainText(
    'In Thu 6 · out Sun 9',
  );
});

test('acceptance check 8: Season and the weekend render after an offline cold start', async ({
  createAccount,
  openPhone,
}) => {
  const { crew } = await createWeekend(createAccount);
  const phone = await openPhone(crew, { now: DEMO_NOW });
  const { page } = phone;
  const lastSyncedLabel = page.getByRole('status').getByText(/^Last synced/);
  await phone.waitUntilFirstSynced();

  await phone.goOffline();
  await phone.restart();

  await expect(lastSyncedLabel).toBeVisible();
  await expect(page.getByText(/^Offline — showing data from 10:5\d$/)).toBeVisible();
  await getSeasonRow(page, '6 Hours of Spa').click();
  await expect(getTimelineRows(page)).toHaveCount(4);
  await expect(lastSyncedLabel).toBeVisible();
});

test('the hotel’s address opens the map app', async ({ createAccount, openPhone }) => {
  const { crew } = await createWeekend(createAccount);
  const phone = await openWeekend(openPhone, crew);

  await phone.page.getByRole('link', { name: /Avenue Reine Astrid/ }).click();

  expect(await phone.getCalls('openMap')).toEqual([
    { address: 'Avenue Reine Astrid 12, 4900 Spa, Belgium' },
  ]);
});

test('a 24-hour race shows as running on both days as the night passes', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const event = await account.create('event');
  await account.create('session', {
    eventId: event.id,
    title: 'Race',
    startsAt: getSaturdayInstant('14:00'),
    endsAt: '2027-05-09T14:00:00.000Z',
  });
  const phone = await openWeekend(openPhone, account);
  const { page } = phone;

  await phone.setNow(getSaturdayInstant('23:38'));

  await expect(page.getByRole('timer')).toHaveText('01:38');
  await expect(getTimelineRows(page)).toHaveAccessibleName('until 16:00 Race On track · 24 h Now');
  await page.getByRole('tab', { name: 'Sat 8' }).click();
  await expect(getTimelineRows(page)).toHaveAccessibleName(
    '16:00 16:00 +1 Race On track · 24 h Now',
  );
});

test('a moved session stays marked across a restart until it is dismissed', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, crew, qualifying } = await createWeekend(createAccount);
  const phone = await openPhone(crew, { now: DEMO_NOW });
  const { page } = phone;
  const seasonRow = getSeasonRow(page, '6 Hours of Spa');
  await phone.waitUntilFirstSynced();
  await manager.update('session', qualifying.id, { startsAt: getSaturdayInstant('12:25') });
  await phone.resume();
  await expect(seasonRow).toContainText('1 change');

  await phone.restart();
  await seasonRow.click();
  await expect(page.getByText('was 14:00', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(page.getByText('was 14:00', { exact: true })).toHaveCount(0);
});

test('an event that is unpublished while open shows an explanation', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, crew, event } = await createWeekend(createAccount);
  const phone = await openWeekend(openPhone, crew);

  await manager.update('event', event.id, { status: 'draft' });
  await phone.resume();

  await expect(phone.page.getByText('This event is no longer available')).toBeVisible();
});
