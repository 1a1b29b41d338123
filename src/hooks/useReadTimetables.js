import { listEventTimetables } from '../database/eventQueries';
import { useAccount } from './useAccount';

/**
 * Returns `readTimetables(events)`, which resolves with `{ event, team, sessions, scheduleItems,
 * meals }` for each of `events`. It reads once and caches nothing, as an export of a season needs.
 */
export function useReadTimetables() {
  const account = useAccount();
  return events => account.read(listEventTimetables, { events });
}
