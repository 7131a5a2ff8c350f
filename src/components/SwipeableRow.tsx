import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useServices } from '../hooks/useServices';
import { createThemedStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { RowAccessibilityActionsContext } from './rowAccessibilityActions';
import { Text } from './Text';
import { playHaptic } from '../utils/haptics';

/** The drag distance from which releasing the row deletes it. */
const DELETE_THRESHOLD = 120;

interface SwipeableRowProps {
  /** Without it, the row does not swipe. */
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
  const swipeable = useRef<SwipeableMethods>(null);
  if (!onDelete) {
    return children;
  }

  const deleteRow = () => {
    // A virtualised list reuses this component for another record.
    swipeable.current?.reset();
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
        ref={swipeable}
        renderLeftActions={isRightToLeft ? renderDeleteAction : undefined}
        renderRightActions={isRightToLeft ? undefined : renderDeleteAction}
        leftThreshold={DELETE_THRESHOLD}
        rightThreshold={DELETE_THRESHOLD}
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
