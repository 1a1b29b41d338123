import { pressSheetButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';
import {
  createTeamWithMember,
  dumpDeviceDatabase,
  openTeamsTab,
  openWorkspace,
  TEAM_NAME,
} from '../support/workspace';

const NOW = '2027-04-27T08:00:00.000Z';

test('a manager creates a team and invites two people, who accept and decline', async ({
  backend,
  createAccount,
  openPhone,
}) => {
  const jo = await createAccount({ displayName: 'Jo Okafor' });
  const mia = await createAccount({ displayName: 'Mia Ferrante' });
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await phone.waitUntilFirstSynced();

  await test.step('creating needs a connection and keeps the name', async () => {
    await openTeamsTab(page);
    await page.getByRole('button', { name: 'Create team' }).click();
    await page.getByRole('textbox', { name: 'Team name' }).fill(TEAM_NAME);
    await page.getByRole('radio', { name: 'Teal' }).click();
    await phone.goOffline();
    await pressSheetButton(page, 'Create team');
    await expect(page.getByRole('alert')).toContainText('needs a connection');
    await phone.goOnline();
    await pressSheetButton(page, 'Create team');
  });

  await test.step('a pasted list names its bad entry', async () => {
    await page.getByRole('button', { name: 'Invite by e-mail' }).click();
    const emailInput = page.getByRole('textbox', { name: 'E-mail addresses' });
    const emailList = `Okafor, Jo <${jo.email.toUpperCase()}>; ${mia.email}\n${jo.email}`;
    await emailInput.fill(`${emailList}, tom@example`);
    await expect(page.getByText('“tom@example” isn’t an e-mail address')).toBeVisible();
    await emailInput.fill(emailList);
    await page.getByRole('button', { name: 'Mechanic', exact: true }).click();
    await pressSheetButton(page, 'Send 2 invitations');
    await expect
      .poll(async () => (await backend.mailSink.waitForMessage(mia.email)).subject)
      .toContain(TEAM_NAME);
  });

  const joPage = (await openPhone(jo)).page;
  await joPage.getByRole('button', { name: 'Join a team' }).click();
  await expect(joPage.getByText('Join as Mechanic.')).toBeVisible();
  await joPage.getByRole('button', { name: 'Accept' }).click();
  await openTeamsTab(joPage);
  await joPage.getByRole('button', { name: TEAM_NAME }).click();
  await expect(joPage.getByText('Jo Okafor (you)')).toBeVisible();
  await expect(joPage.getByRole('button')).toHaveText(['', /^What teams see/, 'Leave team']);

  const miaPage = (await openPhone(mia)).page;
  await openTeamsTab(miaPage);
  await miaPage.getByRole('button', { name: 'Decline' }).click();
  await pressSheetButton(miaPage, 'Decline invitation');
  await expect(miaPage.getByText('No teams yet')).toBeVisible();

  await phone.resume();
  await expect(page.getByRole('button', { name: 'Jo Okafor' })).toBeVisible();
  await page.getByRole('button', { name: mia.email }).click();
  await pressSheetButton(page, 'Invite again');
  await expect
    .poll(async () => (await mia.pullScope('user')).invites)
    .toMatchObject([{ teamName: TEAM_NAME, jobTitle: 'Mechanic' }]);
  await expect(page.getByRole('heading', { name: 'Declined' })).toBeHidden();
});

test('acceptance check 10: a removed member loses the team’s data', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, member, team, membership } = await createTeamWithMember(createAccount);
  const event = await manager.createTeamEvent(team, { name: '6 Hours of Spa' }, [membership]);
  await manager.create('session', { eventId: event.id, title: 'Superpole' });
  const memberPhone = await openPhone(member, { now: NOW });
  await expect(getSeasonRow(memberPhone.page, '6 Hours of Spa')).toBeVisible();
  expect(await dumpDeviceDatabase(memberPhone)).toContain('Superpole');

  const { page } = await openPhone(manager, { now: NOW });
  await openWorkspace(page, TEAM_NAME, 'Crew');
  await page.getByRole('button', { name: 'Jo Okafor' }).click();
  await pressSheetButton(page, 'Remove from team');
  await pressSheetButton(page, 'Remove');
  await expect.poll(() => member.pullScope(`team:${team.id}`)).toBeUndefined();

  await memberPhone.resume();
  await expect(memberPhone.page.getByText('No events yet')).toBeVisible();
  expect(await dumpDeviceDatabase(memberPhone)).not.toMatch(
    new RegExp([team.id, event.id, TEAM_NAME, 'Superpole', 'Maren'].join('|')),
  );
});

