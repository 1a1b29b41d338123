import { isDeepStrictEqual } from 'node:util';

function canEdit(state, userId, row) {
  if (row.entity === 'user') {
    return row.id === userId;
  }
  if (row.entity === 'personalBlock') {
    return row.userId === userId;
  }
  const teamId = row.entity === 'team' ? row.id : row.teamId;
  if (teamId) {
    return state.isManager(userId, teamId);
  }
  if (row.ownerUserId) {
    return row.ownerUserId === userId;
  }
  const event = state.get(row.eventId);
  return event !== undefined && canEdit(state, userId, event);
}

function hasValidReferences(state, row) {
  const listedIds = [row.assigneeIds, row.memberIds, row.driverMembershipId];
  const hasKnownIds = listedIds.flat().every(id => !id || state.get(id));
  const hasMemberAndEvent = state.isCurrentMember(row.membershipId) && state.get(row.eventId);
  return hasKnownIds && (!row.membershipId || hasMemberAndEvent);
}

function isValidMembership(state, row) {
  const hasSameEmail = state
    .list('membership', { teamId: row.teamId, inviteEmail: row.inviteEmail })
    .some(other => other.id !== row.id && state.isCurrentMember(other.id));
  if (row.status === 'invited' && hasSameEmail) {
    return false;
  }
  return (row.status === 'active' && row.role === 'manager') || state.hasOtherManager(row);
}

function isValid(state, row) {
  const hasReversedRange =
    row.endDate < row.startDate || (row.endsAt && row.endsAt <= row.startsAt);
  return (
    !hasReversedRange &&
    hasValidReferences(state, row) &&
    (row.entity !== 'membership' || isValidMembership(state, row))
  );
}

function getServerSetFields({ entity, fields }, userId) {
  const ownerUserId = fields.teamId ? null : userId;
  const fieldsByEntity = {
    membership: { userId: null, status: 'invited' },
    event: { ownerUserId, isPublishedOnce: false },
    hotel: { isWholeCrew: fields.memberIds?.length === 0 },
    travelLeg: { ownerUserId },
    personalBlock: { userId },
  };
  return fieldsByEntity[entity];
}

function storeRow(state, row) {
  state.set(row.status === 'published' ? { ...row, isPublishedOnce: true } : row);
}

function applyCreate(state, change, { userId }) {
  const { entity, entityId: id, fields } = change;
  const row = { entity, id, ...getServerSetFields(change, userId), ...fields };
  if (state.get(id) || !canEdit(state, userId, row) || !isValid(state, row)) {
    return { status: 'rejected' };
  }
  const [originalRow] = entity === 'eventAssignment' ? state.list(entity, fields) : [];
  if (originalRow) {
    return { status: 'applied', originalId: originalRow.id };
  }
  storeRow(state, row);
  return { status: 'applied', isWritten: true };
}

function applyEdit(state, { entity, entityId, operation, fields }, { userId, isLatestWrite }) {
  const storedRow = state.get(entityId);
  if (storedRow && !canEdit(state, userId, storedRow)) {
    return { status: 'rejected' };
  }
  if (!storedRow || storedRow.isDeleted || storedRow.status === 'removed') {
    const isDeletion = operation === 'delete' || fields.status === 'removed';
    return { status: isDeletion ? 'applied' : 'rejected' };
  }
  const row = { ...storedRow, ...(fields.assigneeIds && { needsAssignee: false }), ...fields };
  if (!isLatestWrite) {
    const isNoOp = operation === 'update' && isDeepStrictEqual(row, storedRow);
    return { status: isNoOp ? 'applied' : 'superseded' };
  }
  if (!isValid(state, row)) {
    return { status: 'rejected' };
  }
  if (operation === 'update') {
    storeRow(state, row);
  } else if (entity === 'personalBlock') {
    storeRow(state, { ...row, isDeleted: true });
  } else {
    state.deleteWhere(({ id }) => id === entityId);
  }
  return { status: 'applied', isWritten: true };
}

/** Decides the status of each pushed change, once for each `changeId`, and applies it to `state`. */
export function createWriteModel(state) {
  const statusByChangeId = new Map();
  const lastWriteByRowId = new Map();

  function applyChange(change, { userId, deviceId, sentAt }) {
    const editedAtMs = Date.now() - Math.max(0, Date.parse(sentAt) - Date.parse(change.updatedAt));
    const lastWrite = lastWriteByRowId.get(change.entityId) ?? { editedAtMs };
    const isLatestWrite = lastWrite.editedAtMs <= editedAtMs || lastWrite.deviceId === deviceId;
    const apply = change.operation === 'create' ? applyCreate : applyEdit;
    const { status, isWritten, originalId } = apply(state, change, { userId, isLatestWrite });
    // A duplicate assignment counts as a write to the original row.
    if (originalId && lastWriteByRowId.get(originalId).editedAtMs <= editedAtMs) {
      lastWriteByRowId.set(originalId, { editedAtMs, deviceId });
    }
    if (isWritten) {
      lastWriteByRowId.set(change.entityId, {
        editedAtMs: Math.max(editedAtMs, lastWrite.editedAtMs),
        deviceId,
      });
      state.cascade();
    }
    return status;
  }

  return {
    /** Returns undefined for a change that has not reached the server. */
    getStatus: changeId => statusByChangeId.get(changeId),
    pushChange(change, push) {
      if (!statusByChangeId.has(change.changeId)) {
        statusByChangeId.set(change.changeId, applyChange(change, push));
      }
      return statusByChangeId.get(change.changeId);
    },
  };
}
