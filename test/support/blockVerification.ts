import { AxiosError } from 'axios';

import type { TestDevice } from './testDevice';

/** Fails the device's receipt requests until the returned function is called. */
export function blockVerification(device: TestDevice): () => void {
  const sendRequest = device.httpAdapter;
  let isBlocked = true;
  device.httpAdapter = (config) =>
    isBlocked && config.url === '/entitlement/verify'
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : sendRequest(config);
  return () => {
    isBlocked = false;
  };
}
