import { addDays, compareByStartDate, getOverlap } from './calendarDate.js';

/** The fewest date ranges that cover the dates of `ranges`, in order. No other field is kept. */
export function mergeDateRanges(ranges) {
  const mergedRanges = [];
  for (const { startDate, endDate } of [...ranges].sort(compareByStartDate)) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || startDate > addDays(lastRange.endDate, 1)) {
      mergedRanges.push({ startDate, endDate });
    } else if (endDate > lastRange.endDate) {
      lastRange.endDate = endDate;
    }
  }
  return mergedRanges;
}

/** The parts of `ranges` outside `excludedRanges`. Both are results of `mergeDateRanges`. */
function subtractDateRanges(ranges, excludedRanges) {
  const remainingRanges = [];
  let firstIndex = 0;
  for (const range of ranges) {
    while (excludedRanges[firstIndex]?.endDate < range.startDate) {
      firstIndex += 1;
    }
    let { startDate } = range;
    for (let index = firstIndex; excludedRanges[index]?.startDate <= range.endDate; index += 1) {
      const overlap = getOverlap(range, excludedRanges[index]);
      remainingRanges.push({ startDate, endDate: addDays(overlap.startDate, -1) });
      startDate = addDays(overlap.endDate, 1);
    }
    remainingRanges.push({ startDate, endDate: range.endDate });
  }
  return remainingRanges.filter(({ startDate, endDate }) => startDate <= endDate);
}

/**
 * The busy dates that teams receive now, and how the queued changes will alter them.
 *
 * @param {{ blocks: object[], syncedBlocks: object[] }} options With and without queued changes.
 * @returns {Record<'sharedRanges' | 'addedRanges' | 'removedRanges',
 *   import('./calendarDate.js').DateRange[]>}
 */
export function getBusyDates({ blocks, syncedBlocks }) {
  const sharedRanges = mergeDateRanges(syncedBlocks);
  const localRanges = mergeDateRanges(blocks);
  return {
    sharedRanges,
    addedRanges: subtractDateRanges(localRanges, sharedRanges),
    removedRanges: subtractDateRanges(sharedRanges, localRanges),
  };
}
