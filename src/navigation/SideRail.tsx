import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useSafeAreaPadding } from '../components/useSafeAreaPadding';
import { createThemedStyles, radii, spacing, useLayout } from '../theme';
import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';
import { TabList } from './TabList';

const WIDE_RAIL_WIDTH = 208;
/** The narrow rail widens with its labels, up to `MAX_FONT_SCALE`. */
const NARROW_RAIL_WIDTH = 92;
const MAX_FONT_SCALE = 1.6;

interface SideRailProps {
  items: readonly TabItem[];
  header: ReactNode;
  footer?: ReactNode;
}

/** The tabs of a tablet. The narrow rail has each label under its icon. */
export function SideRail({ items, header, footer }: SideRailProps) {
  const styles = useStyles();
  const { hasWideRail } = useLayout();
  const safeAreaPadding = useSafeAreaPadding(['top', 'bottom', 'start']);
  const { fontScale } = useWindowDimensions();
  const narrowWidth = NARROW_RAIL_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const width = (hasWideRail ? WIDE_RAIL_WIDTH : narrowWidth) + safeAreaPadding.paddingStart;
  return (
    <View style={[styles.rail, safeAreaPadding, { width }]}>
      <ScrollView contentContainerStyle={[styles.content, !hasWideRail && styles.narrowContent]}>
        <View style={styles.header}>{header}</View>
        <TabList style={styles.tabs}>
          {items.map((item) => (
            <RailTab key={item.key} item={item} isWide={hasWideRail} />
          ))}
        </TabList>
        {footer}
      </ScrollView>
    </View>
  );
}

function RailTab({ item, isWide }: { item: TabItem; isWide: boolean }) {
  const styles = useStyles();
  const selectedStyle = item.isSelected && styles.selectedTab;
  return isWide ? (
    <TabButton
      item={item}
      labelProps={{ style: styles.wideLabel }}
      style={[styles.wideTab, selectedStyle]}
    />
  ) : (
    <TabButton
      item={item}
      iconSize={19}
      labelProps={{ variant: 'small', maxFontSizeMultiplier: MAX_FONT_SCALE }}
      style={[styles.narrowTab, selectedStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  rail: {
    backgroundColor: colors.surface,
    borderEndWidth: 1,
    borderEndColor: colors.border,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  narrowContent: { alignItems: 'center', paddingHorizontal: spacing.sm },
  header: { minHeight: 60, justifyContent: 'center', paddingTop: spacing.xs },
  tabs: { alignSelf: 'stretch', gap: spacing.xs, marginBottom: spacing.sm },
  wideTab: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  wideLabel: { flexShrink: 1 },
  narrowTab: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  selectedTab: { borderRadius: radii.input, backgroundColor: tints.accent },
}));
