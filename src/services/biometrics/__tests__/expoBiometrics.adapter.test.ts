import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createExpoBiometrics } from '../expoBiometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

const prompt = { message: 'Unlock Sijil', cancelLabel: 'Cancel', isPasscodeAllowed: false };

describe('getEnrollment', () => {
  it.each([
    [true, SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
    [true, SecurityLevel.SECRET, 'biometrics'],
    [false, SecurityLevel.SECRET, 'passcode'],
    [false, SecurityLevel.NONE, 'none'],
  ])('maps isEnrolled %s at level %d to %s', async (isEnrolled, level, expected) => {
    jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await createExpoBiometrics().getEnrollment()).toBe(expected);
  });
});

describe('authenticate', () => {
  it.each([true, false])('passes isPasscodeAllowed %s to the prompt', async (isPasscodeAllowed) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

    await createExpoBiometrics().authenticate({ ...prompt, isPasscodeAllowed });

    expect(authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: 'Unlock Sijil',
      cancelLabel: 'Cancel',
      disableDeviceFallback: !isPasscodeAllowed,
    });
  });

  it('returns succeeded for a successful prompt', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

    expect(await createExpoBiometrics().authenticate(prompt)).toBe('succeeded');
  });

  it('returns interrupted when the native call rejects', async () => {
    jest.mocked(authenticateAsync).mockRejectedValue(new Error('The activity is unavailable'));

    expect(await createExpoBiometrics().authenticate(prompt)).toBe('interrupted');
  });

  it.each([
    ['authentication_failed', 'failed'],
    ['user_cancel', 'failed'],
    ['timeout', 'failed'],
    ['unknown', 'failed'],
    ['system_cancel', 'interrupted'],
    ['app_cancel', 'interrupted'],
    ['lockout', 'unavailable'],
    ['not_enrolled', 'unavailable'],
    ['not_available', 'unavailable'],
    ['passcode_not_set', 'unavailable'],
    ['user_fallback', 'unavailable'],
  ] as const)('maps the error %s to %s', async (error, expected) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await createExpoBiometrics().authenticate(prompt)).toBe(expected);
  });
});

describe('setAppSwitcherProtection', () => {
  it.each([
    ['android', true, 'preventScreenCaptureAsync'],
    ['android', false, 'allowScreenCaptureAsync'],
    ['ios', true, 'enableAppSwitcherProtectionAsync'],
    ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ] as const)('on %s with isEnabled %s calls %s', async (platform, isEnabled, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createExpoBiometrics().setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[expected]).toHaveBeenCalledTimes(1);
  });
});
