import { PRINTER_ERROR_TEXTS, type PrinterErrorCode, type PrinterReport } from '@boothline/domain';

import { getPrinterBrand } from './printerModels';

/** Within the limit of every text field of a `PrinterReport`. */
const TEXT_MAX_LENGTH = 100;

export type PrinterFault = Pick<PrinterReport, 'error' | 'errorCode'>;
export type PrinterLevels = Pick<PrinterReport, 'paperPct' | 'ribbonPct' | 'remainingPrints'>;

export const NO_FAULT: PrinterFault = { error: null };
export const UNKNOWN_LEVELS: PrinterLevels = {
  paperPct: null,
  ribbonPct: null,
  remainingPrints: null,
};

export function getFault(errorCode: PrinterErrorCode): PrinterFault {
  return { error: PRINTER_ERROR_TEXTS[errorCode].title, errorCode };
}

/** Words an identifier that has no error code: `HEAD_TOO_HOT` becomes "Head too hot". */
export function getUnknownFault(identifier: string): PrinterFault {
  const words = identifier
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase();
  const error = words.charAt(0).toUpperCase() + words.slice(1);
  return { error: error.slice(0, TEXT_MAX_LENGTH) || 'Printer error' };
}

/** Dye-sublimation printers keep one count for paper and ribbon. Only an empty roll is 0%. */
export function getLevels(remainingPrints: number | null, levelPct: number | null): PrinterLevels {
  const minimumPct = remainingPrints ? 1 : 0;
  const pct = levelPct === null ? null : Math.min(100, Math.max(minimumPct, Math.round(levelPct)));
  return { paperPct: pct, ribbonPct: pct, remainingPrints };
}

export function getRollLevels(
  remainingPrints: number | null,
  capacity: number | null,
): PrinterLevels {
  const isKnown = remainingPrints !== null && capacity !== null && capacity > 0;
  return getLevels(remainingPrints, isKnown ? (100 * remainingPrints) / capacity : null);
}

interface PrinterFacts {
  model: string;
  brand?: PrinterReport['brand'];
  fault?: PrinterFault;
  levels?: PrinterLevels;
  lifeCount?: number | null;
  serialNumber?: string;
}

/** A disconnected printer's count is out of date, and an open or faulty one may count no media. */
function areLevelsReliable({ remainingPrints }: PrinterLevels, fault: PrinterFault): boolean {
  if (fault.errorCode === 'disconnected') return false;
  const isMediaEnd = fault.errorCode === 'paperEnd' || fault.errorCode === 'ribbonEnd';
  return remainingPrints !== 0 || fault.error === null || isMediaEnd;
}

export function createReport(facts: PrinterFacts): PrinterReport {
  const { model, fault = NO_FAULT, levels = UNKNOWN_LEVELS, serialNumber } = facts;
  return {
    brand: facts.brand ?? getPrinterBrand(model),
    model: model.slice(0, TEXT_MAX_LENGTH),
    ...(areLevelsReliable(levels, fault) ? levels : UNKNOWN_LEVELS),
    totalPrints: facts.lifeCount ?? null,
    ...fault,
    ...(serialNumber ? { serialNumber: serialNumber.slice(0, TEXT_MAX_LENGTH) } : {}),
  };
}

/** Keeps the identity and the life counter of `report`, and replaces its condition. */
export function replaceCondition(
  { brand, model, totalPrints, serialNumber }: PrinterReport,
  condition: Pick<PrinterFacts, 'fault' | 'levels'>,
): PrinterReport {
  return createReport({ brand, model, lifeCount: totalPrints, serialNumber, ...condition });
}

export function markUnreadable(report: PrinterReport): PrinterReport {
  return { ...replaceCondition(report, {}), isUnreadable: true };
}
