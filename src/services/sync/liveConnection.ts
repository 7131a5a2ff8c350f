import { formatLiveAuthentication } from '../../api/sync';
import { calculateBackoffMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

interface LiveConnectionOptions {
  openSocket(): LiveSocket;
  getToken(): string;
  onSignal(): void;
}

export interface LiveConnection {
  /** While enabled, the connection stays open and reconnects with backoff. */
  setEnabled(isEnabled: boolean): void;
}

export function createLiveConnection(options: LiveConnectionOptions): LiveConnection {
  const { openSocket, getToken, onSignal } = options;
  let currentSocket: LiveSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket() {
    const socket = openSocket();
    currentSocket = socket;
    socket.onopen = () => socket.send(formatLiveAuthentication(getToken()));
    socket.onmessage = () => {
      failureCount = 0;
      onSignal();
    };
    socket.onclose = ({ code }) => {
      reconnectTimer = setTimeout(connectSocket, calculateBackoffMs(++failureCount));
      // The round's own request gets the 401 that ends the session.
      if (code === UNAUTHORIZED_CLOSE_CODE) onSignal();
    };
  }

  function disconnectSocket(socket: LiveSocket) {
    clearTimeout(reconnectTimer);
    currentSocket = undefined;
    failureCount = 0;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  return {
    setEnabled(isEnabled) {
      if (isEnabled && !currentSocket) connectSocket();
      else if (!isEnabled && currentSocket) disconnectSocket(currentSocket);
    },
  };
}
