import type { BoothState } from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from './changeEmitter';
import type { AgentDependencies } from './dependencies';
import type { LockController } from './lock/lockController';
import type { Store, StoreDefinition } from './storage/store';

const boothRecordSchema = z.object({
  /** The boot during which a Stop command closed the software, unless it has run since. */
  stoppedBootId: z.string().nullable(),
});
type BoothRecord = z.infer<typeof boothRecordSchema>;

export const BOOTH_STORE: StoreDefinition<BoothRecord> = {
  fileName: 'booth.json',
  formatVersion: 1,
  schema: boothRecordSchema,
  initialValue: { stoppedBootId: null },
};

type BoothDependencies = Pick<AgentDependencies, 'software' | 'powerControl' | 'logger'> & {
  lock: LockController;
};

/** Derives the booth's state from its software, its lock and its commands, and emits its changes. */
export class BoothController extends ChangeEmitter {
  private isPoweringOff = false;
  /** Stops following the software. */
  readonly close: () => void;

  constructor(
    private readonly store: Store<BoothRecord>,
    private readonly dependencies: BoothDependencies,
  ) {
    super();
    this.close = dependencies.software.onChange(() => this.followSoftware());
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

  async stopSoftware(): Promise<void> {
    // Set first, so that the state goes from `running` to `stopped` without passing `idle`.
    this.setStopped(true);
    try {
      await this.dependencies.software.stop();
    } finally {
      this.followSoftware();
    }
  }

  setStopped(isStopped: boolean): void {
    const { powerControl, logger } = this.dependencies;
    const stoppedBootId = isStopped ? powerControl.getBootId() : null;
    if (stoppedBootId === this.store.get().stoppedBootId) return;
    this.store
      .update({ stoppedBootId }, { isDurable: false })
      .catch((error: unknown) => logger.error('Saving the booth state failed', error));
  }

  setPoweringOff(isPoweringOff: boolean): void {
    this.isPoweringOff = isPoweringOff;
    this.emitChange();
  }

  private followSoftware(): void {
    if (this.dependencies.software.isRunning()) this.setStopped(false);
    this.emitChange();
  }
}
