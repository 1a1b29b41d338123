import { useQueryClient } from '@tanstack/react-query';
import { getEventDetail, listEventChanges } from '../database/eventQueries';
import { queryKeys } from './queryKeys';
import { getAccountQueryOptions } from './useAccountQuery';
import { useClient } from './useClient';

/**
 * Returns `prefetchEvent(eventId)`, which starts the reads of `useEventDetail` and `useEventChanges`.
 * Called when a press begins, it lets the weekend open with its content.
 */
export function usePrefetchEvent() {
  const client = useClient();
  const queryClient = useQueryClient();

  return function prefetchEvent(eventId) {
    const prefetchQuery = (queryKey, query) =>
      queryClient.prefetchQuery(
        getAccountQueryOptions(client.getAccount(), queryKey, query, { eventId }),
      );
    prefetchQuery(queryKeys.eventDetail(eventId), getEventDetail);
    prefetchQuery(queryKeys.eventChanges(eventId), listEventChanges);
  };
}
