import { type Booth, type BoothStatus, isBoothOnline } from './booth';
import { getLevelSeverity, type PrinterReport } from './printer';
import { HOUR_MS } from './time';

/** A booth that was unplugged after its event stops needing attention after this time. */
export const LOST_CONNECTION_ATTENTION_MS = 6 * HOUR_MS;

/** A forecast further away than this is shown on the booth's card only. */
export const RUN_OUT_ATTENTION_MS = HOUR_MS;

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

/** Returns the booth's forecast run-out, or null unless it is online and that time is ahead. */
export function getPaperRunOutTime(
  booth: Pick<Booth, 'online' | 'lastSeenAt' | 'paperRunsOutAt'>,
  now: number,
): number | null {
  const { paperRunsOutAt = null } = booth;
  return paperRunsOutAt !== null && now < paperRunsOutAt && isBoothOnline(booth, now)
    ? paperRunsOutAt
    : null;
}

export function isRunOutNear(
  booth: Pick<Booth, 'online' | 'lastSeenAt' | 'paperRunsOutAt'>,
  now: number,
): boolean {
  return (getPaperRunOutTime(booth, now) ?? Infinity) - now <= RUN_OUT_ATTENTION_MS;
}

/** A booth that has since been stopped, locked or shut down is not expected to run. */
export function isCrashUnresolved(
  booth: Pick<Booth, 'hasSoftwareCrashed'>,
  status: BoothStatus,
): boolean {
  return booth.hasSoftwareCrashed === true && status === 'idle';
}
