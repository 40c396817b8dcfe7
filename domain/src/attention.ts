import { type Booth, isBoothOnline } from './booth';
import { getLevelSeverity, type PrinterReport } from './printer';
import { HOUR_MS } from './time';

/** A booth that was unplugged after its event stops needing attention after this time. */
export const LOST_CONNECTION_ATTENTION_MS = 6 * HOUR_MS;

export type PrinterIssue = 'printerError' | 'paperLow' | 'ribbonLow';

/** Returns the printer's most urgent issue, or null when it has none. */
export function getPrinterIssue(printer: PrinterReport, thresholdPct: number): PrinterIssue | null {
  const isLow = (levelPct: number | null): boolean =>
    levelPct !== null && getLevelSeverity(levelPct, thresholdPct) === 'critical';
  if (printer.isUnreadable) return null;
  if (printer.error !== null) return 'printerError';
  if (isLow(printer.paperPct)) return 'paperLow';
  return isLow(printer.ribbonPct) ? 'ribbonLow' : null;
}

/** Whether the booth recently went silent without announcing a shutdown or a restart. */
export function hasLostConnection(
  booth: Pick<Booth, 'online' | 'lastSeenAt' | 'restartDeadline' | 'isConnectionLost'>,
  now: number,
): boolean {
  if (isBoothOnline(booth, now) || now < (booth.restartDeadline ?? -Infinity)) return false;
  const isUnannounced = booth.online || booth.isConnectionLost;
  return isUnannounced && now - booth.lastSeenAt < LOST_CONNECTION_ATTENTION_MS;
}
