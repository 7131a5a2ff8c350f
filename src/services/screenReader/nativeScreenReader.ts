import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './screenReader';

export const nativeScreenReader: ScreenReader = {
  // Without `queue`, iOS speaks only the last of the errors that a form shows together.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
