import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type SyncState, useSync } from '../../hooks/useSync';
import { Banner } from '../Banner';

function describeProblem(
  { rejectedCount, pendingCount, isOffline, failureSource }: SyncState,
  t: TFunction,
): ComponentProps<typeof Banner> | undefined {
  if (isOffline) {
    const message =
      pendingCount > 0
        ? t('sync.banner.offlinePending', { count: pendingCount })
        : t('sync.banner.offline');
    return { tone: 'neutral', icon: 'cloud-arrow-up', message };
  }
  if (rejectedCount > 0) {
    return { tone: 'danger', message: t('sync.banner.rejected', { count: rejectedCount }) };
  }
  if (failureSource) {
    const message = t(`sync.banner.${failureSource}Failure`);
    return { tone: 'warning', icon: 'triangle-exclamation', message };
  }
  return undefined;
}

/** Renders nothing while sync works. Pressing it opens the list of unsynced changes. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const problem = useSync(useShallow((state: SyncState) => describeProblem(state, t)));
  if (!problem) return null;
  return (
    <View style={style}>
      <Banner {...problem} onPress={() => navigation.navigate('UnsyncedChanges')} />
    </View>
  );
}
