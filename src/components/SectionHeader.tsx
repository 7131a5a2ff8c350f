import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Text at the end, such as a subtotal. */
  value?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, value, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {value !== undefined && (
        <Text variant="label" color="textSecondary">
          {value}
        </Text>
      )}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
