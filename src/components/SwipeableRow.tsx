import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useServices } from '../hooks/useServices';
import { createThemedStyles, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';
import { Icon } from './Icon';
import { RowAccessibilityActionsContext } from './rowAccessibilityActions';
import { Text } from './Text';

/** The drag distance from which releasing the row deletes it. */
const DELETE_THRESHOLD = 120;
/**
 * Disables the other direction. Swipeable would take it from the back gesture, and would open on it
 * when rounding gives the empty action area a width.
 */
const UNREACHABLE_DISTANCE = 100_000;
const LEFTWARD_SWIPE = {
  rightThreshold: DELETE_THRESHOLD,
  leftThreshold: UNREACHABLE_DISTANCE,
  dragOffsetFromLeftEdge: UNREACHABLE_DISTANCE,
};
const RIGHTWARD_SWIPE = {
  leftThreshold: DELETE_THRESHOLD,
  rightThreshold: UNREACHABLE_DISTANCE,
  dragOffsetFromRightEdge: UNREACHABLE_DISTANCE,
};

interface SwipeableRowProps {
  /** Must remove the row from its list. Without it, the row does not swipe. */
  onDelete: (() => void) | undefined;
  /** A `ListRow` in it also offers Delete as an accessibility action. */
  children: ReactNode;
}

/** Deletes its row on a swipe toward the start of the line. */
export function SwipeableRow({ onDelete, children }: SwipeableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DirectionProvider } = useServices();
  const isRightToLeft = useIsRightToLeft();
  if (!onDelete) {
    return children;
  }

  const deleteRow = () => {
    playHaptic('delete');
    onDelete();
  };
  const accessibilityActions = {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      if (nativeEvent.actionName === 'delete') deleteRow();
    },
  };
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  const renderDeleteAction = () => (
    <View aria-hidden style={styles.actionArea}>
      <DirectionProvider direction={direction}>
        <View style={styles.action}>
          <Icon name="trash" color="danger" />
          <Text variant="label" color="danger">
            {t('common.delete')}
          </Text>
        </View>
      </DirectionProvider>
    </View>
  );

  // Swipeable positions its action areas by physical side and mirrors them itself.
  return (
    <DirectionProvider direction="ltr">
      <Swipeable
        renderLeftActions={isRightToLeft ? renderDeleteAction : undefined}
        renderRightActions={isRightToLeft ? undefined : renderDeleteAction}
        {...(isRightToLeft ? RIGHTWARD_SWIPE : LEFTWARD_SWIPE)}
        onSwipeableWillOpen={deleteRow}
        childrenContainerStyle={styles.content}
      >
        <DirectionProvider direction={direction}>
          <RowAccessibilityActionsContext value={accessibilityActions}>
            {children}
          </RowAccessibilityActionsContext>
        </DirectionProvider>
      </Swipeable>
    </DirectionProvider>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  content: { backgroundColor: colors.surface },
  actionArea: { flex: 1, justifyContent: 'center', backgroundColor: tints.danger },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
