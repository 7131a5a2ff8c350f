import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { createThemedStyles, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';
import { Icon } from './Icon';
import { RowAccessibilityActionsContext } from './rowAccessibilityActions';
import { Text } from './Text';

/** A shorter drag, or one toward the end of the line, is left to taps, scrolling and Back. */
const ACTIVATION_DISTANCE = 10;
/** The drag distance from which releasing the row deletes it. */
const DELETE_DISTANCE = 120;

interface SwipeableRowProps {
  /** Must remove the row from its list. Without it, the row does not swipe. */
  onDelete: (() => void) | undefined;
  /** A `ListRow` in it also offers Delete as an accessibility action. */
  children: ReactNode;
}

/**
 * Deletes its row on a swipe toward the start of the line. The Swipeable of gesture-handler is not
 * used because it nearly doubles the number of components that a row mounts.
 */
export function SwipeableRow({ onDelete, children }: SwipeableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const directionSign = useIsRightToLeft() ? 1 : -1;
  const dragDistance = useSharedValue(0);
  const [wasDragged, setWasDragged] = useState(false);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: directionSign * dragDistance.get() }],
  }));
  if (!onDelete) return children;

  const deleteRow = () => {
    playHaptic('delete');
    onDelete();
  };
  const swipeGesture = Gesture.Pan()
    .activeOffsetX(directionSign * ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(setWasDragged, true))
    .onUpdate(({ translationX }) => dragDistance.set(Math.max(0, directionSign * translationX)))
    .onEnd((_event, isReleased) => {
      if (isReleased && dragDistance.get() >= DELETE_DISTANCE) scheduleOnRN(deleteRow);
      else dragDistance.set(withTiming(0));
    });
  const accessibilityActions = {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      if (nativeEvent.actionName === 'delete') deleteRow();
    },
  };

  return (
    <View style={styles.frame}>
      {wasDragged && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.action]}>
          <Icon name="trash" color="danger" />
          <Text variant="label" color="danger">
            {t('common.delete')}
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={[styles.content, dragStyle]}>
          <RowAccessibilityActionsContext value={accessibilityActions}>
            {children}
          </RowAccessibilityActionsContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  frame: { overflow: 'hidden' },
  content: { backgroundColor: colors.surface },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: tints.danger,
  },
}));
