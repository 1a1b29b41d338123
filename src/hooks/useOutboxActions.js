import { useAccount } from './useAccount';

/** Async `applyAgain(id)` for a failed entry, and `discard(id)` for any entry. */
export function useOutboxActions() {
  const account = useAccount();
  return { applyAgain: account?.applyAgain, discard: account?.discard };
}
