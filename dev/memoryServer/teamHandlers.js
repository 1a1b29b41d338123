import { randomUUID } from 'node:crypto';
import { ApiError } from '../../server/src/errors';
import { findActiveMembership, isLastManager, isManager } from './store';

function requireRow(row) {
  if (!row) {
    throw new ApiError('NOT_FOUND', 'The row does not exist or is not visible to the user');
  }
  return row;
}

function requireManager(store, teamId, user) {
  requireRow(findActiveMembership(store, teamId, user));
  if (!isManager(store, teamId, user)) {
    throw new ApiError('FORBIDDEN', 'The user does not manage the team');
  }
}

function requireOwnInvite(store, { user, params }) {
  const values = { id: params.membershipId, inviteEmail: user.email, status: 'invited' };
  return requireRow(store.find('membership', values));
}

export const teamHandlers = {
  'POST /teams'(store, { user, body }) {
    const existingTeam = store.find('team', { id: body.id });
    if (existingTeam) {
      requireManager(store, existingTeam.id, user);
      return store.update(existingTeam, body);
    }
    const createdAt = new Date().toISOString();
    const team = store.insert('team', { id: randomUUID(), ...body, createdBy: user.id, createdAt });
    store.insert('membership', {
      id: randomUUID(),
      teamId: team.id,
      userId: user.id,
      inviteEmail: user.email,
      role: 'manager',
      jobTitle: '',
      status: 'active',
    });
    return team;
  },
  'DELETE /teams/{teamId}'(store, { user, params: { teamId } }) {
    requireManager(store, teamId, user);
    [{ id: teamId }, ...store.list('membership', { teamId })].forEach(store.remove);
  },
  'POST /teams/{teamId}/leave'(store, { user, params }) {
    const membership = requireRow(findActiveMembership(store, params.teamId, user));
    if (isLastManager(store, membership)) {
      throw new ApiError('LAST_MANAGER', 'The user is the only manager of the team');
    }
    store.update(membership, { status: 'removed' });
  },
  'POST /invites/{membershipId}/accept'(store, request) {
    store.update(requireOwnInvite(store, request), { status: 'active', userId: request.user.id });
  },
  'POST /invites/{membershipId}/decline'(store, request) {
    store.update(requireOwnInvite(store, request), { status: 'declined' });
  },
  'POST /invites/{membershipId}/resend'(store, { user, params }) {
    const invite = store.find('membership', { id: params.membershipId, status: 'invited' });
    requireRow(invite && isManager(store, invite.teamId, user));
  },
};
