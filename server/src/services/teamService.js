import { randomUUID } from 'node:crypto';
import { withUserTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import {
  deleteManagedTeam,
  endOwnMembership,
  findTeam,
  insertTeam,
  lockTeam,
} from '../repositories/teamRepository.js';

/** Runs `operation(client, team)` under the team's lock, or throws NOT_FOUND for a non-member. */
function withLockedTeam({ pool }, { userId, teamId }, operation) {
  return withUserTransaction(pool, userId, async client => {
    await lockTeam(client, teamId);
    const team = await findTeam(client, teamId);
    if (!team) throw new ApiError('NOT_FOUND', 'The user is not an active member of teamId');
    await operation(client, team);
  });
}

export function createTeam({ pool }, userId, { id = randomUUID(), name, colour }) {
  return withUserTransaction(pool, userId, async client => {
    const isStored = await insertTeam(client, { id, name, colour });
    if (!isStored)
      throw new ApiError('FORBIDDEN', 'id belongs to a team that the user does not manage');
    return findTeam(client, id);
  });
}

export function deleteTeam(context, userId, teamId) {
  return withLockedTeam(context, { userId, teamId }, async client => {
    const isDeleted = await deleteManagedTeam(client, teamId);
    if (!isDeleted) throw new ApiError('FORBIDDEN', 'Only a manager can delete a team');
  });
}

export function leaveTeam(context, userId, teamId) {
  return withLockedTeam(context, { userId, teamId }, async (client, { id, name }) => {
    try {
      await endOwnMembership(client, teamId);
    } catch (error) {
      if (error.constraint !== 'last_manager') throw error;
      throw new ApiError('LAST_MANAGER', 'The user is the only manager of teamId', [{ id, name }]);
    }
  });
}
