import { MINUTE_MS } from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import type { ServerClock } from '../time/serverClock';
import { sleep } from '../time/sleep';
import { coordinatesSchema, type Coordinates } from './coordinates';

/** The network that the system needs for a position may come up after logon. */
export const LOCATION_ATTEMPT_COUNT = 3;
export const LOCATION_RETRY_DELAY_MS = MINUTE_MS;

/** `locatedAt` is absent until the server's time is known. */
const positionSchema = coordinatesSchema.extend({ locatedAt: z.iso.datetime().optional() });
export type Position = z.infer<typeof positionSchema>;

interface LocationRecord {
  manualPosition: Position | null;
}

export const LOCATION_STORE: StoreDefinition<LocationRecord> = {
  fileName: 'location.json',
  formatVersion: 1,
  schema: z.object({ manualPosition: positionSchema.nullable() }),
  initialValue: { manualPosition: null },
};

export type LocationStatus =
  | { origin: 'manual' | 'system'; position: Position }
  | { origin: 'pending' | 'unknown'; position: null };

type LocationDependencies = Pick<
  AgentDependencies,
  'readLocation' | 'monotonicClock' | 'logger'
> & {
  serverClock: ServerClock;
  signal: AbortSignal;
};

/** Holds the coordinates that the operator typed in, or else those of the operating system. */
export class LocationTracker extends ChangeEmitter {
  private systemPosition: Position | null = null;
  private isAskingSystem = false;
  /** On the monotonic clock, since the PC's own may be wrong. */
  private determinedAt: number;

  constructor(
    private readonly store: Store<LocationRecord>,
    private readonly dependencies: LocationDependencies,
  ) {
    super();
    this.determinedAt = dependencies.monotonicClock.now();
    void this.locateWithSystem();
  }

  getStatus(): LocationStatus {
    const { manualPosition } = this.store.get();
    if (manualPosition) return { origin: 'manual', position: manualPosition };
    if (this.systemPosition) return { origin: 'system', position: this.systemPosition };
    return { origin: this.isAskingSystem ? 'pending' : 'unknown', position: null };
  }

  /** Null returns to the operating system's position. */
  async setManualCoordinates(coordinates: Coordinates | null): Promise<void> {
    this.systemPosition = null;
    this.determinedAt = this.dependencies.monotonicClock.now();
    await this.store.update({ manualPosition: coordinates });
    this.emitChange();
    void this.locateWithSystem();
  }

  /** Returns the position, whose `locatedAt` it fixes on the first call that knows server time. */
  stampPosition(): Position | null {
    const { serverClock, monotonicClock, logger } = this.dependencies;
    const { origin, position } = this.getStatus();
    if (!position || position.locatedAt || !serverClock.isSynchronized()) return position;

    const ageMs = monotonicClock.now() - this.determinedAt;
    const stamped = { ...position, locatedAt: new Date(serverClock.now() - ageMs).toISOString() };
    if (origin === 'system') this.systemPosition = stamped;
    else
      this.store
        .update({ manualPosition: stamped })
        .catch((error: unknown) => logger.error('Saving the location failed', error));
    return stamped;
  }

  private async locateWithSystem(): Promise<void> {
    const { readLocation, signal } = this.dependencies;
    if (!readLocation) return;
    for (let attempt = 1; attempt <= LOCATION_ATTEMPT_COUNT; attempt++) {
      if (attempt > 1) await sleep(LOCATION_RETRY_DELAY_MS, signal);
      if (signal.aborted || this.getStatus().origin !== 'unknown') return;
      this.isAskingSystem = true;
      const coordinates = await readLocation().catch(() => null);
      this.isAskingSystem = false;
      if (coordinates) return this.applySystemCoordinates(coordinates);
    }
  }

  private applySystemCoordinates(coordinates: Coordinates): void {
    if (this.store.get().manualPosition) return;
    this.systemPosition = coordinates;
    this.determinedAt = this.dependencies.monotonicClock.now();
    this.emitChange();
  }
}
