import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string }) {
  return (
    <View style={styles.error}>
      <Icon name="circle-exclamation" size={12} color="danger" style={styles.icon} />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  icon: { height: typography.caption.lineHeight },
  message: { flexShrink: 1 },
});
