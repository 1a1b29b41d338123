import { getPickerField, pickValue, pressSheetButton } from '../support/controls';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';
import { fillLeg, openPlanner } from '../support/planner';
import { createTeamWithMember, openWorkspace, TEAM_NAME } from '../support/workspace';

const BEFORE_SPA = '2027-05-01T08:00:00.000Z';

async function listOwnLegs(account) {
  const { travelLegs } = await account.pullScope('user');
  return travelLegs.sort((first, second) => first.departAt.localeCompare(second.departAt));
}

async function editJourney(page) {
  await page.getByRole('button', { name: 'Hamburg to Brussels' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Jo Okafor' }).click();
  await pressSheetButton(page, 'Edit for all 2 on this trip');
}

test('leads from a new travel block to its first leg', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount(), { now: DEMO_NOW });
  await openPlanner(page);
  await page.getByRole('button', { name: 'Block days' }).click();
  await page.getByRole('radio', { name: 'Travel' }).click();
  await pressSheetButton(page, 'Save and add travel');

  await expect(getPickerField(page, 'Event or block')).toHaveText('Travel, 8 May');
  await expect(getPickerField(page, 'Departure date')).toHaveText('Sat 8 May');
});

test('adds a flight and its return to an event while offline', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const event = await account.create('event', { name: 'Fuji 1000 km', venueTz: 'Asia/Tokyo' });
  const phone = await openPhone(account, { now: BEFORE_SPA });
  const { page } = phone;
  await openPlanner(page);
  await phone.waitUntilFirstSynced();
  await phone.goOffline();
  await page.getByRole('button', { name: 'Add travel' }).click();
  await getPickerField(page, 'Event or block').click();
  await page.getByRole('radio', { name: 'Fuji 1000 km' }).click();

  await fillLeg(phone, { from: 'Munich', departTime: '12:00', to: 'Tokyo', arriveTime: '07:30' });
  await expect(page.getByText('Arrival can’t be before departure.')).toBeVisible();
  await pressSheetButton(page, 'Arrives the next day');
  await expect(page.getByText('Takes 12 h 30 min')).toBeVisible();
  await page.getByRole('textbox', { name: 'Booking reference' }).fill('K7Q2LM');
  await pressSheetButton(page, 'Save and add return');

  await expect(page.getByRole('heading', { name: 'Add return' })).toBeVisible();
  await pickValue(phone, 'Departure time', '09:45');
  await pickValue(phone, 'Arrival time', '17:00');
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await phone.goOnline();
  const sharedFields = { eventId: event.id, bookingRef: 'K7Q2LM' };
  await expect
    .poll(() => listOwnLegs(account))
    .toMatchObject([
      {
        ...sharedFields,
        departAt: '2027-05-06T10:00:00.000Z',
        arriveAt: '2027-05-06T22:30:00.000Z',
      },
      { ...sharedFields, fromText: 'Tokyo', departAt: '2027-05-09T00:45:00.000Z' },
    ]);
});

test('keeps a leg across two zones reachable after its block is deleted', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ homeTz: 'Europe/Paris' });
  await account.create('personalBlock', { type: 'travel' });
  const phone = await openPhone(account, { now: DEMO_NOW });
  const { page } = phone;
  await openPlanner(page);
  await page.getByRole('button', { name: 'Travel, 3–5 May' }).click();
  await pressSheetButton(page, 'Add travel');
  await page.getByRole('radio', { name: 'Train' }).click();
  await fillLeg(phone, {
    from: 'Calais',
    departTime: '12:20',
    to: 'Folkestone',
    arriveTime: '11:55',
  });
  await getPickerField(page, 'Arrival time zone').click();
  await page.getByRole('textbox', { name: 'Search by city or country' }).fill('UK');
  await page.getByRole('button', { name: 'London, United Kingdom' }).click();
  await expect(page.getByText('Takes 35 min')).toBeVisible();
  await pressSheetButton(page, 'Save');

  await expect(page.getByRole('dialog').getByText('Calais to Folkestone')).toBeVisible();
  await pressSheetButton(page, 'Delete block');
  await pressSheetButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Calais to Folkestone' }).click();
  await expect(getPickerField(page, 'Event or block')).toHaveText('Not attached');
  await expect.poll(() => listOwnLegs(account)).toMatchObject([{ blockId: null }]);
});

test('books a flight for two members, who each see only their own, read-only', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, member, team, membership } = await createTeamWithMember(createAccount);
  const companion = await createAccount({ displayName: 'Sam Ito' });
  const companionMembership = await manager.addMember(team, companion);
  const event = await manager.createTeamEvent(team, {}, [membership]);
  const listBookedLegs = async account =>
    (await account.pullScope(`event:${event.id}`))?.travelLegs;
  const managerPhone = await openPhone(manager, { now: BEFORE_SPA });
  const { page } = managerPhone;
  await managerPhone.waitUntilFirstSynced();
  await openWorkspace(page, TEAM_NAME);
  await getSeasonRow(page, '6 Hours of Spa').click();
  await page.getByRole('button', { name: /^Travel/ }).click();

  await getPickerField(page, 'Travellers').click();
  await page.getByRole('checkbox', { name: 'Jo Okafor' }).click();
  await page.getByRole('checkbox', { name: 'Sam Ito' }).click();
  await pressSheetButton(page, 'Done');
  await fillLeg(managerPhone, {
    from: 'Hamburg',
    departTime: '07:15',
    to: 'Brussels',
    arriveTime: '08:30',
  });
  await pressSheetButton(page, 'Save for 2 travellers');
  await expect.poll(() => listBookedLegs(member)).toMatchObject([{ membershipId: membership.id }]);

  await page.getByRole('button', { name: /^Travel/ }).click();
  await editJourney(page);
  await pickValue(managerPhone, 'Arrival time', '08:45');
  await pressSheetButton(page, 'Save for 2 travellers');
  await expect
    .poll(() => listBookedLegs(companion))
    .toMatchObject([
      { membershipId: companionMembership.id, arriveAt: '2027-05-06T06:45:00.000Z' },
    ]);

  const { page: memberPage } = await openPhone(member, { now: BEFORE_SPA });
  await openPlanner(memberPage);
  await memberPage.getByRole('button', { name: /^Hamburg to Brussels.*Team booking/ }).click();
  await expect(memberPage.getByText('Booked by your team.')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Edit' })).toHaveCount(0);

  await editJourney(page);
  await pressSheetButton(page, 'Delete for 2 travellers');
  await pressSheetButton(page, 'Delete');
  await expect.poll(() => listBookedLegs(manager)).toEqual([]);
});
