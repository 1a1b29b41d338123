import { createHash } from 'node:crypto';

const computeHash = value => createHash('sha256').update(JSON.stringify(value)).digest('base64url');

function buildUserScope(store, user) {
  const invites = store.list('membership', { inviteEmail: user.email, status: 'invited' });
  return {
    users: [user],
    personalBlocks: store.list('personalBlock', { userId: user.id }),
    travelLegs: store.list('travelLeg', { ownerUserId: user.id }),
    invites: invites.map(({ id, teamId, role, jobTitle }) => {
      const team = store.find('team', { id: teamId });
      return { id, teamId, teamName: team.name, teamColour: team.colour, role, jobTitle };
    }),
  };
}

/** `crewMembership` is the viewer's, or undefined for a manager or the event's owner. */
function buildEventScope(store, event, crewMembership) {
  const listRows = entity => store.list(entity, { eventId: event.id });
  const isVisibleTo = ids => !crewMembership || ids.includes(crewMembership.id);
  const rows = {
    events: [event],
    eventAssignments: listRows('eventAssignment'),
    sessions: listRows('session'),
    scheduleItems: listRows('scheduleItem'),
    meals: listRows('meal'),
    hotels: listRows('hotel').filter(hotel => hotel.isWholeCrew || isVisibleTo(hotel.memberIds)),
    travelLegs: listRows('travelLeg').filter(leg => leg.teamId && isVisibleTo([leg.membershipId])),
  };
  return [`event:${event.id}`, rows];
}

function buildAvailabilityScopes(store, teamId) {
  const scopes = {};
  for (const { userId } of store.list('membership', { teamId, status: 'active' })) {
    for (const { startDate, endDate } of store.list('personalBlock', { userId })) {
      const key = `availability:${teamId}:${startDate.slice(0, 4)}`;
      scopes[key] ??= { busyRanges: [] };
      scopes[key].busyRanges.push({ userId, startDate, endDate });
    }
  }
  return Object.entries(scopes);
}

function buildTeamScopes(store, membership) {
  const { id: membershipId, teamId } = membership;
  const isManager = membership.role === 'manager';
  const isAssigned = eventId => store.find('eventAssignment', { eventId, membershipId });
  const events = store
    .list('event', { teamId })
    .filter(
      event => isManager || (event.status !== 'draft' && event.publishedAt && isAssigned(event.id)),
    );
  const omitHiddenEventIds = vehicle => ({
    ...vehicle,
    eventIds: vehicle.eventIds.filter(eventId => events.some(event => event.id === eventId)),
  });
  const isVehicleVisible = vehicle =>
    isManager || vehicle.driverMembershipId === membershipId || vehicle.eventIds.length > 0;
  const teamRows = {
    teams: store.list('team', { id: teamId }),
    memberships: store
      .list('membership', { teamId })
      .filter(({ status }) => (isManager ? status !== 'removed' : status === 'active'))
      .map(member => ({
        ...member,
        displayName: store.find('user', { id: member.userId })?.displayName ?? null,
        inviteEmail: isManager || member === membership ? member.inviteEmail : null,
      })),
    vehicles: store.list('vehicle', { teamId }).map(omitHiddenEventIds).filter(isVehicleVisible),
  };
  return [
    [`team:${teamId}`, teamRows],
    ...events.map(event => buildEventScope(store, event, isManager ? undefined : membership)),
    ...(isManager ? buildAvailabilityScopes(store, teamId) : []),
  ];
}

/** Sends every visible scope, or those in `query.scopes`. A version is the hash of the rows. */
export function pullChanges(store, { user, query }) {
  const memberships = store.list('membership', { userId: user.id, status: 'active' });
  const scopes = [
    ['user', buildUserScope(store, user)],
    ...store.list('event', { ownerUserId: user.id }).map(event => buildEventScope(store, event)),
    ...memberships.flatMap(membership => buildTeamScopes(store, membership)),
  ].map(([key, rows]) => ({ key, version: computeHash(rows), rows }));

  const manifest = Object.fromEntries(scopes.map(({ key, version }) => [key, version]));
  const response = { pulledAt: new Date().toISOString(), manifestHash: computeHash(manifest) };
  if (query.manifestHash === response.manifestHash && !query.scopes) {
    return { ...response, scopes: [] };
  }
  const isRequested = ({ key }) => !query.scopes || query.scopes.split(',').includes(key);
  return { ...response, manifest, scopes: scopes.filter(isRequested) };
}
