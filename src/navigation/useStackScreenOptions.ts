import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackScreenOptions(): Record<'card' | 'modal', StackNavigationOptions> {
  const isMotionReduced = useReducedMotion();
  return {
    card: {
      headerShown: false,
      cardStyle: { flex: 1 },
      animation: isMotionReduced ? 'none' : 'default',
    },
    // Full screen, so that the safe areas and the keyboard offset are those of any other screen.
    // A slide would start an autofocused input below the window, and the form would scroll past it.
    modal: { animation: isMotionReduced ? 'none' : 'fade_from_bottom', gestureEnabled: false },
  };
}
