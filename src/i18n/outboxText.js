// Puts an `OutboxEntry` into the user's words.
import { getZoneCity } from '../domain/time.js';
import { formatFieldValue } from './fieldText';
import { i18n } from './i18n';
import { getItemTitle, getLegTitle } from './rowTitles';

/** The name of the row, such as `Qualifying` or `Time off`. */
export function getEntryTitle({ entity, title, subject }) {
  switch (entity) {
    case 'personalBlock':
      return i18n.t(`common.blockType.${subject.type}`);
    case 'travelLeg':
      return getLegTitle(subject);
    case 'meal':
      return getItemTitle(subject);
    default:
      return title ?? '';
  }
}

/** What was done and where: `Edit to session · 6 Hours of Spa`. */
export function getEntryContext({ entity, operation, eventName, teamName, memberName }) {
  const action = i18n.t(`sync.operation.${operation}`, { entity: i18n.t(`sync.entity.${entity}`) });
  const parts = [
    action,
    entity === 'travelLeg' && memberName,
    entity !== 'event' && eventName,
    entity !== 'team' && teamName,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** What the user typed, one field a line. A new row leaves out its empty fields and its title. */
export function listEntryLines({ operation, fields, subject, title, timeZone }) {
  const isInformative = value => operation === 'update' || (value?.length > 0 && value !== title);
  return Object.keys(fields)
    .filter(field => i18n.exists(`sync.field.${field}`) && isInformative(fields[field]))
    .map(field =>
      i18n.t('sync.fieldLine', {
        label: i18n.t(`sync.field.${field}`),
        value: formatFieldValue({ ...subject, ...fields }, field, timeZone ?? 'UTC'),
      }),
    );
}

/** Names the zone of an entry's start or end; null when it changes neither. */
export function getEntryZoneNote({ fields }, { timeZone, isHomeTime }) {
  if (!timeZone || !(fields.startsAt || fields.endsAt)) {
    return null;
  }
  return i18n.t(isHomeTime ? 'sync.homeTime' : 'sync.trackTime', { city: getZoneCity(timeZone) });
}

/** Why the change is not saved; null while it simply waits for a connection. */
export function getEntryReason({ status, errorCode, attemptCount }) {
  if (status === 'waiting') {
    return attemptCount > 0 ? i18n.t('sync.reason.retrying') : null;
  }
  const reasonKey = status === 'superseded' ? status : errorCode;
  return i18n.t([`sync.reason.${reasonKey}`, 'sync.reason.UNKNOWN']);
}
