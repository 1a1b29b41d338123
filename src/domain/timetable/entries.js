import { RANK } from './clockTokens.js';
import { isHeaderText, readHeaderColumns } from './columnRoles.js';
import { resolveDay } from './dayResolver.js';
import { foldText, getCellContext } from './foldedText.js';
import { readLine } from './lineReader.js';
import { MAX_LINE_LENGTH } from './records.js';
import { guessSessionKind } from './sessionKind.js';
import {
  isSessionHeader,
  readDayColumnRow,
  readDayColumns,
  readSessionColumnRow,
  readTableRow,
} from './tableReader.js';
import { findZoneLabel } from './timeZoneLabels.js';

/**
 * A classified record.
 *
 * @typedef {import('./lineReader.js').LineContent & {
 *   type: 'timed' | 'day' | 'header' | 'text',
 *   lines: import('./records.js').TextLine[],
 * }} Entry A `day` entry without a date says that the day of the rows below it is unknown.
 */

const DOCUMENT_NOTE_PATTERN =
  /^\W*(?:last )?(?:version[e]?|v(?=\d)|rev|revis(?:ed|ion)|issued?|updated?|printed|exported|generated|published|page|stand|seite|gedruckt|mise? a jour|aggiornato|actualizado|pagina)(?![a-z])/;
