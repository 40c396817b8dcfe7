import { isDeepStrictEqual } from 'node:util';

import {
  getContinuedBaseline,
  getCounterLabel,
  getCounterValue,
  mergePrinterReport,
  printerReportSchema,
} from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { AgentDependencies } from '../dependencies';
import type { DisplayContent } from '../display/displayModel';
import { readPrinterReport } from '../printer/readPrinterReport';
import type { Store, StoreDefinition } from '../storage/store';

const counterRecordSchema = z.object({
  /** The config's baseline, moved by each printer swap since. Null before the first config. */
  baseline: z.int().nullable(),
  /** The report to which `baseline` applies. */
  printer: printerReportSchema.nullable(),
});
type CounterRecord = z.infer<typeof counterRecordSchema>;

export const COUNTER_STORE: StoreDefinition<CounterRecord> = {
  fileName: 'counter.json',
  formatVersion: 1,
  schema: counterRecordSchema,
  initialValue: { baseline: null, printer: null },
};

type CounterDependencies = Pick<AgentDependencies, 'printerSource' | 'logger'> & {
  config: ConfigCache;
  signal: AbortSignal;
};

/** The count that guests see. It follows a printer swap by the server's rule, also offline. */
export class GuestCounter extends ChangeEmitter {
  constructor(
    private readonly store: Store<CounterRecord>,
    private readonly dependencies: CounterDependencies,
  ) {
    super();
    const { printerSource, signal } = dependencies;
    const unsubscribe = printerSource?.onChange(() => void this.followPrinter());
    signal.addEventListener('abort', () => unsubscribe?.());
    void this.followPrinter();
  }

  getCounter(): DisplayContent['counter'] {
    const config = this.dependencies.config.get();
    const { baseline, printer } = this.store.get();
    const totalPrints = printer?.totalPrints ?? null;
    if (!config?.counterVisible || totalPrints === null) return null;
    const value = getCounterValue(totalPrints, baseline ?? config.counterBaseline);
    return { value, label: getCounterLabel(config.counterLabel, value) };
  }

  /** Whether a printer swap has moved the baseline since the config was fetched. */
  hasMovedBaseline(): boolean {
    const config = this.dependencies.config.get();
    const { baseline } = this.store.get();
    return config !== null && baseline !== null && baseline !== config.counterBaseline;
  }

  setBaseline(baseline: number): void {
    this.saveRecord({ ...this.store.get(), baseline });
  }

  private async followPrinter(): Promise<void> {
    const report = await readPrinterReport(this.dependencies);
    if (!report || this.dependencies.signal.aborted) return;
    const record = this.store.get();
    const previous = record.printer ?? undefined;
    const printer = mergePrinterReport(previous, report);
    const baseline =
      record.baseline === null ? null : getContinuedBaseline(record.baseline, previous, printer);
    this.saveRecord({ baseline, printer });
  }

  private saveRecord(record: CounterRecord): void {
    const { logger } = this.dependencies;
    if (isDeepStrictEqual(record, this.store.get())) return;
    this.store
      .update(record, { isDurable: record.baseline !== this.store.get().baseline })
      .catch((error: unknown) => logger.error('Saving the counter failed', error));
    this.emitChange();
  }
}
