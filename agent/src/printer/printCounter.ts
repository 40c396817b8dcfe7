import type { PrinterReport } from '@boothline/domain';
import { z } from 'zod';

import type { Logger } from '../logger';
import type { Store, StoreDefinition } from '../storage/store';
import { getRollLevels, type PrinterLevels } from './printerReports';

const printRecordSchema = z.object({
  totalPrints: z.int().min(0),
  /** The roll that the operator last loaded, and the `totalPrints` at which it runs out. */
  roll: z.object({ capacity: z.int().min(1), emptyAtTotal: z.int() }).nullable(),
  /** The last level that a printer without a life counter reported. */
  level: z
    .object({ printerName: z.string(), remainingPrints: z.int(), paperPct: z.int() })
    .nullable(),
});
type PrintRecord = z.infer<typeof printRecordSchema>;

export const PRINT_STORE: StoreDefinition<PrintRecord> = {
  fileName: 'prints.json',
  formatVersion: 1,
  schema: printRecordSchema,
  initialValue: { totalPrints: 0, roll: null, level: null },
};

/** The agent's own count, for printers that report no life counter. */
export class PrintCounter {
  constructor(
    private readonly store: Store<PrintRecord>,
    private readonly logger: Logger,
  ) {}

  getTotal(): number {
    return this.store.get().totalPrints;
  }

  getRollCapacity(): number | null {
    return this.store.get().roll?.capacity ?? null;
  }

  /** The levels are unknown until a roll has been loaded. */
  estimateLevels(): PrinterLevels {
    const { totalPrints, roll } = this.store.get();
    return getRollLevels(
      roll && Math.max(0, roll.emptyAtTotal - totalPrints),
      this.getRollCapacity(),
    );
  }

  loadRoll(capacity: number, remainingPrints: number): Promise<void> {
    return this.store.update({
      roll: { capacity, emptyAtTotal: this.getTotal() + remainingPrints },
    });
  }

  /** Forgets the last level, whose next drop would count the same prints again. */
  addPrints(copies: number): void {
    this.saveChanges({ totalPrints: this.getTotal() + copies, level: null });
  }

  /** Counts a drop of `remainingPrints`. A percentage that rises means another roll. */
  followLevel(printerName: string, { remainingPrints, paperPct }: PrinterReport): void {
    if (remainingPrints === null || paperPct === null) return;
    const { totalPrints, level } = this.store.get();
    const isSameRoll = level?.printerName === printerName && paperPct <= level.paperPct;
    const printCount = isSameRoll ? Math.max(0, level.remainingPrints - remainingPrints) : 0;
    this.saveChanges({
      totalPrints: totalPrints + printCount,
      level: { printerName, remainingPrints, paperPct },
    });
  }

  private saveChanges(changes: Partial<PrintRecord>): void {
    this.store
      .update(changes)
      .catch((error: unknown) => this.logger.error('Saving the print count failed', error));
  }
}
