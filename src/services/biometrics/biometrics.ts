/** The strongest credential that is set up on the device. */
export type Enrollment = 'biometrics' | 'passcode' | 'none';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  isPasscodeAllowed: boolean;
}

/**
 * The result of one prompt. The platforms do not report individual scans, so `failed` includes a
 * prompt that the user dismissed. `interrupted` means that the system closed it. `unavailable`
 * means that biometrics cannot succeed now: locked out, not enrolled, or declined for the passcode.
 */
export type AuthenticationOutcome = 'succeeded' | 'failed' | 'interrupted' | 'unavailable';

export interface Biometrics {
  getEnrollment(): Promise<Enrollment>;
  /** Never rejects. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationOutcome>;
  /** Has the system hide the app's content in the app switcher. Android also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
