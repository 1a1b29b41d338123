import { DEMO_NOW } from './fixtures';
import { getSeasonRow } from './locators';

/** Opens a phone at DEMO_NOW on the weekend of the builders' default event. */
export async function openWeekend(openPhone, account, phoneOptions) {
  const phone = await openPhone(account, { now: DEMO_NOW, ...phoneOptions });
  await getSeasonRow(phone.page, '6 Hours of Spa').click();
  return phone;
}
