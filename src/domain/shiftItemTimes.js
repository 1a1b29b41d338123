import { addMinutes, getMinutesBetween } from './time.js';

export const MAX_SHIFT_MINUTES = 12 * 60;

// A night's stints continue past midnight, whereas the next morning does not run late yet.
const MAX_NIGHT_GAP_MINUTES = 4 * 60;

/**
 * The item `itemId` and those that start with or after it.
 *
 * @param {import('./timeline.js').TimelineItem[]} items In time order.
 * @returns {{ sameDayItems: object[], laterItems: object[] } | null} Null when the item is gone.
 *   `sameDayItems` starts with the item and runs on past midnight until the first long gap.
 */
export function listShiftCandidates(items, itemId) {
  const firstItem = items.find(item => item.id === itemId);
  if (!firstItem) {
    return null;
  }
  const candidates = [
    firstItem,
    ...items.filter(item => item !== firstItem && item.startsAt >= firstItem.startsAt),
  ];
  const nextDayIndex = candidates.findIndex(
    (item, index) =>
      item.startDate > firstItem.startDate &&
      getMinutesBetween(candidates[index - 1].startsAt, item.startsAt) > MAX_NIGHT_GAP_MINUTES,
  );
  const sameDayCount = nextDayIndex < 0 ? candidates.length : nextDayIndex;
  return {
    sameDayItems: candidates.slice(0, sameDayCount),
    laterItems: candidates.slice(sameDayCount),
  };
}

/** Caterers keep their times, so a meal moves by default only when it is the item that is late. */
export function listDefaultShiftIds(sameDayItems) {
  return sameDayItems
    .filter((item, index) => index === 0 || item.entity !== 'meal')
    .map(item => item.id);
}

function createTimeChange({ entity, id, startsAt, endsAt }, minuteCount) {
  return {
    entity,
    operation: 'update',
    entityId: id,
    fields: {
      startsAt: addMinutes(startsAt, minuteCount),
      ...(endsAt && { endsAt: addMinutes(endsAt, minuteCount) }),
    },
  };
}

/**
 * Moves `items` by elapsed minutes, so durations hold across a clock change.
 *
 * @returns {{ changes: object[], undoChanges: object[] }} Each is input for `saveChanges`.
 */
export function shiftItemTimes(items, minuteCount) {
  return {
    changes: items.map(item => createTimeChange(item, minuteCount)),
    undoChanges: items.map(item => createTimeChange(item, 0)),
  };
}
