export const USER_SCOPE_KEY = 'user';

/** For each scope type, the entity that each key of the scope's `rows` holds. */
const COLLECTIONS_BY_SCOPE_TYPE = {
  user: {
    users: 'user',
    personalBlocks: 'personalBlock',
    travelLegs: 'travelLeg',
    invites: 'invite',
  },
  team: { teams: 'team', memberships: 'membership', vehicles: 'vehicle' },
  availability: { busyRanges: 'busyRange' },
  event: {
    events: 'event',
    eventAssignments: 'eventAssignment',
    sessions: 'session',
    scheduleItems: 'scheduleItem',
    meals: 'meal',
    hotels: 'hotel',
    travelLegs: 'travelLeg',
  },
};

export const getTeamScopeKey = teamId => `team:${teamId}`;

export const getEventScopeKey = eventId => `event:${eventId}`;

/** @returns {{ type: string, id?: string }} `id` is the team's or the event's. */
export function parseScopeKey(scopeKey) {
  const [type, id] = scopeKey.split(':');
  return { type, id };
}

/** Returns `[collectionName, entity]` pairs; none for a scope type that this version lacks. */
export function getScopeCollections(scopeKey) {
  return Object.entries(COLLECTIONS_BY_SCOPE_TYPE[parseScopeKey(scopeKey).type] ?? {});
}

/** Returns the key of the scope in which the server sends `row`. */
export function getRowScopeKey(entity, row) {
  switch (entity) {
    case 'user':
    case 'personalBlock':
      return USER_SCOPE_KEY;
    case 'team':
      return getTeamScopeKey(row.id);
    case 'membership':
    case 'vehicle':
      return getTeamScopeKey(row.teamId);
    case 'event':
      return getEventScopeKey(row.id);
    case 'travelLeg':
      return row.teamId ? getEventScopeKey(row.eventId) : USER_SCOPE_KEY;
    case 'eventAssignment':
    case 'session':
    case 'scheduleItem':
    case 'meal':
    case 'hotel':
      return getEventScopeKey(row.eventId);
    default:
      throw new Error(`entity "${entity}" is not writable`);
  }
}

/** Returns a Map key for a row; ids are unique only within an entity. */
export const getRecordKey = ({ entity, entityId }) => `${entity}:${entityId}`;