test('a demoted manager’s queued edits are reverted, and they are told', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, member, team, membership } = await createTeamWithMember(createAccount, {
    role: 'manager',
  });
  const phone = await openPhone(member, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, TEAM_NAME, 'Vehicles');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spare chassis');
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Spare chassis' })).toContainText('Queued');

  await manager.update('membership', membership.id, { role: 'crew' });
  await phone.goOnline();

  await expect(page.getByText('You no longer manage this team')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Spare chassis');
  expect(await phone.querySqlite("SELECT * FROM records WHERE entity = 'vehicle'")).toEqual([]);
  expect((await manager.pullScope(`team:${team.id}`)).vehicles).toEqual([]);
});

test('the last manager can leave only after appointing another', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, member, team } = await createTeamWithMember(createAccount);
  const { page } = await openPhone(manager);
  await openWorkspace(page, TEAM_NAME);
  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'To leave, appoint another manager' }).click();

  await page.getByRole('button', { name: 'Maren Lindqvist (you)' }).click();
  await expect(page.getByText('You’re the only manager')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
  await pressSheetButton(page, 'Close');

  await page.getByRole('button', { name: 'Jo Okafor' }).click();
  await page.getByRole('switch', { name: 'Manager' }).click();
  await pressSheetButton(page, 'Save');
  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Leave team' }).click();
  await pressSheetButton(page, 'Leave');

  await expect(page.getByText('No teams yet')).toBeVisible();
  const { memberships } = await member.pullScope(`team:${team.id}`);
  expect(memberships).toMatchObject([{ displayName: 'Jo Okafor', role: 'manager' }]);
});

test('deleting a team says what goes', async ({ createAccount, openPhone }) => {
  const { manager, member, team } = await createTeamWithMember(createAccount);
  await manager.createTeamEvent(team);
  const { page } = await openPhone(manager, { now: NOW });
  await openWorkspace(page, TEAM_NAME);
  await expect(page.getByRole('button', { name: '6 Hours of Spa' })).toBeVisible();
  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Delete team' }).click();
  await expect(page.getByText(/1 event.*2 people/)).toBeVisible();
  await pressSheetButton(page, 'Delete for everyone');

  await expect(page.getByText('No teams yet')).toBeVisible();
  expect(await member.pullScope(`team:${team.id}`)).toBeUndefined();
});

test('a truck on overlapping events is saved with a warning', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, team, membership } = await createTeamWithMember(createAccount);
  await manager.createTeamEvent(team);
  await manager.createTeamEvent(team, { name: 'Tyre test', startDate: '2027-05-09' });
  const { page } = await openPhone(manager, { now: NOW });
  await openWorkspace(page, TEAM_NAME, 'Vehicles');
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByRole('radio', { name: 'Truck' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Transporter');
  await page.getByRole('textbox', { name: 'Number plate' }).fill('HH NR 127');
  await page.getByRole('button', { name: /^Driver/ }).click();
  await page.getByRole('radio', { name: 'Jo Okafor' }).click();
  await page.getByRole('button', { name: /^Events/ }).click();
  await page.getByRole('checkbox', { name: 'All upcoming events' }).click();
  await pressSheetButton(page, 'Done');
  await expect(page.getByText('6 Hours of Spa overlaps Tyre test.')).toBeVisible();
  await pressSheetButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Transporter' })).toContainText(
    'On two events on 9 May',
  );
  await expect
    .poll(async () => (await manager.pullScope(`team:${team.id}`)).vehicles)
    .toMatchObject([
      { kind: 'truck', plateOrNumber: 'HH NR 127', driverMembershipId: membership.id },
    ]);
});
