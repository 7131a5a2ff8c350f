import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface PaywallHeadingProps {
  emblem: ReactNode;
  title: string;
  message: string;
}

export function PaywallHeading({ emblem, title, message }: PaywallHeadingProps) {
  return (
    <View style={styles.heading}>
      {emblem ? <View style={styles.emblem}>{emblem}</View> : null}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  emblem: { marginBottom: spacing.sm },
});
