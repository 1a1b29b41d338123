/** @typedef {{ latitude: number, longitude: number }} Coordinates */

const MAX_TEXT_LENGTH = 2000;
const DECIMAL_PLACE_COUNT = 6;
const NUMBER = String.raw`-?\d+(?:\.\d+)?`;

// In order of precision: a Google link has the place after `!3d` and only the view after `@`.
const LINK_PATTERNS = [
  `!3d(${NUMBER})!4d(${NUMBER})`,
  `[?&]mlat=(${NUMBER})&mlon=(${NUMBER})`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?(${NUMBER}),[+ ]*(${NUMBER})`,
  `(?:^geo:|/@|/place/|/search/)(${NUMBER}),[+ ]*(${NUMBER})`,
  String.raw`#map=\d+/(${NUMBER})/(${NUMBER})`,
].map(source => new RegExp(source, 'i'));

const PART = String.raw`\d+(?:\.\d+)?`;
const DECIMAL_ANGLE = `([+-]?${PART})°?`;
const SEXAGESIMAL_ANGLE = `([+-]?${PART})(?:[° :] ?(${PART})(?:[' :] ?(${PART}))?)?[°'"]?`;
const MARKED_ANGLE = `([+-]?${PART})° ?(?:(${PART})' ?(?:(${PART})")?)?`;
const SEPARATOR = '[ ,;/]';

const createPairPattern = (angle, separator) => new RegExp(`^${angle}${separator}${angle}$`);
const DECIMAL_PAIR = createPairPattern(DECIMAL_ANGLE, `${SEPARATOR}+`);
const MARKED_PAIR = createPairPattern(MARKED_ANGLE, `${SEPARATOR}*`);
const SUFFIXED_PAIR = createPairPattern(`${SEXAGESIMAL_ANGLE} ?([NSEW])`, `${SEPARATOR}*`);
const PREFIXED_PAIR = createPairPattern(`([NSEW]) ?${SEXAGESIMAL_ANGLE}`, `${SEPARATOR}*`);

function parseLink(text) {
  const decodedText = text.replace(/%2C/gi, ',').replace(/%20|%2B/gi, ' ');
  const match = LINK_PATTERNS.map(pattern => decodedText.match(pattern)).find(Boolean);
  return match && [Number(match[1]), Number(match[2])];
}

/** Reduces the typographic variants of signs, marks and decimal commas to one spelling each. */
function normalizeNotation(text) {
  const normalizedText = text
    .toUpperCase()
    .replace(/^GPS:?|^LAT(?:ITUDE)?\b ?[:=]?|[()[\]]/g, ' ')
    .replace(/\b(?:LONGITUDE|LONG|LON|LNG)\b ?[:=]?/, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  // Without a decimal point the commas between digits are decimal ones, as in `50,43 5,97`.
  return normalizedText.includes('.')
    ? normalizedText
    : normalizedText.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** NaN when the minutes or seconds are out of range. */
function convertToDegrees(degrees, minutes = '0', seconds = '0') {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return degrees.startsWith('-') ? -magnitude : magnitude;
}

/** Each angle is `[hemisphere, degrees, minutes, seconds]`; the hemispheres decide the order. */
function orderByHemisphere(...angles) {
  return ['NS', 'EW'].map(hemispheres => {
    const [hemisphere, ...parts] = angles.find(([letter]) => hemispheres.includes(letter)) ?? [];
    if (!hemisphere) {
      return NaN;
    }
    const degrees = convertToDegrees(...parts);
    return hemisphere === hemispheres[1] ? -Math.abs(degrees) : degrees;
  });
}

function parseNotation(text) {
  const matchGroups = pattern => text.match(pattern)?.slice(1);
  const decimal = matchGroups(DECIMAL_PAIR);
  if (decimal) {
    return decimal.map(Number);
  }
  const marked = matchGroups(MARKED_PAIR);
  if (marked) {
    return [convertToDegrees(...marked.slice(0, 3)), convertToDegrees(...marked.slice(3))];
  }
  const prefixed = matchGroups(PREFIXED_PAIR);
  if (prefixed) {
    return orderByHemisphere(prefixed.slice(0, 4), prefixed.slice(4));
  }
  const suffixed = matchGroups(SUFFIXED_PAIR);
  return (
    suffixed &&
    orderByHemisphere(
      [suffixed[3], ...suffixed.slice(0, 3)],
      [suffixed[7], ...suffixed.slice(4, 7)],
    )
  );
}

/** The result is never written with an exponent, which iCalendar forbids. */
export const roundDegrees = degrees => Number(degrees.toFixed(DECIMAL_PLACE_COUNT));

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a map link that holds coordinates.
 *
 * @returns {Coordinates | null} Null when `text` is none of these, or is out of range.
 */
export function parseCoordinates(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [latitude, longitude] =
    parseLink(text.trim()) ?? parseNotation(normalizeNotation(text.trim())) ?? [];
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange
    ? { latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) }
    : null;
}

/** @param {Coordinates} coordinates */
export function formatCoordinates({ latitude, longitude }) {
  return `${roundDegrees(latitude)}, ${roundDegrees(longitude)}`;
}

/** @returns {Coordinates | null} */
export function getVenuePin({ venueLat, venueLng }) {
  return typeof venueLat === 'number' ? { latitude: venueLat, longitude: venueLng } : null;
}
