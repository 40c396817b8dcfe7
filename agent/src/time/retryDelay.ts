import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '../session/connection';

/** Returns an exponential delay with jitter for the retry after `failureCount` failures in a row. */
export function getRetryDelayMs(failureCount: number, maxDelayMs = MAX_RETRY_DELAY_MS): number {
  return Math.min(maxDelayMs, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1) * (1 + Math.random()));
}
