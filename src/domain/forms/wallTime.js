// A wall time called `name` is three form values: `<name>Date`, `<name>Time` and `<name>Instant`.
// The instant is the stored one, or the occurrence that the user picked in a repeated hour. It
// applies only while it still reads as that date and time, so an untouched time never moves.
import { z } from 'zod';
import { getWallTime, getWallTimeInstants, getZoneCity } from '../time.js';
import { addFieldIssue } from './fieldIssues.js';

/** The form values of `instant` in `timeZone`; all empty when `instant` is null. */
export function getWallTimeValues(name, instant, timeZone) {
  const { date, time } = instant ? getWallTime(instant, timeZone) : { date: '', time: '' };
  return { [`${name}Date`]: date, [`${name}Time`]: time, [`${name}Instant`]: instant ?? '' };
}

/** The zod shape of the three values, to spread into `z.object`. */
export function createWallTimeShape(name, { isOptional = false } = {}) {
  const partSchema = isOptional ? z.string() : z.string().min(1);
  return {
    [`${name}Date`]: partSchema,
    [`${name}Time`]: partSchema,
    [`${name}Instant`]: z.string(),
  };
}

/** The instants that the values can mean, earliest first; null while a part or the zone is empty. */
export function listWallTimeInstants(values, name, timeZone) {
  const date = values[`${name}Date`];
  const time = values[`${name}Time`];
  if (!date || !time || !timeZone) {
    return null;
  }
  const knownInstant = values[`${name}Instant`];
  const isSameMinute = instant => instant.slice(0, 16) === knownInstant.slice(0, 16);
  return getWallTimeInstants(date, time, timeZone).map(instant =>
    isSameMinute(instant) ? knownInstant : instant,
  );
}

/** The instant that the values mean; null when they are incomplete or the clocks skip that time. */
export function resolveWallTime(values, name, timeZone) {
  const instants = listWallTimeInstants(values, name, timeZone) ?? [];
  return instants.find(instant => instant === values[`${name}Instant`]) ?? instants[0] ?? null;
}

/** `resolveWallTime` for a `superRefine`: a skipped time adds an issue at `<name>Time`. */
export function validateWallTime(values, name, timeZone, context) {
  if (listWallTimeInstants(values, name, timeZone)?.length === 0) {
    addFieldIssue(context, `${name}Time`, {
      messageKey: 'validation.timeDoesNotExist',
      time: values[`${name}Time`],
      city: getZoneCity(timeZone),
    });
  }
  return resolveWallTime(values, name, timeZone);
}
