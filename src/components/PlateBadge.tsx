import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme, type ColorName } from '../theme';
import { Text } from './Text';

interface PlateBadgeProps {
  plate: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function PlateBadge({ plate, color = 'text', style }: PlateBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }, style]}>
      <Text variant="small" weight="bold" color={color} isLeftToRight style={styles.plate}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: 6, paddingHorizontal: spacing.sm },
  plate: { letterSpacing: 1, writingDirection: 'ltr' },
});
