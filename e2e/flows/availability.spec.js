import { buildCreate } from '../../dev/api/changes.mjs';
import { pressSheetButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  createTeamWithMember,
  dumpDeviceDatabase,
  openWorkspace,
  TEAM_NAME,
} from '../support/workspace';

const NOW = '2027-05-02T08:00:00.000Z';

function getCell(page, label) {
  return page.getByLabel(label, { exact: true });
}

async function listAssignedIds(manager, event) {
  const { eventAssignments } = await manager.pullScope(`event:${event.id}`);
  return eventAssignments.map(assignment => assignment.membershipId);
}

test('acceptance check 3: a manager sees busy dates and nothing else of a block', async ({
  backend,
  createAccount,
  openPhone,
}) => {
  const { manager, member } = await createTeamWithMember(createAccount);
  const block = await member.create('personalBlock', {
    type: 'timeoff',
    startDate: '2027-05-03',
    endDate: '2027-05-05',
    reason: 'family',
  });
  const responseBodies = [];
  const recordResponse = response =>
    response.url().includes('/api/') && responseBodies.push(response.text());
  const phone = await openPhone(manager, {
    now: NOW,
    beforeLaunch: page => page.on('response', recordResponse),
  });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, TEAM_NAME, 'Availability');

  const busyCells = page.getByRole('img', { name: /^Jo Okafor/ });
  await expect(busyCells).toHaveText(['busy', 'busy', 'busy']);
  for (const date of ['Mon 3 May', 'Tue 4 May', 'Wed 5 May']) {
    await expect(getCell(page, `Jo Okafor, ${date}, busy`)).toBeInViewport();
  }

  const privateContent = new RegExp(`family|time ?off|${block.id}`, 'i');
  expect(await page.locator('body').textContent()).not.toMatch(privateContent);
  for (const text of [
    await dumpDeviceDatabase(phone),
    (await Promise.all(responseBodies)).join(),
  ]) {
    expect(text).toContain('2027-05-05');
    expect(text).not.toMatch(privateContent);
  }

  expect(await backend.queryAsUser(manager.id, 'SELECT reason FROM personal_blocks')).toEqual([]);
  const busyDays = await backend.queryAsUser(manager.id, 'SELECT * FROM busy_days');
  expect(busyDays.map(row => Object.keys(row).sort().join())).toEqual(
    Array(3).fill('date,team_id,user_id'),
  );
});

test('a tap assigns a busy member offline, the count leads to the conflict, and undo works', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, member, team, membership } = await createTeamWithMember(createAccount);
  const event = await manager.createTeamEvent(team, {
    startDate: '2027-09-03',
    endDate: '2027-09-05',
  });
  await member.create('personalBlock', { startDate: '2027-09-03', endDate: '2027-09-03' });
  const phone = await openPhone(manager, { now: NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, TEAM_NAME, 'Availability');
  await page.getByRole('button', { name: 'Next event' }).click();
  await expect(getCell(page, 'Jo Okafor, Fri 3 Sep, busy')).toBeInViewport();

  await phone.goOffline();
  await getCell(page, 'Jo Okafor, Sat 4 Sep, free').click();
  await expect(page.getByRole('alert')).toContainText('on 6 Hours of Spa, but busy 3 Sep');
  await expect(page.getByRole('img', { name: 'Queued' })).toBeVisible();
  await page.getByRole('button', { name: 'Today' }).click();
  await expect(page.getByRole('button', { name: /^May 2027/ })).toBeVisible();
  await page.getByRole('button', { name: '1 conflict' }).click();
  const conflictCell = getCell(page, 'Jo Okafor, Fri 3 Sep, assigned but busy');
  await expect(conflictCell).toBeInViewport();
  await expect(conflictCell).toHaveCSS('border-color', 'rgb(201, 37, 45)');

  await conflictCell.click();
  await expect(getCell(page, 'Jo Okafor, Sat 4 Sep, free')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await phone.goOnline();
  await expect(page.getByRole('img', { name: 'Queued' })).toBeHidden();
  await expect.poll(() => listAssignedIds(manager, event)).toEqual([membership.id]);
});

test('a tap on a date with two events asks which', async ({ createAccount, openPhone }) => {
  const { manager, team, membership } = await createTeamWithMember(createAccount);
  const race = await manager.createTeamEvent(team);
  const tyreTest = await manager.createTeamEvent(team, {
    name: 'Tyre test',
    startDate: '2027-05-09',
  });
  const { page } = await openPhone(manager, { now: NOW });
  await openWorkspace(page, TEAM_NAME, 'Availability');
  await page.getByRole('button', { name: 'Next event' }).click();
  await getCell(page, 'Jo Okafor, Sun 9 May, free').click();
  await page.getByRole('checkbox', { name: 'Tyre test' }).click();
  await pressSheetButton(page, 'Done');

  await expect.poll(() => listAssignedIds(manager, tyreTest)).toEqual([membership.id]);
  expect(await listAssignedIds(manager, race)).toEqual([]);
});

test('names and dates stay in view in a grid of 250 crew', async ({ createAccount, openPhone }) => {
  const manager = await createAccount();
  const team = await manager.createTeam({ name: TEAM_NAME });
  await manager.push(
    Array.from({ length: 250 }, (_, index) =>
      buildCreate('membership', { teamId: team.id, inviteEmail: `${index + 100}@crew.test` }),
    ),
  );
  await manager.createTeamEvent(team, {
    name: 'Finale',
    startDate: '2027-12-02',
    endDate: '2027-12-04',
  });
  const { page } = await openPhone(manager, { now: NOW });
  await openWorkspace(page, TEAM_NAME, 'Availability');
  await page.getByRole('button', { name: /^May 2027/ }).click();
  await page.getByRole('button', { name: 'Dec 1 event' }).click();
  const crewScrollView = page.getByTestId('availability-crew');
  await crewScrollView.evaluate(element =>
    element.scrollTo({ y: element.scrollHeight, animated: false }),
  );

  await expect(page.getByText('349@crew.test')).toBeInViewport();
  await expect(page.getByTestId('availability-dates').getByText('Finale')).toBeInViewport();
  await expect(getCell(page, '349@crew.test, Thu 2 Dec, dates not shared yet')).toBeInViewport();
  expect(await crewScrollView.locator('*').count()).toBeLessThan(1000);
});
