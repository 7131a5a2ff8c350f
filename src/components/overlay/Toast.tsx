import { useEffect } from 'react';
import { View } from 'react-native';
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

const DEFAULT_DURATION_MS = 5000;
/** Clears the floating add button, and on a phone the tab bar under it. */
const BOTTOM_OFFSETS = { phone: 144, tablet: 84 };
/** Centred on the narrowest tablet, a toast of this width clears the side rail. */
const TABLET_MAX_WIDTH = 336;

/** Has the opposite theme's colours, so that it stands out from the cards under it. */
export function Toast({
  message,
  action,
  durationMs = DEFAULT_DURATION_MS,
  onHide,
}: ToastOptions & { onHide: () => void }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const bottomOffset = isTablet ? BOTTOM_OFFSETS.tablet : BOTTOM_OFFSETS.phone;
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeout);
  }, [onHide, durationMs]);

  return (
    <View style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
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
    </View>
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
