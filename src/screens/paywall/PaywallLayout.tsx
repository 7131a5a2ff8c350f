import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { spacing, useLayout } from '../../theme';

interface PaywallLayoutProps {
  header?: ReactNode;
  children: ReactNode;
  actions?: ReactNode;
  /** Centres the content on a phone too. */
  isCentered?: boolean;
}

/**
 * Fixes `actions` to the bottom of a phone. They follow the content on a tablet, where the bottom is
 * far away, and with large text, where they would cover it.
 */
export function PaywallLayout({ header, children, actions, isCentered }: PaywallLayoutProps) {
  const { isTablet, isCompact } = useLayout();
  const hasInlineActions = isTablet || isCompact;
  return (
    <Screen width="form" header={header} footer={!hasInlineActions && actions}>
      <View style={[styles.content, (isCentered || isTablet) && styles.centered]}>
        {children}
        {hasInlineActions && <View style={styles.actions}>{actions}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  centered: { justifyContent: 'center', paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
