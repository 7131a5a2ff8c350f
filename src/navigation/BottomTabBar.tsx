import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSafeAreaPadding } from '../components/useSafeAreaPadding';
import { createThemedStyles, sizes, spacing, useLayout } from '../theme';
import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';
import { TabList } from './TabList';

/** The width that the labels need at font scale 1. They grow only as far as the bar allows. */
const UNSCALED_LABELS_WIDTH = 310;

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
      <TabList style={styles.tabs}>
        {items.map((item, index) => (
          <Fragment key={item.key}>
            {hasCenterButton && index === items.length / 2 && <View style={styles.equalWidth} />}
            <BottomTab item={item} hasEqualWidth={hasCenterButton} />
          </Fragment>
        ))}
      </TabList>
      {hasCenterButton && <View style={styles.centerButton}>{centerButton}</View>}
    </View>
  );
}

/** Six tabs fit a narrow phone only when each is as wide as its label needs. */
function BottomTab({ item, hasEqualWidth }: { item: TabItem; hasEqualWidth: boolean }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const { width } = useWindowDimensions();
  return (
    <TabButton
      item={item}
      iconSize={19}
      labelProps={{
        variant: 'small',
        maxFontSizeMultiplier: Math.max(width / UNSCALED_LABELS_WIDTH, 1),
        style: isNarrow && !hasEqualWidth && styles.narrowLabel,
      }}
      style={[styles.tab, hasEqualWidth && styles.equalWidth]}
    />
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
