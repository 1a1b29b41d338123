/**
 * @typedef {object} ZoneLabel
 * @property {number[] | null} offsets The UTC offsets in minutes that the label can mean; null for
 *   "local time".
 * @property {boolean} [isExact] The label states an offset, so its times can be converted.
 */

// People write CET and EST all year, so those labels match the summer offset too.
const OFFSETS_BY_ABBREVIATION = new Map(
  [
    ['GMT', [0]],
    ['BST', [60]],
    ['UK', [0, 60]],
    ['CET CEST MEZ MESZ', [60, 120]],
    ['EET EEST', [120, 180]],
    ['GST', [240]],
    ['SGT AWST', [480]],
    ['JST', [540]],
    ['ACST ACDT', [570, 630]],
    ['AEST AEDT', [600, 660]],
    ['NZST NZDT', [720, 780]],
    ['BRT', [-180]],
    ['ET EST EDT Eastern', [-300, -240]],
    ['CT CST CDT', [-360, -300]],
    ['MT MST MDT', [-420, -360]],
    ['PT PST PDT', [-480, -420]],
  ].flatMap(([names, offsets]) => names.split(' ').map(name => [name, offsets])),
);

const OFFSET = String.raw`([+\-−])(\d\d?)(?::?(\d\d))?`;
const ABBREVIATION = [...OFFSETS_BY_ABBREVIATION.keys()].join('|');
const LOCAL = String.raw`(?:[Ll]ocal|[Tt]rack|[Vv]enue) [Tt]ime|Ortszeit|(?:heure |h?ora )?locale?|Local(?=\)|$)|LT`;
const LABEL = `(?:(?:UTC|GMT) ?${OFFSET}|(UTC)|(${ABBREVIATION})(?: time)?|${LOCAL})(?![A-Za-z])`;
const SUFFIX_PATTERN = new RegExp(`^ ?(?:\\(${LABEL}\\)|${LABEL})`);
const LABEL_PATTERN = new RegExp(`(?<![A-Za-z])${LABEL}`);
const ISO_SUFFIX_PATTERN = new RegExp(`^(?:Z(?![A-Za-z])|${OFFSET})`);

function createExactLabel(sign, hours = 0, minutes = 0) {
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { offsets: [sign && sign !== '+' ? -magnitude : magnitude], isExact: true };
}

/** @returns {ZoneLabel | null} The first zone that `text` names. */
export function findZoneLabel(text) {
  const match = text.match(LABEL_PATTERN);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes, utc, abbreviation] = match;
  return sign || utc
    ? createExactLabel(sign, hours, minutes)
    : { offsets: OFFSETS_BY_ABBREVIATION.get(abbreviation) ?? null };
}

/**
 * The zone label at the start of `text`, which follows a time.
 *
 * @param {boolean} isIsoTime Whether "-05:00" is an offset, as opposed to the end of a range.
 * @returns {{ zone: ZoneLabel, length: number } | null}
 */
export function readZoneSuffix(text, isIsoTime) {
  const isoMatch = (isIsoTime || text.startsWith('Z')) && text.match(ISO_SUFFIX_PATTERN);
  if (isoMatch) {
    return { zone: createExactLabel(...isoMatch.slice(1)), length: isoMatch[0].length };
  }
  const match = text.match(SUFFIX_PATTERN);
  return match && { zone: findZoneLabel(match[0]), length: match[0].length };
}

/** An absent label means venue time. */
export function isVenueZone(zone, venueOffsets) {
  return !zone?.offsets || zone.offsets.some(offset => venueOffsets.includes(offset));
}
