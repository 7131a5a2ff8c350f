import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { PaywallHeading } from './PaywallHeading';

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
    <Screen hasPattern width="form" header={<ScreenHeader onClose={onClose} />}>
      <View style={styles.content}>
        <PaywallHeading emblem={spinner} title={t('paywall.verifying.title')} message={message} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: EMBLEM_SIZE,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tints.accent,
  },
}));
