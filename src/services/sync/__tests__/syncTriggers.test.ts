import { createFakeAppLifecycle, createFakeNetwork } from '../../../../dev/fakes/fakePlatform';
import { startSyncTriggers } from '../syncTriggers';

function createFakeSocket(url: string) {
  return {
    url,
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
}

function startTriggers() {
  const network = createFakeNetwork();
  const appLifecycle = createFakeAppLifecycle();
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  const openWebSocket = (url: string) => {
    const socket = createFakeSocket(url);
    sockets.push(socket);
    return socket;
  };
  const requestRound = jest.fn();
  const stop = startSyncTriggers(
    { config: { apiUrl: 'https://api.example.com' }, network, appLifecycle, openWebSocket },
    { request: jest.fn(), getToken: () => 'secret' },
    requestRound,
  );
  return { network, appLifecycle, sockets, requestRound, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests a round at the start', () => {
  expect(startTriggers().requestRound).toHaveBeenCalledTimes(1);
});

test('requests a round on reconnect', () => {
  const { network, requestRound } = startTriggers();
  requestRound.mockClear();

  network.setOnline(false);
  network.setOnline(true);

  expect(requestRound).toHaveBeenCalledTimes(1);
});

test('requests a round on foreground', () => {
  const { appLifecycle, requestRound } = startTriggers();
  requestRound.mockClear();

  appLifecycle.setState('background');
  appLifecycle.setState('active');

  expect(requestRound).toHaveBeenCalledTimes(1);
});

test('requests a round on a live signal', () => {
  const { sockets, requestRound } = startTriggers();
  requestRound.mockClear();

  sockets[0]?.onmessage({ data: '{"type":"sync"}' });

  expect(requestRound).toHaveBeenCalledTimes(1);
});

test('requests a round when the live connection refuses the token', () => {
  const { sockets, requestRound } = startTriggers();
  requestRound.mockClear();

  sockets[0]?.onclose({ code: 4401 });

  expect(requestRound).toHaveBeenCalledTimes(1);
});

test('sends the token in the first message and not in the URL', () => {
  const [socket] = startTriggers().sockets;

  socket?.onopen();

  expect(socket?.url).toBe('wss://api.example.com/sync/live');
  expect(socket?.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('reconnects with a growing delay', () => {
  const { sockets } = startTriggers();
  sockets[0]?.onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  sockets[1]?.onclose({ code: 1006 });
  jest.advanceTimersByTime(999);
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(1001);
  expect(sockets).toHaveLength(3);
});

test('closes the live connection in the background', () => {
  const { appLifecycle, sockets } = startTriggers();

  appLifecycle.setState('background');

  expect(sockets[0]?.close).toHaveBeenCalled();
});

test('keeps the live connection during a system prompt', () => {
  const { appLifecycle, sockets } = startTriggers();

  appLifecycle.setState('inactive');

  expect(sockets[0]?.close).not.toHaveBeenCalled();
});

test('does not reconnect after it is stopped', () => {
  const { network, sockets, stop } = startTriggers();
  sockets[0]?.onclose({ code: 1006 });

  stop();
  network.setOnline(true);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
