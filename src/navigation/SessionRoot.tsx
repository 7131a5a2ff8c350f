import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { useAppStores } from '../hooks/useAppStores';
import { FormatProvider } from '../hooks/useFormat';
import { useSettings } from '../hooks/useSettings';
import { UserStoresContext } from '../hooks/useUserStores';
import { FirstSyncGate } from '../screens/auth/FirstSyncGate';
import { LockGate } from '../screens/lock/LockGate';
import { ThemeProvider, useTheme } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { RootNavigator } from './RootNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { UserEffects } from './UserEffects';

/** The signed-in tree is keyed by user, so no component state passes to the next account. */
export function SessionRoot() {
  const userStores = useStore(useAppStores().session, (state) => state.userStores);
  if (!userStores) return <SignedOutApp />;
  return (
    <UserStoresContext key={userStores.user.id} value={userStores}>
      <SignedInApp />
    </UserStoresContext>
  );
}

function SignedOutApp() {
  return (
    <OverlayProvider>
      <SystemColors />
      <ThemedNavigationContainer>
        <AuthNavigator />
      </ThemedNavigationContainer>
    </OverlayProvider>
  );
}

function SignedInApp() {
  const { theme, currency } = useSettings();
  return (
    <ThemeProvider preference={theme}>
      <SystemColors />
      <FormatProvider currency={currency}>
        <LockGate>
          <OverlayProvider>
            <FirstSyncGate>
              <ThemedNavigationContainer>
                <RootNavigator />
                <UserEffects />
              </ThemedNavigationContainer>
            </FirstSyncGate>
          </OverlayProvider>
        </LockGate>
      </FormatProvider>
    </ThemeProvider>
  );
}

/** Matches the status bar, and the native view that shows during a rotation, to the theme. */
function SystemColors() {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
