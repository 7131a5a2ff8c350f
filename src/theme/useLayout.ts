import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const TABLET_MIN_WIDTH = 768;
const WIDE_RAIL_MIN_WIDTH = 1024;
const NARROW_MAX_WIDTH = 360;
const COMPACT_MAX_WIDTH = 300;
const SHORT_MAX_HEIGHT = 480;
const COLUMNS_MAX_FONT_SCALE = 1.3;

interface Layout {
  isTablet: boolean;
  /** The smallest phones, and larger ones with large text. True whenever `isCompact` is. */
  isNarrow: boolean;
  /** Large text leaves too little width for content side by side, which should then stack. */
  isCompact: boolean;
  /** A phone in landscape, where the keyboard leaves room for the header and one field. */
  isShort: boolean;
  /** Cards fit side by side. Large text, and a phone in landscape, need the full width. */
  hasColumns: boolean;
  /** A tablet's rail has room for labels beside its icons. */
  hasWideRail: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const isShort = height < SHORT_MAX_HEIGHT;
  return {
    isTablet,
    isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    isCompact: width / fontScale < COMPACT_MAX_WIDTH,
    isShort,
    hasColumns: isTablet && !isShort && fontScale <= COLUMNS_MAX_FONT_SCALE,
    hasWideRail: isTablet && width / fontScale >= WIDE_RAIL_MIN_WIDTH,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
}
