import { compareByStartDate, getDaysBetween } from './calendarDate.js';
import { normalizeSearchText } from './text.js';
import { getOffsetMinutes } from './time.js';
import { searchTimeZones } from './timeZoneSearch.js';

const MAX_LOCATION_COUNT = 6;
const MAX_PARENT_COUNT = 20;
// Trips are mostly planned ahead, so a day in the past counts as further away.
const PAST_DISTANCE_FACTOR = 8;

/** @typedef {{ text: string, timeZone: string }} Location One end of a leg. */

/** @returns {Location[]} The ends of `legs`, most used first, each with its latest zone. */
export function listKnownLocations(legs) {
  const locationsByKey = new Map();
  const addLocation = (text, timeZone) => {
    const key = text.toLowerCase();
    const useCount = (locationsByKey.get(key)?.useCount ?? 0) + 1;
    locationsByKey.set(key, { text, timeZone, useCount });
  };
  for (const leg of legs) {
    addLocation(leg.fromText, leg.departTz);
    addLocation(leg.toText, leg.arriveTz);
  }
  return [...locationsByKey.values()]
    .sort((first, second) => second.useCount - first.useCount)
    .map(({ text, timeZone }) => ({ text, timeZone }));
}

function findLocation(locations, text) {
  const searchText = normalizeSearchText(text);
  return locations.find(location => normalizeSearchText(location.text) === searchText);
}

/** The first `locations` that complete `query`, except `otherEndText`; none once it names one. */
export function suggestLocations(locations, { query, otherEndText }) {
  if (findLocation(locations, query)) {
    return [];
  }
  const prefix = normalizeSearchText(query);
  const seenTexts = new Set([normalizeSearchText(otherEndText)]);
  const suggestions = [];
  for (const location of locations) {
    const text = normalizeSearchText(location.text);
    if (text.startsWith(prefix) && !seenTexts.has(text)) {
      seenTexts.add(text);
      suggestions.push(location);
    }
    if (suggestions.length === MAX_LOCATION_COUNT) {
      break;
    }
  }
  return suggestions;
}

/** The zones that have a city whose name starts `text`, as in `Tokyo Haneda`. */
function listCityZones(text) {
  const words = `${normalizeSearchText(text).replace(/[\s,/-]+/g, ' ')} `;
  const [firstWord] = words.split(' ');
  const isNamed = city => words.startsWith(`${normalizeSearchText(city)} `);
  return (firstWord ? searchTimeZones(firstWord) : []).filter(zone =>
    [zone.city, ...zone.otherCities].some(isNamed),
  );
}

/**
 * The zone of the known location or city that `text` names, if its clocks differ from those of
 * `timeZone` at `instant`; otherwise null. Names are ambiguous, so the zone is only offered.
 */
export function suggestTimeZone(text, { locations, timeZone, instant }) {
  const knownLocation = findLocation(locations, text);
  const matches = knownLocation ? [knownLocation] : listCityZones(text);
  const hasSameOffset = match =>
    getOffsetMinutes(instant, match.timeZone) === getOffsetMinutes(instant, timeZone);
  return matches.length === 0 || matches.some(hasSameOffset) ? null : matches[0].timeZone;
}

/** The events and blocks nearest to `date`, and always the one with `parentId`, in date order. */
export function listParentCandidates(parents, { date, parentId }) {
  const getDistance = ({ id, startDate, endDate }) =>
    id === parentId
      ? -1
      : Math.max(
          getDaysBetween(date, startDate),
          getDaysBetween(endDate, date) * PAST_DISTANCE_FACTOR,
          0,
        );
  return parents
    .filter(parent => parent.status !== 'cancelled' || parent.id === parentId)
    .map(parent => ({ parent, distance: getDistance(parent) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_PARENT_COUNT)
    .map(({ parent }) => parent)
    .sort(compareByStartDate);
}
