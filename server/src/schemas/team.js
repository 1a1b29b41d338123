import { z } from 'zod';
import { createEntitySchemas, optionalNameSchema } from './entityFields.js';
import { dateSchema, emailSchema, idSchema, instantSchema, nameSchema } from './primitives.js';

const MAX_EVENT_COUNT = 2000;

const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Must be a colour such as #E8442E');
const roleSchema = z.enum(['manager', 'crew']);

export const teamSchemas = createEntitySchemas('Team', {
  required: { name: nameSchema, colour: colourSchema },
  serverSet: { createdBy: idSchema.nullable(), createdAt: instantSchema },
});

export const createTeamRequestSchema = z
  .object({
    ...teamSchemas.fields.shape,
    id: idSchema
      .optional()
      .describe('Chosen by the client, so that a retry creates no second team'),
  })
  .meta({ id: 'CreateTeamRequest' });

export const membershipSchemas = createEntitySchemas('Membership', {
  required: { teamId: idSchema, inviteEmail: emailSchema },
  optional: {
    role: roleSchema,
    jobTitle: optionalNameSchema,
    status: z
      .enum(['invited', 'active', 'declined', 'removed'])
      .describe('A push can create only "invited", and update only to "removed"'),
  },
  serverSet: {
    userId: idSchema.nullable(),
    displayName: nameSchema.nullable(),
    inviteEmail: emailSchema.nullable(),
  },
});

export const vehicleSchemas = createEntitySchemas('Vehicle', {
  required: { teamId: idSchema, kind: z.enum(['racecar', 'truck']), label: nameSchema },
  optional: {
    plateOrNumber: optionalNameSchema,
    driverMembershipId: idSchema.nullable(),
    eventIds: z.array(idSchema).max(MAX_EVENT_COUNT),
  },
});

export const inviteSchema = z
  .object({
    id: idSchema.describe('The membership id'),
    teamId: idSchema,
    teamName: nameSchema,
    teamColour: colourSchema,
    role: roleSchema,
    jobTitle: optionalNameSchema,
  })
  .meta({ id: 'Invite' });

export const busyRangeSchema = z
  .object({ userId: idSchema, startDate: dateSchema, endDate: dateSchema })
  .meta({ id: 'BusyRange' });

export const teamParamsSchema = z.object({ teamId: idSchema });

export const inviteParamsSchema = z.object({ membershipId: idSchema });
