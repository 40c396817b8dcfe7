import { z } from 'zod';

export const printerErrorCodeSchema = z.enum([
  'coverOpen',
  'scrapBoxMissing',
  'paperEnd',
  'ribbonEnd',
  'paperJam',
  'ribbonError',
  'wrongPaperSize',
  'dataError',
  'hardwareFault',
  'disconnected',
  'paused',
]);
export type PrinterErrorCode = z.infer<typeof printerErrorCodeSchema>;

export interface PrinterErrorText {
  title: string;
  /** What the person at the booth should do. */
  advice: string;
}

/** The wording that the agent's setup page, the alerts and the app share. */
export const PRINTER_ERROR_TEXTS: Record<PrinterErrorCode, PrinterErrorText> = {
  coverOpen: {
    title: 'Cover open',
    advice: 'Push the printer’s front cover shut until it clicks.',
  },
  scrapBoxMissing: { title: 'Scrap box missing', advice: 'Empty the scrap box and put it back.' },
  paperEnd: { title: 'Out of paper', advice: 'Load a new roll of paper and a new ribbon.' },
  ribbonEnd: { title: 'Out of ribbon', advice: 'Load a new ribbon and a new roll of paper.' },
  paperJam: {
    title: 'Paper jam',
    advice: 'Open the printer, pull out the jammed paper, trim the end and load it again.',
  },
  ribbonError: {
    title: 'Ribbon problem',
    advice: 'Take the ribbon out, tape it if it is torn, wind it tight and put it back.',
  },
  wrongPaperSize: {
    title: 'Wrong paper size',
    advice: 'Set the booth software to the size of the loaded roll, then print again.',
  },
  dataError: { title: 'Print job failed', advice: 'Check the USB cable, then print again.' },
  hardwareFault: {
    title: 'Printer fault',
    advice: 'Switch the printer off and on. If that doesn’t help, swap in a spare.',
  },
  disconnected: {
    title: 'Printer not connected',
    advice: 'Check that the printer is switched on and its USB cable is plugged in.',
  },
  paused: { title: 'Printing paused', advice: 'Resume the print queue on the booth PC.' },
};

const GENERAL_ADVICE = 'Check the printer’s lights, then switch it off and on.';

/** Returns the words for a printer's error, or null when it has none. */
export function getPrinterErrorText(printer: {
  error: string | null;
  errorCode?: PrinterErrorCode;
}): PrinterErrorText | null {
  if (printer.error === null) return null;
  const advice = printer.errorCode ? PRINTER_ERROR_TEXTS[printer.errorCode].advice : GENERAL_ADVICE;
  return { title: printer.error, advice };
}
