import { useCallback } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 14;
const STEP_DISTANCE = 56;
// A flick counts with the distance that it would cover in this time.
const PROJECTION_SECONDS = 0.1;
const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 180;

/** `slideStyle` follows a sideways swipe, which ends in `onStep` with 1 (next) or -1 (previous). */
export function usePagingSwipe(onStep) {
  const translateX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => translateX.set(translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) >= STEP_DISTANCE) {
        const step = distance < 0 ? 1 : -1;
        onStep(step);
        translateX.set(step * SLIDE_DISTANCE);
      }
      translateX.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    },
  });

  const isSliding = useCallback(() => translateX.get() !== 0, [translateX]);

  return { panGesture, slideStyle, isSliding };
}
