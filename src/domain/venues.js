import { normalizeSearchText } from './text.js';

const MAX_SUGGESTION_COUNT = 12;

/**
 * The venues of `events` whose name contains `query`, each as the most recently edited event there.
 * Venues of one name in different zones are different venues.
 */
export function suggestVenues(events, query) {
  const searchText = normalizeSearchText(query);
  const eventByVenue = new Map();
  const newestFirst = [...events].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  for (const event of newestFirst) {
    const name = normalizeSearchText(event.venueName);
    const key = `${name} ${event.venueTz}`;
    if (name !== '' && name.includes(searchText) && !eventByVenue.has(key)) {
      eventByVenue.set(key, event);
    }
  }
  return [...eventByVenue.values()].slice(0, MAX_SUGGESTION_COUNT);
}
