import { useWindowDimensions } from 'react-native';

/** In a shorter window the logo would push the links under the form out of view. */
const LOGO_MIN_WINDOW_HEIGHT = 740;

export function useHasRoomForLogo(): boolean {
  return useWindowDimensions().height >= LOGO_MIN_WINDOW_HEIGHT;
}
