import type { PrinterReport } from '@boothline/domain';

export interface FoundPrinter {
  /** Unique within one scan, and the same in the next. */
  name: string;
  report: PrinterReport;
  /** Why the report has no percentages, in an operator's words. */
  notice?: string;
}

export interface PrinterScan {
  printers: FoundPrinter[];
  /** Why the printers cannot be read, in an operator's words. Only their identity is then used. */
  problem?: string;
}

/** One way of reading the printers of this PC. */
export interface PrinterScanner {
  intervalMs: number;
  /** A rejection counts as a `problem`, worded by its message if it is an `OperatorError`. */
  scanPrinters(): Promise<PrinterScan>;
  /** Calls `listener` when a scan is due before its interval, until `signal` aborts. */
  watchChanges?(listener: () => void, signal: AbortSignal): void;
}
