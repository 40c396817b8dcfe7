import { getCounterValue, type PrinterReport } from './printer';

/** Returns the report to store: `report`, with what it could not read taken from `previous`. */
export function mergePrinterReport(
  previous: PrinterReport | undefined,
  report: PrinterReport,
): PrinterReport {
  if (!previous) return report;
  const merged = { ...report };
  if (report.isUnreadable && previous.model !== '') {
    merged.brand = previous.brand;
    merged.model = previous.model;
  }
  // The serial number stays with its count, so that a swap is detected once the new count is known.
  if (previous.totalPrints !== null && (report.isUnreadable || report.totalPrints === null)) {
    merged.totalPrints = previous.totalPrints;
    merged.serialNumber = previous.serialNumber;
  } else if (report.isUnreadable) {
    merged.serialNumber ??= previous.serialNumber;
  }
  return merged;
}

/** Returns the baseline with which the displayed count continues after a swap or a lower count. */
export function getContinuedBaseline(
  counterBaseline: number,
  previous: PrinterReport | undefined,
  { totalPrints, serialNumber, model }: PrinterReport,
): number {
  if (!previous || previous.totalPrints === null || totalPrints === null) return counterBaseline;
  // Without a serial number, only another model reveals a swap.
  const isSamePrinter =
    serialNumber === previous.serialNumber &&
    (serialNumber !== undefined || model === previous.model);
  if (isSamePrinter && totalPrints >= previous.totalPrints) return counterBaseline;
  return totalPrints - getCounterValue(previous.totalPrints, counterBaseline);
}
