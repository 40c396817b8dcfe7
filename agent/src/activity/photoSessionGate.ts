import { MINUTE_MS } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { AgentDependencies } from '../dependencies';
import { DeadlineTimer } from '../time/deadlineTimer';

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

  constructor(private readonly dependencies: GateDependencies) {
    super();
    const { activity, software, monotonicClock, signal } = dependencies;
    this.timer = new DeadlineTimer(monotonicClock, signal, () => this.endDelay());
    const unsubscribeActivity = activity?.onEvent(({ type }) => {
      if (type === 'view') this.sessionTimeoutAt = monotonicClock.now() + PHOTO_SESSION_TIMEOUT_MS;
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
   * waits only once, for at most `PHOTO_SESSION_GRACE_MS` from the call that first names it.
   */
  requestScreen(screenId: string | null): boolean {
    if (screenId !== this.screenId) {
      const now = this.dependencies.monotonicClock.now();
      const delayEndsAt = Math.min(now + PHOTO_SESSION_GRACE_MS, this.sessionTimeoutAt);
      this.screenId = screenId;
      this.isDelaying = screenId !== null && now < delayEndsAt;
      this.timer.setDeadline(this.isDelaying ? delayEndsAt : null);
    }
    return screenId !== null && !this.isDelaying;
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
