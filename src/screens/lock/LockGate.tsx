import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ContentHiddenContext } from '../../hooks/useIsContentHidden';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { useUserStores } from '../../hooks/useUserStores';
import { createLockStore } from '../../store/lockStore';
import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';

/**
 * Hides `children` while the app is locked or not in front. They stay mounted, so a half-filled form
 * survives, and a screen that a notification opens is hidden with the rest.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { biometrics } = useServices();
  const isEnabled = useSettings().biometricLock;
  const lock = useStore(useLockStore());
  const { watchLifecycle, isLocked } = lock;
  const isCovered = isEnabled && !lock.isAppActive && !isLocked;

  useEffect(watchLifecycle, [watchLifecycle]);
  useEffect(() => {
    if (!isEnabled) return;
    void biometrics.setAppSwitcherProtection(true);
    return () => void biometrics.setAppSwitcherProtection(false);
  }, [biometrics, isEnabled]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked || isCovered}
        collapsable={false}
        style={isLocked ? styles.hidden : styles.fill}
      >
        <ContentHiddenContext value={isLocked || isCovered}>
          {lock.hasBeenUnlocked && children}
        </ContentHiddenContext>
      </View>
      {isLocked && <LockScreen lock={lock} />}
      {isCovered && <AppSwitcherCover />}
    </View>
  );
}

function useLockStore() {
  const { t } = useTranslation();
  const services = useServices();
  const { getSettings } = useUserStores();
  const isRestored = useSession((state) => state.isRestored);
  const [store] = useState(() =>
    createLockStore({
      services,
      isInitiallyLocked: isRestored && getSettings().biometricLock,
      isEnabled: () => getSettings().biometricLock,
      getPromptTexts: () => ({ message: t('lock.unlockPrompt'), cancelLabel: t('common.cancel') }),
    }),
  );
  return store;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select({
    // On iOS, `display: 'none'` would destroy the native views, and with them every scroll offset.
    // UIKit gives no keyboard focus to a view that is transparent or takes no touches.
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    // Android keeps the views, and a hardware keyboard reaches all that are merely transparent.
    default: { display: 'none' },
  }),
});
