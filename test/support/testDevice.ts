import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';
import NodeWebSocket from 'ws';

import { createDevAppConfig } from '../../dev/appConfig';
import { createFakes } from '../../dev/fakes/createFakes';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { NativeDirectionProvider } from '../../src/services/platform/NativeDirectionProvider';
import type { LayoutDirection } from '../../src/services/platform/platform';
import type { Services } from '../../src/services/services';
import { nodeAxios } from './nodeAxios';
import { getSharedServer } from './sharedServer';

const sendHttpRequest = nodeAxios.getAdapter('http');

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The services of a phone: fakes for the device, and the real server behind `network`. */
export function createTestDevice() {
  const fakes = createFakes();
  const httpAdapter: AxiosAdapter = (config) =>
    fakes.network.isOnline()
      ? sendHttpRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  const layoutDirection: LayoutDirection = {
    isRightToLeft: false,
    reloadWithDirection: () => Promise.resolve(),
  };

  return {
    ...fakes,
    config: createDevAppConfig(getSharedServer().apiUrl),
    createId: randomUUID,
    layoutDirection,
    httpAdapter,
    // Unlike a phone's WebSocket, this one throws an error event that has no listener.
    openWebSocket: (url: string) =>
      new NodeWebSocket(url).on('error', () => undefined) as NodeWebSocket & WebSocket,
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    DirectionProvider: NativeDirectionProvider,
  } satisfies Services;
}
