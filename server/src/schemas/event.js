import { z } from 'zod';
import {
  createEntitySchemas,
  membershipIdsSchema,
  noteSchema,
  shortTextSchema,
} from './entityFields.js';
import { dateSchema, idSchema, instantSchema, nameSchema, timeZoneSchema } from './primitives.js';

export const eventSchemas = createEntitySchemas('Event', {
  required: {
    name: nameSchema,
    venueName: nameSchema,
    venueTz: timeZoneSchema,
    startDate: dateSchema,
    endDate: dateSchema,
  },
  optional: {
    teamId: idSchema.nullable().describe('Null for a personal event'),
    venueAddress: shortTextSchema,
    venueLat: z.number().min(-90).max(90).nullable(),
    venueLng: z.number().min(-180).max(180).nullable(),
    status: z.enum(['draft', 'published', 'cancelled']),
  },
  serverSet: { ownerUserId: idSchema.nullable(), publishedAt: instantSchema.nullable() },
});

export const eventAssignmentSchemas = createEntitySchemas('EventAssignment', {
  required: { eventId: idSchema, membershipId: idSchema },
});

export const sessionSchemas = createEntitySchemas('Session', {
  required: {
    eventId: idSchema,
    title: nameSchema,
    kind: z.enum(['practice', 'qualifying', 'race', 'other']),
    startsAt: instantSchema,
    endsAt: instantSchema,
  },
  optional: { location: shortTextSchema, note: noteSchema, isTimeConfirmed: z.boolean() },
});

export const scheduleItemSchemas = createEntitySchemas('ScheduleItem', {
  required: { eventId: idSchema, title: nameSchema, startsAt: instantSchema },
  optional: {
    endsAt: instantSchema.nullable(),
    location: shortTextSchema,
    note: noteSchema,
    isTimeConfirmed: z.boolean(),
    assigneeIds: membershipIdsSchema.describe('Empty means the whole crew, unless needsAssignee'),
    needsAssignee: z
      .boolean()
      .describe('True when the last assignee left the team; false whenever there is an assignee'),
  },
});

export const mealSchemas = createEntitySchemas('Meal', {
  required: {
    eventId: idSchema,
    kind: z.enum(['breakfast', 'lunch', 'dinner']),
    startsAt: instantSchema,
  },
  optional: { location: shortTextSchema, note: noteSchema },
});

export const hotelSchemas = createEntitySchemas('Hotel', {
  required: { eventId: idSchema, name: nameSchema, checkIn: dateSchema, checkOut: dateSchema },
  optional: {
    address: shortTextSchema,
    note: noteSchema,
    memberIds: membershipIdsSchema,
    isWholeCrew: z.boolean().describe('Defaults to true only for a create without memberIds'),
  },
});
