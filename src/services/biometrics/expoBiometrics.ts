import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationOutcome, Biometrics } from './biometrics';

const MAX_BLUR_INTENSITY = 1;

const OUTCOMES_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationOutcome>> = {
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
  lockout: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
  user_fallback: 'unavailable',
};

export function createExpoBiometrics(): Biometrics {
  return {
    async getEnrollment() {
      // During an iOS lockout the enrolled level drops to SECRET while isEnrolledAsync stays true.
      if (await isEnrolledAsync()) return 'biometrics';
      return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'none' : 'passcode';
    },

    async authenticate({ message, cancelLabel, isPasscodeAllowed }) {
      try {
        const result = await authenticateAsync({
          promptMessage: message,
          cancelLabel,
          disableDeviceFallback: !isPasscodeAllowed,
        });
        return result.success ? 'succeeded' : (OUTCOMES_BY_ERROR[result.error] ?? 'failed');
      } catch {
        // Android rejects when the app has no activity to show the prompt in.
        return 'interrupted';
      }
    },

    setAppSwitcherProtection(isEnabled) {
      // Android takes its snapshot before JavaScript learns of the state change.
      if (Platform.OS === 'android') {
        return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
      }
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    },
  };
}
