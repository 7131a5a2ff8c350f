import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useLayout, type Tone } from '../theme';
import { Button, type ButtonAction } from './Button';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { useHasRoomForEmblem } from './useHasRoomForEmblem';

const EMBLEM_SIZES = { large: 112, small: 72 };
/** These report an outcome, which the pattern would distract from. */
const STATUS_TONES: readonly Tone[] = ['neutral', 'success', 'warning', 'danger'];
/** At a font scale of 1. */
const MAX_WIDTH = 420;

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
  tone = 'accent',
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const { isNarrow } = useLayout();
  const maxWidth = MAX_WIDTH * useWindowDimensions().fontScale;
  const emblemSize = useHasRoomForEmblem() ? EMBLEM_SIZES.large : EMBLEM_SIZES.small;
  return (
    <View style={[styles.container, !isNarrow && styles.padded, { maxWidth }]}>
      <CenteredHeading
        emblem={<IconCircle icon={icon} tone={tone} size={emblemSize} />}
        hasPattern={!STATUS_TONES.includes(tone)}
        title={title}
        titleVariant="heading"
        message={message}
        style={styles.heading}
      />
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
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
});
