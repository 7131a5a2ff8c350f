import { useWindowDimensions } from 'react-native';

import { useLayout } from '../theme';

const MIN_WINDOW_HEIGHT = 740;

/** False where a full-size emblem would push a screen's controls out of view. */
export function useHasRoomForEmblem(): boolean {
  const { height } = useWindowDimensions();
  const { isCompact } = useLayout();
  return height >= MIN_WINDOW_HEIGHT && !isCompact;
}
