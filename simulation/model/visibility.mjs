// "Who sees what": the scopes that each user receives, computed from a ModelState.

const DAY_MS = 86_400_000;

const addDay = date => new Date(Date.parse(date) + DAY_MS).toISOString().slice(0, 10);

/** Returns the user's busy dates as ranges that end at a gap or at the end of a year. */
function listBusyRanges(state, userId) {
  const dates = new Set();
  for (const block of state.list('personalBlock', { userId, isDeleted: undefined })) {
    for (let date = block.startDate; date <= block.endDate; date = addDay(date)) {
      dates.add(date);
    }
  }
  const ranges = [];
  for (const date of [...dates].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDay(lastRange.endDate) === date && !date.endsWith('-01-01')) {
      lastRange.endDate = date;
    } else {
      ranges.push({ entity: 'busyRange', userId, startDate: date, endDate: date });
    }
  }
  return ranges;
}

function listAvailabilityScopes(state, teamId) {
  const ranges = state
    .list('membership', { teamId, status: 'active' })
    .flatMap(({ userId }) => listBusyRanges(state, userId));
  return [...new Set(ranges.map(range => range.startDate.slice(0, 4)))].map(year => [
    `availability:${teamId}:${year}`,
    ranges.filter(range => range.startDate.startsWith(year)),
  ]);
}

function getUserScope(state, userId) {
  const user = state.get(userId);
  const invites = state
    .list('membership', { inviteEmail: user.email, status: 'invited' })
    .map(({ id, teamId, role, jobTitle }) => {
      const { name: teamName, colour: teamColour } = state.get(teamId);
      return { entity: 'invite', id, teamId, teamName, teamColour, role, jobTitle };
    });
  const blocks = state.list('personalBlock', { userId, isDeleted: undefined });
  const legs = state.list('travelLeg', { ownerUserId: userId });
  return ['user', [user, ...invites, ...blocks, ...legs]];
}

/** `crewId` is the reader's membership id, or null for a manager or the owner. */
function getEventScope(state, event, crewId) {
  const listRows = entity => state.list(entity, { eventId: event.id });
  const hotels = listRows('hotel').filter(
    hotel => !crewId || hotel.isWholeCrew || hotel.memberIds.includes(crewId),
  );
  const bookedLegs = listRows('travelLeg').filter(
    leg => leg.teamId && (!crewId || leg.membershipId === crewId),
  );
  const sharedRows = ['eventAssignment', 'session', 'scheduleItem', 'meal'].flatMap(listRows);
  return [`event:${event.id}`, [event, ...sharedRows, ...hotels, ...bookedLegs]];
}

function isEventVisibleToCrew(state, event, membershipId) {
  const isAssigned = state.list('eventAssignment', { eventId: event.id, membershipId }).length > 0;
  const isCancelledAfterPublishing = event.status === 'cancelled' && event.isPublishedOnce;
  return isAssigned && (event.status === 'published' || isCancelledAfterPublishing);
}

function listTeamScopes(state, { id, teamId, role }) {
  const crewId = role === 'crew' ? id : null;
  const events = state
    .list('event', { teamId })
    .filter(event => !crewId || isEventVisibleToCrew(state, event, crewId));
  const memberships = state
    .list('membership', { teamId })
    .filter(({ status }) => (crewId ? status === 'active' : status !== 'removed'))
    .map(member => ({
      ...member,
      displayName: state.get(member.userId)?.displayName ?? null,
      inviteEmail: !crewId || member.id === crewId ? member.inviteEmail : null,
    }));
  const vehicles = state
    .list('vehicle', { teamId })
    .map(vehicle => ({
      ...vehicle,
      eventIds: vehicle.eventIds.filter(eventId => events.some(event => event.id === eventId)),
    }))
    .filter(
      ({ driverMembershipId, eventIds }) =>
        !crewId || driverMembershipId === crewId || eventIds.length > 0,
    );
  return [
    [`team:${teamId}`, [state.get(teamId), ...memberships, ...vehicles]],
    ...events.map(event => getEventScope(state, event, crewId)),
    ...(crewId ? [] : listAvailabilityScopes(state, teamId)),
  ];
}

/** @returns {Map<string, object[]>} The user's rows by scope key; no scope is empty. */
export function getVisibleScopes(state, userId) {
  return new Map([
    getUserScope(state, userId),
    ...state.list('event', { ownerUserId: userId }).map(event => getEventScope(state, event, null)),
    ...state
      .list('membership', { userId, status: 'active' })
      .flatMap(membership => listTeamScopes(state, membership)),
  ]);
}
