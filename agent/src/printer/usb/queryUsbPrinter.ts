import type { PrinterErrorCode, PrinterReport } from '@boothline/domain';

import { getRollCapacity } from '../printerModels';
import {
  createReport,
  getFault,
  getRollLevels,
  NO_FAULT,
  type PrinterFault,
  type PrinterLevels,
} from '../printerReports';
import type { UsbChannel } from './usbBus';
import { sendQuery, type QueryName } from './usbProtocol';

export interface UsbModel {
  name: string;
  /** Counts one print too few, includes a reserve, and may not know its roll's capacity. */
  isLegacy?: boolean;
  /** The firmware version from which the printer reports its reserve. */
  offsetFirmware?: number;
}

/** By USB ID. The RX1 and the CY-02 share one. */
export const USB_MODELS: Record<string, UsbModel> = {
  '1343:0003': { name: 'DS40', isLegacy: true },
  '1343:0005': { name: 'RX1 / CY-02', isLegacy: true, offsetFirmware: 2 },
  '1343:000a': { name: 'CX-02' },
  '1343:000c': { name: 'CZ-01', offsetFirmware: 0 },
  '1452:8b01': { name: 'DS620' },
  '1452:9201': { name: 'QW410', offsetFirmware: 0 },
};

const LEGACY_OFFSET = 50;
/** By the first two digits of the media code. */
const MEDIA_SIZES: Record<number, string> = { 21: '5x7', 30: '4x6', 31: '6x8' };

const HEALTHY_STATUSES = [0, 1, 500, 510, 900];
const STATUS_ERROR_CODES: Record<number, PrinterErrorCode> = {
  1000: 'coverOpen',
  1010: 'scrapBoxMissing',
  1100: 'paperEnd',
  1200: 'ribbonEnd',
  1300: 'paperJam',
  1400: 'ribbonError',
  1500: 'wrongPaperSize',
  1600: 'dataError',
};

type QueryNumber = (queryName: QueryName) => Promise<number | null>;

function getStatusFault(status: number): PrinterFault {
  if (HEALTHY_STATUSES.includes(status)) return NO_FAULT;
  const errorCode = status >= 2000 && status <= 3000 ? 'hardwareFault' : STATUS_ERROR_CODES[status];
  return errorCode ? getFault(errorCode) : { error: `Printer error ${status}` };
}

/** Returns the number of reserve prints that the printer's counts include. */
async function queryOffset(model: UsbModel, queryNumber: QueryNumber): Promise<number | null> {
  if (model.offsetFirmware !== undefined) {
    const firmware = (await queryNumber('firmware')) ?? 0;
    if (firmware >= model.offsetFirmware) return queryNumber('offset');
  }
  return model.isLegacy ? LEGACY_OFFSET : 0;
}

async function queryCapacity(
  model: UsbModel,
  offset: number,
  queryNumber: QueryNumber,
): Promise<number | null> {
  if (model.isLegacy) {
    const mediaCode = (await queryNumber('media')) ?? 0;
    return getRollCapacity(model.name, MEDIA_SIZES[Math.floor(mediaCode / 10)] ?? '');
  }
  const rawCapacity = await queryNumber('capacity');
  return rawCapacity === null ? null : rawCapacity - offset;
}

async function queryLevels(
  model: UsbModel,
  queryNumber: QueryNumber,
): Promise<PrinterLevels | undefined> {
  const offset = await queryOffset(model, queryNumber);
  const rawCount = await queryNumber('remaining');
  if (offset === null || rawCount === null) return undefined;
  const remainingPrints =
    rawCount === 0 ? 0 : Math.max(0, rawCount + (model.isLegacy ? 1 : 0) - offset);
  return getRollLevels(remainingPrints, await queryCapacity(model, offset, queryNumber));
}

export async function queryUsbPrinter(
  channel: UsbChannel,
  model: UsbModel,
  signal: AbortSignal,
): Promise<PrinterReport> {
  const queryNumber: QueryNumber = async (queryName) => {
    const value = await sendQuery(channel, queryName, signal);
    return value === null ? null : Number(value);
  };
  const status = await queryNumber('status');
  if (status === null) throw new Error(`The response of ${model.name} to STATUS is not a number`);
  return createReport({
    model: model.name,
    fault: getStatusFault(status),
    levels: await queryLevels(model, queryNumber),
    // A false zero would later count the printer's whole life as new prints.
    lifeCount: (await queryNumber('lifeCount')) || null,
    serialNumber: (await sendQuery(channel, 'serialNumber', signal)) ?? undefined,
  });
}
