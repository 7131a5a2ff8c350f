import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { useLayout } from '../theme';

export function useTabScreenOptions(): BottomTabNavigationOptions {
  const { isTablet } = useLayout();
  return {
    headerShown: false,
    // `left` is the start of the row, which is on the right in Arabic.
    tabBarPosition: isTablet ? 'left' : 'bottom',
    // A hidden tab does not re-render when a record changes.
    freezeOnBlur: true,
  };
}
