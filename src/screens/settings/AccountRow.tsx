import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useIsPro } from '../../hooks/useEntitlement';
import { useUserStores } from '../../hooks/useUserStores';
import { spacing, useLayout } from '../../theme';
import { useSyncSummary } from './useSyncSummary';

/** A longer address wraps on a phone. */
const MAX_LINE_LENGTH = 26;
/** Lets a line break before a dot or the @ instead of inside a word. */
const ZERO_WIDTH_SPACE = '\u200b';

export function AccountRow() {
  const { t } = useTranslation();
  const { email } = useUserStores().user;
  const isPro = useIsPro();
  const summary = useSyncSummary();
  const { isNarrow, isCompact, isTablet } = useLayout();
  const isLong = email.length > MAX_LINE_LENGTH;
  const variant = !isTablet && (isLong || isNarrow) ? 'label' : 'body';

  return (
    <View accessible style={styles.row}>
      {!isCompact && <IconCircle icon="user" />}
      <View style={styles.description}>
        <Text variant={variant} weight="semibold" maxFontSizeMultiplier={1.4} isLeftToRight>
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
