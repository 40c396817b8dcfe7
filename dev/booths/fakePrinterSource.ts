import { ChangeEmitter, type PrinterSource } from '@boothline/agent';
import type { PrinterReport } from '@boothline/domain';

export class FakePrinterSource extends ChangeEmitter implements PrinterSource {
  constructor(private report: PrinterReport | null = null) {
    super();
  }

  async readPrinter(): Promise<PrinterReport | null> {
    return this.report;
  }

  getReport(): PrinterReport | null {
    return this.report;
  }

  setReport(report: PrinterReport | null): void {
    this.report = report;
    this.emitChange();
  }
}
