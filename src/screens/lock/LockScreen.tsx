import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isPasscodeOffered, type LockState } from '../../store/lockStore';
import { spacing } from '../../theme';

export function LockScreen({ lock }: { lock: LockState }) {
  const { t } = useTranslation();
  useAnnouncement(t('lock.title'));

  useEffect(() => {
    Keyboard.dismiss();
    // Without this listener, Android's back button would close the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" aria-modal aria-label={t('lock.title')} style={StyleSheet.absoluteFill}>
      <Screen width="form">
        <View style={styles.column}>
          <CenteredHeading
            emblem={<AppLogo />}
            title={t('lock.title')}
            message={t('lock.message')}
            style={styles.heading}
          />
          <Button
            icon="fingerprint"
            label={t('lock.unlock')}
            isLoading={lock.isPrompting}
            onPress={() => void lock.unlock()}
          />
          <View style={styles.notice}>
            {lock.failureCount > 0 && (
              <Banner
                tone="warning"
                isAlert
                message={t(isPasscodeOffered(lock) ? 'lock.usePasscode' : 'lock.failed')}
              />
            )}
          </View>
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 340,
    gap: spacing.md,
  },
  heading: { marginBottom: spacing.md },
  // Reserved, so that the button stays under the thumb when the notice appears.
  notice: { minHeight: 66 },
});
