import { getClockOffset, type Clock } from '@boothline/domain';

/** Server time, advanced by a monotonic clock so that a change of the PC's clock has no effect. */
export class ServerClock implements Clock {
  private offsetMs: number;
  private hasServerTime = false;

  /** `wallClock` supplies the estimate until the first response arrives. */
  constructor(
    private readonly monotonicClock: Clock,
    wallClock: Clock,
  ) {
    this.offsetMs = wallClock.now() - monotonicClock.now();
  }

  now(): number {
    return Math.round(this.monotonicClock.now() + this.offsetMs);
  }

  isSynchronized(): boolean {
    return this.hasServerTime;
  }

  /** Sets the clock from the round trip of a request that the server answers at once. */
  async synchronize<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAt = this.monotonicClock.now();
    const response = await sendRequest();
    this.offsetMs = getClockOffset(
      sentAt,
      this.monotonicClock.now(),
      Date.parse(response.serverTime),
    );
    this.hasServerTime = true;
    return response;
  }

  /** Applies a `serverTime` of unknown age, which is only a lower bound on the current time. */
  advanceTo(serverTime: string): void {
    this.offsetMs += Math.max(0, Date.parse(serverTime) - this.now());
  }
}
