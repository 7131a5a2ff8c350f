import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { I18nManager } from 'react-native';

import {
  createNetInfoNetwork,
  expoSecureStorage,
  nativeLayoutDirection,
  readDeviceLocale,
} from '../nativePlatform';

const mockGetLocales = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: (): unknown => mockGetLocales() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function reportConnection(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

it('checks reachability against the API', () => {
  createNetInfoNetwork('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/healthz',
    reachabilityMethod: 'HEAD',
  });
});

it('reports only changes of the connection, and counts an unknown one as online', () => {
  const listener = jest.fn();
  createNetInfoNetwork('https://api.example.com').subscribe(listener);

  [null, true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('keeps secrets out of backups and other devices', async () => {
  await expoSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 6 });
});

it.each([true, false])('sets both direction flags to %s and reloads', async (isRightToLeft) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await nativeLayoutDirection.reloadWithDirection(isRightToLeft);

  expect(allowRTL).toHaveBeenCalledWith(isRightToLeft);
  expect(forceRTL).toHaveBeenCalledWith(isRightToLeft);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('takes the first supported language, and the rest from the preferred locale', () => {
  mockGetLocales.mockReturnValue([
    {
      languageCode: 'fr',
      regionCode: 'MA',
      currencyCode: 'MAD',
      measurementSystem: 'metric',
      decimalSeparator: ',',
    },
    { languageCode: 'ar' },
  ]);

  expect(readDeviceLocale()).toEqual({
    language: 'ar',
    region: 'MA',
    currency: 'MAD',
    distanceUnit: 'km',
    decimalSeparator: ',',
  });
});

it('defaults to miles in the United Kingdom', () => {
  mockGetLocales.mockReturnValue([{ languageCode: 'en', measurementSystem: 'uk' }]);

  expect(readDeviceLocale().distanceUnit).toBe('mi');
});
