import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Fills its parent and centres itself in it. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.description}>
        <IconCircle icon={icon} tone={tone} size={112} isOpaque />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  description: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  title: { marginTop: spacing.md },
});
