import { openSetting } from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { openOverviewFromSeason } from '../support/eventPlanning';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';
import { createTeamWithMember } from '../support/workspace';

const DENSE = { isDense: true };
const EVENT_NAME = '6 Hours of Spa';

async function openSyncedPhone(openPhone, account) {
  const phone = await openPhone(account, { now: DEMO_NOW });
  await phone.waitUntilFirstSynced();
  return phone;
}

test('home time, with an unconfirmed time', async ({ createAccount, openPhone }) => {
  const account = await createAccount({ homeTz: 'Pacific/Auckland' });
  const { id: eventId } = await account.create('event');
  for (const [title, startTime, endTime, isTimeConfirmed] of [
    ['Free practice 3', '07:00', '08:00', true],
    ['Qualifying', '12:25', '12:55', true],
    ['Hyperpole', '13:30', '13:45', false],
  ]) {
    const [startsAt, endsAt] = [startTime, endTime].map(time => `2027-05-08T${time}:00.000Z`);
    await account.create('session', { eventId, title, startsAt, endsAt, isTimeConfirmed });
  }
  const phone = await openSyncedPhone(openPhone, account);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Show times in home time' }).click();
  await page.getByRole('tab', { name: 'Season' }).click();
  await phone.capture('season-home-time');
  await getSeasonRow(page, EVENT_NAME).click();
  await phone.capture('weekend-home-time', DENSE);

  await phone.goOffline();
  await pressButton(page, /^00:25/);
  await pressButton(page, 'Running late?');
  await phone.capture('shift-home-time');
  await pressButton(page, /^Move \d/);
  await pressButton(page, 'Edit event');
  await pressButton(page, /^Track sessions/);
  await phone.capture('event-sessions-home-time', DENSE);

  await phone.restart();
  await openSetting(page, 'Changes to send');
  await phone.capture('outbox-home-time');
});

test('flags on a weekend, and viewing it as a member', async ({ createAccount, openPhone }) => {
  const { manager, team, membership } = await createTeamWithMember(createAccount);
  const event = await manager.createTeamEvent(team, {}, [membership]);
  const tyreTest = await manager.createTeamEvent(team, { name: 'Tyre test' });
  const eventId = event.id;
  await manager.create('scheduleItem', { eventId, title: 'Scrutineering', needsAssignee: true });
  await manager.create('scheduleItem', {
    eventId,
    startsAt: '2027-05-08T09:30:00.000Z',
    assigneeIds: [membership.id, team.membership.id],
  });
  await manager.create('vehicle', { teamId: team.id, eventIds: [eventId, tyreTest.id] });
  const phone = await openSyncedPhone(openPhone, manager);
  const { page } = phone;
  await openOverviewFromSeason(page, EVENT_NAME);
  await phone.capture('event-overview-unassigned', DENSE);

  await pressButton(page, /^Team schedule/);
  await expect(page.getByText('Not on this event: Maren Lindqvist')).toBeVisible();
  await phone.capture('event-schedule-flags', DENSE);
  await pressButton(page, 'Back');
  await pressButton(page, /^Vehicles/);
  await expect(page.getByText('Also due at Tyre test')).toBeVisible();
  await phone.capture('event-vehicles-overlap');
  await pressButton(page, 'Back');

  await pressButton(page, 'View as');
  await pressButton(page, /Jo Okafor/);
  await expect(page.getByText('Viewing as Jo Okafor')).toBeVisible();
  await phone.capture('weekend-view-as', DENSE);
  await pressButton(page, 'Back');

  await phone.goOffline();
  await pressButton(page, /^Crew/);
  await page.getByRole('checkbox', { name: 'Maren Lindqvist' }).click();
  await pressButton(page, 'Save 2 crew');
  await pressButton(page, /^Crew/);
  await expect(page.getByRole('checkbox', { name: /Maren Lindqvist.*Queued/ })).toBeVisible();
  await phone.capture('event-crew-queued');
});

test('a screen that fails to render', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await account.create('event', { venueLat: 50.4372, venueLng: 5.9714 });
  const phone = await openSyncedPhone(openPhone, account);
  const { page } = phone;
  await page.evaluate(() => {
    window.preview.services.MapView = () => {
      throw new Error('MapView failed to render');
    };
  });
  await getSeasonRow(page, EVENT_NAME).click();
  await pressButton(page, /Route du Circuit/);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await phone.capture('crash', DENSE);
});
