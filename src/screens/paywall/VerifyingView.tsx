import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { CenteredHeading } from '../../components/CenteredHeading';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { PaywallLayout } from './PaywallLayout';

const EMBLEM_SIZE = 96;

interface VerifyingViewProps {
  isDelayed: boolean;
  onClose: () => void;
}

export function VerifyingView({ isDelayed, onClose }: VerifyingViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const message = isDelayed ? t('paywall.verifying.delayed') : t('paywall.verifying.message');
  useAnnouncement(message);

  const spinner = (
    <View style={styles.emblem}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </View>
  );
  return (
    <PaywallLayout isCentered header={<ScreenHeader onClose={onClose} />}>
      <CenteredHeading emblem={spinner} title={t('paywall.verifying.title')} message={message} />
    </PaywallLayout>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tints.accent,
  },
}));
