import { type AlertPrefs, type AlertType, MAX_THRESHOLD_PCT } from './alert';
import type { PrinterIssue } from './attention';
import { getLevelSeverity, type PrinterReport } from './printer';

/** A level alert clears, and can fire again, above the threshold plus this margin. */
export const REARM_MARGIN_PCT = 5;
/** An error without `errorCode` is free text, which may differ in every report. */
export const MAX_OPEN_UNCODED_ERROR_ALERTS = 3;

const LEVEL_FIELDS = [
  ['paperLow', 'paperPct'],
  ['ribbonLow', 'ribbonPct'],
] as const;

/** An Alert whose `clearedAt` is null. A user's open alerts are that user's rearm state. */
export interface OpenAlert {
  type: AlertType;
  /** The error that a `printerError` alert reports. */
  errorKey: string | null;
}

export interface AlertChanges {
  raisedTypes: PrinterIssue[];
  clearedTypes: PrinterIssue[];
}

export function getErrorKey({ error, errorCode }: PrinterReport): string | null {
  return error === null ? null : (errorCode ?? error);
}

/** Each distinct error is raised once, until the printer is free of errors. */
function isNewError(printer: PrinterReport, openAlerts: OpenAlert[]): boolean {
  const errorAlerts = openAlerts.filter(({ type }) => type === 'printerError');
  if (errorAlerts.some(({ errorKey }) => errorKey === getErrorKey(printer))) return false;
  return printer.errorCode !== undefined || errorAlerts.length < MAX_OPEN_UNCODED_ERROR_ALERTS;
}

/** Returns what `printer` changes for one user, who has `openAlerts` for its booth. */
export function getAlertChanges(
  printer: PrinterReport,
  openAlerts: OpenAlert[],
  prefs: AlertPrefs,
): AlertChanges {
  if (printer.isUnreadable) return { raisedTypes: [], clearedTypes: [] };
  const isOpen = (type: AlertType): boolean => openAlerts.some((alert) => alert.type === type);
  const startedTypes: PrinterIssue[] = [];
  const endedTypes: PrinterIssue[] = [];

  for (const [type, field] of LEVEL_FIELDS) {
    const levelPct = printer[field];
    if (levelPct === null) continue;
    const isLow = getLevelSeverity(levelPct, prefs.thresholdPct) === 'critical';
    if (isLow && !isOpen(type)) startedTypes.push(type);
    if (levelPct > prefs.thresholdPct + REARM_MARGIN_PCT) endedTypes.push(type);
  }
  if (printer.error === null) endedTypes.push('printerError');
  else if (isNewError(printer, openAlerts)) startedTypes.push('printerError');

  return {
    raisedTypes: startedTypes.filter((type) => prefs[type]),
    clearedTypes: endedTypes.filter(isOpen),
  };
}

function canCrossThreshold(previousPct: number | null, levelPct: number | null): boolean {
  if (levelPct === null || levelPct === previousPct) return false;
  if (previousPct === null || levelPct <= MAX_THRESHOLD_PCT) return true;
  return levelPct > previousPct && previousPct <= MAX_THRESHOLD_PCT + REARM_MARGIN_PCT;
}

/** False if the change from `previous` to `printer` raises and clears nothing at any threshold. */
export function canChangeAlerts(
  previous: PrinterReport | undefined,
  printer: PrinterReport,
): boolean {
  if (printer.isUnreadable) return false;
  if (!previous || previous.isUnreadable) return true;
  return (
    getErrorKey(previous) !== getErrorKey(printer) ||
    LEVEL_FIELDS.some(([, field]) => canCrossThreshold(previous[field], printer[field]))
  );
}
