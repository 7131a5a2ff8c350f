import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTheme } from '../theme';

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  return (
    <NavigationContainer theme={theme} direction={useIsRightToLeft() ? 'rtl' : 'ltr'}>
      {children}
    </NavigationContainer>
  );
}