const ZONE_NOTE_PATTERN = /(?:times|time ?zone|zeiten|horaires|heures|orari|horarios|horas)\b/;
const SCHEDULE_WORD = '(?:timetable|schedule|zeitplan|programm?[ae]?|horaires?|orari|horarios?)';
const DOCUMENT_TITLE_PATTERN = new RegExp(SCHEDULE_WORD);
const HEADING_PREFIX_PATTERN = new RegExp(
  `(?:${SCHEDULE_WORD}|plan|planning|times|timings|day \\d+)(?: (?:for|du|de|di|del|fur|pour|per|para))? $`,
);
const RANGE_START_PATTERN =
  /(?:\d(?:st|nd|rd|th|\.)?[-/]|(?:^|[,(:] ?|(?:du|dal|del|vom|from) )\d\d?(?:st|nd|rd|th|\.)? ?(?:-|&|to|bis|au|al|and|und|et) ?)$/;
const MAX_HEADING_WORD_COUNT = 3;

export function isDocumentTitle(entry) {
  return DOCUMENT_TITLE_PATTERN.test(foldText(entry.lines[0].text));
}

function isDateRange(foldedText, dates) {
  const { before, after } = getCellContext(foldedText, dates[0]);
  return (
    dates.length > 1 || RANGE_START_PATTERN.test(before) || /^ ?- ?\d\d?(?![\da-z ])/.test(after)
  );
}

/** "Samstag / Saturday" names one day twice. */
function isRepeatedDay(dates, { eventDates }) {
  const days = dates.map(token => resolveDay(token, { eventDates, isDayFirst: true }).date);
  return days.length > 1 && days.every(day => day && day === days[0]);
}

/** "Sunday - Race day" heads a day; "Return the tyres by Sunday" does not. */
function isDayHeading(foldedText, { dates: [date], title }) {
  const { before, after } = getCellContext(foldedText, date);
  const isDelimitedBefore = !/[a-z] ?$/.test(before) || HEADING_PREFIX_PATTERN.test(before);
  const isShort = title.split(' ').length <= MAX_HEADING_WORD_COUNT;
  if (date.day || date.year || (date.numberPair && isDelimitedBefore)) {
    return isDelimitedBefore || (isShort && !/(?:by|until|before|bis) $/.test(before));
  }
  return isDelimitedBefore && (isShort || !/^ ?[a-z']/.test(after));
}

function classifyContent(content, text, context) {
  const foldedText = foldText(text);
  if (DOCUMENT_NOTE_PATTERN.test(foldedText) && guessSessionKind(content.title) === 'other') {
    const isSession = content.range && !/\d/.test(content.title) && content.title.includes(' ');
    return isSession && content.dates.length === 0
      ? { ...content, type: 'timed' }
      : { type: 'text', title: '', dates: [], reason: content.range && 'documentNote' };
  }
  if (content.range || content.reason) {
    return { ...content, type: 'timed' };
  }
  if (content.dates.length === 0) {
    const zone = ZONE_NOTE_PATTERN.test(foldedText) ? findZoneLabel(text) : null;
    return zone || isHeaderText(text) || !/[a-z\d\u00c0-\u1fff\u2e80-\uffff]/.test(foldedText)
      ? { type: 'header', zone }
      : { ...content, type: 'text' };
  }
  if (!isRepeatedDay(content.dates, context) && isDateRange(foldedText, content.dates)) {
    // "Saturday 8 - Sunday 9 May" heads rows of an unknown day; "7-9 May" is a page title.
    const isHeading = content.dates.length > 1 && content.dates[0].weekdays && !content.title;
    return { type: isHeading ? 'day' : 'text', dates: [], title: '' };
  }
  return isDayHeading(foldedText, content)
    ? { ...content, type: 'day' }
    : { ...content, type: 'text', dates: [], title: text.replace(/\t+/g, ' ').trim() };
}

function classifyTableRow(content) {
  if (content.range || content.reason) {
    return { ...content, type: 'timed' };
  }
  return { ...content, type: content.dates.length > 0 ? 'day' : 'text' };
}

/** The sessions of "Sat: practice 9:00, race 15:00", or null when a part is not one. */
function splitSessionList(text, context, options) {
  const parts = text.split(/[,;] /).map(part => readLine(part, context, options));
  const isList =
    parts.every(({ range, title, reason }) => range && title && !reason) &&
    // A day in a later part only may be meant for the earlier parts too.
    (parts[0].dates.length > 0 || parts.every(({ dates }) => dates.length === 0));
  return isList ? parts.map(part => ({ ...part, type: 'timed' })) : null;
}

/** The 6H of a page title "6H Spa" is no time in a text whose other times all read "09:00". */
function demoteStrayTimes(entries) {
  const styles = entries.filter(entry => entry.range).map(entry => entry.range.start.style);
  const isStray = ({ range }) =>
    range?.rank === RANK.weak &&
    range.start.style !== 'word' &&
    styles.length > 2 &&
    styles.indexOf(range.start.style) === styles.lastIndexOf(range.start.style);
  return entries.map(entry =>
    isStray(entry) ? { type: 'text', title: '', dates: [], lines: entry.lines } : entry,
  );
}

/**
 * @param {import('./records.js').TextRecord[]} records
 * @returns {Entry[]} At least one for each record.
 */
export function readEntries(records, context) {
  let columns = null;
  let dayColumns = null;
  let sessionColumns = null;
  let hasDayHeading = false;

  function readRecord({ lines, cells, delimiter }) {
    if (lines[0].isChatNotice) {
      return [{ type: 'text', dates: [], title: '', reason: 'chatNotice' }];
    }
    const text = cells.join('\t');
    if (text.length > MAX_LINE_LENGTH) {
      return [{ type: 'timed', dates: [], title: '', reason: 'lineTooLong' }];
    }
    const newDayColumns = cells.length > 1 ? readDayColumns(cells, context) : null;
    const newColumns = readHeaderColumns(cells, context.venueOffsets);
    if (newDayColumns) {
      [columns, dayColumns, sessionColumns] = [null, newDayColumns, null];
      return [{ type: 'day', dates: [], title: '' }];
    }
    if (newColumns) {
      [columns, sessionColumns] = [dayColumns ? null : newColumns, null];
      const { dates } = readLine(text, context);
      return [dates.length > 0 ? { type: 'day', dates, title: '' } : { type: 'header' }];
    }
    const dayRows = dayColumns && delimiter ? readDayColumnRow(cells, dayColumns, context) : [];
    if (dayRows.length > 0) {
      return dayRows.map(classifyTableRow);
    }
    const sessionRows = sessionColumns ? readSessionColumnRow(cells, sessionColumns, context) : [];
    if (sessionRows.length > 0) {
      return sessionRows.map(classifyTableRow);
    }
    const tableRow = columns && readTableRow(cells, columns, context);
    if (tableRow && (tableRow.range || tableRow.title)) {
      return [classifyTableRow(tableRow)];
    }
    const cellSeparator = delimiter === ',' ? ', ' : ' - ';
    const options = { hasDayHeading, cellSeparator };
    const entry = classifyContent(readLine(text, context, options), text, context);
    if (entry.type === 'text' && !entry.isUnconfirmed && isSessionHeader(cells)) {
      sessionColumns = cells;
      return [{ type: 'header' }];
    }
    if (entry.reason === 'severalTimes') {
      const listText = cells.join(delimiter === ';' ? '; ' : '\t');
      return splitSessionList(listText, context, options) ?? [entry];
    }
    if (entry.type === 'day') {
      [dayColumns, hasDayHeading] = [null, true];
    }
    // Without its start cell, a row's only time is its end.
    const isStartMissing = tableRow && entry.range && !entry.range.end && cells.includes('');
    return [isStartMissing ? { ...entry, reason: 'noTime' } : entry];
  }

  return demoteStrayTimes(
    records.flatMap(record => readRecord(record).map(entry => ({ ...entry, lines: record.lines }))),
  );
}
