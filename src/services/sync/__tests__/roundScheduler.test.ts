import { ApiError } from '../../../api/apiError';
import { createRoundScheduler } from '../roundScheduler';

function createScheduler({ isOnline = true } = {}) {
  const controller = new AbortController();
  const runRound = jest.fn<Promise<void>, []>().mockResolvedValue();
  const requestRound = createRoundScheduler({
    runRound,
    isOnline: () => isOnline,
    onPhaseChange: jest.fn(),
    signal: controller.signal,
  });
  return { controller, runRound, requestRound };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs one more round for all requests during a round', async () => {
  const { runRound, requestRound } = createScheduler();
  runRound.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  void requestRound();
  await jest.advanceTimersByTimeAsync(50);

  void requestRound();
  void requestRound();
  await jest.advanceTimersByTimeAsync(49);
  expect(runRound).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(runRound).toHaveBeenCalledTimes(2);
});

test('runs no round while offline', async () => {
  const { runRound, requestRound } = createScheduler({ isOnline: false });

  await requestRound();

  expect(runRound).not.toHaveBeenCalled();
});

test.each([
  { cause: 'a network error', error: new ApiError('NETWORK', ''), expected: 2 },
  { cause: 'a 500', error: new ApiError('INTERNAL', '', { status: 500 }), expected: 2 },
  { cause: 'a storage error', error: new Error('ENOSPC'), expected: 2 },
  { cause: 'a 401', error: new ApiError('UNAUTHORIZED', '', { status: 401 }), expected: 1 },
])('runs $expected rounds in all after $cause', async ({ error, expected }) => {
  const { runRound, requestRound } = createScheduler();
  runRound.mockRejectedValueOnce(error);

  await requestRound();
  await jest.runAllTimersAsync();

  expect(runRound).toHaveBeenCalledTimes(expected);
});

test('waits for Retry-After before it retries a 429', async () => {
  const { runRound, requestRound } = createScheduler();
  const details = { status: 429, retryAfterSeconds: 30 };
  runRound.mockRejectedValueOnce(new ApiError('RATE_LIMITED', '', details));
  await requestRound();

  await jest.advanceTimersByTimeAsync(30_000);
  expect(runRound).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(runRound).toHaveBeenCalledTimes(2);
});

test('cancels the retry when it is aborted', async () => {
  const { controller, runRound, requestRound } = createScheduler();
  runRound.mockRejectedValue(new ApiError('NETWORK', ''));
  await requestRound();

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
