import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRowText, type ListRowTextProps } from './ListRowText';
import { useRowAccessibilityActions } from './rowAccessibilityActions';
import { Touchable } from './Touchable';

const NARROW_ICON_SIZE = 32;

interface ListRowProps extends ListRowTextProps {
  icon?: IconName;
  tone?: Tone;
  /** Shown at the end, outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Without it, screen readers read the row's text in order. */
  accessibilityLabel?: string;
}

export function ListRow({
  icon,
  tone,
  trailing,
  onPress,
  accessibilityLabel,
  ...textProps
}: ListRowProps) {
  const { isNarrow, isCompact } = useLayout();
  const accessibilityActions = useRowAccessibilityActions();

  const content = (
    <>
      {icon && !isCompact && (
        <IconCircle icon={icon} tone={tone} size={isNarrow ? NARROW_ICON_SIZE : undefined} />
      )}
      <ListRowText {...textProps} />
    </>
  );

  const mainStyle = [styles.main, !isCompact && styles.besideTrailing];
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
  besideTrailing: { flex: 1 },
  trailing: { paddingEnd: spacing.lg, maxWidth: '50%' },
  stackedTrailing: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
