// Turns pasted text into sessions. Every non-blank line ends up in a session, in `headingLines`
// or in `unparsedLines`, and a reading that rests on a guess names it in `assumption`.

import { addDays, getUtcNoon, listDates } from './calendarDate.js';
import { countCharacters } from './text.js';
import { getOffsetMinutes } from './time.js';
import { removeMessagePrefixes } from './timetable/chatMessages.js';
import { detectHasAmClass } from './timetable/clockTokens.js';
import { detectIsDayFirst, resolveDay } from './timetable/dayResolver.js';
import { isDocumentTitle, readEntries } from './timetable/entries.js';
import { splitLines, splitRecords } from './timetable/records.js';
import { guessSessionKind } from './timetable/sessionKind.js';
import {
  detectHasDurationColumn,
  detectIsTwelveHour,
  isOutOfSequence,
  resolveSessionTimes,
} from './timetable/sessionTimes.js';
import { mergeStackedLines } from './timetable/stackedLines.js';

/**
 * @typedef {object} ParsedSession
 * @property {string} title
 * @property {string} startsAt
 * @property {string | null} endsAt Null where the text has none.
 * @property {'practice' | 'qualifying' | 'race' | 'other'} kind
 * @property {boolean} isTimeConfirmed
 * @property {string} location
 * @property {string} note
 * @property {number[]} lineNumbers
 * @property {'afternoon' | 'nextDay' | 'weekday' | 'dayNumber' | 'sequence'
 *   | 'messageTime'} [assumption]
 */

/**
 * @typedef {object} UnparsedLine
 * @property {number} lineNumber
 * @property {string} text
 * @property {string} reason One of the causes listed in docs/timetables.md.
 * @property {string} title What could be read of the title.
 * @property {string} [date] The line's day, where it is known.
 */

export const MAX_TIMETABLE_LENGTH = 100000;

function listOffsets(dates, timeZone) {
  return [...new Set(dates.map(date => getOffsetMinutes(getUtcNoon(date), timeZone)))];
}

function createEventContext({ startDate, endDate, venueTz }, defaultDate) {
  const eventDates = listDates(startDate, endDate);
  // A session can end up to three days after the day that it is listed under.
  const nearbyOffsets = listOffsets(
    listDates(addDays(startDate, -2), addDays(endDate, 4)),
    venueTz,
  );
  const fallbackDate = startDate === endDate ? startDate : defaultDate;
  return {
    startDate,
    endDate,
    venueTz,
    eventDates,
    fallbackDay: fallbackDate ? { date: fallbackDate } : { reason: 'noDay' },
    eventYear: Number(startDate.slice(0, 4)),
    venueOffsets: listOffsets(eventDates, venueTz),
    // Away from a clock change, no row needs Intl, which is slow on Hermes.
    fixedOffset: nearbyOffsets.length === 1 ? nearbyOffsets[0] : undefined,
    contentByCell: new Map(),
  };
}

/** The conventions that hold for the whole text and that no single line reveals. */
function detectConventions(entries, eventDates) {
  const ranges = entries.map(entry => entry.range).filter(Boolean);
  const dateTokens = entries.flatMap(entry => entry.dates ?? []);
  return {
    isDayFirst: detectIsDayFirst(dateTokens, eventDates),
    isTwelveHour: detectIsTwelveHour(ranges),
    hasDurationColumn: detectHasDurationColumn(ranges),
    defaultZone: entries.find(entry => entry.zone)?.zone,
    hasRowDates:
      entries.filter(entry => entry.range && entry.dates.length).length > ranges.length / 2,
  };
}

/** The text above the first day heading or header row, or down to a line such as "Timetable". */
function countTitleEntries(entries) {
  const bodyIndex = entries.findIndex(
    entry => entry.type === 'timed' || entry.isTableRow || entry.isUnconfirmed,
  );
  const preamble = entries.slice(0, Math.max(bodyIndex, 0));
  const headingIndex = preamble.findIndex(entry => entry.type !== 'text');
  return headingIndex >= 0 ? headingIndex : preamble.findIndex(isDocumentTitle) + 1;
}

function isHeading(entry, context) {
  if (entry.type !== 'day') {
    return entry.type === 'header';
  }
  // Where rows carry their own dates, "8 May Parade" is a session that lacks its time.
  return !entry.isUnconfirmed && !(entry.title && (entry.isTableRow || context.hasRowDates));
}

