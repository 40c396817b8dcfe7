import { SECOND_MS, type Clock } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import { DeadlineTimer } from '../time/deadlineTimer';
import type { DisplayWindowStatus } from './displayWindow';

/** A window that has been opening or reopening for this long counts as down. */
export const DISPLAY_DOWN_TIMEOUT_MS = 30 * SECOND_MS;

/** Derives the heartbeat's `isDisplayDown` from the status of the display window. */
export class DisplayMonitor extends ChangeEmitter {
  private readonly timer: DeadlineTimer;
  private isOpening = false;
  private isDisplayDown = false;

  constructor(
    private readonly monotonicClock: Clock,
    signal: AbortSignal,
  ) {
    super();
    this.timer = new DeadlineTimer(monotonicClock, signal, () => this.setDown(true));
  }

  isDown(): boolean {
    return this.isDisplayDown;
  }

  setStatus(status: DisplayWindowStatus): void {
    const wasOpening = this.isOpening;
    this.isOpening = status === 'opening' || status === 'reopening';
    if (!this.isOpening) {
      this.timer.setDeadline(null);
      this.setDown(status !== 'open');
    } else if (!wasOpening) {
      this.timer.setDeadline(this.monotonicClock.now() + DISPLAY_DOWN_TIMEOUT_MS);
    }
  }

  private setDown(isDown: boolean): void {
    if (isDown === this.isDisplayDown) return;
    this.isDisplayDown = isDown;
    this.emitChange();
  }
}
