// A leg's form has two wall times (see wallTime.js), `depart` and `arrive`, each in its own zone.
// `parentId` is the id of the event or block that the leg is attached to, or null.
import { z } from 'zod';
import { travelLegFieldsSchema } from '../../api/generated/schemas.js';
import { addDays, getDaysBetween } from '../calendarDate.js';
import { addMinutes, getMinutesBetween, getWallTime } from '../time.js';
import { addFieldIssue } from './fieldIssues.js';
import {
  createWallTimeShape,
  getWallTimeValues,
  resolveWallTime,
  validateWallTime,
} from './wallTime.js';

const TYPICAL_DURATION_MINUTES = 90;

export const TRAVEL_MODES = travelLegFieldsSchema.shape.mode.options;

export const MAX_NOTE_LENGTH = travelLegFieldsSchema.shape.note.unwrap().meta().maxLength;

function validateTimes(values, context) {
  const departAt = validateWallTime(values, 'depart', values.departTz, context);
  const arriveAt = validateWallTime(values, 'arrive', values.arriveTz, context);
  if (departAt && arriveAt && arriveAt < departAt) {
    addFieldIssue(context, 'arriveTime', { messageKey: 'travel.arrivalTooEarly' });
  }
}

const legSchema = travelLegFieldsSchema
  .pick({
    mode: true,
    fromText: true,
    toText: true,
    departTz: true,
    arriveTz: true,
    bookingRef: true,
    note: true,
  })
  .extend({ ...createWallTimeShape('depart'), ...createWallTimeShape('arrive') });

export const ownLegFormSchema = legSchema
  .extend({ parentId: z.string().nullable() })
  .superRefine(validateTimes);

export const teamBookingFormSchema = legSchema
  .extend({
    membershipIds: z
      .array(z.string())
      .refine(ids => ids.length > 0, { params: { messageKey: 'travel.travellerRequired' } }),
  })
  .superRefine(validateTimes);

export function getLegValues(leg) {
  const { mode, fromText, toText, departTz, arriveTz, bookingRef, note } = leg;
  return {
    mode,
    fromText,
    toText,
    departTz,
    arriveTz,
    bookingRef,
    note,
    ...getWallTimeValues('depart', leg.departAt, departTz),
    ...getWallTimeValues('arrive', leg.arriveAt, arriveTz),
  };
}

/** The date of the trip out: the day before an event, or a block's first day. */
function getOutboundDate(parent) {
  return parent.venueTz ? addDays(parent.startDate, -1) : parent.startDate;
}

/** A flight from `homeTimeZone` to `parent`, an event or a block, if there is one. */
export function getNewLegValues({ parent, homeTimeZone }) {
  const date = parent ? getOutboundDate(parent) : '';
  const values = getLegValues({
    mode: 'flight',
    fromText: '',
    toText: '',
    departTz: homeTimeZone,
    arriveTz: parent?.venueTz ?? homeTimeZone,
    bookingRef: '',
    note: '',
  });
  return { ...values, departDate: date, arriveDate: date };
}

/**
 * The values to set when the user attaches the leg to `parent`: the dates and the arrival zone,
 * each only while it still holds the default of `previousParent` and no time has been entered.
 */
export function getParentDefaults(values, { previousParent, parent, homeTimeZone }) {
  if (!parent || values.departTime || values.arriveTime) {
    return {};
  }
  const previousDefaults = getNewLegValues({ parent: previousParent, homeTimeZone });
  const isDefault = name => values[name] === previousDefaults[name];
  const { departDate, arriveDate, arriveTz } = getNewLegValues({ parent, homeTimeZone });
  return {
    ...(isDefault('departDate') && isDefault('arriveDate') && { departDate, arriveDate }),
    ...(isDefault('departTz') && isDefault('arriveTz') && isDefault('toText') && { arriveTz }),
  };
}

/** The way back on the last day of `parent`, under the same booking, with the times left empty. */
export function getReturnValues(values, parent) {
  const date = parent?.endDate > values.arriveDate ? parent.endDate : values.arriveDate;
  return {
    ...values,
    ...getWallTimeValues('depart', null),
    ...getWallTimeValues('arrive', null),
    fromText: values.toText,
    toText: values.fromText,
    departTz: values.arriveTz,
    arriveTz: values.departTz,
    departDate: date,
    arriveDate: date,
    note: '',
  };
}

/** `departAt` and `arriveAt` are null while their wall time is incomplete. */
export function getLegFields(values) {
  const { mode, fromText, toText, departTz, arriveTz, bookingRef, note } = values;
  return {
    mode,
    fromText,
    toText,
    departAt: resolveWallTime(values, 'depart', departTz),
    departTz,
    arriveAt: resolveWallTime(values, 'arrive', arriveTz),
    arriveTz,
    bookingRef,
    note,
  };
}

/** Negative when the arrival is before the departure; null while either is incomplete. */
export function getDurationMinutes(values) {
  const { departAt, arriveAt } = getLegFields(values);
  return departAt && arriveAt ? getMinutesBetween(departAt, arriveAt) : null;
}

/** The arrival date after the departure date moved. An overnight leg stays overnight. */
export function getAdjustedArrivalDate({ departDate, arriveDate }, previousDepartDate) {
  if (!arriveDate || !previousDepartDate) {
    return arriveDate || departDate;
  }
  return addDays(arriveDate, getDaysBetween(previousDepartDate, departDate));
}

/** Where the arrival's empty pickers open: a short flight after the departure. */
export function estimateArrival(values) {
  const departAt = resolveWallTime(values, 'depart', values.departTz);
  return departAt
    ? getWallTime(addMinutes(departAt, TYPICAL_DURATION_MINUTES), values.arriveTz)
    : { date: values.departDate };
}

/** The next day, if the arrival is before the departure and that date would correct it; or null. */
export function getOvernightArrivalDate(values) {
  if (!(getDurationMinutes(values) < 0)) {
    return null;
  }
  const arriveDate = addDays(values.arriveDate, 1);
  return getDurationMinutes({ ...values, arriveDate }) > 0 ? arriveDate : null;
}
