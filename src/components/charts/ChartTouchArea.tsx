import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { findNearestIndex } from './axis';

/** A drag selects only once it is clearly horizontal, so that the screen still scrolls. */
const DRAG_THRESHOLD = 8;

export interface ChartSelection {
  /** What the chart shows, for screen readers. */
  summary: string;
  selectedIndex: number | undefined;
  /** The selected item's values, for screen readers. */
  selectionText: string | undefined;
  onSelect: (index: number | undefined) => void;
}

interface ChartTouchAreaProps extends ChartSelection {
  /** The position of each item, from 0 to 1. */
  positions: readonly number[];
  width: number;
}

/** Selects an item on a tap or drag, and steps through the items for screen readers. */
export function ChartTouchArea({
  summary,
  selectedIndex,
  selectionText,
  onSelect,
  positions,
  width,
}: ChartTouchAreaProps) {
  const isRightToLeft = useIsRightToLeft();
  const lastIndex = positions.length - 1;

  function findIndexAt(x: number): number {
    return findNearestIndex(positions, isRightToLeft ? 1 - x / width : x / width);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSelect(findIndexAt(x) === selectedIndex ? undefined : findIndexAt(x)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(findIndexAt(x)));

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const firstIndex = step > 0 ? 0 : lastIndex;
    const index = selectedIndex === undefined ? firstIndex : selectedIndex + step;
    onSelect(index < 0 || index > lastIndex ? undefined : index);
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS gives the adjustable trait to this role only, not to role="slider".
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={positions.length}
        aria-valuenow={selectedIndex === undefined ? 0 : selectedIndex + 1}
        aria-valuetext={selectionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepSelection}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
