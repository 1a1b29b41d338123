import { addMinutes, formatTime } from '../../src/domain/time';
import { fillField, pickValue, pressButton, saveSheet } from '../support/controls';
import { submitNewEvent } from '../support/eventPlanning';
import { expect, test } from '../support/fixtures';
import { fillLeg } from '../support/planner';
import { openWorkspace, TEAM_NAME } from '../support/workspace';

const FIRST_NAMES = ['Ada', 'Ben', 'Chiara', 'Dmitri', 'Elif', 'Femi'];
const LAST_NAMES = ['Haas', 'Moreno', 'Novák', 'van der Westhuizen'];
const JOB_TITLES = ['Mechanic', 'Mechanic', 'Tyres', 'Engineer'];

/** A manager and 24 crew. */
async function createLargeTeam(createAccount) {
  const manager = await createAccount({ displayName: 'Maren Lindqvist' });
  const team = await manager.createTeam({ name: TEAM_NAME });
  for (const firstName of FIRST_NAMES) {
    for (const [index, lastName] of LAST_NAMES.entries()) {
      const account = await createAccount({ displayName: `${firstName} ${lastName}` });
      await manager.addMember(team, account, { jobTitle: JOB_TITLES[index] });
    }
  }
  return manager;
}

/** 20 sessions on each of three days. */
function buildTimetableText() {
  const lines = ['Friday', 'Saturday', 'Sunday'].flatMap(weekday => [
    weekday,
    ...Array.from({ length: 20 }, (_, rowIndex) => {
      const formatOffsetTime = minuteCount =>
        formatTime(addMinutes('2027-06-25T08:00:00.000Z', rowIndex * 40 + minuteCount), 'UTC');
      return `${formatOffsetTime(0)}-${formatOffsetTime(30)} ${weekday[0]}${rowIndex} Cup practice`;
    }),
  ]);
  return lines.join('\n');
}

test('a 24-hour race with 25 crew, 60 timetable rows, 13 rooms and 3 vehicles', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createLargeTeam(createAccount));
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, TEAM_NAME);
  await phone.goOffline();
  await pressButton(page, 'New event');
  const venue = { venueName: 'Spa-Francorchamps', city: 'Brussels' };
  await submitNewEvent(phone, { name: '24 Hours of Spa', startDate: '2027-06-25', ...venue });

  await pressButton(page, /^Crew/);
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await saveSheet(page, 'Crew', 'Save 25 crew');
  await expect(page.getByText('25 without a room')).toBeVisible();
  await phone.capture('endurance-overview-flags', { isDense: true });

  await pressButton(page, 'Paste a timetable');
  await fillField(page, 'Timetable text', buildTimetableText());
  await pressButton(page, 'Preview');
  await pressButton(page, 'Save 60 sessions');

  await pressButton(page, /^Meals/);
  await pressButton(page, 'Add meal');
  await fillField(page, 'Location', 'Team hospitality');
  await page.getByRole('switch', { name: /^Repeat daily/ }).click();
  for (const mealName of ['Breakfast', 'Lunch']) {
    await pressButton(page, 'Save and add another');
    await expect(page.getByText(`Added ${mealName}`)).toBeVisible();
  }
  await saveSheet(page, 'New meal');
  await pressButton(page, 'Back');

  await pressButton(page, /^Team schedule/);
  await page.getByRole('tab', { name: 'Sat 26' }).click();
  await pressButton(page, 'Add item');
  await fillField(page, 'Title', 'Night shift');
  await pickValue(phone, 'Start time', '22:00');
  await page.getByRole('radio', { name: '6 h' }).click();
  await pressButton(page, /^Who:/);
  await page.getByRole('checkbox', { name: 'Mechanic', exact: true }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save and add another');
  await expect(page.getByText('Added Night shift')).toBeVisible();
  await phone.capture('endurance-next-item');
  await pressButton(page, 'Close');
  await phone.capture('endurance-schedule');
  await pressButton(page, 'Back');

  await pressButton(page, /^Hotels/);
  await fillField(page, 'Hotel name', 'Hôtel des Sources');
  await fillField(page, 'Room note', 'Room 101');
  await page.getByRole('switch', { name: 'For the whole crew' }).click();
  await page.getByRole('tab', { name: 'Pairs' }).click();
  await page.getByRole('checkbox', { name: 'All 25' }).click();
  await phone.capture('endurance-rooms-editor', { isDense: true });
  await saveSheet(page, 'New hotel');

  await pressButton(page, /^Travel/);
  await fillLeg(phone, {
    from: 'Hamburg',
    departTime: '07:15',
    to: 'Brussels',
    arriveTime: '08:30',
  });
  await pressButton(page, /^Travellers:/);
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await pressButton(page, 'Done');
  await saveSheet(page, 'Book travel', 'Save for 25 travellers');
  await pressButton(page, 'Travel 25 legs');
  await phone.capture('endurance-travel-queued');
  await pressButton(page, /Hamburg to Brussels/);
  await phone.capture('endurance-travellers');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Vehicles/);
  await pressButton(page, 'Add vehicle');
  for (const label of ['GT3 A', 'GT3 B']) {
    await fillField(page, 'Name', label);
    await pressButton(page, 'Save and add another');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
  }
  await page.getByRole('radio', { name: 'Truck' }).click();
  await fillField(page, 'Name', 'Transporter');
  await saveSheet(page, 'Add vehicle');
  await phone.capture('endurance-vehicles-queued');
  await pressButton(page, 'Back');

  await pressButton(page, 'Publish to 25 crew');
  await phone.goOnline();
  await expect(page.getByText('Queued').filter({ visible: true })).toHaveCount(0, {
    timeout: 60_000,
  });
  for (const rowName of ['Track sessions 60', 'Meals 9', 'Hotels 13 rooms', '2 cars, 1 truck']) {
    await expect(page.getByRole('button', { name: rowName })).toBeVisible();
  }
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toHaveCount(0);
  await phone.capture('endurance-overview');
  await pressButton(page, /^Hotels/);
  await phone.capture('endurance-rooms');
  await pressButton(page, /Room 101/);
  await page.getByRole('checkbox', { name: 'Ada Haas' }).click();
  await saveSheet(page, 'Edit room');
  await expect(page.getByRole('button', { name: '1 without a room Ada Haas' })).toBeVisible();
  await phone.capture('endurance-rooms-roomless', { isDense: true });
});
