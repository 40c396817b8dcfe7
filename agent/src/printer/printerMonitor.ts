import {
  getPrinterErrorText,
  SECOND_MS,
  type Clock,
  type PrinterErrorText,
  type PrinterReport,
} from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { Logger } from '../logger';
import type { Store } from '../storage/store';
import type { PrintCounter } from './printCounter';
import {
  AUTOMATIC_SOURCE_IDS,
  SOURCE_IDS,
  type PrinterChoice,
  type PrinterScanners,
  type SourceId,
} from './printerChoice';
import { createReport } from './printerReports';
import type { PrinterScan } from './printerScanner';
import type { PrinterSource } from './printerSource';
import { ScanningPrinterSource } from './scanningPrinterSource';
import { isPhotoPrinter } from './selectPrinter';

/** How long after a `getOverview` call the sources that are not in use are scanned too. */
export const OVERVIEW_SCAN_PERIOD_MS = 10 * SECOND_MS;

const LIFE_COUNTER_SOURCE_IDS: (SourceId | undefined)[] = ['statusFile', 'usb'];
/** The sources whose total is the agent's own count. */
const COUNTED_SOURCE_IDS: SourceId[] = ['spooler', 'cups'];

export interface PrinterOverview {
  choice: PrinterChoice;
  /** `scan` is null before a source's first scan. */
  sources: { id: SourceId; scan: PrinterScan | null }[];
  activeSourceId: SourceId | null;
  report: PrinterReport | null;
  errorText: PrinterErrorText | null;
  rollCapacity: number | null;
}

interface PrinterMonitorOptions {
  scanners: PrinterScanners;
  choiceStore: Store<PrinterChoice>;
  counter: PrintCounter;
  monotonicClock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/** Reports the printer of the chosen source, completed with the agent's own count. */
export class PrinterMonitor extends ChangeEmitter implements PrinterSource {
  private readonly sources = new Map<SourceId, ScanningPrinterSource>();
  private overviewScansEndAt = -Infinity;

  constructor(private readonly options: PrinterMonitorOptions) {
    super();
    for (const id of SOURCE_IDS) {
      const scanner = options.scanners[id];
      if (!scanner) continue;
      const source = new ScanningPrinterSource(scanner, {
        ...options,
        isNeeded: () => this.isSourceNeeded(id),
        getChosenName: () => options.choiceStore.get().printerName,
      });
      source.onChange(() => this.handleChange());
      this.sources.set(id, source);
    }
  }

  /** Resolves after the first scans. */
  async start(): Promise<void> {
    for (const source of this.sources.values()) await source.start();
  }

  async readPrinter(): Promise<PrinterReport | null> {
    return this.getReport();
  }

  getOverview(): PrinterOverview {
    const { choiceStore, counter, monotonicClock } = this.options;
    this.overviewScansEndAt = monotonicClock.now() + OVERVIEW_SCAN_PERIOD_MS;
    const report = this.getReport();
    return {
      choice: choiceStore.get(),
      sources: [...this.sources].map(([id, source]) => ({ id, scan: source.getScan() })),
      activeSourceId: this.getActiveSourceId() ?? null,
      report,
      errorText: report && getPrinterErrorText(report),
      rollCapacity: counter.getRollCapacity(),
    };
  }

  async chooseSource(choice: PrinterChoice): Promise<void> {
    await this.options.choiceStore.update(choice);
    for (const source of this.sources.values()) await source.refresh();
    this.handleChange();
  }

  async loadRoll(capacity: number, remainingPrints: number): Promise<void> {
    await this.options.counter.loadRoll(capacity, remainingPrints);
    this.emitChange();
  }

  /** Counts prints that the booth software submitted, unless the printer counts them itself. */
  addPrints(copies: number): void {
    const hasLifeCounter = LIFE_COUNTER_SOURCE_IDS.includes(this.getActiveSourceId());
    const report = this.getActiveSource()?.getPrinter()?.report;
    if (hasLifeCounter || (report && report.remainingPrints !== null && report.paperPct !== null))
      return;
    this.options.counter.addPrints(copies);
    this.emitChange();
  }

  private getReport(): PrinterReport | null {
    const { counter } = this.options;
    const sourceId = this.getActiveSourceId();
    const report = this.getActiveSource()?.getPrinter()?.report ?? null;
    if (LIFE_COUNTER_SOURCE_IDS.includes(sourceId)) return report;

    const totalPrints = counter.getTotal();
    if (!report) {
      // With no printer to read, the prints of the booth software still feed the counter.
      const canCount =
        totalPrints > 0 &&
        !COUNTED_SOURCE_IDS.some((id) => this.sources.get(id)?.getScan()?.problem);
      return canCount ? { ...createReport({ model: '' }), totalPrints } : null;
    }
    if (sourceId !== 'spooler' || report.isUnreadable) return { ...report, totalPrints };
    return { ...report, ...counter.estimateLevels(), totalPrints, isEstimated: true };
  }

  private handleChange(): void {
    const printer = this.getActiveSource()?.getPrinter();
    if (printer && this.getActiveSourceId() === 'cups')
      this.options.counter.followLevel(printer.name, printer.report);
    this.emitChange();
  }

  private getActiveSourceId(): SourceId | undefined {
    const { sourceId } = this.options.choiceStore.get();
    if (sourceId !== 'automatic') return sourceId;
    return AUTOMATIC_SOURCE_IDS.find((id) =>
      this.sources.get(id)?.getScan()?.printers.some(isPhotoPrinter),
    );
  }

  private getActiveSource(): ScanningPrinterSource | undefined {
    const sourceId = this.getActiveSourceId();
    return sourceId && this.sources.get(sourceId);
  }

  private isSourceNeeded(id: SourceId): boolean {
    const { choiceStore, monotonicClock } = this.options;
    const activeId = this.getActiveSourceId();
    if (id === activeId) return true;
    if (id === 'usb') return false;
    if (monotonicClock.now() < this.overviewScansEndAt) return true;
    const isPreferred = !activeId || SOURCE_IDS.indexOf(id) < SOURCE_IDS.indexOf(activeId);
    return isPreferred && choiceStore.get().sourceId === 'automatic';
  }
}
