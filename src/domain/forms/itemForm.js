// The form of a timeline item: a session, a schedule item or a meal.
import { z } from 'zod';
import {
  mealFieldsSchema,
  scheduleItemFieldsSchema,
  sessionFieldsSchema,
} from '../../api/generated/schemas.js';
import { getDaysBetween } from '../calendarDate.js';
import { createId } from '../createId.js';
import { moveRowTimes } from '../moveEventRows.js';
import { getLocalDate, getMinutesBetween } from '../time.js';
import { MAX_EVENT_DAY_COUNT } from './eventForm.js';
import { addFieldIssue } from './fieldIssues.js';
import {
  createWallTimeShape,
  getWallTimeValues,
  resolveWallTime,
  validateWallTime,
} from './wallTime.js';

const MAX_ITEM_MINUTES = MAX_EVENT_DAY_COUNT * 24 * 60;

/** Each entity's fields apart from its times. */
const DETAIL_SCHEMA_BY_ENTITY = {
  session: sessionFieldsSchema.pick({
    title: true,
    kind: true,
    location: true,
    note: true,
    isTimeConfirmed: true,
  }),
  scheduleItem: scheduleItemFieldsSchema.pick({
    title: true,
    location: true,
    note: true,
    isTimeConfirmed: true,
    assigneeIds: true,
    needsAssignee: true,
  }),
  meal: mealFieldsSchema.pick({ kind: true, location: true, note: true }),
};

function pickDetails(entity, source) {
  const names = Object.keys(DETAIL_SCHEMA_BY_ENTITY[entity].shape);
  return Object.fromEntries(names.map(name => [name, source[name]]));
}

export function createItemFormSchema(entity, timeZone) {
  return DETAIL_SCHEMA_BY_ENTITY[entity]
    .extend({
      ...createWallTimeShape('start'),
      ...createWallTimeShape('end', { isOptional: entity !== 'session' }),
      isRepeatedDaily: z.boolean(),
    })
    .superRefine((values, context) => {
      const startsAt = validateWallTime(values, 'start', timeZone, context);
      const endsAt = validateWallTime(values, 'end', timeZone, context);
      if (!startsAt || !endsAt) {
        return;
      }
      if (endsAt <= startsAt) {
        const name = values.endDate < values.startDate ? 'endDate' : 'endTime';
        addFieldIssue(context, name, { messageKey: 'event.item.endTooEarly' });
      } else if (getMinutesBetween(startsAt, endsAt) > MAX_ITEM_MINUTES) {
        addFieldIssue(context, 'endDate', {
          messageKey: 'event.item.tooLong',
          limit: MAX_EVENT_DAY_COUNT,
        });
      }
    });
}

export function getItemValues(entity, item, timeZone) {
  return {
    ...pickDetails(entity, item),
    ...getWallTimeValues('start', item.startsAt, timeZone),
    ...getWallTimeValues('end', item.endsAt, timeZone),
    isRepeatedDaily: false,
  };
}

export function getItemFields(entity, values, timeZone) {
  return {
    ...pickDetails(entity, values),
    ...(values.assigneeIds?.length > 0 && { needsAssignee: false }),
    startsAt: resolveWallTime(values, 'start', timeZone),
    ...(entity !== 'meal' && { endsAt: resolveWallTime(values, 'end', timeZone) }),
  };
}

/** The create of an item with `fields`, and with `isRepeatedDaily` one on each later event day. */
export function createItemChanges(entity, fields, { event, isRepeatedDaily }) {
  const { venueTz, endDate } = event;
  const laterDayCount = getDaysBetween(getLocalDate(fields.startsAt, venueTz), endDate);
  const length = isRepeatedDaily ? Math.max(laterDayCount, 0) + 1 : 1;
  return Array.from({ length }, (_, dayCount) => {
    const move = { dayCount, fromTimeZone: venueTz, toTimeZone: venueTz };
    return {
      entity,
      operation: 'create',
      entityId: createId(),
      fields: { ...fields, ...moveRowTimes(fields, move).fields, eventId: event.id },
    };
  });
}
