import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  darkTheme,
  lightTheme,
  useLayout,
  useTheme,
  radii,
  sizes,
  spacing,
  ThemeProvider,
  TRANSITION_MS,
} from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import type { ToastOptions } from './overlayContext';

const DURATION_MS = 5000;
/** Clears the floating add button, and on a phone the tab bar under it. */
const BOTTOM_OFFSETS = { phone: 144, tablet: 84 };
/** Clears a form's Save button above the keyboard. */
const KEYBOARD_OFFSET = 84;
/** Centred on the narrowest tablet, a toast of this width clears the side rail. */
const TABLET_MAX_WIDTH = 336;

/** Has the opposite theme's colours, so that it stands out from the cards under it. */
export function Toast({ message, action, onHide }: ToastOptions & { onHide: () => void }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const bottom = insets.bottom + (isTablet ? BOTTOM_OFFSETS.tablet : BOTTOM_OFFSETS.phone);
  useAnnouncement(action ? `${message}, ${action.label}` : message);

  useEffect(() => {
    const timeout = setTimeout(onHide, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [onHide]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - KEYBOARD_OFFSET }}
      style={[styles.container, { bottom }]}
    >
      <Animated.View
        entering={FadeInDown.duration(TRANSITION_MS)}
        style={[styles.toast, isTablet && styles.tabletToast]}
      >
        <ThemeProvider preference={isDark ? 'light' : 'dark'}>
          <Text role="alert" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </ThemeProvider>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: (isDark ? lightTheme : darkTheme).colors.surface,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  tabletToast: { maxWidth: TABLET_MAX_WIDTH },
  message: { flex: 1, paddingVertical: spacing.md },
}));
