import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { PRO_FEATURE_ICONS } from '../../components/pro/proFeatures';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const FEATURES = ['vehicleLimit', 'analytics', 'photos', 'export'] as const;

export function BenefitList({ isUnlocked = false }: { isUnlocked?: boolean }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {FEATURES.map((feature) => (
        <View key={feature} style={styles.row}>
          <Icon name={PRO_FEATURE_ICONS[feature]} color="accent" />
          <Text style={styles.label}>{t(`paywall.benefit.${feature}`)}</Text>
          {isUnlocked && <Icon name="check" color="success" />}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});
