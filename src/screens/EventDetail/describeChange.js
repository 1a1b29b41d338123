// Puts an `EventChange` into the user's words.
import { formatDate, formatDateTime, formatRelativeTime } from '../../domain/dateFormat.js';
import { getZoneCity } from '../../domain/time.js';
import { i18n } from '../../i18n/i18n';
import { getItemTitle, getLegTitle } from '../../i18n/rowTitles';

const formatCalendarDate = date => formatDate(date, 'weekdayDayMonth');
const formatInstant = (instant, timeZone) => formatDateTime(instant, timeZone, 'weekdayDay');

const FORMATTER_BY_FIELD = {
  startDate: row => formatCalendarDate(row.startDate),
  endDate: row => formatCalendarDate(row.endDate),
  checkIn: row => formatCalendarDate(row.checkIn),
  checkOut: row => formatCalendarDate(row.checkOut),
  startsAt: (row, timeZone) => formatInstant(row.startsAt, timeZone),
  endsAt: (row, timeZone) => formatInstant(row.endsAt, timeZone),
  departAt: row => formatInstant(row.departAt, row.departTz),
  arriveAt: row => formatInstant(row.arriveAt, row.arriveTz),
  venueTz: row => getZoneCity(row.venueTz),
  mode: row => i18n.t(`common.travelMode.${row.mode}`),
};

function formatField(row, field, timeZone) {
  if (!row[field]) {
    return i18n.t('weekend.changes.none');
  }
  return FORMATTER_BY_FIELD[field]?.(row, timeZone) ?? row[field];
}

function describeConfirmation(row) {
  return i18n.t(row.isTimeConfirmed ? 'weekend.changes.timeConfirmed' : 'weekend.changes.nowTbc');
}

function describeField({ previous, current }, field, timeZone) {
  if (field === 'status') {
    return i18n.t(`weekend.changes.status.${current.status}`);
  }
  if (field === 'isTimeConfirmed') {
    return describeConfirmation(current);
  }
  return i18n.t('weekend.changes.fromTo', {
    field: i18n.t(`weekend.changes.field.${field}`),
    current: formatField(current, field, timeZone),
    previous: formatField(previous, field, timeZone),
  });
}

/** The name of the row that changed. */
export function getChangeTitle({ entity, previous, current }) {
  const row = current ?? previous;
  return entity === 'travelLeg' ? getLegTitle(row) : (row.name ?? getItemTitle(row));
}

/** One line for each difference, such as `Start: Sat 8, 14:25 (was Sat 8, 14:00)`. */
export function listChangeLines(change, timeZone) {
  if (change.kind === 'updated') {
    return change.changedFields.map(field => describeField(change, field, timeZone));
  }
  const row = change.current ?? change.previous;
  const timeField = ['startsAt', 'departAt', 'checkIn'].find(field => row[field]);
  const kindText = i18n.t(`weekend.changes.kind.${change.kind}`);
  return [`${kindText} · ${formatField(row, timeField, timeZone)}`];
}

/** The short mark on a row, such as `was 14:00` or `New`. */
export function getChangeMark({ kind, changedFields, previous, current }, timeZone) {
  if (kind !== 'updated') {
    return i18n.t(`weekend.changes.kind.${kind}`);
  }
  if (changedFields.includes('startsAt') && previous.isTimeConfirmed !== false) {
    const value = formatRelativeTime(previous.startsAt, current.startsAt, timeZone);
    return i18n.t('weekend.changes.was', { value });
  }
  if (changedFields.includes('isTimeConfirmed')) {
    return describeConfirmation(current);
  }
  if (changedFields.includes('location')) {
    return i18n.t('weekend.changes.newLocation');
  }
  if (changedFields.includes('endsAt') && previous.endsAt) {
    const value = formatRelativeTime(previous.endsAt, current.startsAt, timeZone);
    return i18n.t('weekend.changes.wasUntil', { value });
  }
  return i18n.t('weekend.changes.changed');
}
