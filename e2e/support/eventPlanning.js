// Steps of the event editor that flows and screenshots share.
import { expect } from '@playwright/test';
import { getSeasonRow } from './locators';
import { getPickerField, pickValue } from './planner';

/** The sheet on top. A closed sheet stays in the DOM while it fades out. */
export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title, exact: true }).last();
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function pickTimeZone(page, label, city) {
  await getPickerField(page, label).click();
  await fillField(page, 'Search by city or country', city);
  await pressButton(page, new RegExp(`^${city},`));
}

/** Presses the sheet's save button and waits until the sheet has closed. */
export async function saveSheet(page, title, buttonName = 'Save') {
  await pressButton(getSheet(page, title), buttonName);
  await expect(getSheet(page, title)).toBeHidden();
}

/** Fills the open "New event" sheet with a three-day event and waits for its overview. */
export async function submitNewEvent(phone, { name, venueName, city, startDate }) {
  const { page } = phone;
  await fillField(page, 'Event name', name);
  await pickValue(phone, 'Start date', startDate);
  await fillField(page, 'Venue', venueName);
  await pickTimeZone(page, 'Venue time zone', city);
  await saveSheet(page, 'New event', 'Create event');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function openOverviewFromSeason(page, eventName) {
  await getSeasonRow(page, eventName).click();
  await pressButton(page, 'Edit event');
  await expect(page.getByRole('button', { name: /^Track sessions/ })).toBeVisible();
}
