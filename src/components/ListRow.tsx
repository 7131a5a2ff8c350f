import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout, type ColorName, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { useRowAccessibilityActions } from './rowAccessibilityActions';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown beside the title, such as a `Badge`. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A figure at the end of the title line. */
  value?: string;
  /** Shown under `value`. */
  detail?: ReactNode;
  /** Shown at the end, outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Without it, screen readers read the row's text in order. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  icon,
  tone,
  titleAccessory,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  detail,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const { isCompact } = useLayout();
  const accessibilityActions = useRowAccessibilityActions();

  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={[styles.columns, !isCompact && styles.sideBySide]}>
        <View style={!isCompact && styles.description}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </View>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor} numberOfLines={isCompact ? 4 : 2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {(value !== undefined || detail !== undefined) && (
          <View style={isCompact ? styles.stackedFigures : styles.figures}>
            {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
            {typeof detail === 'string' ? (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            ) : (
              detail
            )}
          </View>
        )}
      </View>
    </>
  );

  const mainStyle = [styles.main, !isCompact && styles.description];
  return (
    <View style={!isCompact && styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          {...accessibilityActions}
          onPress={() => onPress()}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibilityActions} style={mainStyle}>
          {content}
        </View>
      )}
      {trailing ? (
        <View style={isCompact ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  columns: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
  stackedFigures: { alignItems: 'flex-start' },
  trailing: { paddingEnd: spacing.lg, maxWidth: '50%' },
  stackedTrailing: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
