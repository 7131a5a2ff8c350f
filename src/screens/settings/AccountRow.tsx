import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useIsPro } from '../../hooks/useEntitlement';
import { useUserStores } from '../../hooks/useUserStores';
import { spacing } from '../../theme';
import { useSyncSummary } from './useSyncSummary';

export function AccountRow() {
  const { t } = useTranslation();
  const { email } = useUserStores().user;
  const isPro = useIsPro();
  const summary = useSyncSummary();

  return (
    <View accessible style={styles.row}>
      <IconCircle icon="user" />
      <View style={styles.description}>
        <Text
          variant="bodyStrong"
          isLeftToRight
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          ellipsizeMode="middle"
        >
          {email}
        </Text>
        <Text variant="caption" color={summary.color}>
          {summary.text}
        </Text>
      </View>
      {isPro && <Badge tone="accent" label={t('settings.proBadge')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  description: { flex: 1 },
});
