import {
  eventAssignmentSchemas,
  eventSchemas,
  hotelSchemas,
  mealSchemas,
  scheduleItemSchemas,
  sessionSchemas,
} from './schemas/event.js';
import { personalBlockSchemas, travelLegSchemas } from './schemas/personal.js';
import { membershipSchemas, teamSchemas, vehicleSchemas } from './schemas/team.js';
import { userFieldsSchema, userSchema } from './schemas/user.js';

/**
 * @typedef {object} Entity
 * @property {string} table
 * @property {{ fields: import('zod').ZodObject, row: import('zod').ZodObject }} schemas
 * @property {string[]} [operations] The operations of a push. Default: all three.
 * @property {string[]} [immutableFields] Fields that only a create sets.
 * @property {string} [ownerField] Set to the caller on a create without a teamId.
 * @property {string} [liveCondition] SQL that is false for a row that is kept after its deletion.
 */

const defineEventRow = (table, schemas) => ({ table, schemas, immutableFields: ['eventId'] });

/** @type {Record<string, Entity>} The synchronized entities, by their name in a push. */
export const ENTITIES = {
  user: {
    table: 'users',
    schemas: { fields: userFieldsSchema, row: userSchema },
    operations: ['update'],
  },
  team: { table: 'teams', schemas: teamSchemas, operations: ['update'] },
  membership: {
    table: 'memberships',
    schemas: membershipSchemas,
    operations: ['create', 'update'],
    immutableFields: ['teamId', 'inviteEmail'],
    liveCondition: "status <> 'removed'",
  },
  vehicle: { table: 'vehicles', schemas: vehicleSchemas, immutableFields: ['teamId'] },
  event: {
    table: 'events',
    schemas: eventSchemas,
    immutableFields: ['teamId'],
    ownerField: 'ownerUserId',
  },
  eventAssignment: {
    table: 'event_assignments',
    schemas: eventAssignmentSchemas,
    immutableFields: ['eventId', 'membershipId'],
  },
  session: defineEventRow('sessions', sessionSchemas),
  scheduleItem: defineEventRow('schedule_items', scheduleItemSchemas),
  meal: defineEventRow('meals', mealSchemas),
  hotel: defineEventRow('hotels', hotelSchemas),
  travelLeg: {
    table: 'travel_legs',
    schemas: travelLegSchemas,
    immutableFields: ['teamId'],
    ownerField: 'ownerUserId',
  },
  personalBlock: {
    table: 'personal_blocks',
    schemas: personalBlockSchemas,
    ownerField: 'userId',
    liveCondition: 'deleted_at IS NULL',
  },
};
