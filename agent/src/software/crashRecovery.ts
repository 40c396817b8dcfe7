import { type Clock, MINUTE_MS, SECOND_MS } from '@boothline/domain';

import type { LockController } from '../lock/lockController';
import type { Logger } from '../logger';
import { sleep } from '../time/sleep';
import type { BoothSoftware } from './boothSoftware';

export const MAX_RELAUNCH_COUNT = 3;
export const RELAUNCH_WINDOW_MS = 10 * MINUTE_MS;
/** Lets the operating system release the camera, and a logoff end the agent first. */
export const RELAUNCH_DELAY_MS = SECOND_MS;

interface RecoveryDependencies {
  software: BoothSoftware;
  lock: Pick<LockController, 'isLocked'>;
  monotonicClock: Clock;
  logger: Logger;
}

/** Relaunches crashed software, at most `MAX_RELAUNCH_COUNT` times in any `RELAUNCH_WINDOW_MS`. */
export class CrashRecovery {
  private relaunchTimes: number[] = [];
  private controller = new AbortController();

  constructor(
    private readonly dependencies: RecoveryDependencies,
    private readonly onLimitReached: () => void,
  ) {}

  /** Resolves once the software runs, the limit is reached or `cancel` is called. */
  async recoverSoftware(): Promise<void> {
    const { software, lock, monotonicClock, logger } = this.dependencies;
    this.cancel();
    const { signal } = this.controller;
    while (!signal.aborted) {
      await sleep(RELAUNCH_DELAY_MS, signal);
      // A launch could put a window over the lock screen, so it waits for the unlock.
      if (signal.aborted || lock.isLocked()) continue;
      const now = monotonicClock.now();
      this.relaunchTimes = this.relaunchTimes.filter((time) => now - time < RELAUNCH_WINDOW_MS);
      if (this.relaunchTimes.length >= MAX_RELAUNCH_COUNT) return this.onLimitReached();

      this.relaunchTimes.push(now);
      logger.info(`Relaunching the booth software, attempt ${this.relaunchTimes.length}`);
      try {
        return await software.start();
      } catch (error) {
        logger.error('Relaunching the booth software failed', error);
      }
    }
  }

  cancel(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }
}
