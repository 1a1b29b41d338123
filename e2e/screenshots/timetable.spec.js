import { openOverviewFromSeason } from '../support/eventPlanning';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';
import { previewTimetable, WEEKEND_TIMETABLE } from '../support/timetable';
import { openWeekend } from '../support/weekend';

const EVENT_NAME = '6 Hours of Spa';
const REVISED_TIMETABLE = [
  'Official timetable, version 4',
  'Saturday 8 May',
  '09:00-10:00 Free practice 3',
  '14:50-15:20 Qualifying',
  '15:40 Hyperpole',
  'TBC Drivers’ parade',
  '17:00 Intercontinental Endurance Challenge presented by Nordlicht Energy, press conference TBC',
  'Sunday 9 May',
  '11:00-17:00 Race',
  'Monday 10 May',
  '09:00-12:00 Rookie test',
].join('\n');
const EXPORTED_CHAT = [
  '06/05/2027, 19:42 - Tom: Sat 09:00-10:00 Free practice 3',
  '06/05/2027, 19:50 - Jo: <Media omitted>',
].join('\n');

function pressLastButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function openPaste(openPhone, account) {
  const phone = await openPhone(account, { now: DEMO_NOW });
  await openOverviewFromSeason(phone.page, EVENT_NAME);
  await pressLastButton(phone.page, 'Paste a timetable');
  return phone;
}

async function replaceText(page, text) {
  await pressLastButton(page, 'Edit text');
  await previewTimetable(page, text);
}

test('a first paste', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await account.create('event');
  const phone = await openPaste(openPhone, account);
  const { page } = phone;
  await phone.capture('paste-empty', { isDense: true });
  await page.getByRole('textbox', { name: 'Timetable text' }).fill('09:00 Race '.repeat(9100));
  await phone.capture('paste-too-long');

  await previewTimetable(page, WEEKEND_TIMETABLE);
  await phone.capture('paste-preview', { isDense: true });
  await page.getByRole('textbox', { name: /^Keep only/ }).fill('gt3');
  await phone.capture('paste-filtered');
  await pressLastButton(page, 'Correct GT3 Free Practice 1');
  await phone.capture('paste-correct-row');
  await pressLastButton(page, 'Close');

  await replaceText(page, '09:00 Free practice\n11:00 Qualifying\n14:00 Race');
  await phone.capture('paste-no-day');
  await replaceText(page, EXPORTED_CHAT);
  await phone.capture('paste-chat');
  await replaceText(page, '07/05/2027, 09:00 - GT3: Practice 1');
  await phone.capture('paste-possible-chat', { isDense: true });
  await replaceText(page, 'See you at the track!');
  await phone.capture('paste-no-sessions');
});

test('a revised paste', async ({ demo, openPhone }) => {
  const phone = await openPaste(openPhone, demo.manager);
  await previewTimetable(phone.page, REVISED_TIMETABLE);
  await phone.capture('paste-revision', { isDense: true });
  await phone.page.getByRole('checkbox', { name: /^Warm-up/ }).click();
  await pressLastButton(phone.page, /read as headings$/);
  await phone.page.mouse.wheel(0, 1000);
  await phone.capture('paste-revision-end');
});

test('running late', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: DEMO_NOW });
  const { page } = phone;
  await getSeasonRow(page, EVENT_NAME).click();
  await phone.waitUntilFirstSynced();
  await phone.goOffline();
  await pressLastButton(page, /^14:25.*Qualifying/);
  await pressLastButton(page, 'Running late?');
  await pressLastButton(page, '5 minutes later');
  await pressLastButton(page, '5 minutes later');
  await phone.capture('shift', { isDense: true });
  await pressLastButton(page, /^Move \d items/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await phone.capture('shift-undo');
});

test('nothing to undo', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const event = await account.create('event');
  const session = await account.create('session', { eventId: event.id });
  const phone = await openWeekend(openPhone, account);
  const { page } = phone;
  await pressLastButton(page, /^10:00/);
  await pressLastButton(page, 'Running late?');
  await pressLastButton(page, 'Move 1 item');
  // A delete that precedes the push would reject the move, and that toast would replace Undo's.
  await expect
    .poll(async () => (await account.pullScope(`event:${event.id}`)).sessions[0].startsAt)
    .toBe('2027-05-08T08:15:00.000Z');
  await account.delete('session', session.id);
  await phone.resume();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await pressLastButton(page, 'Undo');
  await expect(page.getByText(/^Nothing to undo/)).toBeVisible();
  await phone.capture('shift-nothing-to-undo');
});

test('duplicate', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openOverviewFromSeason(page, EVENT_NAME);
  await pressLastButton(page, 'Duplicate event');
  await phone.capture('duplicate', { isDense: true });
  await pressLastButton(page, 'Create draft');
  await phone.capture('duplicate-errors');
  await pressLastButton(page, /^Start date/);
  await phone.confirmPicker('2027-11-05');
  await page.getByRole('textbox', { name: /^Venue/ }).fill('Fuji');
  await pressLastButton(page, /^Fuji/);
  await page.getByRole('checkbox', { name: /^Crew/ }).click();
  await phone.capture('duplicate-filled');
});

test('share', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await pressLastButton(page, 'Share season');
  await expect(page.getByText('In the file')).toBeVisible();
  await phone.capture('share-season', { isDense: true });
  await pressLastButton(page, 'Close');
  await getSeasonRow(page, EVENT_NAME).click();
  await pressLastButton(page, /^Share$/);
  await phone.capture('share-day-sheet', { isDense: true });
  await page.getByRole('tab', { name: 'Calendar file' }).click();
  await phone.capture('share-calendar');
});
