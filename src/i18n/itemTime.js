import { formatRelativeTime } from '../domain/dateFormat.js';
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
