import { printerReportSchema } from '@boothline/domain';
import { z } from 'zod';

import type { SimulatedBooth } from '../booths/simulatedBooth';

const LAUNCH_ERROR_TEXT = 'The booth software closed right after it was launched.';

/** What the console can change at a simulated booth. An omitted field stays as it is. */
export const boothControlsSchema = z
  .strictObject({
    isPoweredOn: z.boolean(),
    isNetworkConnected: z.boolean(),
    isSoftwareRunning: z.boolean(),
    isLaunchFailing: z.boolean(),
    paperPct: printerReportSchema.shape.paperPct,
    printerError: printerReportSchema.shape.error.unwrap(),
  })
  .partial();
export type BoothControls = z.infer<typeof boothControlsSchema>;

function applyPrinterControls(booth: SimulatedBooth, controls: BoothControls): void {
  const { printer } = booth.getSnapshot();
  if (!printer) return;
  const { paperPct = printer.paperPct, printerError = printer.error } = controls;
  booth.setPrinter({ ...printer, paperPct, error: printerError });
}

export async function applyControls(booth: SimulatedBooth, controls: BoothControls): Promise<void> {
  const { isPoweredOn, isNetworkConnected, isSoftwareRunning, isLaunchFailing } = controls;
  if (isNetworkConnected !== undefined) booth.setNetworkConnected(isNetworkConnected);
  if (isPoweredOn !== undefined) await (isPoweredOn ? booth.powerOn() : booth.powerOff());
  if (isSoftwareRunning !== undefined) booth.setSoftwareRunning(isSoftwareRunning);
  if (isLaunchFailing !== undefined)
    booth.setLaunchError(isLaunchFailing ? LAUNCH_ERROR_TEXT : null);
  applyPrinterControls(booth, controls);
}
