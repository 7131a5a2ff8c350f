import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

const ICON_RATIO = 0.42;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={Math.round(size * ICON_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
