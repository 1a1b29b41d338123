import { formatDate, formatDateTime } from '../domain/dateFormat.js';
import { getZoneCity } from '../domain/time.js';
import { i18n } from './i18n';

const formatCalendarDate = date => formatDate(date, 'weekdayDayMonth');
const formatInstant = (instant, timeZone) => formatDateTime(instant, timeZone, 'weekdayDay');
const formatBoolean = value => i18n.t(`sync.value.${value}`);
const formatSelection = ids => i18n.t('sync.value.selected', { count: ids.length });
const formatKind = kind =>
  i18n.t([`common.mealKind.${kind}`, `common.vehicleKind.${kind}`, `common.sessionKind.${kind}`]);

// Each formatter receives the value and the zone in which the row's instants are shown.
const FORMATTER_BY_FIELD = {
  startDate: formatCalendarDate,
  endDate: formatCalendarDate,
  checkIn: formatCalendarDate,
  checkOut: formatCalendarDate,
  startsAt: formatInstant,
  endsAt: formatInstant,
  departAt: formatInstant,
  arriveAt: formatInstant,
  venueTz: getZoneCity,
  homeTz: getZoneCity,
  status: status => i18n.t([`common.eventStatus.${status}`, `sync.value.${status}`]),
  role: role => i18n.t(`teams.role.${role}`),
  allDay: formatBoolean,
  isTimeConfirmed: formatBoolean,
  isWholeCrew: formatBoolean,
  assigneeIds: formatSelection,
  memberIds: formatSelection,
  eventIds: formatSelection,
  kind: formatKind,
  type: type => i18n.t(`common.blockType.${type}`),
  mode: mode => i18n.t(`common.travelMode.${mode}`),
};

/** One field of any row in the user's words. Each end of a travel leg keeps its own zone. */
export function formatFieldValue(row, field, timeZone) {
  const value = row[field];
  if (value === null || value === '') {
    return i18n.t('sync.value.none');
  }
  const fieldZone = { departAt: row.departTz, arriveAt: row.arriveTz }[field] ?? timeZone;
  return FORMATTER_BY_FIELD[field]?.(value, fieldZone) ?? value;
}
