import type { AlertType } from './alert';
import type { PrinterReport } from './printer';
import { getPrinterErrorText } from './printerErrors';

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

/** The wording that an Alert, its push and the Fleet's attention panel share. */
export function getPrinterAlertText(
  type: Exclude<AlertType, 'offline'>,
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
