import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { spacing, useLayout } from '../../theme';

/** A narrow column, which a tablet also centres vertically. */
export function AuthLayout({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { isTablet } = useLayout();
  return (
    <Screen layout="keyboard" width="wide" hasPattern header={header}>
      <View style={[styles.column, isTablet && styles.centered]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  centered: { justifyContent: 'center', paddingBottom: spacing.xxl * 2 },
});
