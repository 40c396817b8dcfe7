import { getClockOffset, SECOND_MS, type Clock } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';

/** A smaller correction is network jitter, and is applied without a change event. */
const MIN_STEP_MS = SECOND_MS;

export interface TimeEstimate {
  time: number;
  /** The real time may be any amount later than `time`. */
  isLowerBound: boolean;
}

/**
 * Server time, advanced by a monotonic clock so that a change of the PC's clock has no effect.
 * Emits a change on the first synchronization and on each step.
 */
export class ServerClock extends ChangeEmitter implements Clock {
  private offsetMs: number;
  private hasServerTime = false;

  /** `estimate` applies until the first response arrives. */
  constructor(
    private readonly monotonicClock: Clock,
    private readonly estimate: TimeEstimate,
  ) {
    super();
    this.offsetMs = estimate.time - monotonicClock.now();
  }

  now(): number {
    return Math.round(this.monotonicClock.now() + this.offsetMs);
  }

  isSynchronized(): boolean {
    return this.hasServerTime;
  }

  /** Whether the real time may be any amount later than `now()`. */
  isLowerBound(): boolean {
    return !this.hasServerTime && this.estimate.isLowerBound;
  }

  /** Sets the clock from the round trip of a request that the server answers at once. */
  async synchronize<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAt = this.monotonicClock.now();
    const response = await sendRequest();
    const receivedAt = this.monotonicClock.now();
    this.setOffset(getClockOffset(sentAt, receivedAt, Date.parse(response.serverTime)));
    return response;
  }

  /** Applies a `serverTime` of unknown age, which is only a lower bound on the current time. */
  advanceTo(serverTime: string): void {
    this.setOffset(this.offsetMs + Math.max(0, Date.parse(serverTime) - this.now()));
  }

  private setOffset(offsetMs: number): void {
    const isStep = !this.hasServerTime || Math.abs(offsetMs - this.offsetMs) >= MIN_STEP_MS;
    this.offsetMs = offsetMs;
    this.hasServerTime = true;
    if (isStep) this.emitChange();
  }
}
