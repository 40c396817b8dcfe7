import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { Logger } from '../logger';
import type { Store, StoreDefinition } from '../storage/store';
import type { ServerClock } from '../time/serverClock';

const MAX_PERIOD_COUNT = 100;

const periodsRecordSchema = z.object({
  /** Oldest first. `startsAt` is in server time, and null until the server has answered. */
  periods: z.array(z.object({ boothId: z.string(), startsAt: z.number().nullable() })),
});
type PeriodsRecord = z.infer<typeof periodsRecordSchema>;

export const PAIRING_PERIOD_STORE: StoreDefinition<PeriodsRecord> = {
  fileName: 'pairing-periods.json',
  formatVersion: 1,
  schema: periodsRecordSchema,
  initialValue: { periods: [] },
};

/**
 * Which booth this PC was at each time. A file goes only to the booth of its capture time, because
 * the agent cannot tell whether two booths share an organization.
 */
export class PairingPeriods extends ChangeEmitter {
  constructor(
    private readonly store: Store<PeriodsRecord>,
    private readonly dependencies: { serverClock: ServerClock; logger: Logger },
  ) {
    super();
    dependencies.serverClock.onChange(() => {
      const { periods } = store.get();
      if (periods.some(({ startsAt }) => startsAt === null)) this.savePeriods(periods);
    });
  }

  /** The first booth also owns everything that was captured before it was paired. */
  setBooth(boothId: string): void {
    const { periods } = this.store.get();
    if (periods.at(-1)?.boothId === boothId) return;
    const isFirstBooth = periods.length === 0 && !this.store.wasCorrupt;
    this.savePeriods([...periods, { boothId, startsAt: isFirstBooth ? 0 : null }]);
  }

  isOwnedByCurrentBooth(capturedAt: number): boolean {
    const { periods } = this.store.get();
    const owner = periods.findLast(({ startsAt }) => startsAt !== null && startsAt <= capturedAt);
    return owner !== undefined && owner.boothId === periods.at(-1)?.boothId;
  }

  private savePeriods(periods: PeriodsRecord['periods']): void {
    const { serverClock, logger } = this.dependencies;
    const now = serverClock.isSynchronized() ? serverClock.now() : null;
    const dated = periods.map(({ boothId, startsAt }) => ({ boothId, startsAt: startsAt ?? now }));
    this.store
      .update({ periods: dated.slice(-MAX_PERIOD_COUNT) })
      .catch((error: unknown) => logger.error('Saving the pairing periods failed', error));
    this.emitChange();
  }
}
