import { SECOND_MS, type Clock } from '@boothline/domain';

/** `setTimeout` stands still while the PC sleeps, so the clock is read at least this often. */
const CHECK_INTERVAL_MS = SECOND_MS;

/** Calls `onDeadline` once `clock` reaches a deadline, unless `signal` has aborted. */
export class DeadlineTimer {
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly signal: AbortSignal,
    private readonly onDeadline: () => void,
  ) {
    signal.addEventListener('abort', () => this.setDeadline(null));
  }

  /** Replaces the deadline. Null cancels it. */
  setDeadline(deadline: number | null): void {
    clearTimeout(this.timer);
    if (deadline === null || this.signal.aborted) return;
    this.timer = setTimeout(
      () => (this.clock.now() >= deadline ? this.onDeadline() : this.setDeadline(deadline)),
      Math.max(0, Math.min(deadline - this.clock.now(), CHECK_INTERVAL_MS)),
    );
  }
}
