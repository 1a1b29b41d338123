import { getRecordKey, getRowScopeKey, parseScopeKey } from '../domain/scopes.js';

// A summary outlives the user's access to the row, so it holds only what identifies the row.
const SUBJECT_FIELDS = [
  'kind',
  'type',
  'mode',
  'fromText',
  'toText',
  'startDate',
  'endDate',
  'startsAt',
  'departTz',
  'arriveTz',
];

const getRowTitle = row =>
  row?.title ?? row?.name ?? row?.label ?? row?.displayName ?? row?.inviteEmail ?? null;

function getParentKeys(entity, row) {
  const scope = parseScopeKey(getRowScopeKey(entity, row));
  return {
    event: { entity: 'event', entityId: entity === 'event' ? row.id : row.eventId },
    team: { entity: 'team', entityId: scope.type === 'team' ? scope.id : row.teamId },
    membership: { entity: 'membership', entityId: row.membershipId },
  };
}

/** Returns the record keys of the rows whose names `summarizeRow` reads. */
export function getSummaryRecordKeys(entity, row) {
  return Object.values(getParentKeys(entity, row)).filter(key => key.entityId);
}

/** Describes `row` for "Changes to send". `records` holds the rows of `getSummaryRecordKeys`. */
export function summarizeRow(entity, row, records) {
  const parentKeys = getParentKeys(entity, row);
  const getParent = name =>
    name === entity ? row : records.get(getRecordKey(parentKeys[name]))?.row;
  const event = getParent('event');
  const memberName = getRowTitle(getParent('membership'));
  return {
    title: entity === 'eventAssignment' ? memberName : getRowTitle(row),
    subject: Object.fromEntries(
      SUBJECT_FIELDS.filter(name => name in row).map(name => [name, row[name]]),
    ),
    memberName,
    teamName: getRowTitle(getParent('team')),
    eventId: event?.id ?? null,
    eventName: getRowTitle(event),
    timeZone: event?.venueTz ?? null,
  };
}
