import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const TABLET_MIN_WIDTH = 768;
const COMPACT_MAX_WIDTH = 300;

interface Layout {
  isTablet: boolean;
  /** Large text leaves too little width for content side by side, which should then stack. */
  isCompact: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  return {
    isTablet,
    isCompact: width / fontScale < COMPACT_MAX_WIDTH,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
}
