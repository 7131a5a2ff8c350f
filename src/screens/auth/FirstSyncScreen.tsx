import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useSync } from '../../hooks/useSync';
import { useTheme } from '../../theme';
import { useSignOut } from '../settings/useSignOut';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const failure = useSync((state) => (state.isOffline ? 'offline' : state.failureSource));

  return (
    <Screen
      width="form"
      footer={<Button variant="link" label={t('settings.signOut')} onPress={signOut} />}
    >
      {failure ? <SyncFailure cause={t(`auth.firstSync.failures.${failure}`)} /> : <SyncProgress />}
    </Screen>
  );
}

function SyncProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const count = useSync((state) => state.pulledRecordCount);

  return (
    <EmptyState
      icon="cloud-arrow-down"
      title={t('auth.firstSync.title')}
      message={t('auth.firstSync.message')}
    >
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      <Text variant="label" color="textSecondary" isCentered>
        {count === 0
          ? t('auth.firstSync.connecting')
          : t('auth.firstSync.progress', { count, number: formatNumber(count) })}
      </Text>
    </EmptyState>
  );
}

function SyncFailure({ cause }: { cause: string }) {
  const { t } = useTranslation();
  const isSyncing = useSync((state) => state.phase === 'syncing' && !state.isOffline);
  const requestSync = useSync((state) => state.requestSync);
  useAnnouncement(cause);

  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="warning"
      title={t('auth.firstSync.failedTitle')}
      message={cause}
    >
      <Button label={t('common.retry')} isLoading={isSyncing} onPress={() => void requestSync()} />
    </EmptyState>
  );
}
