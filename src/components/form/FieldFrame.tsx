import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonAction } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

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
              <Icon name="circle-exclamation" size={12} color="danger" style={styles.errorIcon} />
            ) : null}
            <Text
              role={error ? 'alert' : undefined}
              variant="caption"
              color={error ? 'danger' : 'textSecondary'}
              style={styles.messageText}
            >
              {error ?? hint}
            </Text>
          </View>
          {action && <Button variant="link" {...action} />}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  message: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  errorIcon: { height: 20 },
  messageText: { flex: 1 },
});
