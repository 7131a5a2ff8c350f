import { ApiError } from '../../api/apiError';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure up to a minute. The jitter spreads out devices after an outage. */
export function calculateBackoffMs(failureCount: number, random = Math.random()): number {
  const maximumMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maximumMs * (1 + random)) / 2;
}

/** The backoff, plus the `Retry-After` of the response that caused `error`. */
export function calculateRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return calculateBackoffMs(failureCount) + retryAfterSeconds * 1000;
}
