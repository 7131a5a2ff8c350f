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
      {emblem}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
