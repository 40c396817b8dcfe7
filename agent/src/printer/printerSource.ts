import type { PrinterReport } from '@boothline/domain';

import type { ChangeSource } from '../changeEmitter';

/** Emits a change when `readPrinter()` would return a different report. */
export interface PrinterSource extends ChangeSource {
  /** Returns null if no printer is found. Called for each heartbeat, so it must be quick. */
  readPrinter(): Promise<PrinterReport | null>;
}
