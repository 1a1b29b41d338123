import { openOverviewFromSeason } from '../support/eventPlanning';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { previewTimetable, WEEKEND_TIMETABLE } from '../support/timetable';
import { openWeekend } from '../support/weekend';
import { createTeamWithMember } from '../support/workspace';

const EVENT_NAME = '6 Hours of Spa';

async function createEmptyEvent(createAccount) {
  const { manager, member, team, membership } = await createTeamWithMember(createAccount);
  const event = await manager.createTeamEvent(team, {}, [membership]);
  const pullRows = () => member.pullScope(`event:${event.id}`);
  return { manager, member, membership, event, pullRows };
}

/** Counts the presses that reach the page, so that no step of a flow can go uncounted. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

function getButton(page, name) {
  return page.getByRole('button', { name });
}

test('a 40-session weekend is entered in under ten taps', async ({ createAccount, openPhone }) => {
  const { manager, member, pullRows } = await createEmptyEvent(createAccount);
  const { page } = await openWeekend(openPhone, manager);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Paste a timetable').click();
  // A phone takes three touches to paste: the field, a long press, and "Paste".
  await page.getByRole('textbox', { name: 'Timetable text' }).click({ clickCount: 3 });
  await previewTimetable(page, WEEKEND_TIMETABLE);
  expect((await pullRows()).sessions).toHaveLength(0);
  await getButton(page, 'Save 40 sessions').click();

  expect(await getTapCount()).toBe(6);
  await expect.poll(async () => (await pullRows()).sessions.length).toBe(40);
  const crewPhone = await openWeekend(openPhone, member);
  await expect(getButton(crewPhone.page, /^11:20.*11:50.*GT3 Race 1/)).toBeVisible();
});

test('an afternoon is delayed in four taps', async ({ createAccount, openPhone }) => {
  const { manager, member, event, pullRows } = await createEmptyEvent(createAccount);
  const getTimes = (start, end) => ({
    eventId: event.id,
    startsAt: `2027-05-08T${start}:00.000Z`,
    ...(end && { endsAt: `2027-05-08T${end}:00.000Z` }),
  });
  await manager.create('session', { title: 'Practice', ...getTimes('07:00', '08:00') });
  await manager.create('session', { title: 'Qualifying', ...getTimes('12:00', '12:30') });
  await manager.create('scheduleItem', { title: 'Debrief', ...getTimes('13:35') });
  await manager.create('meal', { kind: 'dinner', ...getTimes('17:30') });
  const crewPhone = await openWeekend(openPhone, member);
  await expect(getButton(crewPhone.page, /^14:00.*Qualifying/)).toBeVisible();
  const { page } = await openWeekend(openPhone, manager);
  const getTapCount = await startTapCounter(page);

  await getButton(page, /^14:00.*Qualifying/).click();
  await getButton(page, 'Running late?').click();
  await page.getByRole('radio', { name: '+30' }).click();
  await getButton(page, 'Move 2 items').click();

  expect(await getTapCount()).toBe(4);
  await expect
    .poll(async () => (await pullRows()).scheduleItems[0].startsAt)
    .toBe('2027-05-08T14:05:00.000Z');
  await crewPhone.resume();
  await expect(getButton(crewPhone.page, /^14:30.*Qualifying.*was 14:00/)).toBeVisible();
  await expect(getButton(crewPhone.page, /^16:05.*Debrief.*was 15:35/)).toBeVisible();
  await expect(getButton(crewPhone.page, /^19:30.*Dinner/)).toBeVisible();
});

test('a revision pasted offline updates the same sessions', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, event, pullRows } = await createEmptyEvent(createAccount);
  const session = await manager.create('session', { eventId: event.id });
  const phone = await openPhone(manager, { now: DEMO_NOW });
  const { page } = phone;
  await openOverviewFromSeason(page, EVENT_NAME);
  await phone.waitUntilFirstSynced();
  await phone.goOffline();

  await getButton(page, 'Paste a timetable').click();
  await previewTimetable(page, 'Saturday\n10:20 Free Practice');
  await expect(page.getByText('was 10:00–11:00')).toBeVisible();
  await getButton(page, 'Save 1 change').click();
  await expect(page.getByText('Timetable saved')).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(async () => (await pullRows()).sessions)
    .toMatchObject([
      { id: session.id, startsAt: '2027-05-08T08:20:00.000Z', endsAt: '2027-05-08T09:20:00.000Z' },
    ]);
});

test('a duplicate is a draft with the same wall times', async ({
  backend,
  createAccount,
  openPhone,
}) => {
  const { manager, membership, event } = await createEmptyEvent(createAccount);
  const eventId = event.id;
  await manager.create('session', { eventId });
  await manager.create('scheduleItem', { eventId, assigneeIds: [membership.id] });
  await manager.create('meal', { eventId });
  await manager.create('event', {
    name: 'Fuji test',
    venueName: 'Fuji Speedway',
    venueTz: 'Asia/Tokyo',
  });
  const phone = await openPhone(manager, { now: DEMO_NOW });
  const { page } = phone;
  await openOverviewFromSeason(page, EVENT_NAME);

  await getButton(page, 'Duplicate event').click();
  await getButton(page, /^Start date/).click();
  await phone.confirmPicker('2027-09-24');
  await getButton(page.getByRole('dialog'), 'Fuji Speedway').click();
  await getButton(page, 'Create draft').click();

  const listCopiedRows = () =>
    backend.queryAsUser(
      manager.id,
      `SELECT events.status, to_char(item.starts_at AT TIME ZONE 'UTC', 'MM-DD HH24:MI') AS start,
         item.assignee_ids
       FROM events JOIN schedule_items AS item ON item.event_id = events.id
       WHERE events.id <> $1 AND EXISTS (SELECT FROM meals WHERE event_id = events.id)`,
      [eventId],
    );
  await expect
    .poll(listCopiedRows)
    .toEqual([{ status: 'draft', start: '09-25 01:00', assignee_ids: [membership.id] }]);
});
