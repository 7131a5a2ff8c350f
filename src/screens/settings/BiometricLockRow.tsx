import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { useSaveSettings } from './useSaveSettings';

export function BiometricLockRow() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { biometricLock } = useSettings();
  const saveSettings = useSaveSettings();
  const [notice, setNotice] = useState<string>();

  async function changeLock(shouldEnable: boolean) {
    const enrollment = await biometrics.getEnrollment();
    if (shouldEnable && enrollment !== 'biometrics') return setNotice(t('lock.notEnrolled'));
    if (enrollment === 'none') return setNotice(t('lock.noDeviceLock'));

    setNotice(undefined);
    const outcome = await biometrics.authenticate({
      message: t(shouldEnable ? 'lock.enablePrompt' : 'lock.disablePrompt'),
      cancelLabel: t('common.cancel'),
      isPasscodeAllowed: true,
    });
    if (outcome === 'succeeded') saveSettings({ biometricLock: shouldEnable });
  }

  return (
    <>
      <SwitchRow
        icon="fingerprint"
        label={t('settings.biometricLock')}
        value={biometricLock}
        onChange={(shouldEnable) => void changeLock(shouldEnable)}
      />
      {notice !== undefined && (
        <View style={styles.notice}>
          <Banner tone="warning" isAlert message={notice} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
