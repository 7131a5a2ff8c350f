import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

const ICON_RATIO = 0.42;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Hides an `IconPattern` behind the circle, which shows through the translucent tint. */
  isOpaque?: boolean;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 40,
  isOpaque = false,
}: IconCircleProps) {
  const { colors, tints } = useTheme();
  const circle = (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={Math.round(size * ICON_RATIO)} />
    </View>
  );
  if (!isOpaque) return circle;
  return <View style={[styles.circle, { backgroundColor: colors.background }]}>{circle}</View>;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
