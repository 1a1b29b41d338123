import { isDataStale } from './syncFreshness.js';

const SYNCED = { lastSyncedAt: '2027-05-08T08:00:00.000Z', hasSyncedThisLaunch: true };

it.each([
  ['08:14', false, false],
  ['08:15', false, true],
  ['08:01', true, false],
  ['08:02', true, true],
])('at %s, with isLive %s, data synced at 08:00 is stale: %s', (time, isLive, expected) => {
  expect(isDataStale(SYNCED, { now: `2027-05-08T${time}:00.000Z`, isLive })).toBe(expected);
});

it('is stale until the first sync of this launch', () => {
  const status = { ...SYNCED, hasSyncedThisLaunch: false };
  expect(isDataStale(status, { now: SYNCED.lastSyncedAt, isLive: false })).toBe(true);
});
