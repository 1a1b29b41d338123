import { personalBlockFieldsSchema } from '../../api/generated/schemas.js';
import { addDays, getDaysBetween } from '../calendarDate.js';
import { addFieldIssue, validateDateRange } from './fieldIssues.js';

const MAX_BLOCK_DAY_COUNT = 366;
const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '17:00';

export const BLOCK_TYPES = personalBlockFieldsSchema.shape.type.options;

const reasonSchema = personalBlockFieldsSchema.shape.reason.unwrap().unwrap();

export const MAX_REASON_LENGTH = reasonSchema.meta().maxLength;

function validateBlock({ startDate, endDate, allDay, startTime, endTime }, context) {
  const limits = { maxDayCount: MAX_BLOCK_DAY_COUNT, tooLongKey: 'block.tooLong' };
  validateDateRange({ startDate, endDate }, context, limits);
  if (!allDay && startDate === endDate && endTime <= startTime) {
    addFieldIssue(context, 'endTime', { messageKey: 'block.endTimeTooEarly' });
  }
}

export const blockFormSchema = personalBlockFieldsSchema
  .extend({ reason: reasonSchema })
  .superRefine(validateBlock);

/** The form always holds times, so that turning "All day" off shows a working day. */
export function getBlockValues({ type, startDate, endDate, allDay, startTime, endTime, reason }) {
  return {
    type,
    startDate,
    endDate,
    allDay,
    startTime: startTime ?? DEFAULT_START_TIME,
    endTime: endTime ?? DEFAULT_END_TIME,
    reason: reason ?? '',
  };
}

export function getNewBlockValues(date) {
  return getBlockValues({ type: 'timeoff', startDate: date, endDate: date, allDay: true });
}

export function getBlockFields({ type, startDate, endDate, allDay, startTime, endTime, reason }) {
  return {
    type,
    startDate,
    endDate,
    allDay,
    startTime: allDay ? null : startTime,
    endTime: allDay ? null : endTime,
    reason: reason || null,
  };
}

/** The end date after the start moved: unchanged, or at the same distance if the start passed it. */
export function getAdjustedEndDate({ startDate, endDate }, previousStartDate) {
  if (startDate <= endDate) {
    return endDate;
  }
  return addDays(startDate, Math.max(getDaysBetween(previousStartDate, endDate), 0));
}
