import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTheme, type ColorName } from '../theme';
import type { IconName } from './iconNames';

export type { IconName };

const DIRECTIONAL_ICONS: ReadonlySet<IconName> = new Set([
  'arrow-left',
  'arrow-up-right-from-square',
  'car-side',
  'chevron-right',
  'file-export',
  'file-import',
  'right-from-bracket',
  'rotate-left',
]);

/** The widest glyphs are 1.25 em. One width for all keeps the text beside icons aligned. */
const WIDTH_RATIO = 1.25;

interface IconProps {
  /** The name for a left-to-right layout; directional icons are mirrored in Arabic. */
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control or text around it carries the meaning. */
export function Icon({ name, size = 16, color = 'text', style }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.has(name);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { minWidth: size * WIDTH_RATIO, minHeight: size },
        isMirrored && styles.mirrored,
        style,
      ]}
    >
      <FontAwesome6 name={name} size={size} color={colors[color]} solid />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
