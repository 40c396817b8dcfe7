import { type BoothState, type Clock, containsTime } from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from './changeEmitter';
import type { ConfigCache } from './config/configCache';
import type { AgentDependencies } from './dependencies';
import type { LockController } from './lock/lockController';
import { CrashRecovery } from './software/crashRecovery';
import type { Store, StoreDefinition } from './storage/store';

const boothRecordSchema = z.object({
  /** The boot during which a Stop command closed the software, unless it has run since. */
  stoppedBootId: z.string().nullable(),
  /** Crash recovery reached its limit, and the software has not run since. */
  hasCrashed: z.boolean().default(false),
});
type BoothRecord = z.infer<typeof boothRecordSchema>;

export const BOOTH_STORE: StoreDefinition<BoothRecord> = {
  fileName: 'booth.json',
  formatVersion: 1,
  schema: boothRecordSchema,
  initialValue: { stoppedBootId: null, hasCrashed: false },
};

type BoothDependencies = Pick<
  AgentDependencies,
  'software' | 'powerControl' | 'monotonicClock' | 'logger'
> & {
  lock: LockController;
  config: ConfigCache;
  serverClock: Clock;
};

/** Derives the booth's state from its software, its lock and its commands, and emits its changes. */
export class BoothController extends ChangeEmitter {
  private isPoweringOff = false;
  private isStopping = false;
  private wasRunning = false;
  private readonly recovery: CrashRecovery;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly store: Store<BoothRecord>,
    private readonly dependencies: BoothDependencies,
  ) {
    super();
    this.recovery = new CrashRecovery(dependencies, () => {
      this.saveRecord({ hasCrashed: true });
      this.emitChange();
    });
    this.unsubscribe = dependencies.software.onChange(() => this.followSoftware());
    dependencies.lock.onChange(() => this.emitChange());
    this.followSoftware();
  }

  getState(): BoothState {
    const { software, powerControl, lock } = this.dependencies;
    if (this.isPoweringOff) return 'offline';
    if (lock.isLocked()) return 'locked';
    if (software.isRunning()) return 'running';
    return this.store.get().stoppedBootId === powerControl.getBootId() ? 'stopped' : 'idle';
  }

  hasSoftwareCrashed(): boolean {
    return this.store.get().hasCrashed;
  }

  /** Stops following the software. */
  close(): void {
    this.unsubscribe();
    this.recovery.cancel();
  }

  async stopSoftware(): Promise<void> {
    // Set first, so that the state goes from `running` to `stopped` without passing `idle`.
    this.setStopped(true);
    // `stop` can discover an earlier crash, and a relaunch that is queued behind it would run.
    this.isStopping = true;
    this.recovery.cancel();
    try {
      await this.dependencies.software.stop();
      // A relaunch that was in progress has cleared the flag.
      this.setStopped(true);
    } finally {
      this.isStopping = false;
      this.followSoftware();
    }
  }

  setStopped(isStopped: boolean): void {
    const stoppedBootId = isStopped ? this.dependencies.powerControl.getBootId() : null;
    if (stoppedBootId !== this.store.get().stoppedBootId) this.saveRecord({ stoppedBootId });
  }

  setPoweringOff(isPoweringOff: boolean): void {
    this.isPoweringOff = isPoweringOff;
    if (isPoweringOff) this.recovery.cancel();
    this.emitChange();
  }

  private saveRecord(changes: Partial<BoothRecord>): void {
    const { logger } = this.dependencies;
    this.store
      .update(changes, { isDurable: false })
      .catch((error: unknown) => logger.error('Saving the booth state failed', error));
  }

  /**
   * An exit of unknown cause counts only during an event. The relaunched software is the agent's
   * child, so an attendant who closed it on purpose can close it again for good.
   */
  private isLastExitCrash(): boolean {
    const { software, config, serverClock } = this.dependencies;
    const exit = software.getLastExit();
    if (exit !== 'unknown') return exit === 'crash';
    return config.get()?.events.some((event) => containsTime(event, serverClock.now())) ?? false;
  }

  private followSoftware(): void {
    const isRunning = this.dependencies.software.isRunning();
    const isExitExpected = this.isStopping || this.isPoweringOff;
    if (isRunning) {
      this.recovery.cancel();
      this.setStopped(false);
      if (this.hasSoftwareCrashed()) this.saveRecord({ hasCrashed: false });
    } else if (this.wasRunning && !isExitExpected && this.isLastExitCrash()) {
      void this.recovery.recoverSoftware();
    }
    this.wasRunning = isRunning;
    this.emitChange();
  }
}
