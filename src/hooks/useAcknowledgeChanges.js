import { useAccount } from './useAccount';

/** Returns async `acknowledgeChanges(eventId)`, which clears the event's change marks. */
export function useAcknowledgeChanges() {
  return useAccount()?.acknowledgeChanges;
}
