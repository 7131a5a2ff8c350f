import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useSafeAreaPadding } from '../components/useSafeAreaPadding';
import { createThemedStyles, radii, spacing } from '../theme';
import type { TabItem } from './tabItems';

const RAIL_WIDTH = 208;

interface SideRailProps {
  items: readonly TabItem[];
  header: ReactNode;
  footer?: ReactNode;
}

/** The tabs of a tablet. */
export function SideRail({ items, header, footer }: SideRailProps) {
  const styles = useStyles();
  const safeAreaPadding = useSafeAreaPadding(['top', 'bottom', 'start']);
  const width = RAIL_WIDTH + safeAreaPadding.paddingStart;
  return (
    <View style={[styles.rail, safeAreaPadding, { width }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>{header}</View>
        <View role="tablist" style={styles.tabs}>
          {items.map((item) => (
            <RailTab key={item.key} item={item} />
          ))}
        </View>
        {footer}
      </ScrollView>
    </View>
  );
}

function RailTab({ item }: { item: TabItem }) {
  const styles = useStyles();
  const color = item.isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={item.label}
      aria-selected={item.isSelected}
      onPress={item.onPress}
      style={[styles.tab, item.isSelected && styles.selectedTab]}
    >
      <Icon name={item.icon} color={color} />
      <Text
        color={color}
        weight={item.isSelected ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {item.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  rail: {
    backgroundColor: colors.surface,
    borderEndWidth: 1,
    borderEndColor: colors.border,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  header: { minHeight: 60, justifyContent: 'center', paddingTop: spacing.xs },
  tabs: { gap: spacing.xs, marginBottom: spacing.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  selectedTab: { backgroundColor: tints.accent },
  label: { flexShrink: 1 },
}));
