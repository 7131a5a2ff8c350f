import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadOnlyNotice } from '../../../components/pro/ReadOnlyNotice';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { spacing } from '../../../theme';

/** The sync and read-only notices of a vehicle's list, above its summary. */
export function ListHeader({ vehicleId, children }: { vehicleId: string; children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <SyncBanner />
      <ReadOnlyNotice vehicleId={vehicleId} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
