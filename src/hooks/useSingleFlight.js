import { useRef } from 'react';

/**
 * Returns async `runSingleFlight(action)`, which skips `action` while an earlier one is pending.
 * A pending state disables its button only after a render, and a second tap can arrive before it.
 */
export function useSingleFlight() {
  const isPendingRef = useRef(false);

  return async function runSingleFlight(action) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  };
}
