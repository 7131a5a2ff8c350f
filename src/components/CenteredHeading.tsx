import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type TextVariant } from '../theme';
import { IconPattern } from './IconPattern';
import { Text } from './Text';

interface CenteredHeadingProps {
  /** A logo or an `IconCircle`. */
  emblem: ReactNode;
  /** Draws the `IconPattern` beside the emblem. */
  hasPattern?: boolean;
  title: string;
  titleVariant?: Extract<TextVariant, 'display' | 'title' | 'heading'>;
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** An emblem above a centred title and message. */
export function CenteredHeading({
  emblem,
  hasPattern = true,
  title,
  titleVariant = 'title',
  message,
  style,
}: CenteredHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      {emblem ? (
        <View style={styles.emblem}>
          {hasPattern ? <IconPattern>{emblem}</IconPattern> : emblem}
        </View>
      ) : null}
      <Text role="heading" variant={titleVariant} isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  emblem: { alignItems: 'center', marginBottom: spacing.sm },
});
