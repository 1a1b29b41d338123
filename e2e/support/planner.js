import { fillField, pickValue } from './controls.js';

export function openPlanner(page) {
  return page.getByRole('tab', { name: 'Planner' }).click();
}

/** The Planner's cell for a date written as `Mon 3 May 2027`. */
export function getDayCell(page, dateText) {
  return page.getByRole('button', { name: new RegExp(`^${dateText}`) });
}

/** Enters both ends of a leg in its open editor, on the dates that the editor proposes. */
export async function fillLeg(phone, { from, departTime, to, arriveTime }) {
  await fillField(phone.page, 'From', from);
  await pickValue(phone, 'Departure time', departTime);
  await fillField(phone.page, 'To', to);
  await pickValue(phone, 'Arrival time', arriveTime);
}

/** Scrolls the Planner's list, which mounts only the rows near the viewport. */
export async function scrollPlanner(page, distance) {
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, distance);
}
