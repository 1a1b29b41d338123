import { getPickerField, pickValue, pressSheetButton } from '../support/controls';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getDayCell, openPlanner } from '../support/planner';
import { createTeamWithMember, TEAM_NAME } from '../support/workspace';

async function listServerBlocks(account) {
  return (await account.pullScope('user')).personalBlocks;
}

test('acceptance check 2: a block added offline is queued, survives a restart and syncs', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { now: DEMO_NOW, timeZone: 'America/Los_Angeles' });
  const { page } = phone;
  await expect(page.getByText('No events yet')).toBeVisible();
  await phone.goOffline();

  await openPlanner(page);
  await getDayCell(page, 'Mon 3 May 2027').click();
  await page.getByRole('radio', { name: 'Time off' }).click();
  await pickValue(phone, 'End date', '2027-05-05');
  await page.getByRole('textbox', { name: 'Reason' }).fill('family');
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Time off, 3–5 May, Queued' })).toBeVisible();

  await phone.restart();
  await openPlanner(page);
  await expect(page.getByRole('button', { name: 'Time off, 3–5 May, Queued' })).toBeVisible();
  expect(await listServerBlocks(account)).toEqual([]);

  await phone.goOnline();
  await expect(page.getByRole('button', { name: 'Time off, 3–5 May', exact: true })).toBeVisible();
  expect(await listServerBlocks(account)).toMatchObject([
    { type: 'timeoff', startDate: '2027-05-03', endDate: '2027-05-05', reason: 'family' },
  ]);
});

test('acceptance check 9: an end date before the start disables Save and shows an error', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { now: DEMO_NOW });
  const { page } = phone;
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await openPlanner(page);
  await getDayCell(page, 'Mon 3 May 2027').click();

  await pickValue(phone, 'End date', '2027-05-01');
  await expect(saveButton).toBeDisabled();
  await expect(getPickerField(page, 'End date').locator('+ [role=alert]')).toHaveText(
    'End date must be on or after the start date.',
  );

  await pickValue(phone, 'Start date', '2027-04-30');
  await expect(saveButton).toBeEnabled();
  await pickValue(phone, 'Start date', '2027-05-10');
  await expect(getPickerField(page, 'End date')).toHaveText('Tue 11 May 2027');
  await expect(saveButton).toBeEnabled();
});

test('stores the picked date just after midnight in Tokyo', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, {
    now: '2027-02-09T15:30:00.000Z',
    timeZone: 'Asia/Tokyo',
  });
  await openPlanner(phone.page);
  await getDayCell(phone.page, 'Wed 10 Feb 2027, today').click();
  await pickValue(phone, 'Start date', '2027-02-21');
  await pressSheetButton(phone.page, 'Save');

  await expect
    .poll(() => listServerBlocks(account))
    .toMatchObject([{ startDate: '2027-02-21', endDate: '2027-02-21' }]);
});

test('saves a block that overlaps an event, warns, and deletes it after confirmation', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.create('event');
  const { page } = await openPhone(account, { now: DEMO_NOW });
  await openPlanner(page);
  await getDayCell(page, 'Fri 7 May 2027').click({ position: { x: 24, y: 16 } });
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await expect(page.getByRole('dialog').getByText('Overlaps 6 Hours of Spa')).toBeVisible();
  await pressSheetButton(page, 'Save');

  await expect(getDayCell(page, 'Fri 7 May 2027, overlap')).toBeVisible();
  await page.getByRole('button', { name: 'Overlap on Fri 7 May' }).click();
  await pressSheetButton(page, 'Delete block');
  await pressSheetButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Overlap on Fri 7 May')).toHaveCount(0);
  await expect.poll(() => listServerBlocks(account)).toEqual([]);
});

test('changes the month by arrow and swipe, and returns to today', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount(), { now: DEMO_NOW });
  await openPlanner(page);
  await page.getByRole('button', { name: 'Next month' }).click();
  await getDayCell(page, 'Sat 12 Jun 2027').hover();

  await page.mouse.down();
  await page.mouse.move(60, 200, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'July 2027' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('button', { name: 'Go to today' }).click();
  await expect(getDayCell(page, 'Sat 8 May 2027, today')).toBeVisible();
});

test('What teams see matches what the manager receives, before and after a sync', async ({
  createAccount,
  openPhone,
}) => {
  const { manager, member, team } = await createTeamWithMember(createAccount);
  await member.create('personalBlock', { startDate: '2027-05-10', endDate: '2027-05-11' });
  const listManagerRanges = async () =>
    (await manager.pullScope(`availability:${team.id}:2027`)).busyRanges;
  const phone = await openPhone(member, { now: DEMO_NOW });
  const { page } = phone;
  await openPlanner(page);
  await page.getByRole('button', { name: 'Teams see your dates as busy' }).click();
  await expect(page.getByText('10–11 May 2027')).toBeVisible();
  await expect(page.getByText(TEAM_NAME)).toBeVisible();

  await phone.goOffline();
  await page.getByRole('button', { name: 'Block days' }).click();
  await pickValue(phone, 'Start date', '2027-05-12');
  await pressSheetButton(page, 'Save');
  await expect(page.getByText('Still shown as free')).toBeVisible();
  await expect(page.getByText('10–11 May 2027')).toBeVisible();
  expect(await listManagerRanges()).toMatchObject([{ endDate: '2027-05-11' }]);

  await phone.goOnline();
  await expect(page.getByText('10–12 May 2027')).toBeVisible();
  await expect(page.getByText('Not sent yet')).toBeHidden();
  expect(await listManagerRanges()).toEqual([
    { userId: member.id, startDate: '2027-05-10', endDate: '2027-05-12' },
  ]);
});
