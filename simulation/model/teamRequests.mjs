// The team routes that are not queued.

export function addTeam(state, userId, { id, name, colour, membershipId }) {
  state.set({ entity: 'team', id, name, colour, createdBy: userId });
  state.set({
    entity: 'membership',
    id: membershipId,
    teamId: id,
    userId,
    inviteEmail: state.get(userId).email,
    role: 'manager',
    jobTitle: '',
    status: 'active',
  });
}

function deleteTeam(state, userId, teamId) {
  if (!state.isManager(userId, teamId)) {
    return false;
  }
  state.deleteWhere(row => row.id === teamId);
  return true;
}

function leaveTeam(state, userId, teamId) {
  const membership = state.findActiveMembership(userId, teamId);
  if (!membership || !state.hasOtherManager(membership)) {
    return false;
  }
  membership.status = 'removed';
  return true;
}

const createInviteAnswer = status => (state, userId, membershipId) => {
  const membership = state.get(membershipId);
  if (membership?.inviteEmail !== state.get(userId).email) {
    return false;
  }
  if (membership.status === 'invited') {
    Object.assign(membership, { status, userId: status === 'active' ? userId : null });
  }
  return membership.status === status;
};

const HANDLERS = {
  leave: leaveTeam,
  accept: createInviteAnswer('active'),
  decline: createInviteAnswer('declined'),
};

/**
 * Returns whether the request succeeds. `path` is `/teams/<id>` for a deletion, `/teams/<id>/leave`
 * or `/invites/<id>/<answer>`.
 */
export function applyTeamRequest(state, userId, path) {
  const [, , id, action] = path.split('/');
  const isSuccessful = (HANDLERS[action] ?? deleteTeam)(state, userId, id);
  state.cascade();
  return isSuccessful;
}
