import {
  PRINTER_ERROR_TEXTS,
  printerErrorCodeSchema,
  type PrinterReport,
  printerReportSchema,
} from '@boothline/domain';
import { z } from 'zod';

import type { SimulatedBooth } from '../booths/simulatedBooth';
import { getRemainingPrints, type PrinterModel } from '../seed/demoBooths';

const LAUNCH_ERROR_TEXT = 'The booth software closed right after it was launched.';

/** What the console can change at a simulated booth. An omitted field stays as it is. */
export const boothControlsSchema = z
  .strictObject({
    isPoweredOn: z.boolean(),
    isNetworkConnected: z.boolean(),
    isSoftwareRunning: z.boolean(),
    isLaunchFailing: z.boolean(),
    /** An action, which is never saved. */
    crash: z.literal(true),
    paperPct: printerReportSchema.shape.paperPct,
    ribbonPct: printerReportSchema.shape.ribbonPct,
    errorCode: printerErrorCodeSchema.nullable(),
  })
  .partial();
export type BoothControls = z.infer<typeof boothControlsSchema>;

function applyLevels(printer: PrinterReport, controls: BoothControls): PrinterReport {
  if (controls.paperPct === undefined && controls.ribbonPct === undefined) return printer;
  const { paperPct = printer.paperPct, ribbonPct = printer.ribbonPct } = controls;
  const remainingPrints =
    paperPct === null || ribbonPct === null
      ? null
      : getRemainingPrints(printer.model as PrinterModel, Math.min(paperPct, ribbonPct));
  return { ...printer, paperPct, ribbonPct, remainingPrints };
}

function applyError(printer: PrinterReport, { errorCode }: BoothControls): PrinterReport {
  if (errorCode === undefined) return printer;
  if (errorCode === null) return { ...printer, error: null, errorCode: undefined };
  return { ...printer, error: PRINTER_ERROR_TEXTS[errorCode].title, errorCode };
}

export async function applyControls(booth: SimulatedBooth, controls: BoothControls): Promise<void> {
  const { isPoweredOn, isNetworkConnected, isSoftwareRunning, isLaunchFailing } = controls;
  if (isNetworkConnected !== undefined) booth.setNetworkConnected(isNetworkConnected);
  if (isPoweredOn !== undefined) await (isPoweredOn ? booth.powerOn() : booth.powerOff());
  if (isSoftwareRunning !== undefined) booth.setSoftwareRunning(isSoftwareRunning);
  if (isLaunchFailing !== undefined)
    booth.setLaunchError(isLaunchFailing ? LAUNCH_ERROR_TEXT : null);
  if (controls.crash) booth.crashSoftware();
  const { printer } = booth.getSnapshot();
  if (printer) booth.setPrinter(applyError(applyLevels(printer, controls), controls));
}
