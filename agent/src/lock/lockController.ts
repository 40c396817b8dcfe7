import { isDeepStrictEqual } from 'node:util';

import { isBoothLocked, MINUTE_MS, UNLOCK_MAX_MINUTES, type Interval } from '@boothline/domain';
import { z } from 'zod';

import {
  PHOTO_SESSION_GRACE_MS,
  PhotoSessionGate,
  type GateDependencies,
} from '../activity/photoSessionGate';
import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { Logger } from '../logger';
import type { Store, StoreDefinition } from '../storage/store';
import { DeadlineTimer } from '../time/deadlineTimer';
import type { ServerClock } from '../time/serverClock';

/** An unlock that ends later than this was set by a clock that has since been corrected. */
const MAX_REMAINING_UNLOCK_MS = (UNLOCK_MAX_MINUTES + 1) * MINUTE_MS;

const lockRecordSchema = z.object({
  unlockedUntil: z.number().nullable(),
  /** The part of the timed unlock that opens the setup page. The start of an event clears it. */
  setupUnlock: z.object({ startsAt: z.number(), endsAt: z.number() }).nullable().default(null),
});
type LockRecord = z.infer<typeof lockRecordSchema>;

const NO_UNLOCK: LockRecord = { unlockedUntil: null, setupUnlock: null };

export const LOCK_STORE: StoreDefinition<LockRecord> = {
  fileName: 'lock.json',
  formatVersion: 1,
  schema: lockRecordSchema,
  initialValue: NO_UNLOCK,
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
    this.gate = new PhotoSessionGate(dependencies, PHOTO_SESSION_GRACE_MS);
    this.timer = new DeadlineTimer(serverClock, signal, evaluate);
    for (const source of [config, serverClock, this.gate]) source.onChange(evaluate);
    evaluate();
  }

  isLocked(): boolean {
    return this.isLockInEffect;
  }

  /** Whether a timed unlock opens the setup page, which it also does without an enforced lock. */
  isSetupUnlocked(): boolean {
    return this.store.get().setupUnlock !== null;
  }

  /** Returns the end of a timed unlock, or null if there is none or no lock for it to lift. */
  getUnlockedUntil(): number | null {
    return this.isEnforced ? this.store.get().unlockedUntil : null;
  }

  /** Replaces any timed unlock with one that ends in `minutes`. */
  startTimedUnlock(minutes: number): void {
    const startsAt = this.dependencies.serverClock.now();
    const endsAt = startsAt + minutes * MINUTE_MS;
    this.saveRecord({ unlockedUntil: endsAt, setupUnlock: { startsAt, endsAt } });
    this.evaluateLock();
  }

  /** Like `startTimedUnlock`, but never shortens a timed unlock. */
  extendTimedUnlock(minutes: number): void {
    const { unlockedUntil, setupUnlock } = this.store.get();
    const startsAt = this.dependencies.serverClock.now();
    const endsAt = startsAt + minutes * MINUTE_MS;
    this.saveRecord({
      unlockedUntil: Math.max(endsAt, unlockedUntil ?? 0),
      setupUnlock: { startsAt, endsAt: Math.max(endsAt, setupUnlock?.endsAt ?? 0) },
    });
    this.evaluateLock();
  }

  endTimedUnlock(): void {
    this.saveRecord(NO_UNLOCK);
    this.evaluateLock();
  }

  private evaluateLock(): void {
    const { config, serverClock } = this.dependencies;
    const { lockEnforced = false, events = [] } = config.get() ?? {};
    const now = serverClock.now();

    const remainingMs = (this.store.get().unlockedUntil ?? now) - now;
    const isTurnedOff = this.isEnforced && !lockEnforced;
    if (isTurnedOff || remainingMs <= 0 || remainingMs > MAX_REMAINING_UNLOCK_MS) {
      this.saveRecord(NO_UNLOCK);
    }
    this.expireSetupUnlock(events, now);

    const { unlockedUntil, setupUnlock } = this.store.get();
    const isDue = isBoothLocked({ lockEnforced, events, unlockedUntil }, now);
    this.isEnforced = lockEnforced;
    this.isLockInEffect = this.gate.requestScreen(isDue ? 'lock' : null);

    const boundaries = events
      .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
      .concat(unlockedUntil ?? [], setupUnlock?.endsAt ?? [])
      .filter((time) => time > now);
    this.timer.setDeadline(boundaries.length > 0 ? Math.min(...boundaries) : null);
    this.emitChange();
  }

  private expireSetupUnlock(events: Interval[], now: number): void {
    const { unlockedUntil, setupUnlock } = this.store.get();
    if (!setupUnlock) return;
    const hasEventStarted = events.some(
      ({ startsAt }) => setupUnlock.startsAt < startsAt && startsAt <= now,
    );
    if (hasEventStarted || now >= setupUnlock.endsAt) {
      this.saveRecord({ unlockedUntil, setupUnlock: null });
    }
  }

  private saveRecord(record: LockRecord): void {
    if (isDeepStrictEqual(record, this.store.get())) return;
    this.store
      .update(record)
      .catch((error: unknown) => this.dependencies.logger.error('Saving the unlock failed', error));
  }
}
