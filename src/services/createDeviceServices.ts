import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createExpoBiometrics } from './biometrics/expoBiometrics';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { createExpoDocumentPicker } from './documentPicker/expoDocumentPicker';
import { createExpoLocation } from './location/expoLocation';
import { createExpoNotifications } from './notifications/expoNotifications';
import { expoPhotoFiles } from './photos/expoPhotoFiles';
import { expoPhotoPicker } from './photos/expoPhotoPicker';
import { NativeDirectionProvider } from './platform/NativeDirectionProvider';
import {
  appStateLifecycle,
  createNetInfoNetwork,
  expoSecureStorage,
  nativeLayoutDirection,
  readDeviceLocale,
  systemClock,
  systemLinks,
} from './platform/nativePlatform';
import type { AppConfig } from './platform/platform';
import type { Services } from './services';
import { createExpoSharing } from './sharing/expoSharing';
import { createExpoFileStorage } from './storage/expoFileStorage';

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
    biometrics: createExpoBiometrics(),
    documentPicker: createExpoDocumentPicker(),
    location: createExpoLocation(),
    notifications: createExpoNotifications(),
    photoPicker: expoPhotoPicker,
    sharing: createExpoSharing(),
    DatePicker: NativeDatePicker,
    DirectionProvider: NativeDirectionProvider,
  };
}
