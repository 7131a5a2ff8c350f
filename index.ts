import Constants from 'expo-constants';
import { z } from 'zod';

import { createDeviceServices } from './src/createDeviceServices';
import { registerApp } from './src/registerApp';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { createNativeGoogleSignIn } from './src/services/googleSignIn/nativeGoogleSignIn';

const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  applicationId: z.string(),
  version: z.string(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
});

const { googleWebClientId, googleIosClientId, ...config } = buildSettingsSchema.parse({
  ...Constants.expoConfig?.extra,
  version: Constants.expoConfig?.version,
});

registerApp({
  ...createDeviceServices(config),
  billing: createStoreBilling(),
  googleSignIn: createNativeGoogleSignIn({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
  }),
});
