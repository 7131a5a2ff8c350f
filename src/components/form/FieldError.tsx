import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, typography } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string }) {
  const lineHeight = typography.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.error}>
      <Icon name="circle-exclamation" size={12} color="danger" style={{ height: lineHeight }} />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flexShrink: 1 },
});