/** The day that holds from `entry` on. */
function getEntryDay(entry, previousDay, context) {
  if (entry.isDateUnreadable) {
    return { reason: 'unreadableDate' };
  }
  if (!entry.dates?.length) {
    return entry.type === 'day' ? context.fallbackDay : previousDay;
  }
  const day = resolveDay(entry.dates[0], context, previousDay.date);
  // "Spa, 07.05.2027" among Saturday's rows may be the date of issue.
  const isDoubtful =
    entry.type === 'day' && entry.title && !entry.dates[0].weekdays && day.date < previousDay.date;
  return isDoubtful ? { ...day, assumption: 'sequence' } : day;
}

function readSession(entry, day, previousMinutes, context) {
  if (entry.type !== 'timed') {
    return { reason: entry.reason ?? (entry.isUnconfirmed ? 'timeNotSet' : 'noTime') };
  }
  const reason = entry.reason ?? day.reason ?? (entry.title ? undefined : 'noTitle');
  if (reason) {
    return { reason };
  }
  const times = resolveSessionTimes(entry, day.date, previousMinutes, context);
  const isAfterEvent = times.assumption === 'nextDay' && addDays(day.date, 1) > context.endDate;
  return isAfterEvent ? { reason: 'outsideEvent' } : times;
}

/**
 * @param {string} text
 * @param {{ startDate: string, endDate: string, venueTz: string }} event
 * @param {{ defaultDate?: string }} [options] `defaultDate` is the day of rows that name none.
 * @returns {{ sessions: ParsedSession[], unparsedLines: UnparsedLine[],
 *   headingLines: { lineNumber: number, text: string }[] }}
 */
export function parseTimetable(text, event, { defaultDate } = {}) {
  const result = { sessions: [], unparsedLines: [], headingLines: [] };
  if (countCharacters(text) > MAX_TIMETABLE_LENGTH) {
    result.unparsedLines.push({ lineNumber: 1, text: '', title: '', reason: 'textTooLong' });
    return result;
  }
  const eventContext = createEventContext(event, defaultDate);
  const lines = removeMessagePrefixes(splitLines(text), eventContext);
  const lineContext = {
    ...eventContext,
    hasAmClass: detectHasAmClass(
      lines.map(line => (line.isChatNotice ? '' : line.text)).join('\n'),
    ),
  };
  const entries = mergeStackedLines(readEntries(splitRecords(lines), lineContext), lineContext);
  const context = { ...lineContext, ...detectConventions(entries, lineContext.eventDates) };
  const titleEntryCount = countTitleEntries(entries);

  let day = context.fallbackDay;
  let previousMinutes;
  entries.forEach((entry, index) => {
    const previousDate = day.date;
    day = getEntryDay(entry, day, context);
    if (day.date !== previousDate || entry.type === 'day') {
      previousMinutes = undefined;
    }
    if (index < titleEntryCount || isHeading(entry, context)) {
      result.headingLines.push(...entry.lines);
      return;
    }
    const { reason, ...times } = readSession(entry, day, previousMinutes, context);
    if (reason) {
      const details = { reason, title: entry.title, date: day.date };
      result.unparsedLines.push(...entry.lines.map(line => ({ ...line, ...details })));
      return;
    }
    const isAfterPossibleHeading = entries[index - 1]?.type !== 'timed' && day.date < event.endDate;
    if (
      entry.dates.length === 0 &&
      isOutOfSequence(times.startMinutes, previousMinutes, isAfterPossibleHeading)
    ) {
      day = { ...day, assumption: 'sequence' };
    }
    previousMinutes = times.startMinutes;
    const isPossibleMessage = entry.lines.some(line => line.isPossibleMessage);
    result.sessions.push({
      title: entry.title,
      startsAt: times.startsAt,
      endsAt: times.endsAt,
      kind: guessSessionKind(entry.title),
      isTimeConfirmed: !entry.isUnconfirmed,
      location: entry.location ?? '',
      note: entry.note ?? '',
      lineNumbers: entry.lines.map(line => line.lineNumber),
      assumption: isPossibleMessage ? 'messageTime' : (times.assumption ?? day.assumption),
    });
  });
  return result;
}
