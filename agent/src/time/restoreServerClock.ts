import { DAY_MS, MINUTE_MS } from '@boothline/domain';
import { z } from 'zod';

import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import { ServerClock, type TimeEstimate } from './serverClock';

export const CLOCK_SAVE_INTERVAL_MS = MINUTE_MS;
/** A PC's clock that claims a longer time without power is taken to be wrong. */
const MAX_POWER_OFF_MS = 366 * DAY_MS;

/** The readings of all three clocks at one moment. */
const clockReadingSchema = z.object({
  bootId: z.string(),
  serverTime: z.number(),
  wallTime: z.number(),
  monotonicTime: z.number(),
  isLowerBound: z.boolean(),
});
type ClockReading = z.infer<typeof clockReadingSchema>;

interface ClockRecord {
  /** Null until the server has answered for the first time. */
  reading: ClockReading | null;
}

export const CLOCK_STORE: StoreDefinition<ClockRecord> = {
  fileName: 'clock.json',
  formatVersion: 1,
  schema: z.object({ reading: clockReadingSchema.nullable() }),
  initialValue: { reading: null },
};

type ClockDependencies = Pick<
  AgentDependencies,
  'wallClock' | 'monotonicClock' | 'powerControl' | 'logger'
> & { signal: AbortSignal };

/** Never returns a time before `saved.serverTime`. */
function estimateTime(
  saved: ClockReading | null,
  { wallClock, monotonicClock, powerControl }: ClockDependencies,
): TimeEstimate {
  const wallTime = wallClock.now();
  if (!saved) return { time: wallTime, isLowerBound: false };

  const { serverTime, isLowerBound } = saved;
  const uptimeMs = monotonicClock.now() - saved.monotonicTime;
  if (saved.bootId === powerControl.getBootId() && uptimeMs >= 0) {
    return { time: serverTime + uptimeMs, isLowerBound };
  }

  const isPlausible = (time: number): boolean =>
    time >= serverTime && time - serverTime <= MAX_POWER_OFF_MS;
  const correctedTime = serverTime + wallTime - saved.wallTime;
  if (isPlausible(correctedTime)) return { time: correctedTime, isLowerBound };
  // A clock that jumped ahead by years has been set right, so its old offset no longer applies.
  if (correctedTime > serverTime && isPlausible(wallTime)) {
    return { time: wallTime, isLowerBound: false };
  }
  return { time: serverTime, isLowerBound: true };
}

/** Continues the server time of the previous agent process, and saves it until `signal` aborts. */
export function restoreServerClock(
  store: Store<ClockRecord>,
  dependencies: ClockDependencies,
): ServerClock {
  const { wallClock, monotonicClock, powerControl, logger, signal } = dependencies;
  const clock = new ServerClock(monotonicClock, estimateTime(store.get().reading, dependencies));

  function saveReading(): void {
    if (!clock.isSynchronized() && !store.get().reading) return;
    const reading = {
      bootId: powerControl.getBootId(),
      serverTime: clock.now(),
      wallTime: wallClock.now(),
      monotonicTime: monotonicClock.now(),
      isLowerBound: clock.isLowerBound(),
    };
    store
      .update({ reading })
      .catch((error: unknown) => logger.error('Saving the clock failed', error));
  }

  clock.onChange(saveReading);
  const timer = setInterval(saveReading, CLOCK_SAVE_INTERVAL_MS);
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    saveReading();
  });
  return clock;
}
