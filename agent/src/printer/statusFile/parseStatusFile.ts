import { printerReportSchema, type PrinterErrorCode } from '@boothline/domain';
import { legacyHookDecode as decodeText } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { getPrinterBrand, getRollCapacity } from '../printerModels';
import {
  createReport,
  getFault,
  getRollLevels,
  getUnknownFault,
  NO_FAULT,
  type PrinterFault,
} from '../printerReports';
import type { FoundPrinter } from '../printerScanner';

const HEALTHY_STATUS = /^(OK|PRINTING|IDLE|STANDBY|(\w+_)?COOLING)$/;

/** The vendor documents no error statuses, so they are recognized by their words. */
const STATUS_PATTERNS: [RegExp, PrinterErrorCode][] = [
  [/OFFLINE|NOT_CONNECTED|DISCONNECTED/, 'disconnected'],
  [/(COVER|DOOR)_?OPEN/, 'coverOpen'],
  [/SCRAP/, 'scrapBoxMissing'],
  [/JAM/, 'paperJam'],
  [/PAPER_?(END|OUT|EMPTY)|(OUT_OF|NO)_PAPER/, 'paperEnd'],
  [/RIBBON_?(END|OUT|EMPTY)|(OUT_OF|NO)_RIBBON/, 'ribbonEnd'],
  [/RIBBON_?ERR/, 'ribbonError'],
  [/DATA_?ERR/, 'dataError'],
  [/(HARDWARE|SYSTEM)_?ERR/, 'hardwareFault'],
];

const textSchema = z.string().trim().catch('');
const countSchema = z
  .union([z.number(), z.string().trim().regex(/^\d+$/).transform(Number)])
  .pipe(printerReportSchema.shape.totalPrints.unwrap())
  .nullable()
  .catch(null);

const entrySchema = z.object({
  Name: textSchema,
  Model: textSchema,
  Status: z.string().trim().toUpperCase().min(1),
  MediaType: textSchema,
  MediaRemaining: countSchema,
  LifeCounter: countSchema,
  SerialNumber: textSchema,
});
type Entry = z.infer<typeof entrySchema>;

function getStatusFault(status: string): PrinterFault {
  const identifier = status.replace(/^STATUS_/, '');
  if (HEALTHY_STATUS.test(identifier)) return NO_FAULT;
  const errorCode = STATUS_PATTERNS.find(([pattern]) => pattern.test(identifier))?.[1];
  return errorCode ? getFault(errorCode) : getUnknownFault(identifier);
}

function explainUnknownLevel(
  { Model, MediaType, MediaRemaining }: Entry,
  capacity: number | null,
): string {
  if (MediaRemaining === null) return 'The status file gives no number of remaining prints.';
  if (capacity !== null) return 'The level is unknown until the printer is ready again.';
  return `Boothline does not know how many prints a “${MediaType}” roll holds in a “${Model}”.`;
}

function convertEntry(entry: Entry, index: number): FoundPrinter {
  const capacity = getRollCapacity(entry.Model, entry.MediaType);
  const report = createReport({
    // Hot Folder Print is DNP's program, so a model that is not known is DNP's too.
    brand: getPrinterBrand(entry.Model) === 'Citizen' ? 'Citizen' : 'DNP',
    model: entry.Model,
    fault: getStatusFault(entry.Status),
    levels: getRollLevels(entry.MediaRemaining, capacity),
    // A zero from a printer that did not answer would later count its whole life as new prints.
    lifeCount: entry.LifeCounter || null,
    serialNumber: entry.SerialNumber,
  });
  const notice = report.paperPct === null ? explainUnknownLevel(entry, capacity) : undefined;
  return { name: entry.Name || `Printer ${index + 1}`, report, notice };
}

/** Returns null if `bytes` is not a complete status file that lists a printer. */
export function parseStatusFile(bytes: Uint8Array): FoundPrinter[] | null {
  try {
    // A malformed entry, such as a spare's, must not hide the other printers.
    const entries = z
      .array(entrySchema.nullable().catch(null))
      .parse(JSON.parse(decodeText(bytes)));
    const printers = entries.flatMap((entry, index) => (entry ? [convertEntry(entry, index)] : []));
    return printers.length > 0 ? printers : null;
  } catch {
    return null;
  }
}
