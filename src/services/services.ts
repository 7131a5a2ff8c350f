import type { AxiosAdapter } from 'axios';

import type { Billing } from './billing/billing';
import type { Biometrics } from './biometrics/biometrics';
import type { DatePickerComponent } from './datePicker/datePicker';
import type { DocumentPicker } from './documentPicker/documentPicker';
import type { GoogleSignIn } from './googleSignIn/googleSignIn';
import type { LocationService } from './location/location';
import type { Notifications } from './notifications/notifications';
import type { PhotoFiles, PhotoPicker } from './photos/photos';
import type {
  AppConfig,
  AppLifecycle,
  Clock,
  DeviceLocale,
  DirectionProviderComponent,
  LayoutDirection,
  Links,
  Network,
} from './platform/platform';
import type { ScreenReader } from './screenReader/screenReader';
import type { Sharing } from './sharing/sharing';
import type { FileStorage } from './storage/fileStorage';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { TemporaryFiles } from './temporaryFiles/temporaryFiles';

/** Everything that the app needs from outside itself. An entry point supplies it. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  deviceLocale: DeviceLocale;
  appLifecycle: AppLifecycle;
  layoutDirection: LayoutDirection;
  links: Links;

  network: Network;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  openWebSocket: (url: string) => WebSocket;

  files: FileStorage;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  photoFiles: PhotoFiles;
  temporaryFiles: TemporaryFiles;

  billing: Billing;
  biometrics: Biometrics;
  documentPicker: DocumentPicker;
  googleSignIn: GoogleSignIn;
  location: LocationService;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  screenReader: ScreenReader;
  sharing: Sharing;

  DatePicker: DatePickerComponent;
  DirectionProvider: DirectionProviderComponent;
}
