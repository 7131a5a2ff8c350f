import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

if (Platform.OS === 'web') {
  registerApp(createBrowserServices(`http://${location.hostname}:${apiPort}`));
} else {
  // On a phone, localhost is the phone. The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  registerApp(createPhoneServices(`http://${hostname}:${apiPort}`));
}
