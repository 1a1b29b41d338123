import { buildCreate } from '../../dev/api/changes.mjs';
import { pickValue, pressSheetButton } from '../support/controls';
import { DEMO_NOW, expect, test } from '../support/fixtures';
import { getDayCell, openPlanner, scrollPlanner } from '../support/planner';

const LONG_NAME = 'Intercontinental Endurance Challenge presented by Nordlicht Energy';

test('planner and block editor', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: DEMO_NOW });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openPlanner(page);
  await phone.capture('planner-month', { isDense: true });
  await scrollPlanner(page, 700);
  await phone.capture('planner-entries', { isDense: true });
  await scrollPlanner(page, -5000);

  await phone.goOffline();
  await getDayCell(page, 'Mon 10 May 2027').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Family');
  await pickValue(phone, 'End date', '2027-05-01');
  await phone.capture('block-editor-error', { isDense: true });
  await pickValue(phone, 'End date', '2027-05-14');
  await page.getByRole('switch', { name: 'All day' }).click();
  await phone.capture('block-editor-overlap', { isDense: true });
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.capture('planner-queued');

  await page.getByRole('button', { name: 'Workshop, 18–19 May' }).click();
  await page.getByRole('button', { name: 'Delete block' }).scrollIntoViewIfNeeded();
  await phone.capture('block-editor-edit');
  await pressSheetButton(page, 'Delete block');
  await phone.capture('block-editor-delete');
  await pressSheetButton(page, 'Delete');

  await page.getByRole('button', { name: 'Teams see your dates as busy' }).click();
  await expect(page.getByText('Still shown as busy')).toBeVisible();
  await phone.capture('what-teams-see-queued', { isDense: true });
});

test('what teams see', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: DEMO_NOW });
  await phone.waitUntilFirstSynced();
  await openPlanner(phone.page);
  await phone.page.getByRole('button', { name: 'Teams see your dates as busy' }).click();
  await expect(phone.page.getByText('18–19 May 2027')).toBeVisible();
  await phone.capture('what-teams-see');
});

test('planner without entries', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount(), { now: DEMO_NOW });
  const { page } = phone;
  await openPlanner(page);
  for (let monthIndex = 0; monthIndex < 6; monthIndex += 1) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
  await expect(page.getByText('Nothing planned in November')).toBeVisible();
  await phone.capture('planner-empty', { isDense: true });
  await page.getByRole('button', { name: 'Teams see your dates as busy' }).click();
  await phone.capture('what-teams-see-empty');
});

test('planner with a crowded month', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const team = await account.createTeam();
  const getDates = (startDay, endDay) => ({
    startDate: `2027-05-${startDay}`,
    endDate: `2027-05-${endDay}`,
  });
  await account.createTeamEvent(team, getDates(21, 23));
  await account.createTeamEvent(team, { ...getDates(28, 30), status: 'cancelled' });
  await account.createTeamEvent(team, getDates(13, 18), [team.membership]);
  await account.push([
    buildCreate('event', { name: LONG_NAME, venueName: LONG_NAME, ...getDates(14, 16) }),
    ...['workshop', 'travel', 'timeoff', 'other'].flatMap((type, typeIndex) => [
      buildCreate('personalBlock', { type, ...getDates(10 + typeIndex, 15) }),
      buildCreate('personalBlock', { type, ...getDates(24 + typeIndex, 24 + typeIndex) }),
    ]),
    buildCreate('personalBlock', { startDate: '2027-04-20', endDate: '2027-05-05' }),
  ]);
  const phone = await openPhone(account, { now: DEMO_NOW });
  await openPlanner(phone.page);
  await expect(phone.page.getByText('7 more overlaps')).toBeVisible();
  await phone.capture('planner-crowded', { isDense: true });
  await phone.page.getByRole('button', { name: 'Show 3 more on Sat 15 May' }).click();
  await phone.capture('planner-expanded-week');
});

test('planner before the first sync', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, {
    now: DEMO_NOW,
    beforeLaunch: page => page.route('**/api/sync/**', () => {}),
  });
  await openPlanner(phone.page);
  await phone.capture('planner-first-sync');

  await phone.goOffline();
  await phone.restart();
  await openPlanner(phone.page);
  await phone.capture('planner-first-sync-offline');
});
