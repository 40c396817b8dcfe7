import type { PrinterIssue } from './attention';
import type { PrinterReport } from './printer';
import { getPrinterErrorText } from './printerErrors';
import { MINUTE_MS } from './time';

export interface AlertText {
  title: string;
  message: string;
}

function describeLevel(levelPct: number | null, printer: PrinterReport): string {
  const { remainingPrints, isEstimated } = printer;
  const prints = `${remainingPrints} ${remainingPrints === 1 ? 'print' : 'prints'} left`;
  return [
    levelPct !== null && `${levelPct}%`,
    remainingPrints !== null && (isEstimated ? `about ${prints}` : prints),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Paper jam" becomes "paper jam", and "USB error" stays. */
function toLowerCaseFirstWord(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

export function getOfflineAlertText(boothName: string): AlertText {
  return { title: `${boothName} is offline`, message: 'Check its power and its connection.' };
}

export function getCrashAlertText(boothName: string): AlertText {
  return {
    title: `${boothName}: software keeps closing`,
    message: 'Reopening it didn’t help. Try Start, or Restart the PC.',
  };
}

export function getRunOutAlertTitle(boothName: string): string {
  return `${boothName}: paper running out`;
}

/** Gives a duration, because the server does not know the reader's time zone. */
export function getRunOutAlertText(boothName: string, remainingMs: number): AlertText {
  const minutes = remainingMs / MINUTE_MS;
  const roundedMinutes = minutes < 5 ? Math.ceil(minutes) : Math.round(minutes / 5) * 5;
  return {
    title: getRunOutAlertTitle(boothName),
    message: `About ${roundedMinutes} min left at the recent pace, or less if it gets busy.`,
  };
}

/** The wording that an Alert, its push and the Fleet's attention panel share. */
export function getPrinterAlertText(
  type: PrinterIssue,
  boothName: string,
  printer: PrinterReport,
): AlertText {
  switch (type) {
    case 'paperLow':
      return {
        title: `${boothName}: paper low`,
        message: describeLevel(printer.paperPct, printer),
      };
    case 'ribbonLow':
      return {
        title: `${boothName}: ribbon low`,
        message: describeLevel(printer.ribbonPct, printer),
      };
    case 'printerError': {
      const { title = 'Printer error', advice = '' } = getPrinterErrorText(printer) ?? {};
      return { title: `${boothName}: ${toLowerCaseFirstWord(title)}`, message: advice };
    }
  }
}
