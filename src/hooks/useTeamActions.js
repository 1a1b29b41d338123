import { useClient } from './useClient';

/**
 * Async actions that need a connection and throw ApiError: `createTeam({ id, name, colour })`, which
 * resolves with the team; `deleteTeam(teamId)`, `leaveTeam(teamId)`; and `acceptInvite`,
 * `declineInvite` and `resendInvite`, which take the membership id.
 */
export function useTeamActions() {
  return useClient().teamActions;
}
