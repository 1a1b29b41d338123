import {
  fillField,
  getSheet,
  pickTimeZone,
  pickValue,
  pressButton,
  pressSheetButton,
  saveSheet,
} from '../support/controls';
import { openOverviewFromSeason } from '../support/eventPlanning';
import { expect, test } from '../support/fixtures';

const NOW = '2027-04-27T08:00:00.000Z';
const EVENT_NAME = '6 Hours of Spa';

async function openOverview(openPhone, account, options) {
  const phone = await openPhone(account, { now: NOW, ...options });
  await phone.waitUntilFirstSynced();
  await openOverviewFromSeason(phone.page, EVENT_NAME);
  return phone;
}

function pollRows(account, event, rowsKey) {
  return expect.poll(async () => (await account.pullScope(`event:${event.id}`))?.[rowsKey]);
}

test('sessions follow one another, up to a 24-hour race, in the venue’s zone', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const event = await account.create('event');
  const phone = await openOverview(openPhone, account, { timeZone: 'America/Los_Angeles' });
  const { page } = phone;
  await pressButton(page, /^Track sessions/);
  await page.getByRole('tab', { name: 'Sat 8' }).click();
  await pressButton(page, 'Add session');

  await pressButton(page, 'Qualifying');
  await pickValue(phone, 'Start time', '15:00');
  await pressButton(page, 'Save and add another');
  await expect(page.getByRole('button', { name: 'Start time: 16:00' })).toBeVisible();
  await pressButton(page, 'Race');
  await page.getByRole('radio', { name: '24 h' }).click();
  await saveSheet(page, 'New session');

  await expect(page.getByRole('button', { name: /16:00 \+1.*Race/ })).toBeVisible();
  await pollRows(account, event, 'sessions').toEqual(
    expect.arrayContaining([
      expect.objectContaining({ kind: 'qualifying', startsAt: '2027-05-08T13:00:00.000Z' }),
      expect.objectContaining({
        kind: 'race',
        startsAt: '2027-05-08T14:00:00.000Z',
        endsAt: '2027-05-09T14:00:00.000Z',
      }),
    ]),
  );
});

test('a skipped time is refused, and a repeated one can be its second occurrence', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const event = await account.create('event', { startDate: '2027-10-30', endDate: '2027-10-31' });
  const phone = await openOverview(openPhone, account);
  const { page } = phone;
  await pressButton(page, /^Your schedule/);
  await pressButton(page, 'Add item');
  await fillField(page, 'Title', 'Driver change');
  await pickValue(phone, 'Start time', '02:30');
  await pickValue(phone, 'Start date', '2027-03-28');
  await expect(page.getByText('02:30 doesn’t exist on that date')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();

  await pickValue(phone, 'Start date', '2027-10-31');
  await expect(page.getByRole('radio', { name: 'First · UTC+2' })).toBeChecked();
  await page.getByRole('radio', { name: 'Second · UTC+1' }).click();
  await saveSheet(page, 'New schedule item');

  await expect(page.getByRole('button', { name: /02:30 UTC\+1.*Driver change/ })).toBeVisible();
  await pollRows(account, event, 'scheduleItems').toMatchObject([
    { startsAt: '2027-10-31T01:30:00.000Z' },
  ]);
});

test('new dates and a new zone take the items along at their wall times', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const event = await account.create('event');
  await account.create('meal', { eventId: event.id, startsAt: '2027-05-08T10:30:00.000Z' });
  const phone = await openOverview(openPhone, account);
  const { page } = phone;
  await pressButton(page, 'Edit event');
  await pickValue(phone, 'Start date', '2027-05-14');
  await pickTimeZone(page, 'Venue time zone', 'London');
  await expect(page.getByRole('switch', { name: /7 days later/ })).toBeChecked();
  await expect(page.getByText('12:30 stays 12:30, now in London time.')).toBeVisible();
  await saveSheet(page, 'Edit event');

  await expect(page.getByText('Spa-Francorchamps · 14–16 May · UTC+1')).toBeVisible();
  await pollRows(account, event, 'meals').toMatchObject([{ startsAt: '2027-05-15T11:30:00.000Z' }]);
});

test('an event is unpublished, published, cancelled, restored and deleted', async ({
  createAccount,
  openPhone,
}) => {
  const manager = await createAccount();
  const team = await manager.createTeam();
  const event = await manager.createTeamEvent(team, {}, [team.membership]);
  const { page } = await openOverview(openPhone, manager);
  const expectStatus = status => pollRows(manager, event, 'events').toMatchObject([{ status }]);
  const confirmAction = async label => {
    await pressButton(page, label);
    await pressSheetButton(page, label);
  };

  await confirmAction('Unpublish');
  await expectStatus('draft');
  await pressButton(page, 'Publish to 1 crew member');
  await expectStatus('published');
  await confirmAction('Cancel event');
  await expectStatus('cancelled');
  await pressButton(page, 'Restore event');
  await expectStatus('published');
  await confirmAction('Delete event');
  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await pollRows(manager, event, 'events').toBeUndefined();
});

test.describe('two managers edit different fields of one item offline', () => {
  async function editOffline({ createAccount, openPhone }) {
    const managers = [await createAccount(), await createAccount({ displayName: 'Sam Okafor' })];
    const team = await managers[0].createTeam();
    const membership = await managers[0].addMember(team, managers[1], { role: 'manager' });
    const event = await managers[0].createTeamEvent(team, {}, [team.membership, membership]);
    await managers[0].create('scheduleItem', { eventId: event.id });
    const edits = [
      ['Location', 'Garage 14'],
      ['Note', 'Bring fireproofs'],
    ];
    const phones = [];
    for (const [managerIndex, edit] of edits.entries()) {
      const phone = await openOverview(openPhone, managers[managerIndex], { now: undefined });
      await phone.goOffline();
      await pressButton(phone.page, /^Team schedule/);
      await phone.page.getByRole('tab', { name: 'Sat 8' }).click();
      await pressButton(phone.page, /Pit stop practice/);
      await fillField(getSheet(phone.page, 'Edit schedule item'), ...edit);
      await saveSheet(phone.page, 'Edit schedule item');
      phones.push(phone);
    }
    const expectItem = fields =>
      pollRows(managers[0], event, 'scheduleItems').toMatchObject([fields]);
    return { phones, expectItem };
  }

  test('both edits apply when they arrive in order', async ({ createAccount, openPhone }) => {
    const { phones, expectItem } = await editOffline({ createAccount, openPhone });
    await phones[0].goOnline();
    await expectItem({ location: 'Garage 14' });
    await phones[1].goOnline();
    await expectItem({ location: 'Garage 14', note: 'Bring fireproofs' });
  });

  test('an earlier edit that arrives last is reported and can be applied again', async ({
    createAccount,
    openPhone,
  }) => {
    const { phones, expectItem } = await editOffline({ createAccount, openPhone });
    await phones[1].goOnline();
    await expectItem({ note: 'Bring fireproofs' });
    await phones[0].goOnline();
    const { page } = phones[0];
    await expect(page.getByText('A newer change was kept instead.')).toBeVisible();
    await pressButton(page, 'Review');
    await expect(page.getByText('Garage 14')).toBeVisible();
    await pressButton(page, 'Apply again');
    await expectItem({ location: 'Garage 14', note: 'Bring fireproofs' });
  });
});
