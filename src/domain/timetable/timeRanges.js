import { findClockTokens, getFaceMinutes, isAtBoundary, RANK } from './clockTokens.js';
import { getCellContext } from './foldedText.js';
import { isVenueZone } from './timeZoneLabels.js';

/**
 * @typedef {object} TimeRange
 * @property {import('./clockTokens.js').ClockToken} start
 * @property {import('./clockTokens.js').ClockToken} [end]
 * @property {number} rank One of `RANK`.
 * @property {boolean} [isColumnPair] No dash joins the two, so `end` may be a duration.
 * @property {import('./timeZoneLabels.js').ZoneLabel} [zone]
 */

const RANGE_JOIN_PATTERN =
  /^\s*(?:-+>?|>|~|to|until|till|bis|a|au|jusqu'a|al|alle|hasta)\s*(?:(?:las?|ore|h\.?) )?[D,\s]*$/;
const COLUMN_JOIN_PATTERN = /^[\s/,;D]+$/;
// Case-sensitive, so that the A of "Group A 09:00" stays in the title.
const PREPOSITION_PATTERN =
  /(?<![^\s(])(?:(?:[Ff]rom|[Aa]t|[Vv]on|[Aa]b|[Uu]m|[Dd]e|[Dd]ès|[àÀa]|A(?= las)|[Dd]?[Aa]lle|[Oo]re|ORE|[Dd]esde|las?|h\.?) )+$/;
const MAX_GAP_COLUMN_MINUTES = 180;

function canStartRange(start, end, joinText, maskedText) {
  if (start.style !== 'hour' || start.rank > RANK.none) {
    return true;
  }
  // The 1 of "Practice 1 - 2:30 pm" belongs to the title.
  const isPositioned = isAtBoundary(getCellContext(maskedText, start).before);
  if (end.style === 'hour' && end.rank === RANK.none) {
    return isPositioned && start.hour >= 7 && start.hour < end.hour && end.hour <= 24;
  }
  const isSameClock = end.meridiem ? start.hour <= 12 : !end.hasMinutes;
  return (isPositioned && (isSameClock || start.hour >= 7)) || (joinText === '-' && isSameClock);
}

function canEndRange(start, end, joinText) {
  if (end.isQuantity) {
    return false;
  }
  if (end.meridiem || end.rank === RANK.certain) {
    return true;
  }
  if (end.style === 'military') {
    return start.style === 'military';
  }
  if (end.style === 'hour') {
    return start.style === 'hour' || joinText === '-' || end.rank > RANK.none;
  }
  // The 24h of "14h00 - 24h Series" belongs to the title.
  const isLater = end.hour > start.hour && end.hour < 24;
  return end.hasMinutes || (/^h/.test(start.style) && (isLater || start.hour >= 18));
}

function isColumnPair(start, end, joinText) {
  const isSameStyle = start.style === end.style || Boolean(start.meridiem && end.meridiem);
  const areTimes = start.rank > RANK.none && (end.rank > RANK.none || end.style === 'military');
  const isSameZone = !start.zone || String(start.zone.offsets) === String(end.zone?.offsets);
  const isUnlabelled = Boolean(start.zone) || !end.zone || !joinText.includes('/');
  return (
    COLUMN_JOIN_PATTERN.test(joinText) &&
    isSameStyle &&
    areTimes &&
    isSameZone &&
    isUnlabelled &&
    canEndRange(start, end, joinText)
  );
}

function joinClocks(start, end, maskedText) {
  const joinText = maskedText.slice(start.endIndex, end.index);
  const isRange =
    RANGE_JOIN_PATTERN.test(joinText) &&
    canStartRange(start, end, joinText, maskedText) &&
    canEndRange(start, end, joinText);
  if (!isRange && !isColumnPair(start, end, joinText)) {
    return null;
  }
  // Four digits joined by a dash are years as often as times: "1950-1965 Sports cars".
  const minimumRank = start.style === 'military' ? RANK.weak : RANK.range;
  const rank = Math.max(start.rank, end.rank, minimumRank);
  return { start, end, isColumnPair: !isRange, zone: end.zone ?? start.zone, rank };
}

/** Whether the columns "09:00 01:00 10:00" are a start, a duration and an end. */
function isDurationBetween(firstPair, secondPair) {
  if (!firstPair?.isColumnPair || !secondPair?.isColumnPair) {
    return false;
  }
  const [start, duration, end] = [firstPair.start, firstPair.end, secondPair.end].map(
    getFaceMinutes,
  );
  return duration < 720 && (start + duration - end) % 1440 === 0;
}

function groupClocks(clocks, maskedText) {
  const ranges = [];
  for (let index = 0; index < clocks.length; index += 1) {
    const [start, end, third] = clocks.slice(index, index + 3);
    const range = end && joinClocks(start, end, maskedText);
    const laterRange = range && third && joinClocks(end, third, maskedText);
    // In "1 - 09:00 - 10:00" and "00:30 09:00 - 09:30" the later pair is the range.
    const isWeakerJoin = range?.isColumnPair || start.rank === RANK.none;
    if (isDurationBetween(range, laterRange)) {
      ranges.push({ ...range, end: third, isColumnPair: false });
      index += 2;
    } else if (range && !(isWeakerJoin && laterRange && !laterRange.isColumnPair)) {
      ranges.push(range);
      index += 1;
    } else {
      ranges.push({ start, zone: start.zone, rank: start.rank });
    }
  }
  return ranges;
}

function getRangeSpan({ start, end = start }, text) {
  const preposition = text.slice(0, start.index).match(PREPOSITION_PATTERN)?.[0] ?? '';
  return { index: start.index - preposition.length, endIndex: end.endIndex };
}

function isInParentheses({ start }, maskedText) {
  return /\([^)]*$/.test(maskedText.slice(0, start.index));
}

/** The duration and gap columns that organisers print beside a start and an end. */
function isDurationColumn({ start, end = start }, range) {
  const durationMinutes = (getFaceMinutes(range.end) - getFaceMinutes(range.start) + 1440) % 1440;
  return (
    !start.meridiem &&
    (getFaceMinutes(start) === durationMinutes || getFaceMinutes(start) < MAX_GAP_COLUMN_MINUTES) &&
    (start === end || getFaceMinutes(end) < MAX_GAP_COLUMN_MINUTES)
  );
}

/** A start and an end in columns of their own, with the title between them. */
function isSplitPair([first, second, third], maskedText) {
  const between = maskedText.slice(first.start.endIndex, second.start.index);
  const outside = maskedText.slice(0, first.start.index) + maskedText.slice(second.start.endIndex);
  return (
    !third &&
    !first.end &&
    !second.end &&
    /^[\t,].*[\t,] ?$/.test(between) &&
    !/[a-z]/.test(outside)
  );
}

/** The 1h30 of "13h00 Course 1h30" is a duration. */
function isDurationAfter(first, { start, end }) {
  return !end && start.style === 'h' && start.hour <= 6 && start.hour < first.start.hour;
}

function selectRange(ranges, maskedText) {
  const [first, second] = ranges;
  if (ranges.length <= 1) {
    return first;
  }
  if (isSplitPair(ranges, maskedText)) {
    return { ...first, end: second.start, isColumnPair: true };
  }
  return ranges.find(
    range => range.end && ranges.every(other => other === range || isDurationColumn(other, range)),
  );
}

/**
 * The time or range that a line states.
 *
 * @returns {{ range?: TimeRange, spans: import('./foldedText.js').Span[], isAmbiguous: boolean }}
 *   `spans` is the text to leave out of the title.
 */
export function findTimeRange(text, maskedText, context) {
  const ranges = groupClocks(findClockTokens(text, maskedText, context), maskedText);
  const topRank = Math.max(RANK.weak, ...ranges.map(range => range.rank));
  const topRanges = ranges.filter(
    ({ rank, start }, index) =>
      rank === topRank ||
      // A line that opens with "9.00" states a time, whatever else follows.
      (index === 0 && rank >= RANK.likely && !/[a-z]/.test(maskedText.slice(0, start.index))),
  );
  const venueRanges = topRanges.filter(range => isVenueZone(range.zone, context.venueOffsets));
  const zoneRanges = venueRanges.length > 0 ? venueRanges : topRanges.slice(0, 1);
  // "14:00 Race (pit lane opens 13:30)" and "14h Course 6h" each state one session.
  const outerRanges = zoneRanges.filter(range => !isInParentheses(range, maskedText));
  const [first, ...others] = outerRanges.length > 0 ? outerRanges : zoneRanges;
  if (!first) {
    return { spans: [], isAmbiguous: false };
  }
  const rivals =
    topRank === RANK.weak ? [] : others.filter(other => !isDurationAfter(first, other));
  const candidates = [first, ...rivals];
  const range = selectRange(candidates, maskedText);
  const otherZoneRanges = topRanges.filter(other => !zoneRanges.includes(other));
  return {
    range,
    spans: [...candidates, ...otherZoneRanges].map(candidate => getRangeSpan(candidate, text)),
    isAmbiguous: !range,
  };
}
