import type { AuthorizedApiClient } from '../../api/client';
import { getLiveUrl } from '../../api/sync';
import type { AppConfig, AppLifecycle, Network, Unsubscribe } from '../platform/platform';
import { createLiveConnection, type LiveSocket } from './liveConnection';

export interface TriggerServices {
  config: Pick<AppConfig, 'apiUrl'>;
  network: Network;
  appLifecycle: AppLifecycle;
  openWebSocket: (url: string) => LiveSocket;
}

/** Requests a round now, on foreground, on reconnect and on each live signal. */
export function startSyncTriggers(
  { config, network, appLifecycle, openWebSocket }: TriggerServices,
  api: AuthorizedApiClient,
  requestRound: () => void,
): Unsubscribe {
  const liveConnection = createLiveConnection({
    openSocket: () => openWebSocket(getLiveUrl(config.apiUrl)),
    getToken: api.getToken,
    onSignal: requestRound,
  });

  // `inactive` counts as foreground: a Face ID prompt is no reason to reconnect.
  const isInForeground = () => appLifecycle.getState() !== 'background';

  function handleChange(shouldSync: boolean) {
    liveConnection.setEnabled(isInForeground() && network.isOnline());
    if (shouldSync) requestRound();
  }

  const unsubscribeNetwork = network.subscribe(handleChange);
  const unsubscribeLifecycle = appLifecycle.subscribe((state) => handleChange(state === 'active'));
  handleChange(true);

  return () => {
    unsubscribeNetwork();
    unsubscribeLifecycle();
    liveConnection.setEnabled(false);
  };
}
