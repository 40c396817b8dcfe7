import { z } from 'zod';

import type { StoreDefinition } from '../storage/store';
import type { PrinterScanner } from './printerScanner';

/** In order of preference. USB is absent because it runs only when the operator chooses it. */
export const AUTOMATIC_SOURCE_IDS = ['statusFile', 'cups', 'spooler'] as const;
export const SOURCE_IDS = [...AUTOMATIC_SOURCE_IDS, 'usb'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

/** The sources that this PC has. */
export type PrinterScanners = Partial<Record<SourceId, PrinterScanner>>;

export const printerChoiceSchema = z.object({
  sourceId: z.enum(['automatic', ...SOURCE_IDS]),
  /** Null leaves the choice among a source's printers to the agent. */
  printerName: z.string().nullable(),
});
export type PrinterChoice = z.infer<typeof printerChoiceSchema>;

export const PRINTER_CHOICE_STORE: StoreDefinition<PrinterChoice> = {
  fileName: 'printer.json',
  formatVersion: 1,
  schema: printerChoiceSchema,
  initialValue: { sourceId: 'automatic', printerName: null },
};
