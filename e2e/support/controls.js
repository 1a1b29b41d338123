// Steps on the buttons, fields and sheets that every screen has.
import { expect } from '@playwright/test';

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

/** The sheet on top. A closed sheet stays in the DOM while it fades out. */
export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title, exact: true }).last();
}

/** Presses a button of the topmost sheet. */
export function pressSheetButton(page, name) {
  return pressButton(page.getByRole('dialog').last(), name);
}

/** Presses the sheet's save button and waits until the sheet has closed. */
export async function saveSheet(page, title, buttonName = 'Save') {
  await pressButton(getSheet(page, title), buttonName);
  await expect(getSheet(page, title)).toBeHidden();
}

/** The date, time, zone or selection field labelled `label` in the topmost sheet. */
export function getPickerField(page, label) {
  return page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: new RegExp(`^${label}: `) });
}

export async function pickValue(phone, label, value) {
  await getPickerField(phone.page, label).click();
  await phone.confirmPicker(value);
}

export async function pickTimeZone(page, label, city) {
  await getPickerField(page, label).click();
  await fillField(page, 'Search by city or country', city);
  await pressButton(page, new RegExp(`^${city},`));
}
