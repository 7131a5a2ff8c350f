import type { DeviceLocale } from '../../src/services/platform/platform';
import { createFakeBilling } from './fakeBilling';
import { createFakeBiometrics } from './fakeBiometrics';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileStorage, type FilePersistence } from './fakeFileStorage';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotoFiles, createFakePhotoPicker } from './fakePhotos';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeLinks,
  createFakeNetwork,
} from './fakePlatform';
import { createFakeScreenReader } from './fakeScreenReader';
import { createFakeSharing } from './fakeSharing';
import { createFakeTemporaryFiles } from './fakeTemporaryFiles';

export type Fakes = ReturnType<typeof createFakes>;

/** The fakes that Jest and the browser preview have in common. */
export function createFakes(filePersistence?: FilePersistence) {
  const files = createFakeFileStorage(filePersistence);
  const sharing = createFakeSharing();
  const deviceLocale: DeviceLocale = {
    language: 'en',
    region: 'SA',
    currency: 'SAR',
    distanceUnit: 'km',
    decimalSeparator: '.',
  };
  return {
    deviceLocale,
    clock: createFakeClock(),
    appLifecycle: createFakeAppLifecycle(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    files,
    photoFiles: createFakePhotoFiles(files),
    temporaryFiles: createFakeTemporaryFiles(sharing),
    billing: createFakeBilling(),
    biometrics: createFakeBiometrics(),
    documentPicker: createFakeDocumentPicker(),
    googleSignIn: createFakeGoogleSignIn(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(),
    screenReader: createFakeScreenReader(),
    sharing,
    DatePicker: FakeDatePicker,
  };
}
