import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which React Navigation uses the deprecated
// InteractionManager. With the installed version, it takes the path that it takes on a phone.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// This library takes a global Buffer to mean that TextDecoder is Node's, while Expo's reads only
// UTF-8. Loading it without Buffer, as on a phone, selects the code that a phone runs.
const nodeBuffer = Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
