import { z } from 'zod';
import { ENTITIES } from '../entities.js';
import { changeSchema } from '../schemas/sync.js';
import { FORBIDDEN, createRejection } from './changeOutcomes.js';

const OWNER_FIELDS = ['userId', 'ownerUserId'];
// A client can send a whole row; the server sets these fields itself.
const IGNORED_FIELDS = [
  ...OWNER_FIELDS,
  'id',
  'createdAt',
  'createdBy',
  'publishedAt',
  'updatedAt',
  'deletedAt',
];

// Strict, so that a misspelled field is rejected instead of dropped.
const FIELDS_SCHEMAS = Object.fromEntries(
  Object.entries(ENTITIES).map(([entity, { schemas }]) => {
    const createSchema = z.strictObject(schemas.fields.shape);
    return [entity, { create: createSchema, update: createSchema.partial(), delete: z.object({}) }];
  }),
);

function rejectIssues({ issues }) {
  const messages = issues.map(({ path, message }) => [...path, message].join(': '));
  return { rejection: createRejection('VALIDATION_FAILED', messages.join('; ')) };
}

function omitIgnoredFields(fields) {
  const entries = Object.entries(fields).filter(([name]) => !IGNORED_FIELDS.includes(name));
  return Object.fromEntries(entries);
}

/** Subtracts the edit's age from the server's time, so the device's clock offset cancels out. */
function correctUpdatedAt(updatedAt, { sentAt, receivedAtMs }) {
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(updatedAt));
  return new Date(Math.max(0, receivedAtMs - ageMs));
}

/**
 * Validates one item of a push.
 *
 * @param {{ userId: string, deviceId: string, sentAt: string, receivedAtMs: number }} push
 * @returns {{ write?: import('../repositories/entityRepository.js').Write, rejection?: object }}
 */
export function parseChange(input, push) {
  const parsedChange = changeSchema.safeParse(input);
  if (!parsedChange.success) return rejectIssues(parsedChange.error);
  const { entity, entityId, operation } = parsedChange.data;
  const inputFields = parsedChange.data.fields ?? {};
  const { operations, ownerField } = ENTITIES[entity];

  const hasOtherOwner = OWNER_FIELDS.some(
    name => (inputFields[name] ?? push.userId) !== push.userId,
  );
  if (hasOtherOwner || operations?.includes(operation) === false) return { rejection: FORBIDDEN };

  const parsedFields = FIELDS_SCHEMAS[entity][operation].safeParse(omitIgnoredFields(inputFields));
  if (!parsedFields.success) return rejectIssues(parsedFields.error);
  const fields = parsedFields.data;
  if (operation === 'create' && ownerField && !fields.teamId) fields[ownerField] = push.userId;
  // A removal can set needsAssignee after the device emptied the list to mean the whole crew.
  if (fields.assigneeIds) fields.needsAssignee ??= false;

  const updatedAt = correctUpdatedAt(parsedChange.data.updatedAt, push);
  return { write: { entity, entityId, operation, fields, updatedAt, deviceId: push.deviceId } };
}
