import { parseScopeKey } from '../domain/scopes';

/** Every query key. `useAccountQuery` prefixes all but `preferences` with the user's id. */
export const queryKeys = {
  preferences: () => ['preferences'],
  profile: () => ['profile'],
  blocks: () => ['blocks'],
  // Under the key of `blocks`, so that the same changes invalidate it.
  syncedBlocks: () => ['blocks', 'synced'],
  travelLegs: () => ['travelLegs'],
  invites: () => ['invites'],
  teams: () => ['teams'],
  team: teamId => ['team', teamId],
  teamAssignments: teamId => ['teamAssignments', teamId],
  busyRanges: teamId => ['busyRanges', teamId],
  events: () => ['events'],
  eventDetail: eventId => ['eventDetail', eventId],
  eventChanges: eventId => ['eventChanges', eventId],
  outbox: () => ['outbox'],
};

/** Returns the keys of the queries that read `entity` in a scope. An undefined id means all ids. */
export function getAffectedQueryKeys({ entity, scopeKey }) {
  const { id } = parseScopeKey(scopeKey);
  const { events, eventChanges, eventDetail, team, teamAssignments, teams, travelLegs } = queryKeys;
  switch (entity) {
    case 'user':
      return [queryKeys.profile()];
    case 'personalBlock':
      return [queryKeys.blocks()];
    case 'invite':
      return [queryKeys.invites()];
    case 'busyRange':
      return [queryKeys.busyRanges(id)];
    case 'team':
    case 'membership':
      return [teams(), team(id), teamAssignments(id), events(), eventDetail(), travelLegs()];
    case 'vehicle':
      return [team(id), eventDetail()];
    case 'event':
      return [events(), eventDetail(id), eventChanges(id), teamAssignments(), travelLegs()];
    case 'eventAssignment':
      return [events(), eventDetail(id), teamAssignments()];
    case 'travelLeg':
      return [travelLegs(), eventDetail(id)];
    case 'changeMark':
      return [events(), eventChanges(id)];
    case 'outboxEntry':
      return [queryKeys.outbox()];
    default:
      return [eventDetail(id)];
  }
}
