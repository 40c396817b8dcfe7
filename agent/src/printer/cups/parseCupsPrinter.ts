import type { PrinterErrorCode } from '@boothline/domain';

import {
  createReport,
  getFault,
  getLevels,
  getUnknownFault,
  NO_FAULT,
  type PrinterFault,
} from '../printerReports';
import type { FoundPrinter } from '../printerScanner';
import type { IppAttributes } from './requestCupsPrinters';

export const PRINTER_ATTRIBUTE_NAMES = [
  'printer-name',
  'printer-make-and-model',
  'printer-state-reasons',
  'marker-levels',
  'marker-message',
];

/** In order of priority. A reason may end in a severity, such as `media-jam-error`. */
const REASON_PATTERNS: [RegExp, PrinterErrorCode][] = [
  [/^media-jam/, 'paperJam'],
  [/^(cover|door)-open/, 'coverOpen'],
  [/^media-(empty|needed)/, 'paperEnd'],
  [/^marker-supply-empty/, 'ribbonEnd'],
  [/^offline/, 'disconnected'],
];

/** Gutenprint's message is "228 native prints remaining on 6x4 (PC) media". */
const REMAINING_PRINTS_PATTERN = /^(\d{1,5}) (native )?prints remaining/;

function getReasonFault(reasons: string[]): PrinterFault {
  const errorCode = REASON_PATTERNS.find(([pattern]) =>
    reasons.some((reason) => pattern.test(reason)),
  )?.[1];
  if (errorCode) return getFault(errorCode);
  const unknownReason = reasons.find((reason) => reason.endsWith('-error'));
  if (unknownReason) return getUnknownFault(unknownReason);
  // CUPS also pauses a queue because of another fault, which is the more useful one to report.
  return reasons.includes('paused') ? getFault('paused') : NO_FAULT;
}

export function parseCupsPrinter(attributes: IppAttributes): FoundPrinter {
  const getText = (name: string): string => String(attributes[name]?.[0] ?? '');
  // A negative level means unknown.
  const levels = (attributes['marker-levels'] ?? []).map(Number).filter((level) => level >= 0);
  const remainingText = REMAINING_PRINTS_PATTERN.exec(getText('marker-message'))?.[1];
  const report = createReport({
    model: getText('printer-make-and-model').replace(/ - CUPS\+Gutenprint.*/, ''),
    fault: getReasonFault((attributes['printer-state-reasons'] ?? []).map(String)),
    levels: getLevels(
      remainingText ? Number(remainingText) : null,
      levels.length > 0 ? Math.min(...levels) : null,
    ),
  });
  const notice =
    report.paperPct === null ? 'CUPS has no level yet. It reads one with each print.' : undefined;
  return { name: getText('printer-name'), report, notice };
}
