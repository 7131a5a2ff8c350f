import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { getUserTextStyle } from './userTextStyle';

/** The header does not scroll, so it must leave room for the content. */
const MAX_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title?: string;
  /** Secondary text at the end, such as the vehicle's name. */
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Controls at the end. */
  children?: ReactNode;
}

/** The title is large when there is no back or close button. */
export function ScreenHeader({ title, subtitle, onBack, onClose, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { gutter, isCompact } = useLayout();
  const isLarge = !onBack && !onClose;
  const isStacked = isLarge && isCompact && title !== undefined;
  const subtitleText = subtitle !== undefined && (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[getUserTextStyle(subtitle), !isCompact && styles.subtitle]}
    >
      {subtitle}
    </Text>
  );
  return (
    <View style={[styles.header, isStacked && styles.stacked, { paddingHorizontal: gutter }]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
          style={styles.leadingButton}
        />
      )}
      {onClose && (
        <IconButton
          icon="xmark"
          label={t('common.close')}
          onPress={onClose}
          style={styles.leadingButton}
        />
      )}
      <View style={[styles.titleColumn, !isStacked && styles.title]}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isLarge ? 'title' : 'subheading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={getUserTextStyle(title)}
          >
            {title}
          </Text>
        )}
        {isCompact && subtitleText}
      </View>
      {!isCompact && subtitleText}
      {children ? (
        <View style={[styles.actions, !isStacked && styles.inlineActions]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingTop: spacing.xs },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  // Aligns the glyph, not its touch target, with the content below.
  leadingButton: { marginStart: -spacing.md },
  titleColumn: { alignItems: 'flex-start' },
  title: { flex: 1, marginEnd: spacing.sm },
  subtitle: { maxWidth: '35%' },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  inlineActions: { maxWidth: '55%' },
});
