import { getCellContext, getMatchSpan } from './foldedText.js';
import { guessSessionKind } from './sessionKind.js';

const HOUR_UNIT = 'hours?|hrs?|h|std|stunden?|heures?|or[ae]|horas?';
const MINUTE_UNIT = "minut(?:es?|en|i|os?)|mins?|mn|m|'";
const DURATION_PATTERN = new RegExp(
  String.raw`(?<![a-z\d]|\d[.,:])(?:(\d\d?(?:[.,]\d\d?)?) ?(?:${HOUR_UNIT})\.?` +
    String.raw`(?: ?(\d\d?)(?: ?(?:${MINUTE_UNIT}))?)?|(\d{1,4}) ?(?:${MINUTE_UNIT}))\.?(?![a-z\d])`,
  'g',
);
const DURATION_LABEL_PATTERN = /(?:for|duration|dauer|duree|durata|duracion):? $/;
// "5 minute board" counts down to a start.
const SIGNAL_PATTERN =
  /^[ -]?(?:board|signal|warning|call|horn|schild|tafel|before|to|vor|avant)\b/;

function getMinutes([, hours = '0', extraMinutes, minutes]) {
  return Math.round(Number(hours.replace(',', '.')) * 60) + Number(extraMinutes ?? minutes ?? 0);
}

/** "Race 2h" states a duration; "Spa 24h", "6 Hours of Spa" and "25 min + 1 lap" are titles. */
function isSeparateFromTitle(match, { before, after }) {
  const isInMinutes = Boolean(match[2] ?? match[3]);
  if (
    SIGNAL_PATTERN.test(after) ||
    /^ ?\+/.test(after) ||
    /\+ ?$|\([^)]*(?:laps?|or) $/.test(before)
  ) {
    return false;
  }
  if (/^[ -]?[a-z]/.test(after)) {
    return isInMinutes && /T[\s\-,:]*$|^\s*$/.test(before);
  }
  const lastWord = before.match(/([a-z\d]+) ?$/)?.[1];
  return (
    isInMinutes ||
    !lastWord ||
    DURATION_LABEL_PATTERN.test(before) ||
    (getMinutes(match) < 600 && (/^\d$/.test(lastWord) || guessSessionKind(lastWord) !== 'other'))
  );
}

/** @returns {(import('./foldedText.js').Span & { minutes: number }) | undefined} */
export function findDuration(maskedText) {
  return [...maskedText.matchAll(DURATION_PATTERN)]
    .map(match => ({ match, cell: getCellContext(maskedText, getMatchSpan(match)) }))
    .filter(({ match, cell }) => getMinutes(match) > 0 && isSeparateFromTitle(match, cell))
    .map(({ match, cell }) => ({
      index: match.index - (cell.before.match(DURATION_LABEL_PATTERN)?.[0].length ?? 0),
      endIndex: getMatchSpan(match).endIndex,
      minutes: getMinutes(match),
    }))[0];
}

/** The minutes in a duration column's cell (`45`, `0:45`, `1 h 30`), or null. */
export function parseDurationCell(foldedCell, isInHours) {
  const clockMatch = foldedCell.match(/^(\d\d?):([0-5]\d)(:\d\d)?(?: ?(?:h|hrs?))?$/);
  if (clockMatch) {
    const [first, second] = [Number(clockMatch[1]), Number(clockMatch[2])];
    // The only sessions longer than 12 hours last 24, so "20:00" is minutes and seconds.
    return first > 12 && first !== 24 && !clockMatch[3] ? first : first * 60 + second;
  }
  if (isInHours && /^\d\d?(?:[.,]\d+)?$/.test(foldedCell)) {
    return Math.round(Number(foldedCell.replace(',', '.')) * 60);
  }
  if (/^\d{1,4}(?:[.,]0+)?$/.test(foldedCell)) {
    return parseInt(foldedCell, 10);
  }
  return findDuration(foldedCell)?.minutes ?? null;
}
