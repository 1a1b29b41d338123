// Steps of the event editor that flows and screenshots share.
import { expect } from '@playwright/test';
import { fillField, pickTimeZone, pickValue, pressButton, saveSheet } from './controls';
import { getSeasonRow } from './locators';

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
