// The heights of the mounted bottom bars (tab bar and footers), which a toast must not cover.
import { useEffect, useId, useSyncExternalStore } from 'react';
import { createEmitter } from '../domain/observable.js';

const heightByBarId = new Map();
const heightChanges = createEmitter();

function getMaxHeight() {
  return Math.max(0, ...heightByBarId.values());
}

/** Returns the `onLayout` handler of a bar at the bottom edge, which keeps toasts above it. */
export function useBottomBarLayout() {
  const barId = useId();

  useEffect(
    () => () => {
      heightByBarId.delete(barId);
      heightChanges.emit();
    },
    [barId],
  );

  return ({ nativeEvent }) => {
    heightByBarId.set(barId, nativeEvent.layout.height);
    heightChanges.emit();
  };
}

/** The height of the tallest mounted bottom bar, or 0. */
export function useBottomBarHeight() {
  return useSyncExternalStore(heightChanges.subscribe, getMaxHeight);
}
