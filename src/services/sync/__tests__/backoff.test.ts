import { calculateBackoffMs } from '../backoff';

test.each([
  [1, 500, 1000],
  [2, 1000, 2000],
  [3, 2000, 4000],
  [50, 30_000, 60_000],
])('backs off after failure %i by %i to %i ms', (failureCount, minimumMs, maximumMs) => {
  expect(calculateBackoffMs(failureCount, 0)).toBe(minimumMs);
  expect(calculateBackoffMs(failureCount, 1)).toBe(maximumMs);
});
