import { z } from 'zod';
import { eventFieldsSchema } from '../../api/generated/schemas.js';
import { addDays, countDays, getDaysBetween } from '../calendarDate.js';
import { formatCoordinates, getVenuePin, parseCoordinates } from '../coordinates.js';
import { moveEventRows } from '../moveEventRows.js';
import { pickChangedFields } from '../rowChanges.js';
import { addFieldIssue, validateDateRange } from './fieldIssues.js';

export const MAX_EVENT_DAY_COUNT = 14;
const DEFAULT_DAY_COUNT = 3;

function validateEvent({ startDate, endDate, pinText }, context) {
  const limits = { maxDayCount: MAX_EVENT_DAY_COUNT, tooLongKey: 'event.editor.tooLong' };
  validateDateRange({ startDate, endDate }, context, limits);
  if (pinText.trim() !== '' && !parseCoordinates(pinText)) {
    addFieldIssue(context, 'pinText', { messageKey: 'event.venue.pinInvalid' });
  }
}

export const eventFormSchema = eventFieldsSchema
  .pick({
    name: true,
    venueName: true,
    venueAddress: true,
    venueTz: true,
    startDate: true,
    endDate: true,
  })
  .extend({ pinText: z.string(), shouldMoveItems: z.boolean(), shouldKeepWallTimes: z.boolean() })
  .superRefine(validateEvent);

/** The form values of the venue of `event`, or empty ones without an event. */
export function getVenueValues(event) {
  const pin = event && getVenuePin(event);
  return {
    venueName: event?.venueName ?? '',
    venueAddress: event?.venueAddress ?? '',
    venueTz: event?.venueTz ?? '',
    pinText: pin ? formatCoordinates(pin) : '',
  };
}

export function getEventValues(event) {
  return {
    name: event?.name ?? '',
    startDate: event?.startDate ?? '',
    endDate: event?.endDate ?? '',
    ...getVenueValues(event),
    shouldMoveItems: true,
    shouldKeepWallTimes: true,
  };
}

/** The end date that keeps the event's length after its start moves; a weekend at first. */
export function getFollowingEndDate({ startDate, endDate }, previousStartDate) {
  if (!endDate) {
    return addDays(startDate, DEFAULT_DAY_COUNT - 1);
  }
  const dayCount = countDays({ startDate: previousStartDate, endDate });
  const wasValid = dayCount >= 1 && dayCount <= MAX_EVENT_DAY_COUNT;
  return wasValid ? addDays(startDate, dayCount - 1) : endDate;
}

function getEventFields({ name, venueName, venueAddress, venueTz, startDate, endDate, pinText }) {
  const pin = parseCoordinates(pinText);
  const pinFields = { venueLat: pin?.latitude ?? null, venueLng: pin?.longitude ?? null };
  return { name, venueName, venueAddress, venueTz, startDate, endDate, ...pinFields };
}

/** A team's event starts as a draft. A personal event has no publishing. */
export function createEventChange(values, { eventId, teamId = null }) {
  return {
    entity: 'event',
    operation: 'create',
    entityId: eventId,
    fields: { ...getEventFields(values), teamId, status: teamId ? 'draft' : 'published' },
  };
}

/**
 * How `values` move `event`, the stored row, which a sync may have changed since the editor opened
 * with `initialValues`. Unless both dates move in one direction, the event is only resized.
 *
 * @returns {{ dayCount: number, timeZone: string }}
 */
export function getEventMove(values, { initialValues, event }) {
  const { venueTz } = pickChangedFields(values, initialValues);
  const getShift = name => getDaysBetween(initialValues[name], values[name]);
  const isMoved = getShift('startDate') * getShift('endDate') > 0;
  return {
    dayCount: isMoved ? getDaysBetween(event.startDate, values.startDate) : 0,
    timeZone: venueTz ?? event.venueTz,
  };
}

/** @returns {{ changes: object[], adjustedCount: number }} As `moveEventRows`, with the event. */
export function getEventUpdate(values, { initialValues, eventDetail }) {
  const { event } = eventDetail;
  const { venueLat, venueLng, ...otherFields } = getEventFields(values);
  const fields = {
    ...pickChangedFields(otherFields, initialValues),
    ...(values.pinText !== initialValues.pinText && { venueLat, venueLng }),
  };
  const { dayCount, timeZone } = getEventMove(values, { initialValues, event });
  const move = {
    dayCount: values.shouldMoveItems ? dayCount : 0,
    fromTimeZone: event.venueTz,
    toTimeZone: values.shouldKeepWallTimes ? timeZone : event.venueTz,
  };
  const isMoving = move.dayCount !== 0 || move.toTimeZone !== move.fromTimeZone;
  const moved = isMoving ? moveEventRows(eventDetail, move) : { changes: [], adjustedCount: 0 };
  const eventChange = { entity: 'event', operation: 'update', entityId: event.id, fields };
  return { ...moved, changes: [eventChange, ...moved.changes] };
}
