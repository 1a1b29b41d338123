import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { compareText, normalizeSearchText } from './text.js';
import { getZoneCity } from './time.js';

// Names that people search for and that the zone database spells differently.
const SYNONYMS_BY_COUNTRY_CODE = {
  AE: 'UAE Abu Dhabi',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales',
  NL: 'Holland',
  US: 'USA',
};

const ZONES = zoneGroups.map(group => {
  const city = getZoneCity(group.name);
  const otherCities = group.mainCities.filter(mainCity => mainCity !== city);
  const searchTerms = [
    city,
    group.countryName,
    ...otherCities,
    ...group.group.map(getZoneCity),
    group.name,
    group.alternativeName,
    SYNONYMS_BY_COUNTRY_CODE[group.countryCode] ?? '',
  ];
  return {
    timeZone: group.name,
    city,
    country: group.countryName,
    otherCities,
    searchWords: splitSearchWords(searchTerms.join(' ')),
  };
});
ZONES.sort((first, second) => compareText(first.city, second.city));

function splitSearchWords(text) {
  return normalizeSearchText(text).split(/[\s,/_-]+/);
}

function moveToFront(zones, predicate) {
  return [...zones.filter(predicate), ...zones.filter(zone => !predicate(zone))];
}

/**
 * The zones in which every word of `query` starts a word of the city, country or zone name.
 * Zones whose own city or country starts with `query` come first, and among equals the
 * `familiarZones`, which so lead the list while `query` is empty.
 *
 * @returns {{ timeZone: string, city: string, country: string, otherCities: string[] }[]}
 */
export function searchTimeZones(query, familiarZones = []) {
  const queryWords = splitSearchWords(query);
  const matches = ZONES.filter(zone =>
    queryWords.every(queryWord => zone.searchWords.some(word => word.startsWith(queryWord))),
  );
  const prefix = normalizeSearchText(query);
  const isDirectMatch = zone =>
    [zone.city, zone.country].some(name => normalizeSearchText(name).startsWith(prefix));
  const isFamiliar = zone => familiarZones.includes(zone.timeZone);
  return moveToFront(moveToFront(matches, isFamiliar), isDirectMatch);
}
