import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationOutcome, Biometrics } from './biometrics';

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
      const result = await authenticateAsync({
        promptMessage: message,
        cancelLabel,
        disableDeviceFallback: !isPasscodeAllowed,
      });
      return result.success ? 'succeeded' : (OUTCOMES_BY_ERROR[result.error] ?? 'failed');
    },
  };
}
