export type GoogleSignInResult =
  | { status: 'succeeded'; idToken: string }
  | { status: 'cancelled' }
  | { status: 'playServicesUnavailable' }
  | { status: 'failed' };

export interface GoogleSignIn {
  /** False when this platform's client id is missing from the build. */
  readonly isConfigured: boolean;
  /** Shows Google's account chooser. Never rejects. */
  requestIdToken(): Promise<GoogleSignInResult>;
}
