import { parseScopeKey, USER_SCOPE_KEY } from '../domain/scopes.js';

const REFERENCE_FIELDS = [
  'eventId',
  'eventIds',
  'blockId',
  'membershipId',
  'driverMembershipId',
  'assigneeIds',
  'memberIds',
];

// These have constraints across rows (one assignment per member, one invite per address, a last
// manager), so a change can be valid only after an earlier update or delete of a sibling row.
const ORDER_SENSITIVE_ENTITIES = ['membership', 'eventAssignment'];

const SHARED_SCOPES_KEY = 'sharedScopes';

/** Returns the ids of the rows that must exist on the server before `change` can apply. */
function getReferencedIds(change) {
  const fieldIds = REFERENCE_FIELDS.flatMap(name => change.fields[name] ?? []);
  return [change.entityId, parseScopeKey(change.scopeKey).id, ...fieldIds];
}

/** Returns the ids of the rows whose deletion also deletes the row of `change`. */
export function getParentIds(change) {
  return [change.entityId, parseScopeKey(change.scopeKey).id, change.fields.membershipId];
}

/**
 * Finds the changes that need a row made by one of `rootCreates`, directly or through other creates.
 *
 * @param {object[]} changes In queue order.
 * @param {(change: object) => string[]} [getNeededIds]
 * @returns {Map<string, string>} The root's `changeId` by the dependent's `changeId`.
 */
export function findCreateDependents(changes, rootCreates, getNeededIds = getReferencedIds) {
  const rootChangeIds = new Set(rootCreates.map(change => change.changeId));
  const rootByEntityId = new Map();
  const rootByChangeId = new Map();
  for (const change of changes) {
    const missingId = getNeededIds(change).find(id => rootByEntityId.has(id));
    if (missingId) {
      rootByChangeId.set(change.changeId, rootByEntityId.get(missingId));
    }
    if (change.operation === 'create' && (missingId || rootChangeIds.has(change.changeId))) {
      rootByEntityId.set(change.entityId, rootByEntityId.get(missingId) ?? change.changeId);
    }
  }
  return rootByChangeId;
}

/**
 * Returns the key of the earlier changes that `change` must follow although it needs none of their
 * rows: publishing shows an event's edits to its crew, and a manager who demotes themselves loses
 * the right to make team edits.
 */
function getPrecedingKey({ entity, entityId, scopeKey, fields }, ownMembershipIds) {
  if (entity === 'event' && fields.status === 'published') {
    return scopeKey;
  }
  return fields.role === 'crew' && ownMembershipIds.includes(entityId) ? SHARED_SCOPES_KEY : null;
}

/** Gives each change the highest `getOwnRank` among itself and all that it must be sent after. */
function propagateRanks(changes, ownMembershipIds, getOwnRank) {
  const rankByKey = new Map();
  return changes.map(change => {
    const rowKey = `row:${change.entityId}`;
    const siblingKey = `siblings:${change.entity}:${change.scopeKey}`;
    const precedingKey = getPrecedingKey(change, ownMembershipIds);
    const rank = [rowKey, siblingKey, precedingKey, ...getReferencedIds(change)].reduce(
      (highestRank, key) => Math.max(highestRank, rankByKey.get(key) ?? 0),
      getOwnRank(change),
    );
    rankByKey.set(rowKey, rank);
    if (change.scopeKey !== USER_SCOPE_KEY) {
      for (const key of [change.scopeKey, SHARED_SCOPES_KEY]) {
        rankByKey.set(key, Math.max(rank, rankByKey.get(key) ?? 0));
      }
    }
    if (change.operation === 'create') {
      rankByKey.set(change.entityId, rank);
    } else if (ORDER_SENSITIVE_ENTITIES.includes(change.entity)) {
      rankByKey.set(siblingKey, rank);
    }
    return rank;
  });
}

/** Moves changes that keep failing, and their dependents, behind the rest; otherwise keeps order. */
export function sortByAttemptCount(changes, ownMembershipIds) {
  const ranks = propagateRanks(changes, ownMembershipIds, change => change.attemptCount);
  return changes
    .map((change, index) => ({ change, index }))
    .sort((first, second) => ranks[first.index] - ranks[second.index] || first.index - second.index)
    .map(({ change }) => change);
}

/** Returns `changes` without `failedChange` and the changes that must be sent after it. */
export function excludeWithDependents(changes, failedChange, ownMembershipIds) {
  const ranks = propagateRanks(changes, ownMembershipIds, change =>
    Number(change.changeId === failedChange.changeId),
  );
  return changes.filter((change, index) => ranks[index] === 0);
}
