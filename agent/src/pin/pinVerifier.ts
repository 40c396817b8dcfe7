import { PIN_LOCKOUT_MS, PIN_MAX_ATTEMPTS, SECOND_MS, type PinKind } from '@boothline/domain';
import pLimit from 'p-limit';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import { DeadlineTimer } from '../time/deadlineTimer';
import { matchesPinHash } from './matchesPinHash';

/** A crash or a power cut lengthens a lockout by at most this much. */
const LOCKOUT_SAVE_INTERVAL_MS = 5 * SECOND_MS;

const pinRecordSchema = z.object({
  wrongAttemptCount: z.int().min(0),
  /** A duration that counts down only while the agent runs, so no clock change can shorten it. */
  lockoutRemainingMs: z.number().min(0).max(PIN_LOCKOUT_MS),
});
type PinRecord = z.infer<typeof pinRecordSchema>;

export const PIN_STORE: StoreDefinition<PinRecord> = {
  fileName: 'pin-attempts.json',
  formatVersion: 1,
  schema: pinRecordSchema,
  initialValue: { wrongAttemptCount: 0, lockoutRemainingMs: 0 },
};

/** `lockedOut` also answers the wrong PIN that starts a lockout. */
export type PinVerdict = PinKind | 'wrong' | 'lockedOut';

type PinDependencies = Pick<AgentDependencies, 'monotonicClock' | 'logger'> & {
  config: ConfigCache;
  signal: AbortSignal;
};

/** Checks PINs one at a time. Emits changes from the start of a lockout to its end. */
export class PinVerifier extends ChangeEmitter {
  private readonly enqueue = pLimit(1);
  private readonly timer: DeadlineTimer;
  /** On the monotonic clock. */
  private lockoutEndsAt = -Infinity;

  constructor(
    private readonly store: Store<PinRecord>,
    private readonly dependencies: PinDependencies,
  ) {
    super();
    const { monotonicClock, signal } = dependencies;
    const saveProgress = (): void => {
      if (store.get().lockoutRemainingMs > 0) void this.setLockout(this.getLockoutRemainingMs());
    };
    this.timer = new DeadlineTimer(monotonicClock, signal, saveProgress);
    signal.addEventListener('abort', saveProgress);
    const { lockoutRemainingMs } = store.get();
    if (lockoutRemainingMs > 0) void this.setLockout(lockoutRemainingMs);
  }

  getLockoutRemainingMs(): number {
    return Math.max(0, Math.round(this.lockoutEndsAt - this.dependencies.monotonicClock.now()));
  }

  /** Returns the first of `acceptedKinds` that `pin` matches. A wrong attempt is saved first. */
  verifyPin(pin: string, acceptedKinds: PinKind[]): Promise<PinVerdict> {
    return this.enqueue(async () => {
      if (this.getLockoutRemainingMs() > 0) return 'lockedOut';
      const matches = await Promise.all(acceptedKinds.map((kind) => this.matchesPin(pin, kind)));
      const kind = acceptedKinds.find((_kind, index) => matches[index]);
      if (!kind) return this.recordWrongAttempt();
      if (this.store.get().wrongAttemptCount > 0) await this.saveRecord(PIN_STORE.initialValue);
      return kind;
    });
  }

  async clearAttempts(): Promise<void> {
    const { wrongAttemptCount, lockoutRemainingMs } = this.store.get();
    if (wrongAttemptCount > 0 || lockoutRemainingMs > 0) await this.setLockout(0);
  }

  private async matchesPin(pin: string, kind: PinKind): Promise<boolean> {
    const pinHash = this.dependencies.config.get()?.[`${kind}PinHash`];
    return pinHash ? matchesPinHash(pin, pinHash) : false;
  }

  private async recordWrongAttempt(): Promise<PinVerdict> {
    const wrongAttemptCount = this.store.get().wrongAttemptCount + 1;
    if (wrongAttemptCount < PIN_MAX_ATTEMPTS) {
      await this.saveRecord({ wrongAttemptCount, lockoutRemainingMs: 0 });
      return 'wrong';
    }
    await this.setLockout(PIN_LOCKOUT_MS);
    return 'lockedOut';
  }

  private async setLockout(lockoutRemainingMs: number): Promise<void> {
    const now = this.dependencies.monotonicClock.now();
    const nextSaveAt = now + Math.min(lockoutRemainingMs, LOCKOUT_SAVE_INTERVAL_MS);
    this.lockoutEndsAt = now + lockoutRemainingMs;
    this.timer.setDeadline(lockoutRemainingMs > 0 ? nextSaveAt : null);
    await this.saveRecord({ wrongAttemptCount: 0, lockoutRemainingMs });
    this.emitChange();
  }

  /** With a full disk the record still counts in memory, and the right PIN still works. */
  private saveRecord(record: PinRecord): Promise<void> {
    const { logger } = this.dependencies;
    return this.store
      .update(record)
      .catch((error: unknown) => logger.error('Saving the PIN attempts failed', error));
  }
}
