import { getCellContext, getMatchSpan } from './foldedText.js';
import { readZoneSuffix } from './timeZoneLabels.js';

/**
 * A number that may be a time of day.
 *
 * @typedef {object} ClockToken
 * @property {number} index
 * @property {number} endIndex
 * @property {number} hour As written.
 * @property {number} minute
 * @property {'a' | 'p'} [meridiem]
 * @property {string} style `:`, `.`, `,` or `h` for the separator; `military`; `hour` for none.
 * @property {boolean} hasMinutes
 * @property {boolean} isPadded The hour has a leading zero, which implies the 24-hour clock.
 * @property {number} rank One of `RANK`.
 * @property {import('./timeZoneLabels.js').ZoneLabel} [zone]
 */

/** How sure a token is to be a time. On one line, only the tokens of the top rank count. */
export const RANK = { none: 0, weak: 1, likely: 2, range: 3, certain: 4 };

const CLOCK_PATTERN = new RegExp(
  String.raw`(?<!\d|\d[:.]|[a-z](?!\d\d?:\d\d))` +
    String.raw`(?:(\d\d)(\d\d)|(\d\d?)(?:(:|\.|,| h |h)(\d\d)(?::\d\d(?:\.\d{3})?)?)?)(?![:.]?\d)` +
    String.raw`(?:( ?[ap]\.? ?m\.?|[ap]| ?(?:uhr|hrs?|hs|h|heures?|horas|noon|midnight)\.?)(?![a-z]))?`,
  'g',
);
const WORD_PATTERN =
  /(?<![a-z\d])(?:(noon|midday|midi|mezzogiorno|mediodia)|midnight|minuit|mitternacht|mezzanotte|medianoche)(?![a-z])/g;
// "24h du Mans", "6H of Spa", "1000 km", "2.00 litre".
const QUANTITY_SUFFIX_PATTERN =
  /^(?:[a-z]| (?:de|du|des|of|di|von|del)(?![a-z])| d'|-rennen| ?(?:km|miles?|cc|l|litres?|laps?|mins?|kg|%)(?![a-z]))/;
const TIME_PREPOSITION_PATTERN = /(?:^|[^a-z])(?:ore|alle|dalle|las|um|ab|h\.?|a|de|at) $/;

/** True where a time can stand without a title word before it. */
export function isAtBoundary(textBefore) {
  return /(?:^|[^a-z\d ]) *$/.test(textBefore) || TIME_PREPOSITION_PATTERN.test(textBefore);
}

function getRank({ style, hour, minute, hasMinutes, meridiem }, suffix, cell, eventYear) {
  if (style === ':' || meridiem || suffix === 'uhr') {
    return RANK.certain;
  }
  if (hasMinutes && (suffix || style === 'h')) {
    return style === 'h' ? RANK.likely : RANK.certain;
  }
  if (QUANTITY_SUFFIX_PATTERN.test(cell.after) || hour > 24 || minute > 59) {
    return RANK.none;
  }
  if (style === '.') {
    return RANK.likely;
  }
  if (style === 'hour') {
    return /(?:ore|alle|las) $/.test(cell.before) ? RANK.likely : RANK.none;
  }
  const isYear = style === 'military' && Math.abs(hour * 100 + minute - eventYear) <= 1;
  const isPositioned = isAtBoundary(cell.before) || (style === 'h' && !cell.after.trim());
  return isPositioned && !isYear && hour < 24 ? RANK.weak : RANK.none;
}

function getMeridiem(suffix, hour, originalSuffix) {
  // "14:00 am Start" is German, and "Am" is a driver class.
  if (suffix.startsWith('a') && (hour > 12 || originalSuffix.trim() === 'Am')) {
    return undefined;
  }
  return { a: 'a', p: 'p', n: 'p', m: 'a' }[suffix[0]];
}

function readClock(match, text, maskedText, eventYear) {
  const [, militaryHour, militaryMinute, hourText, separator, minuteText, rawSuffix = ''] = match;
  const span = getMatchSpan(match);
  const suffixIndex = span.endIndex - rawSuffix.length;
  const hour = Number(militaryHour ?? hourText);
  const meridiem = getMeridiem(rawSuffix.trim(), hour, text.slice(suffixIndex, span.endIndex));
  const isSuffixUsed = Boolean(meridiem) || /^ ?[hu]/.test(rawSuffix);
  const suffix = isSuffixUsed ? rawSuffix.replace(/[ .]/g, '') : '';
  const hourStyle = suffix.startsWith('h') ? 'h' : 'hour';
  const clock = {
    index: span.index,
    endIndex: isSuffixUsed ? span.endIndex : suffixIndex,
    hour,
    minute: Number(militaryMinute ?? minuteText ?? 0),
    meridiem,
    style: militaryHour ? 'military' : (separator?.trim() ?? hourStyle),
    hasMinutes: Boolean(militaryMinute ?? minuteText),
    isPadded: (militaryHour ?? hourText).startsWith('0'),
  };
  const cell = getCellContext(maskedText, clock);
  const isQuantity = QUANTITY_SUFFIX_PATTERN.test(cell.after) && clock.style !== ':';
  return { ...clock, isQuantity, rank: getRank(clock, suffix, cell, eventYear) };
}

function readClockWord(match, maskedText) {
  const span = getMatchSpan(match);
  const { before } = getCellContext(maskedText, span);
  return {
    ...span,
    hour: 12,
    minute: 0,
    meridiem: match[1] ? 'p' : 'a',
    style: 'word',
    hasMinutes: true,
    isPadded: false,
    rank: isAtBoundary(before) ? RANK.weak : RANK.none,
  };
}

function attachZone(clock, text) {
  const isIsoTime = /\dT$/.test(text.slice(0, clock.index));
  const suffix = clock.rank > RANK.none && readZoneSuffix(text.slice(clock.endIndex), isIsoTime);
  return suffix ? { ...clock, zone: suffix.zone, endIndex: clock.endIndex + suffix.length } : clock;
}

/** @returns {ClockToken[]} In reading order, without overlaps. */
export function findClockTokens(text, maskedText, eventYear) {
  const clocks = [
    ...[...maskedText.matchAll(CLOCK_PATTERN)].map(match =>
      readClock(match, text, maskedText, eventYear),
    ),
    ...[...maskedText.matchAll(WORD_PATTERN)].map(match => readClockWord(match, maskedText)),
  ]
    .map(clock => attachZone(clock, text))
    .sort((first, second) => first.index - second.index);
  return clocks.filter((clock, index) => index === 0 || clock.index >= clocks[index - 1].endIndex);
}

/** The clock's face value in minutes, without regard to a.m. and p.m. */
export function getFaceMinutes({ hour, minute }) {
  return hour * 60 + minute;
}
