import { isDeepStrictEqual } from 'node:util';

import { SECOND_MS, type Clock, type PrinterReport } from '@boothline/domain';
import pLimit from 'p-limit';

import { ChangeEmitter } from '../changeEmitter';
import { OperatorError } from '../errors';
import type { Logger } from '../logger';
import { sleep } from '../time/sleep';
import { markUnreadable } from './printerReports';
import type { FoundPrinter, PrinterScan, PrinterScanner } from './printerScanner';
import type { PrinterSource } from './printerSource';
import { selectPrinter } from './selectPrinter';

/** A problem that ends sooner, such as a file in the middle of a rewrite, changes nothing. */
export const PROBLEM_GRACE_PERIOD_MS = 3 * SECOND_MS;

const SCAN_FAILED_TEXT = 'The printers could not be read.';

interface ScanningOptions {
  monotonicClock: Clock;
  logger: Logger;
  /** Ends the scans. */
  signal: AbortSignal;
  /** Scans are skipped while this returns false. */
  isNeeded?(): boolean;
  /** Returns the name of the printer that the operator chose, if any. */
  getChosenName?(): string | null;
}

/** Keeps a scanner's latest result, and reports the printer in it that the booth uses. */
export class ScanningPrinterSource extends ChangeEmitter implements PrinterSource {
  private readonly enqueue = pLimit(1);
  private scan: PrinterScan | null = null;
  private printer: FoundPrinter | null = null;
  private problemStartedAt: number | null = null;

  constructor(
    private readonly scanner: PrinterScanner,
    private readonly options: ScanningOptions,
  ) {
    super();
  }

  /** Returns null before the first scan. */
  getScan(): PrinterScan | null {
    return this.scan;
  }

  getPrinter(): FoundPrinter | null {
    return this.printer;
  }

  async readPrinter(): Promise<PrinterReport | null> {
    return this.printer?.report ?? null;
  }

  /** Scans until the signal aborts. Resolves after the first scan. */
  async start(): Promise<void> {
    this.scanner.watchChanges?.(() => void this.refresh(), this.options.signal);
    await this.refresh();
    void this.repeatScans();
  }

  refresh(): Promise<void> {
    const { signal, isNeeded = () => true } = this.options;
    return this.enqueue(async () => {
      if (!signal.aborted && isNeeded()) this.applyScan(await this.runScan());
    });
  }

  private async repeatScans(): Promise<void> {
    const { signal } = this.options;
    while (!signal.aborted) {
      await sleep(this.scanner.intervalMs, signal);
      await this.refresh();
    }
  }

  private async runScan(): Promise<PrinterScan> {
    try {
      return await this.scanner.scanPrinters();
    } catch (error) {
      if (error instanceof OperatorError) return { printers: [], problem: error.message };
      if (this.problemStartedAt === null) this.options.logger.error('A printer scan failed', error);
      return { printers: [], problem: SCAN_FAILED_TEXT };
    }
  }

  private applyScan(scan: PrinterScan): void {
    if (!scan.problem) {
      this.problemStartedAt = null;
      return this.publishScan(scan);
    }
    const now = this.options.monotonicClock.now();
    this.problemStartedAt ??= now;
    if (this.scan && now - this.problemStartedAt < PROBLEM_GRACE_PERIOD_MS) return;

    const knownPrinters = this.scan?.printers.length ? this.scan.printers : scan.printers;
    const printers = knownPrinters.map(({ name, report }) => ({
      name,
      report: markUnreadable(report),
    }));
    this.publishScan({ printers, problem: scan.problem });
  }

  private publishScan(scan: PrinterScan): void {
    const previous = this.printer;
    const chosenName = this.options.getChosenName?.();
    this.scan = scan;
    this.printer = selectPrinter(scan.printers, { chosenName, previousName: previous?.name });
    if (!isDeepStrictEqual(this.printer, previous)) this.emitChange();
  }
}
