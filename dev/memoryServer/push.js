import { ApiError } from '../../server/src/errors';
import { isLastManager, isManager } from './store';
import { getSchema, validate } from './validation';

/** The values that the server supplies for a created row. */
function getDefaults(entity, fields, user) {
  const ownerUserId = fields.teamId ? null : user.id;
  const item = { location: '', note: '', isTimeConfirmed: true };
  return {
    event: {
      teamId: null,
      ownerUserId,
      venueAddress: '',
      venueLat: null,
      venueLng: null,
      status: fields.teamId ? 'draft' : 'published',
      publishedAt: null,
    },
    hotel: { address: '', note: '', memberIds: [], isWholeCrew: !fields.memberIds?.length },
    meal: { location: '', note: '' },
    membership: { userId: null, displayName: null, role: 'crew', jobTitle: '', status: 'invited' },
    personalBlock: { userId: user.id, allDay: true, reason: null, startTime: null, endTime: null },
    scheduleItem: { ...item, endsAt: null, assigneeIds: [], needsAssignee: false },
    session: item,
    travelLeg: {
      ownerUserId,
      teamId: null,
      membershipId: null,
      eventId: null,
      blockId: null,
      bookingRef: '',
      note: '',
    },
    vehicle: { plateOrNumber: '', driverMembershipId: null, eventIds: [] },
  }[entity];
}

function canWrite(store, user, entity, row) {
  if (entity === 'user') {
    return row.id === user.id;
  }
  const teamId = entity === 'team' ? row.id : row.teamId;
  if (teamId) {
    return isManager(store, teamId, user);
  }
  const ownerId = row.ownerUserId ?? row.userId;
  if (ownerId) {
    return ownerId === user.id;
  }
  const event = store.find('event', { id: row.eventId });
  return Boolean(event) && canWrite(store, user, 'event', event);
}

function checkRow(entity, row) {
  validate(getSchema(entity), row);
  if (row.endDate < row.startDate || (row.endsAt && row.endsAt <= row.startsAt)) {
    throw new ApiError('VALIDATION_FAILED', 'The end is before the start');
  }
}

function applyChange(store, user, { entity, entityId, operation, fields, updatedAt }) {
  const storedRow = store.find(entity, { id: entityId });
  const isCreate = operation === 'create';
  if (!isCreate && !storedRow) {
    throw new ApiError('FORBIDDEN', 'The row does not exist');
  }
  const baseRow = isCreate ? { ...getDefaults(entity, fields, user), id: entityId } : storedRow;
  const row = { ...baseRow, ...fields, updatedAt };
  if ((isCreate && storedRow) || !canWrite(store, user, entity, isCreate ? row : storedRow)) {
    throw new ApiError('FORBIDDEN', 'The user cannot write the row');
  }
  if (operation === 'delete') {
    store.remove(row);
    return;
  }
  if (entity === 'event' && row.status === 'published') {
    row.publishedAt ??= updatedAt;
  }
  if (entity === 'membership') {
    const isActiveManager = row.role === 'manager' && row.status === 'active';
    if (storedRow && !isActiveManager && isLastManager(store, storedRow)) {
      throw new ApiError('LAST_MANAGER', 'The member is the only manager of the team');
    }
    Object.assign(row, { displayName: null, inviteEmail: row.inviteEmail.toLowerCase() });
  }
  checkRow(entity, row);
  store.insert(entity, row);
}

function getResult(store, user, change) {
  try {
    applyChange(store, user, validate(getSchema('Change'), change));
    return { changeId: change.changeId, status: 'applied' };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const statusCode = error.code === 'FORBIDDEN' ? 403 : 422;
    return { changeId: change.changeId, status: 'rejected', statusCode, code: error.code };
  }
}

export function pushChanges(store, { user, body }) {
  const { pushResultsByChangeId } = store;
  const results = body.changes.map(change => {
    const result = pushResultsByChangeId.get(change.changeId) ?? getResult(store, user, change);
    pushResultsByChangeId.set(change.changeId, result);
    return result;
  });
  return { results };
}
