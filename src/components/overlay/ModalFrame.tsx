import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing, TRANSITION_MS } from '../../theme';
import { useDragToDismiss } from './useDragToDismiss';

interface ModalFrameProps {
  label: string;
  placement: 'bottom' | 'center';
  /** Called on a tap outside, a downward drag, Android's back and a screen reader's escape. */
  onDismiss: () => void;
  maxWidth?: number;
  children: ReactNode;
}

/** The scrim and the panel of a sheet or dialog. */
export function ModalFrame({
  label,
  placement,
  onDismiss,
  maxWidth = sizes.formColumn,
  children,
}: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAtBottom = placement === 'bottom';
  const { dragGesture, dragStyle } = useDragToDismiss(isAtBottom, onDismiss);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    // A view that has only layout styles is flattened, and its escape handler is lost with it.
    <View collapsable={false} style={styles.fill} onAccessibilityEscape={onDismiss}>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={styles.scrim}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View
          style={[
            styles.passThrough,
            isAtBottom ? styles.bottom : [styles.center, { marginBottom: insets.bottom }],
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            entering={(isAtBottom ? SlideInDown : FadeInDown).duration(TRANSITION_MS)}
            exiting={(isAtBottom ? SlideOutDown : FadeOut).duration(TRANSITION_MS)}
            style={[styles.dialog, { maxWidth }]}
          >
            <GestureDetector gesture={dragGesture}>
              <Animated.View
                style={[
                  styles.panel,
                  isAtBottom && [styles.bottomPanel, { paddingBottom: insets.bottom }],
                  dragStyle,
                ]}
              >
                {isAtBottom && <View style={styles.dragHandle} />}
                {children}
              </Animated.View>
            </GestureDetector>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: { flexShrink: 1, width: '100%' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  bottomPanel: { borderBottomStartRadius: 0, borderBottomEndRadius: 0, borderBottomWidth: 0 },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
}));
