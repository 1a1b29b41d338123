import { pressSheetButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createTeamWithMember, openTeamsTab, openWorkspace, TEAM_NAME } from '../support/workspace';

const NOW = '2027-04-27T07:41:00.000Z';
const LONG_NAME =
  'Scuderia Internazionale Autosport Endurance and Driver Development Programme SpA';
const DENSE = { isDense: true };

test('teams of a freelancer', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openTeamsTab(page);
  await expect(page.getByText('next: Silverstone 500')).toBeVisible();
  await phone.capture('teams-list', DENSE);
  await page.getByRole('button', { name: 'Join a team' }).click();
  await phone.capture('teams-join-invites');
  await pressSheetButton(page, 'Close');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Accept' }).click();
  await phone.capture('teams-offline');
  await page.getByRole('button', { name: 'Nordlicht Racing' }).click();
  await phone.capture('teams-crew-view', DENSE);
  await page.getByRole('button', { name: 'Leave team' }).click();
  await phone.capture('teams-leave');
});

test('a first team', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount(), { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openTeamsTab(page);
  await expect(page.getByText('No teams yet')).toBeVisible();
  await phone.capture('teams-empty');
  await page.getByRole('button', { name: 'Join a team' }).click();
  await phone.capture('teams-join-address', DENSE);
  await pressSheetButton(page, 'Close');

  await page.getByRole('button', { name: 'Create team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill(LONG_NAME);
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await phone.capture('teams-create', DENSE);
  await pressSheetButton(page, 'Create team');
  for (const tabLabel of ['Crew', 'Events', 'Vehicles', 'Availability']) {
    await page.getByRole('tab', { name: tabLabel }).click();
    await phone.capture(`workspace-${tabLabel.toLowerCase()}-empty`);
  }
  await page.getByRole('button', { name: 'Team settings' }).click();
  await phone.capture('workspace-settings-long-name', DENSE);
});

test('workspace events, crew and settings', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, 'Nordlicht Racing');
  await expect(page.getByText('1 busy')).toBeVisible();
  await phone.capture('workspace-events', DENSE);

  await page.getByRole('tab', { name: 'Crew' }).click();
  await phone.capture('workspace-crew', DENSE);
  await page.getByRole('button', { name: 'Aiko Tanaka' }).click();
  await phone.capture('workspace-member', DENSE);
  await pressSheetButton(page, 'Close');
  await page.getByRole('textbox', { name: /^Search/ }).fill('strategist');
  await page.getByRole('button', { name: demo.giulia.email }).click();
  await phone.capture('workspace-member-invited');
  await pressSheetButton(page, 'Close');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Invite crew' }).click();
  const emailInput = page.getByRole('textbox', { name: 'E-mail addresses' });
  const emailList = `Lena Haas <lena@example.com>, ${demo.aiko.email}; kees@example.com`;
  await emailInput.fill(`${emailList}, tom.example.com`);
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('workspace-invite-error', DENSE);
  await emailInput.fill(emailList);
  await pressSheetButton(page, 'Send 2 invitations');
  await page.getByRole('textbox', { name: /^Search/ }).fill('example');
  await phone.capture('workspace-crew-queued');

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Delete team' }).click();
  await phone.capture('workspace-delete');
});

test('workspace vehicles', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, 'Nordlicht Racing', 'Vehicles');
  await phone.capture('workspace-vehicles', DENSE);
  await page.getByRole('button', { name: 'Race transporter' }).click();
  await phone.capture('workspace-vehicle-editor', DENSE);
  await page.getByRole('button', { name: /^Driver/ }).click();
  await phone.capture('workspace-vehicle-driver');
});

test('workspace availability', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, 'Nordlicht Racing', 'Availability');
  await page.getByRole('button', { name: '1 conflict' }).click();
  await phone.capture('availability', DENSE);
  await page.getByRole('button', { name: /choose a month/ }).click();
  await phone.capture('availability-months', DENSE);
  await pressSheetButton(page, 'Close');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Sophie Laurent, Sat 29 May' }).click();
  await phone.capture('availability-queued');
  await page.getByRole('button', { name: '2 conflicts' }).click();
  await phone.capture('availability-conflicts');
});

test('overlapping events, and a lost permission', async ({ createAccount, openPhone }) => {
  const { manager, member, team, membership } = await createTeamWithMember(createAccount, {
    role: 'manager',
    jobTitle: LONG_NAME,
  });
  const race = await manager.createTeamEvent(team, { name: LONG_NAME });
  const tyreTest = await manager.createTeamEvent(team, {
    name: 'Tyre test',
    startDate: '2027-05-09',
    endDate: '2027-05-10',
  });
  await manager.create('vehicle', {
    teamId: team.id,
    label: LONG_NAME,
    eventIds: [race.id, tyreTest.id],
  });
  const phone = await openPhone(member, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, TEAM_NAME, 'Vehicles');
  await phone.capture('workspace-vehicles-overlap');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await phone.capture('workspace-vehicle-overlap');
  await page.getByRole('button', { name: /^Events/ }).click();
  await phone.capture('workspace-vehicle-events');
  await pressSheetButton(page, 'Done');
  await pressSheetButton(page, 'Close');

  await page.getByRole('tab', { name: 'Availability' }).click();
  await page.getByRole('button', { name: 'Next event' }).click();
  await page.getByRole('button', { name: 'Jo Okafor, Sun 9 May' }).click();
  await phone.capture('availability-choose-event');

  await manager.update('membership', membership.id, { role: 'crew' });
  await phone.resume();
  await expect(page.getByText('You no longer manage this team')).toBeVisible();
  await phone.capture('workspace-demoted');
});
