// Puts an `EventChange` into the user's words.
import { formatRelativeTime } from '../../domain/dateFormat.js';
import { formatFieldValue } from '../../i18n/fieldText';
import { i18n } from '../../i18n/i18n';
import { getItemTitle, getLegTitle } from '../../i18n/rowTitles';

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
    field: i18n.t(`sync.field.${field}`),
    current: formatFieldValue(current, field, timeZone),
    previous: formatFieldValue(previous, field, timeZone),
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
  return [`${kindText} · ${formatFieldValue(row, timeField, timeZone)}`];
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
