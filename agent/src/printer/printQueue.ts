import type { FoundPrinter, PrinterScanner } from './printerScanner';

export interface PrintQueueState {
  printers: FoundPrinter[];
  /** Unfinished jobs on all printers. */
  jobCount: number;
}

/** The operating system's print queue: the Windows spooler or CUPS. */
export interface PrintQueue extends PrinterScanner {
  scanPrinters(): Promise<PrintQueueState>;
}
