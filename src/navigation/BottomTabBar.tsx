import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useSafeAreaPadding } from '../components/useSafeAreaPadding';
import { createThemedStyles, sizes, spacing, useLayout } from '../theme';
import type { TabItem } from './tabItems';

interface BottomTabBarProps {
  items: readonly TabItem[];
  /** Raised above the middle of the bar. */
  centerButton?: ReactNode;
}

export function BottomTabBar({ items, centerButton }: BottomTabBarProps) {
  const styles = useStyles();
  const safeAreaPadding = useSafeAreaPadding(['bottom', 'start', 'end']);
  const hasCenterButton = centerButton !== undefined;
  return (
    <View style={[styles.bar, safeAreaPadding]}>
      <View role="tablist" style={styles.tabs}>
        {items.map((item, index) => (
          <Fragment key={item.key}>
            {hasCenterButton && index === items.length / 2 && <View style={styles.equalWidth} />}
            <BottomTab item={item} hasEqualWidth={hasCenterButton} />
          </Fragment>
        ))}
      </View>
      {hasCenterButton && <View style={styles.centerButton}>{centerButton}</View>}
    </View>
  );
}

/** Six tabs fit a narrow phone only when each is as wide as its label needs. */
function BottomTab({ item, hasEqualWidth }: { item: TabItem; hasEqualWidth: boolean }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const color = item.isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={item.label}
      aria-selected={item.isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={item.label}
      onPress={item.onPress}
      style={[styles.tab, hasEqualWidth && styles.equalWidth]}
    >
      <Icon name={item.icon} size={19} color={color} />
      <Text
        variant="small"
        color={color}
        weight={item.isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={isNarrow && !hasEqualWidth && styles.narrowLabel}
      >
        {item.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  equalWidth: { flexGrow: 1, flexBasis: 0 },
  narrowLabel: { fontSize: 11 },
  centerButton: { position: 'absolute', alignSelf: 'center', top: -sizes.addButton / 4 },
}));
