import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow, getTimelineRows } from '../support/locators';

const LONG_TEXT =
  'Intercontinental Endurance Challenge presented by Nordlicht Energy, round twelve';

async function openWeekend(openPhone, account, eventName = '6 Hours of Spa') {
  const phone = await openPhone(account, { now: DEMO_NOW });
  await phone.waitUntilFirstSynced();
  await getSeasonRow(phone.page, eventName).click();
  await expect(phone.page.getByText(/^Track time/)).toBeVisible();
  return phone;
}

async function captureSheet(phone, buttonName, screenshotName) {
  await phone.page.getByRole('button', { name: buttonName }).first().click();
  await phone.capture(screenshotName, { isDense: true });
  await phone.page.getByRole('button', { name: 'Close' }).click();
}

test('live weekend', async ({ demo, openPhone }) => {
  const phone = await openWeekend(openPhone, demo.freelancer);
  const { page } = phone;
  await phone.capture('weekend-live', { isDense: true });
  await captureSheet(phone, 'Hôtel des Sources', 'weekend-hotel');
  await captureSheet(phone, 'Brussels to Hamburg', 'weekend-travel');
  await captureSheet(phone, 'Spa-Francorchamps', 'weekend-venue');

  await phone.goOffline();
  await expect(page.getByRole('status')).toBeVisible();
  await phone.capture('weekend-offline');

  await page.mouse.move(195, 700);
  await page.mouse.wheel(0, 700);
  await phone.capture('weekend-scrolled', { isDense: true });
});

test('an item, as a manager', async ({ demo, openPhone }) => {
  const phone = await openWeekend(openPhone, demo.manager);
  await captureSheet(phone, 'Pit stop practice', 'weekend-item');
});

test('what changed, then cancelled, then gone', async ({ createDemo, openPhone }) => {
  const { manager, freelancer, events } = await createDemo();
  const phone = await openWeekend(openPhone, freelancer);
  const { page } = phone;
  const rows = await freelancer.pullScope(`event:${events.spa.id}`);
  const findId = (list, title) => list.find(row => row.title === title).id;
  await manager.update('scheduleItem', findId(rows.scheduleItems, 'Pit stop practice'), {
    startsAt: '2027-05-08T09:45:00.000Z',
  });
  await manager.delete('session', findId(rows.sessions, 'Qualifying'));
  await manager.update('hotel', rows.hotels[0].id, { note: 'Room 31' });
  await phone.resume();
  await expect(page.getByText('What changed')).toBeVisible();
  await phone.capture('weekend-changes', { isDense: true });

  await page.mouse.move(195, 700);
  await page.mouse.wheel(0, 700);
  await phone.capture('weekend-change-marks');
  await page.getByRole('button', { name: 'Got it' }).click();

  await manager.update('event', events.spa.id, { status: 'cancelled' });
  await phone.resume();
  await expect(page.getByText('This event is cancelled.')).toBeVisible();
  await page.mouse.wheel(0, -2000);
  await phone.capture('weekend-cancelled');

  await manager.delete('event', events.spa.id);
  await phone.resume();
  await expect(page.getByText('This event is no longer available')).toBeVisible();
  await phone.capture('weekend-gone');
});

test('fourteen days with long content', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const dates = { startDate: '2027-05-01', endDate: '2027-05-14' };
  const { id: eventId } = await account.create('event', { name: LONG_TEXT, ...dates });
  await account.create('hotel', { eventId, name: LONG_TEXT, note: LONG_TEXT });
  await account.create('session', {
    eventId,
    title: LONG_TEXT,
    note: LONG_TEXT,
    endsAt: '2027-05-09T08:00:00.000Z',
  });
  const phone = await openWeekend(openPhone, account, LONG_TEXT);
  await expect(getTimelineRows(phone.page)).toHaveCount(1);
  await phone.capture('weekend-long-content', { isDense: true });

  await phone.page.getByRole('tab', { name: 'Mon 10' }).click();
  await phone.capture('weekend-empty-day');
});
