import { fillField, pickValue, pressButton, saveSheet } from '../support/controls';
import { submitNewEvent } from '../support/eventPlanning';
import { expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';
import { fillLeg } from '../support/planner';

const NOW = '2027-04-27T08:00:00.000Z';
const WEEKENDS = [
  { name: 'Britcar', venueName: 'Silverstone', city: 'London', startDate: '2027-05-14' },
  { name: 'GT Open', venueName: 'Monza', city: 'Rome', startDate: '2027-05-28' },
];

async function enterWeekend(phone, weekend) {
  const { page } = phone;
  await pressButton(page, 'Add personal event');
  await submitNewEvent(phone, weekend);

  await pressButton(page, /^Hotels/);
  await fillField(page, 'Hotel name', `${weekend.venueName} Lodge`);
  await saveSheet(page, 'New hotel');

  await pressButton(page, /^Travel/);
  const route = { from: 'Hamburg', to: weekend.city };
  await fillLeg(phone, { ...route, departTime: '09:00', arriveTime: '11:00' });
  await pressButton(page, 'Save and add return');
  await expect(page.getByRole('heading', { name: 'Add return' })).toBeVisible();
  await pickValue(phone, 'Departure time', '19:00');
  await pickValue(phone, 'Arrival time', '21:30');
  await saveSheet(page, 'Add return');
  await expect(page.getByRole('button', { name: 'Travel 2 legs' })).toBeVisible();
  await pressButton(page, 'Back');
}

test('a user with no team enters two weekends offline, and they survive a restart', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { now: NOW });
  const { page } = phone;
  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await phone.goOffline();
  for (const weekend of WEEKENDS) {
    await enterWeekend(phone, weekend);
  }

  await phone.restart();
  for (const { name, venueName, city } of WEEKENDS) {
    await expect(getSeasonRow(page, name)).toContainText('Queued');
    await getSeasonRow(page, name).click();
    for (const cardName of [`${venueName} Lodge`, `Hamburg to ${city}`, `${city} to Hamburg`]) {
      await expect(page.getByRole('button', { name: cardName })).toBeVisible();
    }
    await pressButton(page, 'Back');
  }

  await phone.goOnline();
  await expect.poll(async () => (await account.pullScope('user')).travelLegs).toHaveLength(4);
  await expect(getSeasonRow(page, 'GT Open')).not.toContainText('Queued');
});

test('an earlier venue brings its address, zone and pin', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await account.create('event', { venueLat: 50.4372, venueLng: 5.9714 });
  const { page } = await openPhone(account, { now: NOW, timeZone: 'Asia/Tokyo' });
  await expect(getSeasonRow(page, '6 Hours of Spa')).toBeVisible();
  await pressButton(page, 'Add personal event');
  await expect(page.getByRole('button', { name: /zone: Choose a time zone/ })).toBeVisible();

  await fillField(page, 'Venue', 'franc');
  await pressButton(page, 'Spa-Francorchamps');
  await expect(page.getByRole('button', { name: /zone: Brussels/ })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(/^Route du Circuit 55/);
  await expect(page.getByRole('textbox', { name: 'Map pin' })).toHaveValue('50.4372, 5.9714');
});
