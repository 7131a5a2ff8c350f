import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '../../theme';

/** Exceeds the touch slop of a scroll view or picker in the sheet, which therefore takes the drag. */
const ACTIVATION_DISTANCE = 20;
const DISMISS_DISTANCE = 120;
/** A release counts as if the drag continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.15;

/**
 * Returns the gesture that dismisses a bottom sheet on a downward drag, and the style that moves the
 * sheet with it. Reanimated skips the return animation when the system reduces motion.
 */
export function useDragToDismiss(isEnabled: boolean, onDismiss: () => void) {
  const offset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .withTestId('dragToDismiss')
    .enabled(isEnabled)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isReleased) => {
      const projectedDistance = translationY + velocityY * PROJECTION_SECONDS;
      const shouldDismiss = isReleased && projectedDistance >= DISMISS_DISTANCE;
      if (shouldDismiss) scheduleOnRN(onDismiss);
      // A dismissed sheet unmounts during the delay, unless `onDismiss` keeps it open.
      const delayMs = shouldDismiss ? TRANSITION_MS : 0;
      offset.set(withDelay(delayMs, withTiming(0, { duration: TRANSITION_MS })));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, dragStyle };
}
