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
 * @property {string} style The separator, such as `:` or `h`; `military`; `hour` for none.
 * @property {boolean} hasMinutes
 * @property {boolean} isPadded The hour has a leading zero, which implies the 24-hour clock.
 * @property {number} rank One of `RANK`.
 * @property {import('./timeZoneLabels.js').ZoneLabel} [zone]
 */

/** How sure a token is to be a time. On one line, only the tokens of the top rank count. */
export const RANK = { none: 0, weak: 1, likely: 2, range: 3, certain: 4 };

// The last two are those of "16'30 h" and "14 Uhr 30", but not of "14 Uhr 30 Minuten".
const SEPARATOR = String.raw`:|\.|,| h |h|'(?=\d\d ?h)| uhr (?=\d[05](?! ?(?:min|h|st|runden|km)))`;
const CLOCK_PATTERN = new RegExp(
  String.raw`(?=\d)(?<![\d$£€]|\d[:.]|[a-z](?!\d\d?:\d\d))` +
    String.raw`(?:(\d\d)(\d\d)|(\d\d?)(?:(${SEPARATOR})(\d\d)(?::\d\d(?:\.\d{3})?)?)?)(?![:.]?\d)` +
    String.raw`(?:( ?[ap]\.? ?m\.?|[ap]| ?(?:uhr|hrs?|hs|h|heures?|horas|noon|midnight)\.?)(?![a-z]))?`,
  'g',
);
const WORD_PATTERN =
  /(?<![a-z\d])(?:(noon|midday|midi|mezzogiorno|mediodia)|midnight|minuit|mitternacht|mezzanotte|medianoche)(?![a-z])/g;
// "24h du Mans", "6H of Spa", "1000 km", "2.00 litre", "12.50 €".
const QUANTITY_SUFFIX_PATTERN =
  /^(?:[a-z]| (?:de|du|des|of|di|von|del)(?![a-z])| d'|-rennen| ?(?:km|miles?|cc|l|litres?|laps?|mins?|kg|%|€|years|ans|jahre|anni|anos)(?![a-z]))/;
const TIME_PREPOSITION_PATTERN = /(?:^|[^a-z])(?:ore|alle|dalle|las|um|ab|von|from|h\.?|a|de|at) $/;

/** True where a time can stand without a title word before it. */
export function isAtBoundary(textBefore) {
  return /(?:^|[^a-z\d ]) *$/.test(textBefore) || TIME_PREPOSITION_PATTERN.test(textBefore);
}

function getRank({ style, hour, minute, hasMinutes, meridiem }, suffix, cell, eventYear) {
  if (style === ':' || meridiem || suffix === 'uhr' || style === 'uhr') {
    return RANK.certain;
  }
  if (hasMinutes && (suffix || style === 'h')) {
    return style === 'h' ? RANK.likely : RANK.certain;
  }
  if (QUANTITY_SUFFIX_PATTERN.test(cell.after) || hour > 24 || minute > 59) {
    return RANK.none;
  }
  if (style === '.' || /(?:^|[^a-z])(?:ore|d?alle|las) $/.test(cell.before)) {
    return RANK.likely;
  }
  if (style === 'hour') {
    return RANK.none;
  }
  const isYear = style === 'military' && Math.abs(hour * 100 + minute - eventYear) <= 1;
  const isPositioned = isAtBoundary(cell.before) || (style === 'h' && !cell.after.trim());
  return isPositioned && !isYear && hour < 24 ? RANK.weak : RANK.none;
}

/** Whether `text` has a time after 12:59 and no p.m., so that its "AM" is the driver class. */
export function detectHasAmClass(text) {
  return /(?:^|\s)(?:1[3-9]|2[0-3])[:h]\d\d/.test(text) && !/\d\s?p\.?\s?m\b/i.test(text);
}

/** `originalText` starts at `suffix`, and has its case. */
function getMeridiem(suffix, hour, originalText, hasAmClass) {
  const isDriverClass = /^ ?Am/.test(originalText) || (hasAmClass && /^ AM \w/.test(originalText));
  // "14:00 am Start" is German.
  if (suffix.startsWith('a') && (hour > 12 || isDriverClass)) {
    return undefined;
  }
  return { a: 'a', p: 'p', n: 'p', m: 'a' }[suffix[0]];
}

function readClock(match, text, maskedText, { eventYear, hasAmClass }) {
  const [, militaryHour, militaryMinute, hourText, separator, minuteText, rawSuffix = ''] = match;
  const span = getMatchSpan(match);
  const suffixIndex = span.endIndex - rawSuffix.length;
  const hour = Number(militaryHour ?? hourText);
  const meridiem = getMeridiem(rawSuffix.trim(), hour, text.slice(suffixIndex), hasAmClass);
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
  const isQuantity = (clock.style === ':' ? /^ mins?\b/ : QUANTITY_SUFFIX_PATTERN).test(cell.after);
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
export function findClockTokens(text, maskedText, context) {
  const clocks = [
    ...[...maskedText.matchAll(CLOCK_PATTERN)].map(match =>
      readClock(match, text, maskedText, context),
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
