import { findDateTokens } from './dateTokens.js';
import { parseDurationCell } from './durationTokens.js';
import { foldText } from './foldedText.js';
import { readLine, readTitleCell } from './lineReader.js';
import { guessSessionKind } from './sessionKind.js';

const EMPTY_CELL_PATTERN = /^(?:[-–—?/.\s]*|n\/?a|null|none)$/i;

/** A table repeats its dates and times, so each distinct cell is read once. */
function readCell(text, context) {
  if (!context.contentByCell.has(text)) {
    context.contentByCell.set(text, readLine(text, context));
  }
  return context.contentByCell.get(text);
}

/** A day cell that spans rows on a web page is missing from all but the first of them. */
function restoreSpannedDateCell(cells, columns, context) {
  const dateIndex = columns.findIndex(({ role }) => role === 'date');
  const isMissing =
    dateIndex >= 0 &&
    cells.length === columns.length - 1 &&
    cells[dateIndex] &&
    readCell(cells[dateIndex], context).dates.length === 0;
  return isMissing ? [...cells.slice(0, dateIndex), '', ...cells.slice(dateIndex)] : cells;
}

/** In a time column, "9", "930" and "9.3" (a spreadsheet's 9.30) need no context to be times. */
function readTimeCell(cell, context) {
  const clockText = cell
    .replace(/^(\d\d?)$/, '$1:00')
    .replace(/^(\d\d?)[.,]?(\d\d)$/, '$1:$2')
    .replace(/^([1-9]\d?)\.([0-5])$/, (_, hour, tens) => `${hour}:${tens}0`);
  return readCell(clockText, context);
}

function readDateCells(text, context) {
  // In a date column "08.05" is never a time, and a spreadsheet's midnight is no start time.
  const dateText = text.replace(/(?<![\d.])(\d\d?\.\d\d?)$/, '$1.').replace(/[ T]00:00(:00)?$/, '');
  return readCell(dateText, context);
}

/**
 * Reads a row under a header row.
 *
 * @param {import('./columnRoles.js').Column[]} columns
 * @returns {import('./lineReader.js').LineContent | null} Null when the row does not fit the columns.
 */
export function readTableRow(rowCells, columns, context) {
  const cells = restoreSpannedDateCell(rowCells, columns, context);
  if (cells.filter(Boolean).length < 2 || cells.slice(columns.length).some(Boolean)) {
    return null;
  }
  const getColumn = role => columns.find(column => column.role === role);
  const getText = (roles, separator = ' ') =>
    cells
      .filter((cell, index) => roles.includes(columns[index]?.role))
      .filter(cell => !EMPTY_CELL_PATTERN.test(cell))
      .join(separator);

  const date = readDateCells(getText(['date']), context);
  const start = readTimeCell(getText(['start']), context);
  const end = readTimeCell(getText(['end']), context);
  const endDates = [...readDateCells(getText(['endDate']), context).dates, ...end.dates];
  const durationText = foldText(getText(['duration']));
  const durationMinutes = parseDurationCell(durationText, getColumn('duration')?.isInHours);

  const hasTitleColumn = Boolean(getColumn('title'));
  const titleRoles = hasTitleColumn ? ['series', 'title'] : ['series', 'unknown'];
  const { title, isUnconfirmed } = readTitleCell(getText(titleRoles, ' - '));
  const range = start.range ?? date.range;
  const dates = start.dates.length > 0 ? start.dates : date.dates;
  const hasEnd = Boolean(end.range ?? range?.end);
  // "Finish" or "10 laps" in place of an end stays with the session, as its note.
  const unusedTexts = [start.title, end.title, durationMinutes ? '' : getText(['duration'])];
  const isDateUnreadable = getText(['date']) !== '' && dates.length === 0;
  const isEndUnreadable = !end.range && /^\d+$|\d[:.]\d/.test(end.title);
  return {
    dates,
    endDate: endDates[0] ?? start.endDate,
    range: range && {
      ...range,
      end: end.range?.start ?? range.end,
      zone: range.zone ?? getColumn('start').zone,
    },
    durationMinutes: hasEnd ? undefined : durationMinutes || start.durationMinutes,
    isNextDayEnd: start.isNextDayEnd || /\+ ?1/.test(end.title),
    isUnconfirmed:
      isUnconfirmed ||
      start.isUnconfirmed ||
      readTitleCell(getText(['note', 'unknown'])).isUnconfirmed,
    title,
    location: getText(['location'], ', '),
    note: [getText(hasTitleColumn ? ['note', 'unknown'] : ['note'], ', '), ...unusedTexts]
      .filter(Boolean)
      .join(', '),
    isTableRow: true,
    isDateUnreadable,
    reason: start.reason ?? (range && isEndUnreadable ? 'invalidTime' : undefined),
  };
}

/** Whether `cells` head one session each, as in "Class | Qualifying | Race 1". */
export function isSessionHeader([firstCell, ...otherCells]) {
  const isSessionName = cell => guessSessionKind(cell) !== 'other';
  return !isSessionName(firstCell) && otherCells.filter(isSessionName).length >= 2;
}

/**
 * Reads a series' row under a header of session names.
 *
 * @returns {import('./lineReader.js').LineContent[]} One for each filled cell after the first;
 *   none unless those cells hold a time and no title.
 */
export function readSessionColumnRow([series, ...cells], [, ...sessionNames], context) {
  const contents = cells
    .map((cell, index) => ({ cell, title: `${series} - ${sessionNames[index]}` }))
    .filter(({ cell }) => !EMPTY_CELL_PATTERN.test(cell))
    .map(({ cell, title }) => ({ content: readCell(cell, context), title }));
  const isSeriesRow =
    series &&
    cells.length <= sessionNames.length &&
    contents.every(({ content }) => !content.title);
  return isSeriesRow
    ? contents.map(({ content, title }) => ({ ...content, title, isTableRow: true }))
    : [];
}

/** @returns {{ cellIndex: number, date: object }[] | null} Null unless `cells` head one day each. */
export function readDayColumns(cells, context) {
  const findDates = text => findDateTokens(foldText(text), context.eventDates);
  const text = cells.join('\t');
  // Nearly every row has a time with a colon, which is the cheapest thing to rule out.
  if (/\d:\d/.test(text) || findDates(text).length < 2 || readLine(text, context).range) {
    return null;
  }
  const dayColumns = cells
    .map((cell, cellIndex) => ({ cellIndex, date: findDates(cell)[0] }))
    .filter(({ date }) => date);
  return dayColumns.length < 2 ? null : dayColumns;
}

/**
 * Reads a row of a table with days side by side. The cells left of the first day apply to all days.
 *
 * @returns {import('./lineReader.js').LineContent[]} One for each day that has something in the row.
 */
export function readDayColumnRow(cells, dayColumns, context) {
  const sharedCells = cells.slice(0, dayColumns[0].cellIndex);
  return dayColumns.flatMap(({ cellIndex, date }, index) => {
    const dayCells = cells.slice(cellIndex, dayColumns[index + 1]?.cellIndex);
    if (dayCells.every(cell => EMPTY_CELL_PATTERN.test(cell))) {
      return [];
    }
    const text = [...sharedCells, ...dayCells].join('\t');
    const content = readLine(text, context, { hasDayHeading: true });
    return [{ ...content, dates: [date], isTableRow: true }];
  });
}
