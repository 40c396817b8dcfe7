import { MINUTE_MS } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { AgentDependencies } from '../dependencies';
import { DeadlineTimer } from '../time/deadlineTimer';

/** The longest that the lock waits for a photo session. */
export const PHOTO_SESSION_GRACE_MS = 2 * MINUTE_MS;
/** A photo session that has reported no end after this long was abandoned. */
export const PHOTO_SESSION_TIMEOUT_MS = 5 * MINUTE_MS;

export type GateDependencies = Pick<
  AgentDependencies,
  'activity' | 'software' | 'monotonicClock'
> & { signal: AbortSignal };

/** Delays a screen until the photo session in progress ends. Emits a change when a delay ends. */
export class PhotoSessionGate extends ChangeEmitter {
  private readonly timer: DeadlineTimer;
  /** On the monotonic clock. In the past while no photo session is in progress. */
  private sessionTimeoutAt = -Infinity;
  private screenId: string | null = null;
  private isDelaying = false;
  /** On the monotonic clock: `maxDelayMs` after the current screen became due. */
  private maxDelayEndsAt = Infinity;

  constructor(
    private readonly dependencies: GateDependencies,
    private readonly maxDelayMs = Infinity,
  ) {
    super();
    const { activity, software, monotonicClock, signal } = dependencies;
    this.timer = new DeadlineTimer(monotonicClock, signal, () => this.endDelay());
    const unsubscribeActivity = activity?.onEvent(({ type }) => {
      if (type === 'view') this.extendSession();
      if (type === 'session') this.endSession();
    });
    const unsubscribeSoftware = software.onChange(() => {
      if (!software.isRunning()) this.endSession();
    });
    signal.addEventListener('abort', () => {
      unsubscribeActivity?.();
      unsubscribeSoftware();
    });
  }

  /**
   * Declares which screen is due, or null for none, and returns whether it may be shown. A screen
   * waits only once, for at most `maxDelayMs` from the call that first names it.
   */
  requestScreen(screenId: string | null): boolean {
    if (screenId !== this.screenId) {
      const now = this.dependencies.monotonicClock.now();
      this.maxDelayEndsAt = now + this.maxDelayMs;
      this.screenId = screenId;
      this.isDelaying = screenId !== null && now < this.sessionTimeoutAt;
      this.scheduleDelayEnd();
    }
    return screenId !== null && !this.isDelaying;
  }

  private scheduleDelayEnd(): void {
    const delayEndsAt = Math.min(this.maxDelayEndsAt, this.sessionTimeoutAt);
    this.timer.setDeadline(this.isDelaying ? delayEndsAt : null);
  }

  private extendSession(): void {
    this.sessionTimeoutAt = this.dependencies.monotonicClock.now() + PHOTO_SESSION_TIMEOUT_MS;
    this.scheduleDelayEnd();
  }

  private endSession(): void {
    this.sessionTimeoutAt = -Infinity;
    if (this.isDelaying) this.endDelay();
  }

  private endDelay(): void {
    this.isDelaying = false;
    this.timer.setDeadline(null);
    this.emitChange();
  }
}
