import { getFaceMinutes } from './clockTokens.js';
import { findDateTokens } from './dateTokens.js';
import { findDuration } from './durationTokens.js';
import {
  DATE_MARKER,
  foldText,
  getCellContext,
  getMatchSpan,
  getUnmaskedCells,
  maskSpans,
  OTHER_MARKER,
  TIME_MARKER,
} from './foldedText.js';
import { findTimeRange } from './timeRanges.js';

/**
 * What one line, or one cell, says.
 *
 * @typedef {object} LineContent
 * @property {import('./dateTokens.js').DateToken[]} dates
 * @property {import('./dateTokens.js').DateToken} [endDate]
 * @property {import('./timeRanges.js').TimeRange} [range]
 * @property {number} [durationMinutes]
 * @property {boolean} [isNextDayEnd] The end carries "+1".
 * @property {boolean} isUnconfirmed
 * @property {string} title
 * @property {string} [reason] Why the line cannot be a session.
 */

const UNCONFIRMED_PATTERN =
  /(?<![a-z])(?:t\.?b\.?[acd]\.?|to be (?:confirmed|announced|determined)|a confirmer|da (?:confermare|definire)|(?:por|a) confirmar|noch offen|unbestatigt|approx\.?|(?:ca\.?|circa|vers|~)(?= ?T))(?![a-z])/g;
const NEXT_DAY_PATTERN =
  /(?<=T ?)(?:\(?\+ ?1(?: ?(?:day|d))?\)?|\(?(?:next day|folgetag|le lendemain)\)?)(?![a-z\d])/;
const END_ONLY_PATTERN = /^[^a-zT]*(?:until|till|bis|jusqu'|fino|hasta|X+ ?-) ?T/;
// "Moved from 10:00 to 11:30" gives an old and a new start.
const MOVED_PATTERN = /(?:moved|changed|postponed|delayed|verschoben|decalee?|spostat[ao]) T/;
const ROW_NUMBER_PATTERN = /^\d\d?[.)]?(?=\s+T)/;
const PURPOSE_PATTERN = /(?:^| )(?:for|fur|pour|per|para|by|before|until|bis) $/;

