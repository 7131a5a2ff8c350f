import {
  GoogleSignin,
  isErrorWithCode,
  isSuccessResponse,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignIn, GoogleSignInResult } from './googleSignIn';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export function createNativeGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  const hasPlatformClientId = Platform.OS !== 'ios' || Boolean(clientIds.iosClientId);

  return {
    isConfigured: Boolean(clientIds.webClientId) && hasPlatformClientId,

    async requestIdToken() {
      try {
        GoogleSignin.configure(clientIds);
        await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
        // Without this, Android skips the chooser and returns the previous user's account.
        await GoogleSignin.signOut();
        const response = await GoogleSignin.signIn();
        if (!isSuccessResponse(response)) return { status: 'cancelled' };
        const { idToken } = response.data;
        return idToken ? { status: 'succeeded', idToken } : { status: 'failed' };
      } catch (error) {
        return toFailureResult(error);
      }
    },
  };
}

function toFailureResult(error: unknown): GoogleSignInResult {
  const lacksPlayServices =
    isErrorWithCode(error) && error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE;
  return { status: lacksPlayServices ? 'playServicesUnavailable' : 'failed' };
}
