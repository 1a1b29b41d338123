import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './useAccount';

/**
 * Calls `listener({ entries })` once for each sync that reverted changes. `entries` are the
 * rejected and superseded `OutboxEntry`s (see `useOutbox`), without `dependents`.
 */
export function useSyncNotices(listener) {
  const account = useAccount();
  const handleNotice = useEffectEvent(listener);
  useEffect(() => account?.subscribeToNotices(notice => handleNotice(notice)), [account]);
}