/** A date that separators set apart from the title. The 1/2 of "09:00 Race (1/2)" is none. */
function isDelimitedDate(token, maskedText) {
  const { before, after } = getCellContext(maskedText, token);
  const isFraction = token.numberPair && !token.weekdays && /[a-z]/.test(before);
  const isDelimited = !/[a-z\d] ?$/.test(before) && !/^ ?[a-z\d']/.test(after);
  return Boolean(token.year) || (isDelimited && !isFraction);
}

/** A date that touches the title's words, yet is the line's day and not part of the title. */
function isEmbeddedDate(token, maskedText, hasDayHeading) {
  const { before, after } = getCellContext(maskedText, token);
  const isPositioned = !/[a-zT]/.test(before) || /^[ ,\-:@]*T/.test(after);
  const hasMonth = Boolean(token.months || (token.numberPair && token.weekdays));
  if (PURPOSE_PATTERN.test(before)) {
    return false;
  }
  return hasDayHeading
    ? hasMonth && isPositioned
    : hasMonth || isPositioned || (!token.numberPair && !/^ ?[a-z\d']/.test(after));
}

/** The dates that give the day of a line with a time, and the one inside its range, if any. */
function selectRowDates(tokens, { start, end = start }, maskedText, hasDayHeading) {
  const endDate = tokens.find(
    token =>
      token.index > start.index &&
      token.index < end.index &&
      maskedText[token.index] === TIME_MARKER,
  );
  const others = tokens.filter(token => token !== endDate);
  const delimited = others.filter(token => isDelimitedDate(token, maskedText));
  const dates =
    delimited.length > 0
      ? delimited
      : others.filter(token => isEmbeddedDate(token, maskedText, hasDayHeading)).slice(0, 1);
  // In "09:00, 8 May, 10:00" the only date is the day of the start.
  const isOnlyDate = endDate && dates.length === 0 && !hasDayHeading;
  return isOnlyDate ? { dates: [endDate] } : { dates, endDate };
}

/** A cell such as "45" after the start time, in a table without a header row. */
function findMinutesCell(maskedText) {
  const match = maskedText.match(/(?<=T.*\t)[1-9]\d?[05](?=\t|$)/);
  return match && { ...getMatchSpan(match), minutes: Number(match[0]) };
}

/** Half of a range that could not be read must not leave the other half as the start. */
function getRangeError(maskedText, range) {
  if (range && !range.end && END_ONLY_PATTERN.test(maskedText)) {
    return 'noStart';
  }
  if (range?.end && MOVED_PATTERN.test(maskedText)) {
    return 'severalTimes';
  }
  return /\d[:h]\d+ ?- ?T|[a-z](?:\d{2,}|[7-9])-T|T ?- ?\d+:\d/.test(maskedText)
    ? 'invalidTime'
    : undefined;
}

function getRangeMinutes({ start, end }) {
  const cycleMinutes = start.meridiem || end.meridiem ? 720 : 1440;
  return (getFaceMinutes(end) - getFaceMinutes(start) + 2 * cycleMinutes) % cycleMinutes;
}

/**
 * @param {string} text Cells are separated by tabs.
 * @param {{ eventDates: string[], eventYear: number, venueOffsets: number[],
 *   hasAmClass: boolean }} context
 * @param {object} [options]
 * @param {boolean} [options.hasDayHeading] A heading above the line names its day.
 * @param {string} [options.cellSeparator] Joins the cells that remain into the title.
 * @returns {LineContent}
 */
export function readLine(text, context, { hasDayHeading = false, cellSeparator = ' - ' } = {}) {
  const foldedText = foldText(text);
  const dateTokens = findDateTokens(foldedText, context.eventDates);
  const datelessText = maskSpans(foldedText, dateTokens, DATE_MARKER);
  const { range, spans, isAmbiguous } = findTimeRange(text, datelessText, context);

  const timelessText = maskSpans(datelessText, spans, TIME_MARKER);
  const { dates, endDate } = range
    ? selectRowDates(dateTokens, range, timelessText, hasDayHeading)
    : { dates: dateTokens };
  let maskedText = maskSpans(maskSpans(foldedText, dates, DATE_MARKER), spans, TIME_MARKER);

  const unconfirmedSpans = [...maskedText.matchAll(UNCONFIRMED_PATTERN)].map(getMatchSpan);
  const nextDayMatch = range?.end && maskedText.match(NEXT_DAY_PATTERN);
  const otherMatches = [nextDayMatch, maskedText.match(ROW_NUMBER_PATTERN)].filter(Boolean);
  const otherSpans = [...unconfirmedSpans, ...otherMatches.map(getMatchSpan)];
  maskedText = maskSpans(maskedText, otherSpans, OTHER_MARKER);

  // Beside an end time, a duration leaves the title only when it repeats what the range says.
  const duration = range && (findDuration(maskedText) ?? findMinutesCell(maskedText));
  const isDurationUsed = duration && (!range.end || duration.minutes === getRangeMinutes(range));
  const cells = getUnmaskedCells(text, maskedText);
  const cellsWithoutDuration = isDurationUsed
    ? getUnmaskedCells(text, maskSpans(maskedText, [duration], OTHER_MARKER))
    : cells;
  return {
    dates,
    endDate,
    range,
    durationMinutes: isDurationUsed && !range.end ? duration.minutes : undefined,
    isNextDayEnd: Boolean(nextDayMatch),
    isUnconfirmed: unconfirmedSpans.length > 0,
    title: cellsWithoutDuration.join(cellSeparator),
    reason: isAmbiguous ? 'severalTimes' : getRangeError(maskedText, range),
  };
}

/** Reads a title cell, in which numbers and weekdays are never times or dates. */
export function readTitleCell(text) {
  const foldedText = foldText(text);
  const spans = [...foldedText.matchAll(UNCONFIRMED_PATTERN)].map(getMatchSpan);
  return spans.length === 0
    ? { title: text, isUnconfirmed: false }
    : {
        title: getUnmaskedCells(text, maskSpans(foldedText, spans, OTHER_MARKER)).join(' '),
        isUnconfirmed: true,
      };
}
