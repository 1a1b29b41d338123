// The native pickers exchange instants. Running them in UTC, which has no offset and no clock
// changes, maps each date or wall time to one instant whatever the device's zone.
export const PICKER_TIME_ZONE = 'UTC';

// Not the epoch: the iOS picker takes a timestamp of 0 as an unset value.
const TIME_REFERENCE_DATE = '2001-01-01';

/** Converts 'YYYY-MM-DD' in date mode, or 'HH:mm' in time mode, to the picker's Date. */
export function parsePickerValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `${TIME_REFERENCE_DATE}T${value}:00Z`);
}

export function formatPickerValue(mode, date) {
  const [calendarDate, time] = date.toISOString().split('T');
  return mode === 'date' ? calendarDate : time.slice(0, 'HH:mm'.length);
}
