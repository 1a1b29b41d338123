import {
  deleteChangeMarksInScopes,
  insertChangeMarks,
  listChangeMarks,
} from '../database/changeMarkRepository.js';
import { listWaitingChangesInScopes } from '../database/outboxRepository.js';
import { getServerRecordsInScopes } from '../database/recordRepository.js';
import { getOwnMemberships } from '../database/teamQueries.js';
import { computeEventDiff, isUpcoming, TRACKED_FIELDS } from '../domain/eventDiff.js';
import { applyChange, isEqualValue } from '../domain/rowChanges.js';
import { getRecordKey } from '../domain/scopes.js';

const indexByRecordKey = records => new Map(records.map(record => [getRecordKey(record), record]));

/**
 * Adds to `previous` the effects of a waiting `change` that `current` already shows: the server
 * applied it and the response was lost, so the difference is the user's own.
 */
function includeOwnChange(previous, current, change, userId) {
  if (change.operation === 'delete') {
    return current && previous;
  }
  if (!current) {
    return previous;
  }
  const fields = Object.fromEntries(
    Object.entries(change.fields).filter(
      ([name, value]) => change.operation === 'create' || isEqualValue(value, current[name]),
    ),
  );
  return applyChange(previous, { ...change, fields }, userId);
}

/** Returns, by scope key, the pulled events that were already stored and not as a draft. */
function getComparableEvents(pulledEvents, storedRecords) {
  return new Map(
    pulledEvents
      .filter(record => {
        const storedEvent = storedRecords.get(getRecordKey(record))?.row;
        return storedEvent && storedEvent.status !== 'draft' && record.row.status !== 'draft';
      })
      .map(record => [record.scopeKey, record.row]),
  );
}

/**
 * Updates the change marks of the pulled team events. Call it before `pulledRecords` replace the
 * stored ones. A mark's `previous` stays the acknowledged row however often the row changes.
 */
export async function updateChangeMarks(transaction, pulledRecords) {
  const { execute, userId, now } = transaction;
  const pulledEvents = pulledRecords.filter(({ entity, row }) => entity === 'event' && row.teamId);
  if (pulledEvents.length === 0) {
    return;
  }
  const scopeKeys = pulledEvents.map(record => record.scopeKey);
  const storedRecords = await getServerRecordsInScopes(execute, scopeKeys);
  if (storedRecords.size === 0) {
    return;
  }
  const events = getComparableEvents(pulledEvents, storedRecords);
  const currentRecords = indexByRecordKey(pulledRecords);
  const storedMarks = indexByRecordKey(await listChangeMarks(execute, scopeKeys));
  const ownMemberships = await getOwnMemberships(execute, { userId });

  const previousRows = new Map([
    ...[...storedRecords].map(([key, record]) => [key, record.row]),
    ...[...storedMarks].map(([key, mark]) => [key, mark.previous]),
  ]);
  for (const change of await listWaitingChangesInScopes(execute, scopeKeys)) {
    const key = getRecordKey(change);
    const current = currentRecords.get(key)?.row ?? null;
    previousRows.set(key, includeOwnChange(previousRows.get(key) ?? null, current, change, userId));
  }

  const marks = [];
  const candidates = new Map([...storedMarks, ...storedRecords, ...currentRecords]);
  for (const [key, { entity, entityId, scopeKey }] of candidates) {
    const event = events.get(scopeKey);
    if (!event || !TRACKED_FIELDS[entity]) {
      continue;
    }
    const previous = previousRows.get(key) ?? null;
    const current = currentRecords.get(key)?.row ?? null;
    const membershipId = ownMemberships.get(event.teamId)?.id;
    const diff = computeEventDiff({ entity, previous, current, membershipId });
    const isRowUpcoming = row => row && isUpcoming(row, { now, venueTz: event.venueTz });
    if (diff && (storedMarks.has(key) || [previous, current].some(isRowUpcoming))) {
      marks.push({ scopeKey, entity, entityId, ...diff, previous, current });
    }
  }
  await deleteChangeMarksInScopes(execute, scopeKeys);
  await insertChangeMarks(execute, marks);
}
