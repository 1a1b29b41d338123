import {
  fillField,
  getSheet,
  pickTimeZone,
  pickValue,
  pressButton,
  saveSheet,
} from '../support/controls';
import { openOverviewFromSeason, submitNewEvent } from '../support/eventPlanning';
import { DEMO_NOW, expect, test } from '../support/fixtures';

const DENSE = { isDense: true };
const LONG_TEXT =
  'Intercontinental Endurance Challenge presented by Nordlicht Energy, round twelve';

async function openOverview(openPhone, account, eventName) {
  const phone = await openPhone(account, { now: DEMO_NOW });
  await phone.waitUntilFirstSynced();
  await openOverviewFromSeason(phone.page, eventName);
  return phone;
}

/** Opens the overview's row `rowName`, captures that screen, runs `inspect` and goes back. */
async function captureSubScreen(phone, rowName, screenshotName, inspect) {
  await pressButton(phone.page, new RegExp(`^${rowName}`));
  await phone.capture(screenshotName, DENSE);
  await inspect?.();
  await pressButton(phone.page, 'Back');
}

async function captureSheet(phone, buttonName, screenshotName) {
  await phone.page.getByRole('button', { name: buttonName }).first().click();
  await phone.capture(screenshotName, DENSE);
  await phone.page.getByRole('button', { name: 'Close' }).last().click();
}

test('a planned weekend', async ({ demo, openPhone }) => {
  const phone = await openOverview(openPhone, demo.manager, '6 Hours of Spa');
  await phone.capture('event-overview', DENSE);
  await captureSheet(phone, 'View as', 'event-view-as');
  await captureSubScreen(phone, 'Track sessions', 'event-sessions', () =>
    captureSheet(phone, 'Add session', 'event-session-editor'),
  );
  await captureSubScreen(phone, 'Team schedule', 'event-schedule', () =>
    captureSheet(phone, 'Pit stop practice', 'event-schedule-editor'),
  );
  await captureSubScreen(phone, 'Meals', 'event-meals', () =>
    captureSheet(phone, 'Add meal', 'event-meal-editor'),
  );
  await captureSubScreen(phone, 'Hotels', 'event-hotels');
  await captureSubScreen(phone, 'Travel', 'event-travel');
  await captureSubScreen(phone, 'Vehicles', 'event-vehicles');
});

test('a draft, filled in offline', async ({ demo, openPhone }) => {
  const phone = await openOverview(openPhone, demo.manager, 'Endurance Cup');
  const { page } = phone;
  await phone.goOffline();
  await pressButton(page, 'Unpublish');
  await phone.capture('event-unpublish');
  await pressButton(page.getByRole('dialog').last(), 'Unpublish');
  await page.getByText('Draft · hidden from crew').scrollIntoViewIfNeeded();
  await phone.capture('event-overview-draft', DENSE);
  await captureSheet(phone, /^Crew/, 'event-crew');

  await pressButton(page, /^Hotels/);
  await pressButton(page, 'Add hotel');
  await fillField(page, 'Hotel name', LONG_TEXT);
  await fillField(page, 'Room note', 'Room 12');
  await page.getByRole('checkbox', { name: 'Aiko Tanaka' }).click();
  await phone.capture('event-hotel-editor', DENSE);
  await pressButton(page, 'Save and add another room');
  await expect(page.getByText('Added Room 12')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Callum Reid' }).click();
  await phone.capture('event-room-editor', DENSE);
  await pressButton(page, /^Guests/);
  await phone.capture('event-crew-picker');
  await pressButton(page, 'Done');
  await saveSheet(page, 'New room');
  await phone.capture('event-hotels-queued', DENSE);
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit event');
  await fillField(page, 'Event name', LONG_TEXT);
  await pickValue(phone, 'Start date', '2027-06-04');
  await pickTimeZone(page, 'Venue time zone', 'London');
  await phone.capture('event-editor-move', DENSE);
  await saveSheet(page, 'Edit event');
  await captureSubScreen(phone, 'Track sessions', 'event-sessions-queued');
  await pressButton(page, 'Cancel event');
  await pressButton(page.getByRole('dialog').last(), 'Cancel event');
  await page
    .getByText('Cancelled', { exact: true })
    .filter({ visible: true })
    .scrollIntoViewIfNeeded();
  await phone.capture('event-overview-cancelled', DENSE);
});

test('a new personal event', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await pressButton(page, 'Add personal event');
  await phone.goOffline();
  await phone.capture('event-editor-new', DENSE);
  await pickValue(phone, 'Start date', '2027-10-29');
  await pickValue(phone, 'End date', '2027-11-20');
  await fillField(page, 'Map pin', 'https://maps.app.goo.gl/Ab12Cd34');
  await phone.capture('event-editor-errors', DENSE);
  await pressButton(page, 'Pick on the map');
  await page.getByTestId('map').click();
  await phone.capture('event-editor-map');
  await pressButton(page, 'Done');
  await pickValue(phone, 'End date', '2027-10-31');
  const eventFields = { venueName: 'Zolder', city: 'Brussels', startDate: '2027-10-29' };
  await submitNewEvent(phone, { name: '24 Hours of Zolder', ...eventFields });
  await phone.capture('event-overview-personal');
  await pressButton(page, /^Hotels/);
  await fillField(page, 'Hotel name', 'Hotel De Pits');
  await phone.capture('event-hotel-editor-personal');
  await saveSheet(page, 'New hotel');
  await captureSubScreen(phone, 'Hotels', 'event-hotels-personal', async () => {
    await pressButton(page, /^29–31 Oct/);
    await pressButton(page, 'Delete hotel');
    await pressButton(page, 'Delete');
    await expect(page.getByText('No hotel yet')).toBeVisible();
    await phone.capture('event-hotels-empty');
  });

  await pressButton(page, /^Track sessions/);
  await phone.capture('event-sessions-empty', DENSE);
  await pressButton(page, 'Add session');
  await pickValue(phone, 'Start date', '2027-10-31');
  await pickValue(phone, 'Start time', '02:30');
  await pickValue(phone, 'End time', '01:00');
  await fillField(page, 'Title', `${LONG_TEXT}, final`);
  await phone.capture('event-session-errors', DENSE);
});

test('a manager who is demoted', async ({ createAccount, openPhone }) => {
  const [owner, manager] = [await createAccount(), await createAccount()];
  const team = await owner.createTeam();
  const membership = await owner.addMember(team, manager, { role: 'manager' });
  await owner.createTeamEvent(team, {}, [membership]);
  const phone = await openOverview(openPhone, manager, '6 Hours of Spa');
  const { page } = phone;
  await captureSubScreen(phone, 'Vehicles', 'event-vehicles-empty');
  await pressButton(page, 'Edit event');
  await expect(getSheet(page, 'Edit event')).toBeVisible();
  await owner.update('membership', membership.id, { role: 'crew' });
  await phone.resume();
  await pressButton(getSheet(page, 'This is no longer here'), 'Go back');
  await expect(page.getByText('Only managers can edit this event')).toBeVisible();
  await phone.capture('event-overview-no-permission');
});
