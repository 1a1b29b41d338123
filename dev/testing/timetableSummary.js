import { parseTimetable } from '../../src/domain/timetableParser.js';

/** Friday to Sunday, at UTC+2. */
export const SPA_EVENT = {
  startDate: '2027-05-07',
  endDate: '2027-05-09',
  venueTz: 'Europe/Brussels',
};

function formatWallTime(instant, timeZone) {
  const options = { timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit' };
  return new Intl.DateTimeFormat('en-GB', options).format(new Date(instant)).replace(',', '');
}

function summarizeSession({ title, startsAt, endsAt, isTimeConfirmed }, timeZone) {
  const start = formatWallTime(startsAt, timeZone);
  const end = endsAt ? `-${formatWallTime(endsAt, timeZone).replace(start.slice(0, 4), '')}` : '';
  return `${start}${end}${isTimeConfirmed ? '' : '?'} ${title}`;
}

/**
 * Parses `lines` into one string for each session (`Fri 09:00-10:00 Practice`, with `?` after an
 * unconfirmed time), followed by one for each listed line (`line 3: noTime`).
 */
export function summarizeTimetable(lines, event = SPA_EVENT, options) {
  const { sessions, unparsedLines } = parseTimetable(lines.join('\n'), event, options);
  return [
    ...sessions.map(session => summarizeSession(session, event.venueTz)),
    ...unparsedLines.map(({ lineNumber, reason }) => `line ${lineNumber}: ${reason}`),
  ];
}
