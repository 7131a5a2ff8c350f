import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncMark } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const APPEARANCES = {
  pending: { icon: 'cloud-arrow-up', color: 'textSecondary' },
  rejected: { icon: 'circle-exclamation', color: 'danger' },
} as const;

/** Renders nothing for a record that the server has accepted. */
export function SyncMarkLabel({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const mark = useSyncMark(recordId);
  if (!mark) return null;
  const { icon, color } = APPEARANCES[mark.status];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={12} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {t(`sync.${mark.status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
