import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useIsPro } from '../../hooks/useEntitlement';
import { useUserStores } from '../../hooks/useUserStores';
import { spacing, useLayout } from '../../theme';
import { useSyncSummary } from './useSyncSummary';

/** At a font scale of 1. A longer address wraps, in a smaller font. */
const MAX_LINE_LENGTHS = { phone: 26, tablet: 52 };
/** Lets a line break before a dot or the @ instead of inside a word. */
const ZERO_WIDTH_SPACE = '\u200b';

export function AccountRow() {
  const { t } = useTranslation();
  const { email } = useUserStores().user;
  const isPro = useIsPro();
  const summary = useSyncSummary();
  const { isNarrow, isCompact, isTablet } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isLong = email.length * fontScale > MAX_LINE_LENGTHS[isTablet ? 'tablet' : 'phone'];

  return (
    <View accessible style={styles.row}>
      {!isCompact && <IconCircle icon="user" />}
      <View style={styles.description}>
        <Text variant={isLong ? 'label' : 'bodyStrong'} isLeftToRight>
          {isLong ? email.replace(/[.@]/g, `${ZERO_WIDTH_SPACE}$&`) : email}
        </Text>
        <Text variant="caption" color={summary.color}>
          {summary.text}
        </Text>
      </View>
      {isPro && !isNarrow && <Badge tone="accent" label={t('settings.proBadge')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  description: { flex: 1 },
});
