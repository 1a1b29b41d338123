import {
  fillField,
  getPickerField,
  pressButton,
  pressSheetButton,
  saveSheet,
} from '../support/controls';
import { submitNewEvent } from '../support/eventPlanning';
import { expect, test } from '../support/fixtures';
import { getSeasonRow, getTimelineRows } from '../support/locators';
import { fillLeg } from '../support/planner';
import { openTeamsTab, TEAM_NAME } from '../support/workspace';

const NOW = '2027-04-27T08:00:00.000Z';
const EVENT_NAME = 'Endurance Cup';
const PLANS = [
  { name: 'Jo Okafor', task: 'Tyre run', room: 'Room 12', origin: 'Hamburg', vehicle: 'Truck A' },
  { name: 'Mia Ferrante', task: 'Data check', room: 'Room 13', origin: 'Vienna', vehicle: 'Van B' },
];

async function pickMember(page, label, name) {
  await getPickerField(page, label).click();
  await page.getByRole('dialog').last().getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
}

async function addScheduleItems(page) {
  await pressButton(page, /^Team schedule/);
  for (const { name, task } of PLANS) {
    await pressButton(page, 'Add item');
    await fillField(page, 'Title', task);
    await pickMember(page, 'Who', name);
    await saveSheet(page, 'New schedule item');
  }
  await pressButton(page, 'Back');
}

async function addRooms(page) {
  await pressButton(page, /^Hotels/);
  await fillField(page, 'Hotel name', 'Hotel del Parco');
  await fillField(page, 'Room note', PLANS[0].room);
  await page.getByRole('switch', { name: 'For the whole crew' }).click();
  await page.getByRole('checkbox', { name: PLANS[0].name }).click();
  await pressButton(page, 'Save and add another room');
  await expect(page.getByRole('textbox', { name: 'Room note' })).toHaveValue(PLANS[1].room);
  await page.getByRole('checkbox', { name: PLANS[1].name }).click();
  await saveSheet(page, 'New room');
}

async function addTravel(phone) {
  const { page } = phone;
  const bookLeg = async ({ name, origin }) => {
    await fillLeg(phone, { from: origin, departTime: '09:00', to: 'Milan', arriveTime: '10:45' });
    await pickMember(page, 'Travellers', name);
    await saveSheet(page, 'Book travel');
  };
  await pressButton(page, /^Travel/);
  await bookLeg(PLANS[0]);
  await pressButton(page, /^Travel/);
  await pressButton(page, 'Book travel');
  await bookLeg(PLANS[1]);
  await pressButton(page, 'Back');
}

async function addVehicles(page) {
  await pressButton(page, /^Vehicles/);
  for (const { name, vehicle } of PLANS) {
    await pressButton(page, 'Add vehicle');
    await page.getByRole('radio', { name: 'Truck' }).click();
    await fillField(page, 'Name', vehicle);
    await pressSheetButton(page, /^Driver/);
    await page.getByRole('radio', { name }).click();
    await saveSheet(page, 'Add vehicle');
  }
  await pressButton(page, 'Back');
}

async function expectOwnWeekend(page, own, other) {
  const getCard = name => page.getByRole('button', { name });
  await getSeasonRow(page, EVENT_NAME).click();
  await expect(getCard(own.room)).toContainText('Hotel del Parco');
  await expect(getCard(other.room)).toHaveCount(0);
  await expect(getCard(`${own.origin} to Milan`)).toBeVisible();
  await expect(getCard(`${other.origin} to Milan`)).toHaveCount(0);
  await expect(page.getByText('Your vehicle').locator('../..')).toContainText(own.vehicle);
  await expect(getCard('Edit event')).toHaveCount(0);
  await expect(getTimelineRows(page).filter({ hasText: 'You' })).toContainText(own.task);
  await page.getByText('Only mine').click();
  await expect(getTimelineRows(page)).toHaveText([new RegExp(own.task)]);
}

test('a weekend built and published offline reaches each crew member as their own', async ({
  createAccount,
  openPhone,
}) => {
  test.slow();
  const crewAccounts = await Promise.all(
    PLANS.map(({ name }) => createAccount({ displayName: name })),
  );
  const phone = await openPhone(await createAccount(), { now: NOW });
  const { page } = phone;
  const crewPhones = [];

  await test.step('create a team and invite two people, who accept', async () => {
    await openTeamsTab(page);
    await pressButton(page, 'Create team');
    await fillField(page, 'Team name', TEAM_NAME);
    await pressSheetButton(page, 'Create team');
    await pressButton(page, 'Invite by e-mail');
    await fillField(page, 'E-mail addresses', crewAccounts.map(({ email }) => email).join(', '));
    await pressSheetButton(page, 'Send 2 invitations');
    for (const account of crewAccounts) {
      await expect.poll(async () => (await account.pullScope('user')).invites).toHaveLength(1);
      const crewPhone = await openPhone(account, { now: NOW });
      await pressButton(crewPhone.page, 'Join a team');
      await pressButton(crewPhone.page, 'Accept');
      await expect(crewPhone.page.getByText(`You’ve joined ${TEAM_NAME}`)).toBeVisible();
      crewPhones.push(crewPhone);
    }
    await phone.resume();
    await expect(page.getByRole('button', { name: PLANS[1].name })).toBeVisible();
  });

  await test.step('build and publish the weekend offline', async () => {
    await phone.goOffline();
    await page.getByRole('tab', { name: 'Events' }).click();
    await pressButton(page, 'New event');
    const venue = { venueName: 'Monza', city: 'Rome' };
    await submitNewEvent(phone, { name: EVENT_NAME, startDate: '2027-05-28', ...venue });
    await pressButton(page, /^Crew/);
    for (const { name } of PLANS) {
      await page.getByRole('checkbox', { name }).click();
    }
    await saveSheet(page, 'Crew', 'Save 2 crew');
    await addScheduleItems(page);
    await addRooms(page);
    await addTravel(phone);
    await addVehicles(page);
    await pressButton(page, 'Publish to 2 crew');
    await expect(page.getByText('The crew see it once you’re back online.')).toBeVisible();
  });

  await test.step('after reconnecting, each sees their own weekend', async () => {
    await phone.goOnline();
    await expect(page.getByText('Queued').filter({ visible: true })).toHaveCount(0);
    for (const [planIndex, crewPhone] of crewPhones.entries()) {
      await crewPhone.resume();
      await expectOwnWeekend(crewPhone.page, PLANS[planIndex], PLANS[1 - planIndex]);
    }
  });

  await test.step('"View as" shows the manager the same', async () => {
    await pressButton(page, 'View as');
    await pressButton(page, new RegExp(PLANS[1].name));
    await expect(page.getByRole('button', { name: PLANS[1].room })).toBeVisible();
    await expect(page.getByRole('button', { name: PLANS[0].room })).toHaveCount(0);
  });
});
