import { getEventDetail } from '../database/eventQueries';
import { useAccount } from './useAccount';

/**
 * Returns `readEventDetails(eventIds)`, which resolves with the `useEventDetail` data of each event
 * that still exists. It reads once and caches nothing, as an export of a whole season needs.
 */
export function useReadEventDetails() {
  const account = useAccount();
  return async function readEventDetails(eventIds) {
    const details = await Promise.all(
      eventIds.map(eventId => account.read(getEventDetail, { eventId })),
    );
    return details.filter(Boolean);
  };
}
