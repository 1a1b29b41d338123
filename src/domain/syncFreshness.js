import { getMinutesBetween } from './time.js';

const STALE_AFTER_MINUTES = 15;
const LIVE_STALE_AFTER_MINUTES = 2;

/** Whether the stored data may be out of date, so that "Last synced" has to show. */
export function isDataStale({ lastSyncedAt, hasSyncedThisLaunch }, { now, isLive }) {
  const maxAgeMinutes = isLive ? LIVE_STALE_AFTER_MINUTES : STALE_AFTER_MINUTES;
  return !hasSyncedThisLaunch || getMinutesBetween(lastSyncedAt, now) >= maxAgeMinutes;
}
