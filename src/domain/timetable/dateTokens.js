import {
  ENGLISH_MONTH_NAMES,
  FULL_WEEKDAY_NAMES,
  MONTHS_BY_NAME,
  WEEKDAYS_BY_NAME,
} from './calendarNames.js';
import { DATE_MARKER, getCellContext, getMatchSpan, maskSpans } from './foldedText.js';

/**
 * A date as written. Which day it means is decided later, against the event's dates.
 *
 * @typedef {object} DateToken
 * @property {number} index
 * @property {number} endIndex
 * @property {number} [year]
 * @property {number[]} [months] Every month that the name can stand for.
 * @property {number} [day]
 * @property {[number, number]} [numberPair] Day and month, in an order that is not yet known.
 * @property {number[]} [weekdays] Every weekday index that the name can stand for.
 * @property {number} [eventDayNumber] 2 for "Day 2".
 */

const START = String.raw`(?<![a-z\d]|\d[:.])`;
// The 10 of "May 10:00", "May 10.30", "May 10h", "May 10 am" and "May 10-11 am" is not a day.
const NOT_A_TIME = String.raw`(?![:.]?\d| ?(?:h|[ap]\.?m|uhr)(?![a-z])|-\d\d?(?:[:.]\d\d)? ?(?:h|[ap]\.?m|uhr)(?![a-z]))`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er|[º°])?`;
const MONTH = `(${[...MONTHS_BY_NAME.keys()].join('|')})(?![a-z])\\.?`;
const ENGLISH_MONTH = `(${ENGLISH_MONTH_NAMES.join('|')})(?![a-z])\\.?`;
const YEAR = String.raw`(?:,? (?:del? )?(20\d\d)(?!\d| ?(?:h|-\s?\d{4})))?`;

function createPattern(source) {
  return new RegExp(START + source, 'g');
}

function parseYear(text) {
  return text ? Number(text.padStart(4, '20')) : undefined;
}

function readNamedDate(day, monthName, year) {
  return { day: Number(day), months: MONTHS_BY_NAME.get(monthName), year: parseYear(year) };
}

function readNumericDate(first, second, year) {
  return { numberPair: [Number(first), Number(second)], year: parseYear(year) };
}

const NUMERIC_FORMATS = [
  {
    pattern: createPattern(String.raw`(\d{4})([-/.])(\d\d?)\2(\d\d?)(?!\d)(?:t(?=\d))?`),
    read: ([, year, , month, day]) => ({ year: +year, months: [+month], day: +day }),
  },
  {
    pattern: createPattern(String.raw`(20\d\d)([01]\d)([0-3]\d)(?!\d)`),
    read: ([, year, month, day]) => ({ year: +year, months: [+month], day: +day }),
  },
  {
    pattern: createPattern(String.raw`(\d\d?)([-/]|\. ?)(\d\d?)\2(20\d\d)(?!\d)`),
    read: ([, first, , second, year]) => readNumericDate(first, second, year),
  },
  {
    pattern: createPattern(String.raw`([0-3]?\d)([-/.])([0-3]?\d)\2([1-9]\d)(?![:.]?\d)`),
    read: ([, first, , second, year]) => readNumericDate(first, second, year),
  },
];

const NAMED_MONTH_FORMATS = [
  {
    pattern: createPattern(String.raw`(\d\d?)[-/]${MONTH}(?:[-/](20\d\d|\d\d)(?![:.]?\d))?`),
    read: ([, day, month, year]) => readNamedDate(day, month, year),
  },
  {
    // After a word, as in "Practice 1 May 7", the number that follows the month is the day.
    pattern: new RegExp(
      String.raw`(?<=([a-z]+) \d\d?,? )${ENGLISH_MONTH} ${DAY}${NOT_A_TIME}(?! ?[a-z])${YEAR}`,
      'g',
    ),
    read: ([, word, month, day, year]) =>
      WEEKDAYS_BY_NAME.has(word) ? null : readNamedDate(day, month, year),
  },
  {
    pattern: createPattern(String.raw`${DAY}\.? ?(?:of |de )?${MONTH}${YEAR}`),
    read: ([, day, month, year]) => readNamedDate(day, month, year),
  },
  {
    // "Mar 4/5" is a Tuesday in French, Italian and Spanish.
    pattern: createPattern(
      String.raw`${ENGLISH_MONTH}[ -]?${DAY}(?![a-z]|/\d)${NOT_A_TIME}${YEAR}`,
    ),
    read: ([, month, day, year]) => readNamedDate(day, month, year),
  },
];

const YEARLESS_FORMATS = [
  {
    pattern: createPattern(String.raw`([0-3]?\d)\.(0?[1-9]|1[0-2])\.(?!\d)`),
    read: ([, day, month]) => ({ day: +day, months: [+month] }),
  },
  {
    pattern: createPattern(String.raw`([0-3]?\d)/([0-3]?\d)(?![:./h]?\d|[a-z])`),
    read: ([, first, second]) => readNumericDate(first, second),
  },
  {
    pattern: createPattern(
      String.raw`([0-3]?\d)\.(\d\d?)(?![:.]?\d| ?(?:h|uhr|[ap]\.?m)(?![a-z])| ?- ?\d\d?\.\d\d(?! ?- ?\d))`,
    ),
    read: readDottedDate,
  },
];

const WORD_PATTERN = createPattern(String.raw`([a-z]+)\.?`);
const DATE_AFTER_WEEKDAY_PATTERN = /^[\s,\-(]*(?:(?:the|den|der|le|il|el) )?(?=D)/;
const DATE_BEFORE_WEEKDAY_PATTERN = /D[\s,\-(]*$/;
const DAY_AFTER_WEEKDAY_PATTERN = new RegExp(
  String.raw`^,? (?:the |den )?${DAY}${NOT_A_TIME}(?!\.? ?[a-z])\.?`,
);
const EVENT_DAY_PATTERN = createPattern(String.raw`(?:day|tag|jour|giorno|dia) (\d\d?)(?![:.]?\d)`);

/** "08.05" is a time unless its month is the event's and the rest of the line says otherwise. */
function readDottedDate(match, maskedText, eventDates) {
  const [day, month] = [Number(match[1]), Number(match[2])];
  const datesInMonth = eventDates.filter(date => Number(date.slice(5, 7)) === month);
  const isEventDate = datesInMonth.some(date => Number(date.slice(8)) === day);
  const before = maskedText.slice(0, match.index);
  const after = maskedText.slice(getMatchSpan(match).endIndex);
  const isAfterWeekday = WEEKDAYS_BY_NAME.has(before.match(/([a-z]+)[\s.,]*$/)?.[1]);
  const isAlone = !/[a-z\d]/.test(after);
  const hasOtherTime = /\d[:h]\d\d|\d\.\d\d.*\d\.\d\d/.test(`${before} ${after}`);
  const isDate = isAfterWeekday
    ? datesInMonth.length > 0 && (isEventDate || isAlone || hasOtherTime)
    : isEventDate && (hasOtherTime || (isAlone && !/[a-z\d]/.test(before)));
  return isDate && !maskedText.includes(DATE_MARKER) ? { day, months: [month] } : null;
}

/** Extends the neighbouring date with the weekday at `match`, or adds a token for it. */
function addWeekday(tokens, match, maskedText) {
  const span = getMatchSpan(match);
  const weekdays = WEEKDAYS_BY_NAME.get(match[1]);
  const [before, after] = [maskedText.slice(0, span.index), maskedText.slice(span.endIndex)];
  const cell = getCellContext(maskedText, span);
  const isFullName = FULL_WEEKDAY_NAMES.has(match[1]);

  const gapAfter = after.match(DATE_AFTER_WEEKDAY_PATTERN)?.[0];
  const nextToken = tokens.find(token => token.index === span.endIndex + gapAfter?.length);
  if (nextToken && !nextToken.weekdays) {
    Object.assign(nextToken, { index: span.index, weekdays });
    return;
  }
  const isFollowedByWord = /^ ?[a-z]/.test(cell.after);
  const gapBefore = before.match(DATE_BEFORE_WEEKDAY_PATTERN)?.[0];
  const previousToken = tokens.find(token => token.endIndex === span.index - gapBefore?.length + 1);
  if (previousToken && !previousToken.weekdays && !isFollowedByWord) {
    const endIndex = span.endIndex + (after.startsWith(')') ? 1 : 0);
    Object.assign(previousToken, { endIndex, weekdays });
    return;
  }
  // Abbreviations such as "do", "so" and "sun" are ordinary words in the middle of a title.
  const isAfterWord = /[a-z]'? ?$/.test(cell.before);
  const isBeforeTime = /^,? \d\d?(?:[:.h]\d|h| ?[ap]m)/.test(cell.after);
  const isAbbreviation = match[1].length <= 3 && isBeforeTime;
  const isBeforeTimeWord = /^ (?:de|a|at|um|ab|ore|alle|dalle) \d/.test(cell.after);
  if (isFullName || isAbbreviation || (!isAfterWord && (!isFollowedByWord || isBeforeTimeWord))) {
    const dayMatch = after.match(DAY_AFTER_WEEKDAY_PATTERN);
    const endIndex = span.endIndex + (dayMatch?.[0].length ?? 0);
    tokens.push({
      index: span.index,
      endIndex,
      weekdays,
      day: dayMatch ? +dayMatch[1] : undefined,
    });
  }
}

/** The formats that can occur in the text, in order of precedence. Most lines need none. */
function listFormats(foldedText, words) {
  const hasNumericDate = /\d[./] ?\d|\d-\d\d?-\d|\d{8}/.test(foldedText);
  return [
    ...(hasNumericDate ? NUMERIC_FORMATS : []),
    ...(words.some(word => MONTHS_BY_NAME.has(word)) ? NAMED_MONTH_FORMATS : []),
    ...(hasNumericDate ? YEARLESS_FORMATS : []),
  ];
}

/**
 * @param {string} foldedText
 * @param {string[]} eventDates
 * @returns {DateToken[]} In reading order.
 */
export function findDateTokens(foldedText, eventDates) {
  const tokens = [];
  let maskedText = foldedText;
  const words = foldedText.match(/[a-z]+/g) ?? [];
  for (const { pattern, read } of listFormats(foldedText, words)) {
    for (const match of maskedText.matchAll(pattern)) {
      const parts = read(match, maskedText, eventDates);
      if (parts) {
        tokens.push({ ...getMatchSpan(match), ...parts });
        maskedText = maskSpans(maskedText, [getMatchSpan(match)], DATE_MARKER);
      }
    }
  }
  if (words.some(word => WEEKDAYS_BY_NAME.has(word))) {
    [...maskedText.matchAll(WORD_PATTERN)]
      .filter(match => WEEKDAYS_BY_NAME.has(match[1]))
      .forEach(match => addWeekday(tokens, match, maskedText));
  }
  if (tokens.length === 0) {
    return [...foldedText.matchAll(EVENT_DAY_PATTERN)].map(match => ({
      ...getMatchSpan(match),
      eventDayNumber: Number(match[1]),
    }));
  }
  return tokens.sort((first, second) => first.index - second.index);
}
