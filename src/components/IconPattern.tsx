import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';

const ICONS: readonly IconName[] = [
  'gas-pump',
  'car-side',
  'oil-can',
  'wrench',
  'gauge-high',
  'bolt',
  'car',
];
const ROW_OPACITIES = [0.06, 0.045, 0.02];
const ROTATIONS = ['-12deg', '10deg', '0deg'];
const CELL_SIZE = 84;

/** Faint vehicle icons that fade out from the top of the parent. */
export function IconPattern() {
  const { width } = useWindowDimensions();
  const columnCount = Math.ceil(width / CELL_SIZE);
  return (
    <View aria-hidden style={styles.pattern}>
      {ROW_OPACITIES.map((opacity, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { opacity }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const index = rowIndex * 5 + columnIndex;
            const rotate = ROTATIONS[index % ROTATIONS.length] ?? '0deg';
            return (
              <View key={columnIndex} style={{ transform: [{ rotate }] }}>
                <Icon name={ICONS[index % ICONS.length] ?? 'car'} size={26} />
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    height: CELL_SIZE,
  },
});
