import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { foldText } from './foldedText.js';

const LOCALES = [enUS, de, fr, it, es];
const MIN_PREFIX_LENGTH = 3;

function foldName(name) {
  return foldText(name).replace('.', '');
}

/** Maps each folded name, and each prefix of it, to every value that it can stand for. */
function buildNameIndex(locales, values, getName, abbreviationWidths) {
  const valuesByName = new Map();
  for (const locale of locales) {
    for (const value of values) {
      const fullName = foldName(getName(locale, value, 'wide'));
      const prefixes = Array.from(fullName, (_, index) => fullName.slice(0, index + 1));
      const names = [
        ...prefixes.slice(MIN_PREFIX_LENGTH - 1),
        ...abbreviationWidths.map(width => foldName(getName(locale, value, width))),
      ];
      for (const name of names) {
        valuesByName.set(name, [...new Set([...(valuesByName.get(name) ?? []), value])]);
      }
    }
  }
  return valuesByName;
}

function getWeekdayName(locale, weekdayIndex, width) {
  // date-fns counts from Sunday, calendarDate.js from Monday.
  return locale.localize.day((weekdayIndex + 1) % 7, { width });
}

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function buildMonthIndex(locales) {
  const getMonthName = (locale, month, width) => locale.localize.month(month - 1, { width });
  return buildNameIndex(locales, MONTH_NUMBERS, getMonthName, ['abbreviated']);
}

/** Folded name to month numbers, 1 to 12. */
export const MONTHS_BY_NAME = buildMonthIndex(LOCALES).set('mrz', [3]);

/** Only English puts the month first, so "Gen 3" and "Set 1" are not Italian dates. */
export const ENGLISH_MONTH_NAMES = [...buildMonthIndex([enUS]).keys()];

/** Folded name to weekday indexes; `di` is both Dienstag and dimanche. */
export const WEEKDAYS_BY_NAME = buildNameIndex(LOCALES, WEEKDAY_INDEXES, getWeekdayName, [
  'abbreviated',
  'short',
])
  .set('weds', [2])
  .set('sonnabend', [5]);

export const FULL_WEEKDAY_NAMES = new Set(
  LOCALES.flatMap(locale =>
    WEEKDAY_INDEXES.map(weekdayIndex => foldName(getWeekdayName(locale, weekdayIndex, 'wide'))),
  ),
);
