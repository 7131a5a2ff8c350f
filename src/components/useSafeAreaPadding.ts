import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';

type Edge = 'top' | 'bottom' | 'start' | 'end';

/**
 * The padding that keeps content clear of cutouts and system bars at `edges`. `SafeAreaView` does
 * not serve: in a right-to-left layout React Native swaps its left and right padding.
 */
export function useSafeAreaPadding(edges: readonly Edge[]) {
  const insets = useSafeAreaInsets();
  const [start, end] = useIsRightToLeft()
    ? [insets.right, insets.left]
    : [insets.left, insets.right];
  return {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingStart: edges.includes('start') ? start : 0,
    paddingEnd: edges.includes('end') ? end : 0,
  } satisfies ViewStyle;
}
