import { formatDate, formatDuration } from '../domain/dateFormat.js';
import { getLocalDate, getMinutesBetween, getWallTime } from '../domain/time.js';
import { i18n } from './i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** The time of a sync on the device's clock, with its date when that is not today. */
export function formatSyncTime(instant, { now, deviceTimeZone }) {
  const { date, time } = getWallTime(instant, deviceTimeZone);
  const isToday = date === getLocalDate(now, deviceTimeZone);
  return isToday ? time : `${formatDate(date, 'dayMonth')}, ${time}`;
}

/** `just now`, `12 min ago`, `2 h ago` or `3 days ago`. */
export function formatSyncAge(instant, now) {
  const minuteCount = getMinutesBetween(instant, now);
  if (minuteCount < 1) {
    return i18n.t('common.syncBanner.justNow');
  }
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  const wholeHourMinutes = minuteCount - (minuteCount % MINUTES_PER_HOUR);
  const duration =
    dayCount > 0
      ? i18n.t('common.dayCount', { count: dayCount })
      : formatDuration(wholeHourMinutes || minuteCount);
  return i18n.t('common.syncBanner.ago', { duration });
}
