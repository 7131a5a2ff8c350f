import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { useLayout } from '../../theme';

/** Fills the free height of a phone. On a tablet that would separate it from the list below. */
export function StepIntro(props: ComponentProps<typeof EmptyState>) {
  const { isTablet } = useLayout();
  return (
    <View style={!isTablet && styles.fill}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
