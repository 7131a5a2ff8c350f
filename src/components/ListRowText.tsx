import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout, type ColorName } from '../theme';
import { Text } from './Text';

export interface ListRowTextProps {
  title: string;
  /** Shown beside the title, such as a `Badge`. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A figure at the end of the title line. */
  value?: string;
  /** Shown under `value`. */
  detail?: ReactNode;
}

/** The description and figures of a `ListRow`, arranged for the available width. */
export function ListRowText({
  title,
  titleAccessory,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  detail,
}: ListRowTextProps) {
  const { isNarrow, isCompact } = useLayout();

  const titleContent = (
    <View style={styles.titleContent}>
      <Text variant="bodyStrong" numberOfLines={isCompact ? 4 : 2} style={styles.shrinking}>
        {title}
      </Text>
      {titleAccessory}
    </View>
  );
  const subtitleContent = subtitle ? (
    <Text
      variant="caption"
      color={subtitleColor}
      numberOfLines={isCompact ? 4 : 2}
      style={styles.subtitle}
    >
      {subtitle}
    </Text>
  ) : null;
  const valueContent = value !== undefined && <Text variant="bodyStrong">{value}</Text>;
  const detailContent =
    typeof detail === 'string' ? (
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    ) : (
      detail
    );

  // In two columns, a wide `value` or `detail` would truncate both `title` and `subtitle`.
  if (isNarrow && !isCompact && value !== undefined) {
    return (
      <View style={styles.growing}>
        <View style={styles.line}>
          <View style={styles.growing}>{titleContent}</View>
          {valueContent}
        </View>
        <View style={[styles.line, styles.wrapping]}>
          {subtitleContent}
          <View style={styles.lineEnd}>{detailContent}</View>
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.growing, !isCompact && styles.columns]}>
      <View style={!isCompact && styles.growing}>
        {titleContent}
        {subtitleContent}
      </View>
      {(value !== undefined || detail !== undefined) && (
        <View style={isCompact ? styles.stackedFigures : styles.figures}>
          {valueContent}
          {detailContent}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  titleContent: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  subtitle: { maxWidth: '100%' },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
  stackedFigures: { alignItems: 'flex-start' },
  line: { flexDirection: 'row', alignItems: 'flex-start', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  lineEnd: { flexGrow: 1, alignItems: 'flex-end' },
});
