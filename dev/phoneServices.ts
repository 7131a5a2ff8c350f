import { createDeviceServices } from '../src/createDeviceServices';
import type { Services } from '../src/services/services';
import { createDevAppConfig } from './appConfig';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeGoogleSignIn } from './fakes/fakeGoogleSignIn';

/** Expo Go has neither the billing module nor Google sign-in. */
export function createPhoneServices(apiUrl: string): Services {
  return {
    ...createDeviceServices(createDevAppConfig(apiUrl)),
    billing: createFakeBilling(),
    googleSignIn: createFakeGoogleSignIn(),
  };
}
