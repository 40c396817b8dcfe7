import { type Clock, MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { LRUCache } from 'lru-cache';

const WINDOW_MS = MINUTE_MS;
const MAX_KEY_COUNT = 10_000;

export class ReadBudgetError extends Error {
  constructor(readonly retryAfterSec: number) {
    super(`The read budget is exhausted for ${retryAfterSec} s`);
  }
}

/**
 * Counts Firestore reads by key in fixed windows of a minute. It lives in the instance's memory,
 * because a counter document would cost more than the reads that it limits.
 */
export class ReadBudget {
  private readonly windows = new LRUCache<string, { endsAt: number; readCount: number }>({
    max: MAX_KEY_COUNT,
  });

  constructor(
    private readonly clock: Clock,
    private readonly maxReadCount: number,
  ) {}

  /** Whether `key` has been charged, in any window. */
  hasKey(key: string): boolean {
    return this.windows.has(key);
  }

  /** Throws `ReadBudgetError` if `key` has used up the current window. */
  checkLimit(key: string): void {
    const window = this.windows.get(key);
    const remainingMs = (window?.endsAt ?? 0) - this.clock.now();
    if (window && remainingMs > 0 && window.readCount >= this.maxReadCount) {
      throw new ReadBudgetError(Math.ceil(remainingMs / SECOND_MS));
    }
  }

  chargeReads(key: string, readCount: number): void {
    const now = this.clock.now();
    const window = this.windows.get(key);
    if (window && now < window.endsAt) window.readCount += readCount;
    else this.windows.set(key, { endsAt: now + WINDOW_MS, readCount });
  }
}
