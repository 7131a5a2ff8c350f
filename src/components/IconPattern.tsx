import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../theme';
import { Icon, type IconName } from './Icon';

const COLUMN_WIDTH = 40;
const ICON_SIZE = 20;

/** The icons of each column, from the centre outwards. */
const START_COLUMNS: readonly IconName[][] = [
  ['gas-pump', 'wrench'],
  ['car-side'],
  ['bolt', 'oil-can'],
  ['gauge-high'],
  ['gears', 'key'],
];
const END_COLUMNS: readonly IconName[][] = [
  ['gauge-high', 'bolt'],
  ['oil-can'],
  ['car', 'gears'],
  ['wrench'],
  ['gas-pump', 'road'],
];
const OPACITIES = [0.13, 0.1, 0.07, 0.05, 0.03];

/** Faint vehicle icons that fade out on both sides of `children`, and so are never behind text. */
export function IconPattern({ children }: { children: ReactNode }) {
  const { isTablet, isNarrow } = useLayout();
  const phoneColumnCount = isNarrow ? 2 : 3;
  const columnCount = isTablet ? OPACITIES.length : phoneColumnCount;
  return (
    <View style={styles.pattern}>
      <View aria-hidden style={styles.startSide}>
        {START_COLUMNS.slice(0, columnCount).map(renderColumn)}
      </View>
      {children}
      <View aria-hidden style={styles.endSide}>
        {END_COLUMNS.slice(0, columnCount).map(renderColumn)}
      </View>
    </View>
  );
}

function renderColumn(icons: readonly IconName[], columnIndex: number) {
  const justifyContent = icons.length > 1 ? 'space-between' : 'center';
  return (
    <View
      key={columnIndex}
      style={[styles.column, { justifyContent, opacity: OPACITIES[columnIndex] }]}
    >
      {icons.map((name, rowIndex) => (
        <Icon
          key={name}
          name={name}
          size={ICON_SIZE}
          style={(columnIndex + rowIndex) % 2 === 0 ? styles.tiltedBack : styles.tiltedForward}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  startSide: { flexDirection: 'row-reverse' },
  endSide: { flexDirection: 'row' },
  column: { width: COLUMN_WIDTH, alignItems: 'center', paddingVertical: spacing.xs },
  tiltedBack: { transform: [{ rotate: '-12deg' }] },
  tiltedForward: { transform: [{ rotate: '10deg' }] },
});
