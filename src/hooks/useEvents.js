import { listEvents } from '../database/eventQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/**
 * Every event by start date, each with `team: { id, name, colour }|null`, `isAssigned` (true for a
 * personal event), `canEdit`, `crewCount`, `changeCount` and `isQueued`.
 */
export function useEvents() {
  return useAccountQuery(queryKeys.events(), listEvents);
}
