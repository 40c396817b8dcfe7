import { type CommandType, PRINTER_ERROR_TEXTS, type PrinterReport } from '@boothline/domain';

import type { BoothSetup } from '../console/simulatedFleet';

export interface DemoBooth extends BoothSetup {
  name: string;
  /** The command that takes the booth to its demo state after pairing. */
  command?: CommandType;
  shutdownPin?: string;
  lockEnforced?: boolean;
}

/** `rollCapacity` is the number of 4x6 prints on one roll. */
const PRINTER_MODELS = {
  DS620: { brand: 'DNP', rollCapacity: 400 },
  'DS-RX1HS': { brand: 'DNP', rollCapacity: 700 },
  QW410: { brand: 'DNP', rollCapacity: 150 },
  'CX-02': { brand: 'Citizen', rollCapacity: 400 },
  'CY-02': { brand: 'Citizen', rollCapacity: 700 },
} as const;

export type PrinterModel = keyof typeof PRINTER_MODELS;

export function getRemainingPrints(model: PrinterModel, levelPct: number): number {
  return Math.round((PRINTER_MODELS[model].rollCapacity * levelPct) / 100);
}

/** Returns `printer` after one more print. Unknown figures stay unknown. */
export function applyPrint(printer: PrinterReport): PrinterReport {
  const totalPrints = printer.totalPrints === null ? null : printer.totalPrints + 1;
  if (printer.remainingPrints === null) return { ...printer, totalPrints };
  const { rollCapacity } = PRINTER_MODELS[printer.model as PrinterModel];
  const remainingPrints = printer.remainingPrints - 1;
  const getLevelPct = (prints: number): number => Math.round((100 * prints) / rollCapacity);
  const usedPct = getLevelPct(printer.remainingPrints) - getLevelPct(remainingPrints);
  const reduceLevel = (levelPct: number | null): number | null =>
    levelPct === null ? null : Math.max(0, levelPct - usedPct);
  return {
    ...printer,
    totalPrints,
    remainingPrints,
    paperPct: reduceLevel(printer.paperPct),
    ribbonPct: reduceLevel(printer.ribbonPct),
  };
}

/** Dye-sublimation media is a matched roll and ribbon, so both are at `levelPct`. */
export function createPrinterReport(
  model: PrinterModel,
  levelPct: number,
  totalPrints: number,
): PrinterReport {
  return {
    brand: PRINTER_MODELS[model].brand,
    model,
    paperPct: levelPct,
    ribbonPct: levelPct,
    remainingPrints: getRemainingPrints(model, levelPct),
    totalPrints,
    error: null,
  };
}

const DEMO_SHUTDOWN_PIN = '1234';
const SHARED_VENUE = { lat: 51.5245, lng: -0.0786 };

export const DEMO_BOOTHS: DemoBooth[] = [
  {
    name: 'Mirror 1',
    shutdownPin: DEMO_SHUTDOWN_PIN,
    isSoftwareRunning: true,
    printer: createPrinterReport('DS620', 14, 344),
    location: { lat: 51.5074, lng: -0.1657 },
  },
  {
    name: 'Classic 2',
    os: 'Windows 10 Pro',
    command: 'shutdown',
    printer: createPrinterReport('CX-02', 68, 128),
    location: { lat: 51.5416, lng: -0.1433 },
  },
  {
    name: 'Open Air',
    isSoftwareRunning: true,
    printer: createPrinterReport('DS-RX1HS', 71, 207),
    location: { lat: 51.4826, lng: -0.0077 },
  },
  {
    name: 'Retro Box',
    command: 'stop',
    shutdownPin: DEMO_SHUTDOWN_PIN,
    lockEnforced: true,
    printer: createPrinterReport('QW410', 96, 6),
  },
  {
    name: 'Studio',
    printer: { ...createPrinterReport('CY-02', 27, 1211), isEstimated: true },
    location: SHARED_VENUE,
  },
  {
    name: 'Glam Booth',
    isSoftwareRunning: true,
    printer: {
      ...createPrinterReport('DS620', 52, 592),
      error: PRINTER_ERROR_TEXTS.paperJam.title,
      errorCode: 'paperJam',
    },
    location: SHARED_VENUE,
  },
];
