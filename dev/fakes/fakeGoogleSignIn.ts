import type {
  GoogleSignIn,
  GoogleSignInResult,
} from '../../src/services/googleSignIn/googleSignIn';

export interface FakeGoogleSignIn extends GoogleSignIn {
  isConfigured: boolean;
  result: GoogleSignInResult;
}

/** Builds the token that the dev server accepts as the Google identity of `email`. */
export function buildFakeGoogleIdToken(email: string): string {
  return `fake-google:${email}`;
}

export function createFakeGoogleSignIn(): FakeGoogleSignIn {
  const fake: FakeGoogleSignIn = {
    isConfigured: true,
    result: { status: 'succeeded', idToken: buildFakeGoogleIdToken('google@example.com') },
    requestIdToken: () => Promise.resolve(fake.result),
  };
  return fake;
}
