import type { HostInstance } from 'react-native';

/** VoiceOver or TalkBack. Both methods do nothing while it is off. */
export interface ScreenReader {
  /** Speaks `message` after what is being spoken. */
  announce(message: string): void;
  /** `view` must be mounted, visible and `accessible`. */
  focusView(view: HostInstance): void;
}
