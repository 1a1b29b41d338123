import { useMemo } from 'react';
import { useEvents } from './useEvents';

/** The rows of `useEvents` that belong to one team; undefined until they are read. */
export function useTeamEvents(teamId) {
  const events = useEvents().data;
  return useMemo(() => events?.filter(event => event.teamId === teamId), [events, teamId]);
}
