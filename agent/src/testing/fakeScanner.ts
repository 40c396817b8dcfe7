import { vi } from 'vitest';

import { createReport } from '../printer/printerReports';

type PrinterFacts = Parameters<typeof createReport>[0];

/** A scanner, or a print queue, whose printers are named after their models. */
export class FakeScanner {
  readonly intervalMs = 1000;
  printers: PrinterFacts[];
  jobCount = 0;

  constructor(...printers: PrinterFacts[]) {
    this.printers = printers;
  }

  readonly scanPrinters = vi.fn(async () => ({
    printers: this.printers.map((facts) => ({ name: facts.model, report: createReport(facts) })),
    jobCount: this.jobCount,
  }));
}
