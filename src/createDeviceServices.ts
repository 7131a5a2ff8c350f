import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { NativeDatePicker } from './components/form/NativeDatePicker';
import { createExpoBiometrics } from './services/biometrics/expoBiometrics';
import { createExpoDocumentPicker } from './services/documentPicker/expoDocumentPicker';
import { createExpoLocation } from './services/location/expoLocation';
import { createExpoNotifications } from './services/notifications/expoNotifications';
import { expoPhotoFiles } from './services/photos/expoPhotoFiles';
import { expoPhotoPicker } from './services/photos/expoPhotoPicker';
import { NativeDirectionProvider } from './services/platform/NativeDirectionProvider';
import {
  appStateLifecycle,
  createNetInfoNetwork,
  expoSecureStorage,
  nativeLayoutDirection,
  readDeviceLocale,
  systemClock,
  systemLinks,
} from './services/platform/nativePlatform';
import type { AppConfig } from './services/platform/platform';
import { nativeScreenReader } from './services/screenReader/nativeScreenReader';
import type { Services } from './services/services';
import { createExpoSharing } from './services/sharing/expoSharing';
import { createExpoFileStorage } from './services/storage/expoFileStorage';
import { expoTemporaryFiles } from './services/temporaryFiles/expoTemporaryFiles';

/** The real adapters that need no native code beyond Expo's own. */
export function createDeviceServices(
  config: AppConfig,
): Omit<Services, 'billing' | 'googleSignIn'> {
  return {
    config,
    clock: systemClock,
    createId: randomUUID,
    deviceLocale: readDeviceLocale(),
    appLifecycle: appStateLifecycle,
    layoutDirection: nativeLayoutDirection,
    links: systemLinks,
    network: createNetInfoNetwork(config.apiUrl),
    openWebSocket: (url) => new WebSocket(url),
    files: createExpoFileStorage(),
    keyValueStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    photoFiles: expoPhotoFiles,
    temporaryFiles: expoTemporaryFiles,
    biometrics: createExpoBiometrics(),
    documentPicker: createExpoDocumentPicker(),
    location: createExpoLocation(),
    notifications: createExpoNotifications(),
    photoPicker: expoPhotoPicker,
    screenReader: nativeScreenReader,
    sharing: createExpoSharing(),
    DatePicker: NativeDatePicker,
    DirectionProvider: NativeDirectionProvider,
  };
}
