import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonAction } from '../Button';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  /** A link under the control. */
  action?: ButtonAction;
}

/** The label above a control, and its hint or error under it. */
export function FieldFrame({
  label,
  hint,
  error,
  action,
  ref,
  children,
}: FieldFrameProps & { ref?: Ref<View>; children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error || hint || action ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </View>
          {action && <Button variant="link" style={styles.action} {...action} />}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
  },
  // The label shares the first line of the message, and the touch target extends below it.
  action: { alignItems: 'flex-start', flexShrink: 1, marginStart: 'auto', paddingVertical: 0 },
  message: { flexGrow: 1, flexShrink: 1 },
});
