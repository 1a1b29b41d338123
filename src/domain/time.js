// All conversion between instants (ISO strings in UTC) and wall time in an IANA zone.
// date-fns-tz converts through the device's zone and is an hour wrong around its clock changes,
// so this module asks Intl directly and never reads the device's zone.

const MS_PER_MINUTE = 60 * 1000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
// Zones are from 12 hours behind UTC to 14 hours ahead.
const MAX_OFFSET_MS = 14 * 60 * MS_PER_MINUTE;

// Older phones reject zone names that are newer than their system. Each maps to the same rules.
const LEGACY_ZONE_NAMES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

// On Hermes, constructing a formatter costs about 300 times as much as using one.
const formatterByZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  } catch (error) {
    if (timeZone in LEGACY_ZONE_NAMES) {
      return createFormatter(LEGACY_ZONE_NAMES[timeZone]);
    }
    throw error;
  }
}

function getFormatter(timeZone) {
  if (!formatterByZone.has(timeZone)) {
    formatterByZone.set(timeZone, createFormatter(timeZone));
  }
  return formatterByZone.get(timeZone);
}

function readOffsetMinutes(epochMs, timeZone) {
  const formatted = getFormatter(timeZone).format(new Date(epochMs));
  const [month, day, year, hour, minute] = formatted.match(/\d+/g);
  const wallMs = Date.parse(`${year.padStart(4, '0')}-${month}-${day}T${hour}:${minute}:00Z`);
  return wallMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

// A weekend converts hundreds of instants on a few days, and on Hermes each `format` is a call into
// the operating system.
const offsetByZoneAndDay = new Map();

function getDayStartOffset(utcDayIndex, timeZone) {
  const key = `${timeZone} ${utcDayIndex}`;
  if (!offsetByZoneAndDay.has(key)) {
    offsetByZoneAndDay.set(key, readOffsetMinutes(utcDayIndex * MS_PER_DAY, timeZone));
  }
  return offsetByZoneAndDay.get(key);
}

/** Minutes by which `timeZone` is ahead of UTC at `instant`. */
export function getOffsetMinutes(instant, timeZone) {
  const epochMs = new Date(instant).getTime();
  const utcDayIndex = Math.floor(epochMs / MS_PER_DAY);
  const offsetMinutes = getDayStartOffset(utcDayIndex, timeZone);
  // No zone changes its clocks twice in one day.
  const hasClockChange = offsetMinutes !== getDayStartOffset(utcDayIndex + 1, timeZone);
  return hasClockChange ? readOffsetMinutes(epochMs, timeZone) : offsetMinutes;
}

/** @returns {{ date: string, time: string }} `YYYY-MM-DD` and `HH:mm` on the clocks of `timeZone`. */
export function getWallTime(instant, timeZone) {
  const [date, time] = addMinutes(instant, getOffsetMinutes(instant, timeZone)).split('T');
  return { date, time: time.slice(0, 5) };
}

export function formatTime(instant, timeZone) {
  return getWallTime(instant, timeZone).time;
}

export function getLocalDate(instant, timeZone) {
  return getWallTime(instant, timeZone).date;
}

/** Whether `date` is over in `timeZone` at `now`. The zone is consulted only when it can matter. */
export function hasDateEnded(date, now, timeZone) {
  const msSinceUtcEnd = Date.parse(now) - (Date.parse(date) + MS_PER_DAY);
  return Math.abs(msSinceUtcEnd) > MAX_OFFSET_MS
    ? msSinceUtcEnd > 0
    : getLocalDate(now, timeZone) > date;
}

/** `UTC`, `UTC+2` or `UTC−3:30`. */
export function formatOffset(instant, timeZone) {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const sign = offsetMinutes > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${minutes}`;
}

/**
 * The instants at which the clocks of `timeZone` show `time` on `date`, earliest first: none when
 * a clock change skips that time, two when it repeats it.
 */
export function getWallTimeInstants(date, time, timeZone) {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const candidateOffsets = new Set([
    getOffsetMinutes(wallMs - MS_PER_DAY, timeZone),
    getOffsetMinutes(wallMs + MS_PER_DAY, timeZone),
  ]);
  return [...candidateOffsets]
    .filter(offset => getOffsetMinutes(wallMs - offset * MS_PER_MINUTE, timeZone) === offset)
    .map(offset => addMinutes(wallMs, -offset))
    .sort();
}

/** Whether the wall time of `instant` occurs twice in `timeZone`, and so needs its offset shown. */
export function isRepeatedWallTime(instant, timeZone) {
  const { date, time } = getWallTime(instant, timeZone);
  return getWallTimeInstants(date, time, timeZone).length === 2;
}

export function addMinutes(instant, minuteCount) {
  return new Date(new Date(instant).getTime() + minuteCount * MS_PER_MINUTE).toISOString();
}

export function getMinutesBetween(startInstant, endInstant) {
  return Math.round((Date.parse(endInstant) - Date.parse(startInstant)) / MS_PER_MINUTE);
}

/** `America/Los_Angeles` gives `Los Angeles`. */
export function getZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}
