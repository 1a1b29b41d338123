/** @typedef {import('../repositories/manifestRepository.js').ManifestEntry} ManifestEntry */

// A venue's date is at most one day from the UTC date.
const VENUE_OFFSET_DAYS = 1;
// Keeps the first page small for a manager of several teams that race on the same weekend.
const MAX_FIRST_PAGE_EVENT_COUNT = 4;

export const isEventScope = entry => entry.key.startsWith('event:');

const isUndated = entry => entry.daysUntilStart === null;

const isPast = entry => entry.daysUntilEnd < -VENUE_OFFSET_DAYS;

const isLiveOrUpcomingEvent = entry => isEventScope(entry) && !isPast(entry) && !entry.isCancelled;

/** Returns `[rank, dayCount]`; lower values are more urgent. */
function getUrgency(entry) {
  if (entry.key === 'user') return [0, 0];
  if (isUndated(entry)) return [1, 0];
  if (isPast(entry)) return [4, -entry.daysUntilEnd];
  return [isLiveOrUpcomingEvent(entry) ? 2 : 3, entry.daysUntilStart];
}

/**
 * Orders the user, the teams, the live and upcoming events, the current availability and cancelled
 * events, and last the past, most recent first.
 *
 * @param {ManifestEntry[]} entries
 */
export function sortByUrgency(entries) {
  return entries.toSorted((first, second) => {
    const [firstRank, firstDayCount] = getUrgency(first);
    const [secondRank, secondDayCount] = getUrgency(second);
    return firstRank - secondRank || firstDayCount - secondDayCount;
  });
}

function selectFirstSyncEntries(entries) {
  const events = entries.filter(isLiveOrUpcomingEvent);
  const liveEventCount = events.filter(entry => entry.daysUntilStart <= VENUE_OFFSET_DAYS).length;
  const eventCount = Math.min(liveEventCount + 1, MAX_FIRST_PAGE_EVENT_COUNT);
  return [...entries.filter(isUndated), ...events.slice(0, eventCount)];
}

/**
 * Returns the entries that a pull sends if they fit in one page.
 *
 * @param {ManifestEntry[]} entries In order of urgency.
 * @param {{ scopes?: string, since?: string }} query
 */
export function selectEntries(entries, { scopes, since }) {
  if (scopes !== undefined) {
    const entriesByKey = new Map(entries.map(entry => [entry.key, entry]));
    return [...new Set(scopes.split(','))].flatMap(key => entriesByKey.get(key) ?? []);
  }
  return since ? entries.filter(entry => entry.hasChanged) : selectFirstSyncEntries(entries);
}
