import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface ChipRowProps {
  children: ReactNode;
  /** Keeps the chips on one line that scrolls, instead of wrapping them. */
  isScrollable?: boolean;
}

export function ChipRow({ children, isScrollable = false }: ChipRowProps) {
  if (!isScrollable) {
    return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
