// The heights of the mounted bottom bars (tab bar and footers), which a toast must not cover.
import { useEffect, useId, useSyncExternalStore } from 'react';

const heightByBarId = new Map();
const listeners = new Set();

function notifyListeners() {
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function getMaxHeight() {
  return Math.max(0, ...heightByBarId.values());
}

/** Returns the `onLayout` handler of a bar at the bottom edge, which keeps toasts above it. */
export function useBottomBarLayout() {
  const barId = useId();

  useEffect(
    () => () => {
      heightByBarId.delete(barId);
      notifyListeners();
    },
    [barId],
  );

  return ({ nativeEvent }) => {
    heightByBarId.set(barId, nativeEvent.layout.height);
    notifyListeners();
  };
}

/** The height of the tallest mounted bottom bar, or 0. */
export function useBottomBarHeight() {
  return useSyncExternalStore(subscribe, getMaxHeight);
}
