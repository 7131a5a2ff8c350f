import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type {
  DirectionProviderComponent,
  LayoutDirection,
} from '../src/services/platform/platform';
import type { Services } from '../src/services/services';
import { createDevAppConfig } from './appConfig';
import { createBrowserDocumentPicker, createBrowserSharing } from './browserFiles';
import { createFakes, type Fakes } from './fakes/createFakes';
import type { FakeNetwork } from './fakes/fakePlatform';

const DIRECTION_KEY = 'preview.direction';
const ONLINE_KEY = 'preview.isOnline';

/** Browser tests set the first two before the page loads, and control the app through the third. */
declare global {
  var sijilApiUrl: string | undefined;
  var sijilFakeConfigurers: ((fakes: Fakes) => void)[] | undefined;
  var sijilFakes: Fakes;
}

/** react-native-web mirrors start and end styles only under a `dir` attribute. */
const BrowserDirectionProvider: DirectionProviderComponent = ({ direction, children }) => (
  <View style={styles.direction} {...{ dir: direction }}>
    {children}
  </View>
);

const styles = StyleSheet.create({ direction: { flexGrow: 1, flexShrink: 1 } });

/** As on a phone, the direction is stored and takes effect after a reload. */
function createBrowserLayoutDirection(): LayoutDirection {
  return {
    isRightToLeft: localStorage.getItem(DIRECTION_KEY) === 'rtl',
    reloadWithDirection(isRightToLeft) {
      localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr');
      location.reload();
      return new Promise(() => undefined);
    },
  };
}

/** Follows the browser's connection. A state set through the fake outlasts a reload. */
function connectFakeNetwork(network: FakeNetwork): void {
  network.setOnline(navigator.onLine && sessionStorage.getItem(ONLINE_KEY) !== 'false');
  network.subscribe((isOnline) => sessionStorage.setItem(ONLINE_KEY, String(isOnline)));
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => network.setOnline(navigator.onLine));
  }
}

export function createBrowserServices(defaultApiUrl: string): Services {
  // As on a phone, an inactive tab or screen leaves the view hierarchy.
  enableScreens();
  const fakes = createFakes(localStorage);
  connectFakeNetwork(fakes.network);
  globalThis.sijilFakes = fakes;
  globalThis.sijilFakeConfigurers?.forEach((configure) => configure(fakes));
  return {
    ...fakes,
    config: createDevAppConfig(globalThis.sijilApiUrl ?? defaultApiUrl),
    createId: randomUUID,
    documentPicker: createBrowserDocumentPicker(fakes.documentPicker),
    sharing: createBrowserSharing(fakes.sharing),
    layoutDirection: createBrowserLayoutDirection(),
    openWebSocket: (url) => new WebSocket(url),
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    DirectionProvider: BrowserDirectionProvider,
  };
}
