/** The password of every demo and test account. */
export const TEST_PASSWORD = 'lights-out-2027';

/** The demo accounts that `npm run dev` prints, by key of PEOPLE in demo/season.mjs. */
export const TEST_LOGINS = {
  freelancer: 'crew in three teams, at a live weekend',
  manager: 'manages Nordlicht Racing',
  newcomer: 'an empty account',
};

export function getTestEmail(localPart) {
  return `${localPart}@gridcall.test`;
}
