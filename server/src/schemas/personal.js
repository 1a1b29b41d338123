import { z } from 'zod';
import {
  createEntitySchemas,
  noteSchema,
  optionalNameSchema,
  shortTextSchema,
} from './entityFields.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from './primitives.js';

const wallTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm');
const legEndpointSchema = createTextSchema({ minLength: 1, maxLength: 200 });

export const personalBlockSchemas = createEntitySchemas('PersonalBlock', {
  required: {
    type: z.enum(['workshop', 'travel', 'timeoff', 'other']),
    startDate: dateSchema,
    endDate: dateSchema,
  },
  optional: {
    allDay: z.boolean(),
    startTime: wallTimeSchema.nullable(),
    endTime: wallTimeSchema.nullable(),
    reason: shortTextSchema.nullable(),
  },
  serverSet: { userId: idSchema },
});

export const travelLegSchemas = createEntitySchemas('TravelLeg', {
  required: {
    mode: z.enum(['flight', 'train', 'car', 'ferry']),
    fromText: legEndpointSchema,
    toText: legEndpointSchema,
    departAt: instantSchema,
    departTz: timeZoneSchema,
    arriveAt: instantSchema,
    arriveTz: timeZoneSchema,
  },
  optional: {
    eventId: idSchema.nullable(),
    blockId: idSchema.nullable(),
    teamId: idSchema.nullable().describe('With membershipId and eventId: a team-booked leg'),
    membershipId: idSchema.nullable(),
    bookingRef: optionalNameSchema,
    note: noteSchema,
  },
  serverSet: { ownerUserId: idSchema.nullable() },
});
