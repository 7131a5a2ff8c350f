import { ApiError } from '../../api/apiError';
import { calculateRetryDelayMs } from './backoff';

export type SyncPhase = 'idle' | 'syncing' | 'failed';

interface RoundSchedulerOptions {
  runRound(): Promise<void>;
  isOnline(): boolean;
  onPhaseChange(phase: SyncPhase, error?: unknown): void;
  signal: AbortSignal;
}

/** Storage errors can clear too. */
const isRetryable = (error: unknown) => !(error instanceof ApiError) || error.isTransient;

/**
 * Returns a function that requests a round. Rounds run one at a time, and all requests during a
 * round share the next one. The promise resolves when that round has ended, and never rejects.
 */
export function createRoundScheduler(options: RoundSchedulerOptions): () => Promise<void> {
  const { runRound, isOnline, onPhaseChange, signal } = options;
  let lastRound = Promise.resolve();
  let isRoundWaiting = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function attemptRound() {
    isRoundWaiting = false;
    clearTimeout(retryTimer);
    if (signal.aborted || !isOnline()) return;
    onPhaseChange('syncing');
    try {
      await runRound();
      failureCount = 0;
      onPhaseChange('idle');
    } catch (error) {
      if (signal.aborted) return;
      const delayMs = calculateRetryDelayMs(error, ++failureCount);
      if (isRetryable(error)) retryTimer = setTimeout(() => void requestRound(), delayMs);
      onPhaseChange('failed', error);
    }
  }

  function requestRound() {
    if (!isRoundWaiting) {
      isRoundWaiting = true;
      lastRound = lastRound.then(attemptRound);
    }
    return lastRound;
  }

  return requestRound;
}
