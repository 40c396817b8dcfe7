import { SECOND_MS, type PrinterReport } from '@boothline/domain';
import pTimeout from 'p-timeout';

import { getErrorCode, OperatorError } from '../../errors';
import { getFault, replaceCondition } from '../printerReports';
import type { FoundPrinter, PrinterScan, PrinterScanner } from '../printerScanner';
import type { PrintQueue, PrintQueueState } from '../printQueue';
import { isPhotoPrinter, selectPrinter } from '../selectPrinter';
import { queryUsbPrinter, USB_MODELS, type UsbModel } from './queryUsbPrinter';
import type { UsbBus } from './usbBus';
import { discardInput } from './usbProtocol';

export const USB_QUERY_TIMEOUT_MS = 2 * SECOND_MS;

/** Five minutes of scans. After that, levels that a queued job keeps frozen count as unknown. */
export const MAX_SKIPPED_SCAN_COUNT = 60;

const QUEUE_BUSY_TEXT = 'A print job has been waiting for minutes, so the printer cannot be asked.';
const NO_ANSWER_TEXT = 'The printer did not answer over USB.';
const NO_ACCESS_TEXT = 'This user is not allowed to use the printer’s USB connection.';

/** Asks DNP and Citizen printers directly, over the channel that print jobs also use. */
export class UsbScanner implements PrinterScanner {
  readonly intervalMs = 5 * SECOND_MS;
  private printers: FoundPrinter[] = [];
  private skippedScanCount = 0;
  /** Stays true after a timeout for as long as the system blocks a read. */
  private isChannelOpen = false;
  /** A query failed, so the printer may still hold its response. */
  private mayHaveStaleInput = false;

  /** `queue` is undefined on a PC that has no print queue. */
  constructor(
    private readonly bus: UsbBus,
    private readonly queue: PrintQueue | undefined,
  ) {}

  async scanPrinters(): Promise<PrinterScan> {
    const printers: FoundPrinter[] = [];
    for (const { usbId, path } of await this.bus.listDevices()) {
      const model = USB_MODELS[usbId];
      if (!model) continue;
      const queueState = await this.queue?.scanPrinters();
      if (queueState && queueState.jobCount !== 0) {
        this.skippedScanCount += 1;
        return { printers: this.applyQueueFault(queueState) };
      }
      this.skippedScanCount = 0;
      const report = await this.queryWithTimeout(path, model);
      printers.push({ name: [model.name, report.serialNumber].join(' ').trim(), report });
    }
    this.printers = printers.length > 0 ? printers : this.markDisconnected();
    return { printers: this.printers };
  }

  /** A job stays queued while the printer is jammed or empty, so the queue must tell of that. */
  private applyQueueFault(queueState: PrintQueueState): FoundPrinter[] {
    // One printer can have several queues, and the job may be stuck in any of them.
    const photoQueues = queueState.printers.filter(isPhotoPrinter);
    const queued =
      photoQueues.find(
        ({ report }) => report.error !== null && report.errorCode !== 'disconnected',
      ) ?? selectPrinter(photoQueues, {});
    if (!queued?.report.error) {
      if (this.skippedScanCount > MAX_SKIPPED_SCAN_COUNT) throw new OperatorError(QUEUE_BUSY_TEXT);
      return this.printers;
    }
    if (this.printers.length === 0) return [queued];
    const { error, errorCode } = queued.report;
    return this.printers.map(({ name, report }) => ({
      name,
      report: { ...report, error, errorCode },
    }));
  }

  private markDisconnected(): FoundPrinter[] {
    const fault = getFault('disconnected');
    return this.printers.map(({ name, report }) => ({
      name,
      report: replaceCondition(report, { fault }),
    }));
  }

  private async queryWithTimeout(path: string, model: UsbModel): Promise<PrinterReport> {
    if (this.isChannelOpen) throw new OperatorError(NO_ANSWER_TEXT);
    const controller = new AbortController();
    try {
      return await pTimeout(this.queryDevice(path, model, controller.signal), {
        milliseconds: USB_QUERY_TIMEOUT_MS,
        message: new OperatorError(NO_ANSWER_TEXT),
      });
    } catch (error) {
      this.mayHaveStaleInput = true;
      throw getErrorCode(error) === 'EACCES' ? new OperatorError(NO_ACCESS_TEXT) : error;
    } finally {
      controller.abort();
    }
  }

  private async queryDevice(
    path: string,
    model: UsbModel,
    signal: AbortSignal,
  ): Promise<PrinterReport> {
    const channel = await this.bus.openChannel(path);
    this.isChannelOpen = true;
    try {
      if (this.mayHaveStaleInput) await discardInput(channel, signal);
      this.mayHaveStaleInput = false;
      return await queryUsbPrinter(channel, model, signal);
    } finally {
      this.isChannelOpen = false;
      await channel.close();
    }
  }
}
