import pg from 'pg';

const MAX_MESSAGE_LENGTH = 300;
const INSUFFICIENT_PRIVILEGE = '42501';
const FOREIGN_KEY_VIOLATION = '23503';
// Class 22 is "data exception" and class 23 is "integrity constraint violation".
const INVALID_DATA_PATTERN = /^2[23]/;

export const APPLIED = { status: 'applied' };

export const SUPERSEDED = { status: 'superseded' };

export function createRejection(code, message) {
  const statusCode = code === 'FORBIDDEN' ? 403 : 422;
  return { status: 'rejected', statusCode, code, message: message.slice(0, MAX_MESSAGE_LENGTH) };
}

export const FORBIDDEN = createRejection('FORBIDDEN', 'The user may not make this change');

export const NOT_FOUND = createRejection('NOT_FOUND', 'The row or its event is deleted');

const rejectInvalid = message => createRejection('VALIDATION_FAILED', message);
const rejectOverLimit = message => createRejection('LIMIT_EXCEEDED', message);

/** By the name of a constraint, or the name that a trigger raises. */
const OUTCOMES_BY_CONSTRAINT = {
  unique_member_email: createRejection(
    'ALREADY_INVITED',
    'inviteEmail already has an invited or active membership in this team',
  ),
  last_manager: createRejection('LAST_MANAGER', 'A team must keep one active manager'),
  current_member: createRejection('MEMBER_REMOVED', 'membershipId is removed or declined'),
  existing_event: NOT_FOUND,
  date_order: rejectInvalid('endDate must be on or after startDate'),
  time_order: rejectInvalid('endsAt must be after startsAt'),
  wall_time_order: rejectInvalid('endTime must be after startTime within one date'),
  stay_order: rejectInvalid('checkOut must be on or after checkIn'),
  travel_order: rejectInvalid('arriveAt must be on or after departAt'),
  complete_pin: rejectInvalid('venueLat and venueLng must both be set or both be null'),
  leg_owner: rejectInvalid('A team-booked leg has teamId, membershipId, eventId and no blockId'),
  item_length_limit: rejectOverLimit('A session or schedule item lasts at most 14 days'),
  event_length_limit: rejectOverLimit('An event lasts at most 14 days'),
  block_length_limit: rejectOverLimit('A block lasts at most 366 days'),
  event_row_limit: rejectOverLimit('An event has at most 2,000 rows'),
  team_member_limit: rejectOverLimit('A team has at most 500 members'),
  team_event_limit: rejectOverLimit('A team has at most 2,000 events'),
  user_block_limit: rejectOverLimit('A user has at most 5,000 blocks'),
};

/**
 * Returns the outcome for a permission, constraint or data error, and undefined for an error after
 * which the client must retry. PostgreSQL's own message is never used, because it quotes values.
 */
export function getErrorOutcome(error) {
  if (!(error instanceof pg.DatabaseError)) return undefined;
  if (error.code === INSUFFICIENT_PRIVILEGE) return FORBIDDEN;
  if (!INVALID_DATA_PATTERN.test(error.code)) return undefined;
  if (error.constraint in OUTCOMES_BY_CONSTRAINT) return OUTCOMES_BY_CONSTRAINT[error.constraint];
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return createRejection(
      'INVALID_REFERENCE',
      'A referenced id is unknown in this team or account',
    );
  }
  if (error.constraint?.endsWith('_pkey')) return rejectInvalid('entityId is already in use');
  return rejectInvalid(`The row violates ${error.constraint ?? `SQLSTATE ${error.code}`}`);
}
