import { formatRelativeTime } from '../domain/dateFormat.js';
import { getZoneCity } from '../domain/time.js';
import { listDayOffsets } from '../domain/timeline.js';
import { i18n } from './i18n';

/** When a timeline item starts, seen from `now`: `11:30`, `Sun 9, 08:00`, `TBC` or `Now`. */
export function formatItemStart(item, { now, timeZone }) {
  if (!item.isTimeConfirmed) {
    return i18n.t('weekend.tbc');
  }
  return item.startsAt <= now
    ? i18n.t('weekend.now')
    : formatRelativeTime(item.startsAt, now, timeZone);
}

/** Names the zone of the times on the tab of `date`: `Track time · UTC+2`. */
export function formatDayZone(date, { venueTz, timeZone, isHomeTime }) {
  const [before, after] = listDayOffsets(date, { venueTz, timeZone });
  return i18n.t(isHomeTime ? 'weekend.homeTime' : 'weekend.trackTime', {
    city: getZoneCity(timeZone),
    offset: after ? i18n.t('weekend.offsetChange', { before, after }) : before,
  });
}
