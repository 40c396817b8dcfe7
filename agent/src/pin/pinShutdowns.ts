import { randomUUID } from 'node:crypto';

import type { Clock, PinShutdownRequest } from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { Logger } from '../logger';
import type { Store, StoreDefinition } from '../storage/store';
import type { CaptureClock } from '../time/captureClock';
import { clockStampSchema } from '../time/clockSegments';

const MAX_UNSENT_COUNT = 20;

const shutdownsRecordSchema = z.object({
  /** Oldest first. `estimatedAt` is the server time that applies if `stamp` never resolves. */
  unsent: z.array(z.object({ id: z.string(), stamp: clockStampSchema, estimatedAt: z.number() })),
});
type ShutdownsRecord = z.infer<typeof shutdownsRecordSchema>;

export const PIN_SHUTDOWN_STORE: StoreDefinition<ShutdownsRecord> = {
  fileName: 'pin-shutdowns.json',
  formatVersion: 1,
  schema: shutdownsRecordSchema,
  initialValue: { unsent: [] },
};

/** The shutdowns by PIN that the server has not received. Emits a change when one is added. */
export class PinShutdowns extends ChangeEmitter {
  constructor(
    private readonly store: Store<ShutdownsRecord>,
    private readonly dependencies: {
      captureClock: CaptureClock;
      serverClock: Clock;
      logger: Logger;
    },
  ) {
    super();
  }

  /** Waits for neither the disk nor the network. */
  recordShutdown(): void {
    const { captureClock, serverClock } = this.dependencies;
    const stamp = captureClock.createStamp();
    const shutdown = { id: randomUUID(), stamp, estimatedAt: serverClock.now() };
    this.save([...this.store.get().unsent, shutdown].slice(-MAX_UNSENT_COUNT));
    this.emitChange();
  }

  getNextReport(): PinShutdownRequest | null {
    const shutdown = this.store.get().unsent.at(-1);
    if (!shutdown) return null;
    const { id, stamp, estimatedAt } = shutdown;
    const time = this.dependencies.captureClock.resolveStamp(stamp) ?? estimatedAt;
    return { id, occurredAt: new Date(time).toISOString() };
  }

  removeReport(reportId: string): void {
    this.save(this.store.get().unsent.filter(({ id }) => id !== reportId));
  }

  clear(): void {
    if (this.store.get().unsent.length > 0) this.save([]);
  }

  private save(unsent: ShutdownsRecord['unsent']): void {
    const { logger } = this.dependencies;
    this.store
      .update({ unsent })
      .catch((error: unknown) => logger.error('Saving the PIN shutdowns failed', error));
  }
}
