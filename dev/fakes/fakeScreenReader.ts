import type { HostInstance } from 'react-native';

import type { ScreenReader } from '../../src/services/screenReader/screenReader';

export interface FakeScreenReader extends ScreenReader {
  announcements: string[];
  focusedView: HostInstance | undefined;
}

export function createFakeScreenReader(): FakeScreenReader {
  const fake: FakeScreenReader = {
    announcements: [],
    focusedView: undefined,
    announce(message) {
      fake.announcements.push(message);
    },
    focusView(view) {
      fake.focusedView = view;
    },
  };
  return fake;
}
