import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a tree that failed to render with a screen whose button mounts it afresh. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    // After a failure during launch, the splash screen would cover the way back.
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRecover={() => this.setState({ hasFailed: false })} />;
  }
}

function CrashScreen({ onRecover }: { onRecover: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="screwdriver-wrench"
        title={t('common.errorTitle')}
        message={t('settings.crash.message')}
        action={{ label: t('settings.crash.recover'), onPress: onRecover }}
      />
    </Screen>
  );
}
