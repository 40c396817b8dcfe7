import { type Clock, getClockOffset, SECOND_MS } from '@boothline/domain';

/** A slower response, as after a function's cold start, gives an imprecise offset. */
const MAX_PRECISE_ROUND_TRIP_MS = SECOND_MS;

/** The phone's clock, corrected to server time. */
export interface ServerClock extends Clock {
  toServerTime(deviceTime: number): number;
  /** Measures the offset. On failure the previous offset stays. */
  synchronize(): Promise<void>;
}

export function createServerClock(
  deviceClock: Clock,
  fetchServerTime: () => Promise<number>,
): ServerClock {
  let offsetMs = 0;

  /** Returns the round-trip time. */
  async function measureOffset(): Promise<number> {
    const sentAt = deviceClock.now();
    const serverTime = await fetchServerTime();
    const receivedAt = deviceClock.now();
    offsetMs = getClockOffset(sentAt, receivedAt, serverTime);
    return receivedAt - sentAt;
  }

  return {
    now: () => deviceClock.now() + offsetMs,
    toServerTime: (deviceTime) => deviceTime + offsetMs,
    async synchronize() {
      const roundTripMs = await measureOffset();
      if (roundTripMs > MAX_PRECISE_ROUND_TRIP_MS) await measureOffset();
    },
  };
}
