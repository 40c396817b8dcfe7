import { systemClock } from '@boothline/domain';

import type { PrinterScanners } from '../printer/printerChoice';
import { createStatusFileScanner } from '../printer/statusFile/statusFileScanner';
import { UsbScanner } from '../printer/usb/usbScanner';
import type { Platform } from '../system/platform';
import type { ProgramOptions } from './options';

/** Without discovery, the only source is a status file that `options` names. */
export function createPrinterScanners(
  options: Pick<ProgramOptions, 'statusFilePath' | 'shouldDiscover'>,
  platform: Pick<Platform, 'getPrinting'>,
): PrinterScanners {
  const printing = options.shouldDiscover ? platform.getPrinting() : undefined;
  const statusFilePath = options.statusFilePath ?? printing?.statusFilePath;
  return {
    statusFile: statusFilePath ? createStatusFileScanner(statusFilePath, systemClock) : undefined,
    cups: printing?.cups,
    spooler: printing?.spooler,
    usb: printing && new UsbScanner(printing.usbBus, printing.spooler ?? printing.cups),
  };
}
