import { isBoothLocked, MINUTE_MS, UNLOCK_MAX_MINUTES } from '@boothline/domain';
import { z } from 'zod';

import { PhotoSessionGate, type GateDependencies } from '../activity/photoSessionGate';
import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { Logger } from '../logger';
import type { Store, StoreDefinition } from '../storage/store';
import { DeadlineTimer } from '../time/deadlineTimer';
import type { ServerClock } from '../time/serverClock';

/** An unlock that ends later than this was set by a clock that has since been corrected. */
const MAX_REMAINING_UNLOCK_MS = (UNLOCK_MAX_MINUTES + 1) * MINUTE_MS;

const lockRecordSchema = z.object({ unlockedUntil: z.number().nullable() });
type LockRecord = z.infer<typeof lockRecordSchema>;

export const LOCK_STORE: StoreDefinition<LockRecord> = {
  fileName: 'lock.json',
  formatVersion: 1,
  schema: lockRecordSchema,
  initialValue: { unlockedUntil: null },
};

interface LockDependencies extends GateDependencies {
  config: ConfigCache;
  serverClock: ServerClock;
  logger: Logger;
}

/** Applies the lock rule to the cached events and the timed unlock, at each of their boundaries. */
export class LockController extends ChangeEmitter {
  private readonly gate: PhotoSessionGate;
  private readonly timer: DeadlineTimer;
  private isLockInEffect = false;
  private isEnforced = false;

  constructor(
    private readonly store: Store<LockRecord>,
    private readonly dependencies: LockDependencies,
  ) {
    super();
    const { config, serverClock, signal } = dependencies;
    const evaluate = (): void => this.evaluateLock();
    this.gate = new PhotoSessionGate(dependencies);
    this.timer = new DeadlineTimer(serverClock, signal, evaluate);
    for (const source of [config, serverClock, this.gate]) source.onChange(evaluate);
    evaluate();
  }

  isLocked(): boolean {
    return this.isLockInEffect;
  }

  /** Also true without an enforced lock, where a timed unlock only opens the setup page. */
  hasTimedUnlock(): boolean {
    return this.store.get().unlockedUntil !== null;
  }

  /** Returns the end of a timed unlock, or null if there is none or no lock for it to lift. */
  getUnlockedUntil(): number | null {
    return this.isEnforced ? this.store.get().unlockedUntil : null;
  }

  /** Replaces any timed unlock with one that ends in `minutes`. */
  startTimedUnlock(minutes: number): void {
    this.saveUnlockedUntil(this.dependencies.serverClock.now() + minutes * MINUTE_MS);
    this.evaluateLock();
  }

  /** Like `startTimedUnlock`, but keeps a timed unlock that ends later. */
  extendTimedUnlock(minutes: number): void {
    const remainingMs = (this.store.get().unlockedUntil ?? 0) - this.dependencies.serverClock.now();
    if (remainingMs < minutes * MINUTE_MS) this.startTimedUnlock(minutes);
  }

  endTimedUnlock(): void {
    this.saveUnlockedUntil(null);
    this.evaluateLock();
  }

  private evaluateLock(): void {
    const { config, serverClock } = this.dependencies;
    const { lockEnforced = false, events = [] } = config.get() ?? {};
    const now = serverClock.now();

    const remainingMs = (this.store.get().unlockedUntil ?? now) - now;
    const isTurnedOff = this.isEnforced && !lockEnforced;
    if (isTurnedOff || remainingMs <= 0 || remainingMs > MAX_REMAINING_UNLOCK_MS) {
      this.saveUnlockedUntil(null);
    }

    const { unlockedUntil } = this.store.get();
    const isDue = isBoothLocked({ lockEnforced, events, unlockedUntil }, now);
    this.isEnforced = lockEnforced;
    this.isLockInEffect = this.gate.requestScreen(isDue ? 'lock' : null);

    const boundaries = events
      .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
      .concat(unlockedUntil ?? [])
      .filter((time) => time > now);
    this.timer.setDeadline(boundaries.length > 0 ? Math.min(...boundaries) : null);
    this.emitChange();
  }

  private saveUnlockedUntil(unlockedUntil: number | null): void {
    if (unlockedUntil === this.store.get().unlockedUntil) return;
    this.store
      .update({ unlockedUntil })
      .catch((error: unknown) => this.dependencies.logger.error('Saving the unlock failed', error));
  }
}
