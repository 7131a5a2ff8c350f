import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState, type AppStateStatus, I18nManager, Linking } from 'react-native';

import type { KeyValueStorage } from '../storage/keyValueStorage';
import type {
  AppLifecycle,
  Clock,
  DeviceLocale,
  LayoutDirection,
  LifecycleState,
  Links,
  Network,
} from './platform';

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonicNow: () => performance.now(),
};

export const systemLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};

export function createNetInfoNetwork(apiUrl: string): Network {
  // The default reachability check polls a third party.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityMethod: 'HEAD' });
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline === wasOnline) return;
    for (const listener of listeners) listener(isOnline);
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const appStateLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      listener(toLifecycleState(status));
    });
    return () => {
      subscription.remove();
    };
  },
};

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [preferred] = locales;
  const languageCode = locales
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'ar');
  const usesMiles = preferred.measurementSystem === 'us' || preferred.measurementSystem === 'uk';
  return {
    language: languageCode ?? 'en',
    region: preferred.regionCode ?? undefined,
    currency: preferred.currencyCode ?? 'USD',
    distanceUnit: usesMiles ? 'mi' : 'km',
    decimalSeparator: preferred.decimalSeparator === ',' ? ',' : '.',
  };
}

export const nativeLayoutDirection: LayoutDirection = {
  isRightToLeft: I18nManager.isRTL,
  async reloadWithDirection(isRightToLeft) {
    // English on an Arabic device needs both flags cleared.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync();
  },
};
