import type {
  AuthenticationOutcome,
  AuthenticationPrompt,
  Biometrics,
  Enrollment,
} from '../../src/services/biometrics/biometrics';

export interface FakeBiometrics extends Biometrics {
  enrollment: Enrollment;
  /** The result of every following prompt. A promise keeps the prompt open until it resolves. */
  outcome: AuthenticationOutcome | Promise<AuthenticationOutcome>;
  prompts: AuthenticationPrompt[];
  isAppSwitcherProtected: boolean;
}

export function createFakeBiometrics(): FakeBiometrics {
  const fake: FakeBiometrics = {
    enrollment: 'biometrics',
    outcome: 'succeeded',
    prompts: [],
    isAppSwitcherProtected: false,
    getEnrollment: () => Promise.resolve(fake.enrollment),
    authenticate(prompt) {
      fake.prompts.push(prompt);
      return Promise.resolve(fake.outcome);
    },
    setAppSwitcherProtection(isEnabled) {
      fake.isAppSwitcherProtected = isEnabled;
      return Promise.resolve();
    },
  };
  return fake;
}
