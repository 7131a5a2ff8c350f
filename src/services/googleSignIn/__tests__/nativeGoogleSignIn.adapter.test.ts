import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createNativeGoogleSignIn } from '../nativeGoogleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: (error: object) => 'code' in error,
  isSuccessResponse: ({ type }: { type: string }) => type === 'success',
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));

const library = jest.mocked(GoogleSignin);
const clientIds = { webClientId: 'web-client', iosClientId: 'ios-client' };

const requestIdToken = () => createNativeGoogleSignIn(clientIds).requestIdToken();

function resolveSignIn(idToken: string | null) {
  library.signIn.mockResolvedValue({ type: 'success', data: { idToken } as User });
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['ios', clientIds, true],
  ['ios', { webClientId: 'web-client' }, false],
  ['android', { webClientId: 'web-client' }, true],
  ['android', {}, false],
] as const)('on %s with %j reports isConfigured %s', (platform, ids, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeGoogleSignIn(ids).isConfigured).toBe(expected);
});

it('returns the ID token issued for the configured client ids', async () => {
  resolveSignIn('id-token');

  expect(await requestIdToken()).toEqual({ status: 'succeeded', idToken: 'id-token' });
  expect(library.configure).toHaveBeenCalledWith(clientIds);
});

it('forgets the previous Google account before it opens the chooser', async () => {
  const calls: string[] = [];
  library.signOut.mockImplementation(() => {
    calls.push('signOut');
    return Promise.resolve(null);
  });
  library.signIn.mockImplementation(() => {
    calls.push('signIn');
    return Promise.resolve({ type: 'cancelled', data: null });
  });

  await requestIdToken();

  expect(calls).toEqual(['signOut', 'signIn']);
});

it('returns cancelled when the user closes the chooser', async () => {
  library.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestIdToken()).toEqual({ status: 'cancelled' });
});

it('returns failed for a response without an ID token', async () => {
  resolveSignIn(null);

  expect(await requestIdToken()).toEqual({ status: 'failed' });
});

it('returns playServicesUnavailable on a device without Play services', async () => {
  library.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  expect(await requestIdToken()).toEqual({ status: 'playServicesUnavailable' });
});

it('returns failed for any other error', async () => {
  library.signIn.mockRejectedValue(new Error('DEVELOPER_ERROR'));

  expect(await requestIdToken()).toEqual({ status: 'failed' });
});
