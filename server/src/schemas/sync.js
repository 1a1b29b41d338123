import { z } from 'zod';
import { ENTITIES } from '../entities.js';
import { idSchema, instantSchema } from './primitives.js';
import { busyRangeSchema, inviteSchema } from './team.js';

const MAX_CHANGE_COUNT = 100;
const MAX_TOKEN_LENGTH = 100;
const MAX_SCOPE_LIST_LENGTH = 8000;

export const changeSchema = z
  .object({
    changeId: idSchema,
    entity: z.enum(Object.keys(ENTITIES)),
    entityId: idSchema,
    operation: z.enum(['create', 'update', 'delete']),
    fields: z
      .record(z.string(), z.unknown())
      .nullish()
      .describe('<Entity>Fields for a create, and the changed subset for an update'),
    updatedAt: instantSchema.describe('The time of the edit on the clock of sentAt'),
  })
  .meta({ id: 'Change' });

export const pushRequestSchema = z
  .object({
    deviceId: idSchema,
    sentAt: instantSchema,
    changes: z
      .array(z.looseObject({ changeId: z.string() }))
      .max(MAX_CHANGE_COUNT, `A push has at most ${MAX_CHANGE_COUNT} changes`)
      .describe('Change objects. Each is validated alone, so an invalid one rejects only itself'),
  })
  .meta({ id: 'PushRequest' });

const changeResultSchema = z
  .object({
    changeId: z.string(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    statusCode: z.int().optional().describe('When rejected: 403 for FORBIDDEN, otherwise 422'),
    code: z
      .string()
      .optional()
      .describe(
        'When rejected: FORBIDDEN, VALIDATION_FAILED, LIMIT_EXCEEDED, NOT_FOUND, ' +
          'INVALID_REFERENCE, MEMBER_REMOVED, ALREADY_INVITED, LAST_MANAGER or RATE_LIMITED',
      ),
    message: z.string().optional().describe('When rejected: the violated rule or limit'),
  })
  .meta({ id: 'ChangeResult' });

export const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema).describe('In the order of the changes') })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: instantSchema.optional().describe('The previous pulledAt'),
  manifestHash: z.string().max(MAX_TOKEN_LENGTH).optional(),
  scopes: z
    .string()
    .max(MAX_SCOPE_LIST_LENGTH)
    .optional()
    .describe('Comma-separated scope keys. The response has as many as fit, in this order'),
});

const listRows = entityName => z.array(ENTITIES[entityName].schemas.row);

const scopeRowsSchema = z
  .object({
    users: listRows('user'),
    personalBlocks: listRows('personalBlock'),
    travelLegs: listRows('travelLeg'),
    invites: z.array(inviteSchema),
    teams: listRows('team'),
    memberships: listRows('membership'),
    vehicles: listRows('vehicle'),
    busyRanges: z.array(busyRangeSchema),
    events: listRows('event'),
    eventAssignments: listRows('eventAssignment'),
    sessions: listRows('session'),
    scheduleItems: listRows('scheduleItem'),
    meals: listRows('meal'),
    hotels: listRows('hotel'),
  })
  .partial()
  .meta({ id: 'ScopeRows' });

const scopeSchema = z
  .object({
    key: z.string().describe('user, team:<id>, availability:<teamId>:<year> or event:<id>'),
    version: z.string(),
    rows: scopeRowsSchema,
  })
  .meta({ id: 'Scope' });

export const pullResponseSchema = z
  .object({
    pulledAt: instantSchema,
    manifestHash: z.string(),
    manifest: z
      .record(z.string(), z.string())
      .optional()
      .describe('Version by scope key, most urgent first. Absent when manifestHash matches'),
    scopes: z.array(scopeSchema),
  })
  .meta({ id: 'PullResponse' });
