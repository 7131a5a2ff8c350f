import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { BenefitList } from './BenefitList';
import { PaywallHeading } from './PaywallHeading';

export function SuccessView({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('paywall.success.title'));
  useEffect(() => playHaptic('save'), []);

  const footer = <Button label={t('paywall.success.continue')} onPress={onContinue} />;
  return (
    <Screen hasPattern width="form" footer={footer}>
      <View style={styles.content}>
        <PaywallHeading
          emblem={<IconCircle icon="crown" size={96} />}
          title={t('paywall.success.title')}
          message={t('paywall.success.message')}
        />
        <BenefitList isUnlocked />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.xl },
});
