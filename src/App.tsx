import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorState } from './components/ErrorState';
import { Screen } from './components/Screen';
import { AppStoresContext } from './hooks/useAppStores';
import { useLaunch } from './hooks/useLaunch';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './i18n/createI18n';
import { SessionRoot } from './navigation/SessionRoot';
import { ErrorBoundary } from './screens/error/ErrorBoundary';
import type { Services } from './services/services';
import { ThemeProvider } from './theme';
import { FONT_ASSETS } from './theme/fonts';

export function App({ services }: { services: Services }) {
  const { DirectionProvider, layoutDirection } = services;
  const [i18n] = useState(() => createI18n(layoutDirection.isRightToLeft ? 'ar' : 'en'));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <DirectionProvider direction={layoutDirection.isRightToLeft ? 'rtl' : 'ltr'}>
                <ThemeProvider preference="system">
                  <ErrorBoundary>
                    <LaunchGate />
                  </ErrorBoundary>
                </ThemeProvider>
              </DirectionProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** Leaves the splash screen up until the fonts and the user's records are loaded. */
function LaunchGate() {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { launch, retryLaunch } = useLaunch();
  const isLoading = launch.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (launch.status === 'failed') {
    return (
      <Screen>
        <ErrorState message={t('navigation.launchFailed')} onRetry={retryLaunch} />
      </Screen>
    );
  }
  return (
    <AppStoresContext value={launch.stores}>
      <SessionRoot />
    </AppStoresContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
