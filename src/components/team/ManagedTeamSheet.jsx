import { useTeam } from '../../hooks/useTeam';
import { MissingSheet } from '../MissingContent';

/** Renders a manager's sheet with the team's detail, or explains that it is no longer theirs. */
export function ManagedTeamSheet({ teamId, children }) {
  const teamDetail = useTeam(teamId).data;
  if (teamDetail === undefined) {
    return null;
  }
  return teamDetail?.membership.role === 'manager' ? children(teamDetail) : <MissingSheet />;
}
