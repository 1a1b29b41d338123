import { useMemo } from 'react';
import { buildCrewRows, listCrewConflicts } from '../../domain/availability.js';
import { listCurrentMembers } from '../../domain/members.js';
import { useBusyRanges } from '../../hooks/useBusyRanges';
import { useTeamAssignments } from '../../hooks/useTeamAssignments';
import { useTeamEvents } from '../../hooks/useTeamEvents';
import { useToday } from '../../hooks/useToday';

/**
 * What the workspace's tabs share, read once so that switching tabs needs no query.
 *
 * @returns {{ today: string, events: object[], rows: object[], conflicts: object[] } | undefined}
 *   `rows` come from `buildCrewRows` and `conflicts` from `listCrewConflicts`.
 */
export function useCrewSchedule(teamId, memberships) {
  const today = useToday();
  const events = useTeamEvents(teamId);
  const assignments = useTeamAssignments(teamId).data;
  const busyRanges = useBusyRanges(teamId).data;

  return useMemo(() => {
    if (!memberships || !events || !assignments || !busyRanges) {
      return undefined;
    }
    const members = listCurrentMembers(memberships);
    const rows = buildCrewRows({ members, busyRanges, assignments });
    return { today, events, rows, conflicts: listCrewConflicts(rows, events, today) };
  }, [memberships, events, assignments, busyRanges, today]);
}
