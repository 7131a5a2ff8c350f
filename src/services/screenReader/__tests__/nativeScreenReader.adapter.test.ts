import { AccessibilityInfo, type HostInstance } from 'react-native';

import { nativeScreenReader } from '../nativeScreenReader';

it('queues an announcement behind the current speech', () => {
  nativeScreenReader.announce('Deleted');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Deleted', {
    queue: true,
  });
});

it('sends a focus event to the view', () => {
  const view = {} as HostInstance;
  nativeScreenReader.focusView(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
