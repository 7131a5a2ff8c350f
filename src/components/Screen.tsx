import type { ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createThemedStyles, sizes, spacing, useLayout } from '../theme';
import { useSafeAreaPadding } from './useSafeAreaPadding';

const MAX_WIDTHS = { form: sizes.formColumn, list: sizes.listColumn, wide: sizes.wideColumn };

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content, usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Fixed under the content, usually the main button. */
  footer?: ReactNode;
  /** The vertical safe areas that no tab bar or parent header covers. Only a tab omits `bottom`. */
  edges?: readonly ('top' | 'bottom')[];
  /** The width of the centred column on a tablet. */
  width?: keyof typeof MAX_WIDTHS;
  /**
   * `scroll` pads and spaces the children. `keyboard` also keeps the focused input visible.
   * `fixed` does neither, for a child that scrolls itself (see `useListContentStyle`).
   */
  layout?: 'scroll' | 'keyboard' | 'fixed';
  pullToRefresh?: RefreshControlProps;
}

export function Screen({
  children,
  header,
  footer,
  edges = ['top', 'bottom'],
  width = 'list',
  layout = 'scroll',
  pullToRefresh,
}: ScreenProps) {
  const styles = useStyles();
  const { gutter, isTablet, isShort, isCompact } = useLayout();
  // On a tablet the tabs are a rail, which covers the start edge instead of the bottom.
  const isBesideRail = isTablet && !edges.includes('bottom');
  const safeAreaPadding = useSafeAreaPadding([...edges, isBesideRail ? 'bottom' : 'start', 'end']);
  const keyboardClearance = isShort ? spacing.lg : sizes.control * 2;
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const paddedColumnStyle = [columnStyle, { paddingHorizontal: gutter }];
  const scrollViewProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    // A hardware keyboard can scroll content that has no control to focus.
    tabIndex: 0,
    contentContainerStyle: [paddedColumnStyle, styles.content],
    refreshControl: pullToRefresh && <RefreshControl {...pullToRefresh} />,
    children,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header ? <View style={columnStyle}>{header}</View> : null}
      {layout === 'scroll' && <ScrollView {...scrollViewProps} />}
      {layout === 'keyboard' && (
        <KeyboardAwareScrollView bottomOffset={keyboardClearance} {...scrollViewProps} />
      )}
      {layout === 'fixed' && <View style={[columnStyle, styles.fixed]}>{children}</View>}
      {footer ? (
        <View style={[paddedColumnStyle, styles.footer, isCompact && styles.divided]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

/** The `contentContainerStyle` of a list in a fixed `Screen`: its last row clears the add button. */
export function useListContentStyle() {
  const { gutter } = useLayout();
  return { paddingHorizontal: gutter, paddingBottom: sizes.addButton + spacing.xxl };
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  fixed: { flex: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
  // Large text is usually cut off at the footer, and the line shows that it scrolls.
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
