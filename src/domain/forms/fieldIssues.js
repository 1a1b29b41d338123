import { countDays } from '../calendarDate.js';

/** Adds an issue at the field `name` in a `superRefine`. `params` is as in `getIssueMessage`. */
export function addFieldIssue(context, name, params) {
  context.addIssue({ code: 'custom', path: [name], params });
}

/** Adds an issue at `endDate` when it precedes `startDate`, or the range exceeds `maxDayCount`. */
export function validateDateRange(range, context, { maxDayCount, tooLongKey }) {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    addFieldIssue(context, 'endDate', { messageKey: 'validation.endDateBeforeStart' });
  } else if (dayCount > maxDayCount) {
    addFieldIssue(context, 'endDate', { messageKey: tooLongKey, limit: maxDayCount });
  }
}
