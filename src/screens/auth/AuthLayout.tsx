import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { spacing, useLayout } from '../../theme';

const MAX_WIDTH = 440;
/** Larger text widens the column up to this factor. */
const MAX_WIDTH_SCALE = 1.4;

/** A narrow column, which a tablet also centres vertically. */
export function AuthLayout({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { isTablet, isCompact } = useLayout();
  const maxWidth = MAX_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
  return (
    <Screen layout="keyboard" width="wide" header={header}>
      <View
        style={[
          styles.column,
          { maxWidth },
          !isCompact && styles.padded,
          isTablet && styles.centered,
        ]}
      >
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    gap: spacing.md,
  },
  padded: { paddingHorizontal: spacing.sm },
  centered: { justifyContent: 'center', paddingBottom: spacing.xxl * 2 },
});
