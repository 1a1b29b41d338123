import { getPickerField, pressSheetButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getSeasonRow } from '../support/locators';
import { fillLeg } from '../support/planner';
import { openWorkspace } from '../support/workspace';

const BEFORE_SPA = '2027-05-01T08:00:00.000Z';

test('own travel', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: BEFORE_SPA });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await getSeasonRow(page, 'GT Sprint, round 2').click();
  await page.getByRole('button', { name: 'Add my own travel' }).click();
  await phone.goOffline();
  await phone.capture('travel-editor-new', { isDense: true });

  await fillLeg(phone, {
    from: 'London Stansted',
    departTime: '22:10',
    to: 'Rimini',
    arriveTime: '01:30',
  });
  await page.getByRole('button', { name: 'Arrives the next day' }).scrollIntoViewIfNeeded();
  await phone.capture('travel-editor-error', { isDense: true });
  await pressSheetButton(page, 'Use London time');
  await pressSheetButton(page, 'Arrives the next day');
  await expect(page.getByText('Takes 2 h 20 min')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill('FR 8212, seat 14C');
  await phone.capture('travel-editor-filled');

  await pressSheetButton(page, 'Save and add return');
  await expect(page.getByRole('heading', { name: 'Add return' })).toBeVisible();
  await phone.capture('travel-editor-return');
  await getPickerField(page, 'Event or block').click();
  await phone.capture('travel-editor-attach');
});

test('team booking', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.manager, { now: BEFORE_SPA });
  const { page } = phone;
  await phone.waitUntilFirstSynced();
  await openWorkspace(page, 'Nordlicht Racing');
  await getSeasonRow(page, '6 Hours of Spa').click();
  await page.getByRole('button', { name: /^Travel/ }).click();
  await page.getByRole('button', { name: 'Book travel' }).click();
  await pressSheetButton(page, 'Save');
  await expect(page.getByText('Choose at least one traveller.')).toBeVisible();
  await expect(page.getByText('Choose a time.').first()).toBeVisible();
  await phone.capture('team-booking-errors', { isDense: true });
  await pressSheetButton(page, 'Close');

  await page.getByRole('button', { name: 'Jonas Weber' }).first().click();
  await phone.capture('team-booking-edit', { isDense: true });
});
