import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MAX_TIME_ZONE_LENGTH = 64;
// Intl also accepts offsets such as "+01:00" on newer Node versions; an IANA name starts with a letter.
const TIME_ZONE_PATTERN = /^[A-Za-z][A-Za-z0-9_+/-]*$/;

/**
 * Adds length limits in Unicode code points, as JSON Schema and PostgreSQL count them, and refuses
 * what PostgreSQL cannot store: NUL characters and unpaired surrogates.
 */
export function limitText(stringSchema, { minLength = 0, maxLength }) {
  return stringSchema
    .refine(value => value.isWellFormed() && !value.includes('\0'), {
      error: 'Must not contain NUL characters or unpaired surrogates',
    })
    .refine(
      value => {
        const codePointCount = [...value].length;
        return codePointCount >= minLength && codePointCount <= maxLength;
      },
      { error: `Must have ${minLength} to ${maxLength} characters` },
    )
    .meta(minLength > 0 ? { minLength, maxLength } : { maxLength });
}

/** Trimmed text with `minLength` to `maxLength` code points. */
export function createTextSchema({ minLength, maxLength }) {
  return limitText(z.string().trim(), { minLength, maxLength });
}

const validTimeZones = new Set();

function isTimeZone(name) {
  // Intl ignores case, so the lower-case key bounds the cache by the number of zones.
  const cacheKey = name.toLowerCase();
  if (validTimeZones.has(cacheKey)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
  } catch {
    return false;
  }
  validTimeZones.add(cacheKey);
  return true;
}

export const idSchema = z.uuid().toLowerCase();

export const nameSchema = createTextSchema({ minLength: 1, maxLength: 80 });

/** Parses to the trimmed, lower-case address. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

export const timeZoneSchema = z
  .string()
  .max(MAX_TIME_ZONE_LENGTH, { abort: true })
  .refine(name => TIME_ZONE_PATTERN.test(name) && isTimeZone(name), 'Must be an IANA time zone')
  .meta({ minLength: 1 });

// ISO 8601 allows the year 0000, which PostgreSQL refuses.
const hasSupportedYear = value => value >= '1900' && value < '2200';
const YEAR_RANGE_MESSAGE = 'Year must be from 1900 to 2199';

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

// A pull returns milliseconds, so constraints must compare at that precision too.
const truncateToMilliseconds = instant => instant.replace(/(\.\d{3})\d+/, '$1');

export const instantSchema = z.iso
  .datetime()
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .overwrite(truncateToMilliseconds);
