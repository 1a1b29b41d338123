import { expect, test } from '../support/fixtures';
import { getSeasonRow, listTextsInVisualOrder } from '../support/locators';

const TEN_DAYS_BEFORE_SPA = '2027-04-27T10:00:00.000Z';

async function joinTeam(createAccount, crew, teamFields) {
  const manager = await createAccount();
  const team = await manager.createTeam(teamFields);
  const membership = await manager.addMember(team, crew);
  return { manager, team, membership };
}

test('acceptance check 1: a new account sees the empty state', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount());

  await expect(page.getByText('No events yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add personal event' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join a team' })).toBeVisible();
});

test('acceptance check 4: events of two teams are listed by date in their colours', async ({
  createAccount,
  openPhone,
}) => {
  const crew = await createAccount();
  const vela = await joinTeam(createAccount, crew, { name: 'Corsa Vela', colour: '#0D9488' });
  const nord = await joinTeam(createAccount, crew, { name: 'Nordlicht', colour: '#DC2626' });
  const misano = {
    name: 'GT Sprint',
    venueName: 'Misano',
    startDate: '2027-05-14',
    endDate: '2027-05-16',
  };
  await vela.manager.createTeamEvent(vela.team, misano, [vela.membership]);
  await nord.manager.createTeamEvent(nord.team, {}, [nord.membership]);

  const { page } = await openPhone(crew, { now: TEN_DAYS_BEFORE_SPA });

  await expect
    .poll(() => listTextsInVisualOrder(getSeasonRow(page, /May/)))
    .toEqual([
      '6 Hours of Spa Spa-Francorchamps · 7–9 May in 10 d',
      'GT Sprint Misano · 14–16 May in 17 d',
    ]);
  const getColourBar = name => page.getByRole('img', { name });
  await expect(getColourBar('Nordlicht')).toHaveCSS('background-color', 'rgb(220, 38, 38)');
  await expect(getColourBar('Corsa Vela')).toHaveCSS('background-color', 'rgb(13, 148, 136)');
});

test('acceptance check 5: a published event is hidden from unassigned crew', async ({
  createAccount,
  openPhone,
}) => {
  const crew = await createAccount();
  const { manager, team, membership } = await joinTeam(createAccount, crew);
  await manager.createTeamEvent(team, { name: 'Private test day' });
  await manager.createTeamEvent(team, {}, [membership]);

  const { page } = await openPhone(crew, { now: TEN_DAYS_BEFORE_SPA });

  await expect(getSeasonRow(page, '6 Hours of Spa')).toBeVisible();
  await expect(page.getByText('Private test day')).toHaveCount(0);
});

test('acceptance check 6: the countdown reads "in 10 d", then "live"', async ({
  createAccount,
  openPhone,
}) => {
  const crew = await createAccount();
  const { manager, team, membership } = await joinTeam(createAccount, crew);
  await manager.createTeamEvent(team, {}, [membership]);
  const phone = await openPhone(crew, { now: TEN_DAYS_BEFORE_SPA });
  const row = getSeasonRow(phone.page, '6 Hours of Spa');
  await expect(row).toContainText('in 10 d');

  await phone.setNow('2027-05-06T22:00:00.000Z');

  await expect(row).toContainText('live');
});

test('the countdown uses the new date after a flight from London to Melbourne', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.create('event');
  const phone = await openPhone(account, {
    now: '2027-04-27T20:00:00.000Z',
    timeZone: 'Europe/London',
  });
  const row = getSeasonRow(phone.page, '6 Hours of Spa');
  await expect(row).toContainText('in 10 d');

  await phone.setTimeZone('Australia/Melbourne');

  await expect(row).toContainText('in 9 d');
});
