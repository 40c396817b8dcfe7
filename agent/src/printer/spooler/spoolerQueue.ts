import { SECOND_MS } from '@boothline/domain';
import { z } from 'zod';

import type { ProgramCall } from '../../system/platform';
import { getPowerShellArguments } from '../../system/runProgram';
import { createReport, getFault, NO_FAULT, type PrinterFault } from '../printerReports';
import type { FoundPrinter } from '../printerScanner';
import type { PrintQueue } from '../printQueue';

/** Answers each input line with one line of UTF-8 JSON. Mask 128 marks a job that has printed. */
const SPOOLER_SCRIPT = `
$ErrorActionPreference = 'Stop';
$output = [IO.StreamWriter]::new([Console]::OpenStandardOutput());
$output.AutoFlush = $true;
$fields = 'Name', 'DriverName', 'DetectedErrorState', 'ExtendedPrinterStatus', 'WorkOffline';
while ($null -ne [Console]::In.ReadLine()) {
  try {
    $printers = @(Get-CimInstance Win32_Printer -Property $fields | Select-Object $fields);
    $jobs = @(Get-CimInstance Win32_PrintJob | Where-Object { -not ($_.StatusMask -band 128) });
    $output.WriteLine((ConvertTo-Json -Compress @{ printers = $printers; jobCount = $jobs.Count }))
  } catch { $output.WriteLine('null') }
}`.replaceAll('\n', ' ');

export const SPOOLER_CALL: ProgramCall = {
  file: 'powershell.exe',
  args: getPowerShellArguments(SPOOLER_SCRIPT),
};

/** By `DetectedErrorState`. 3 (low paper) and 5 (low toner) do not stop printing. */
const DETECTED_FAULTS: Record<number, PrinterFault> = {
  4: getFault('paperEnd'),
  6: getFault('ribbonEnd'),
  7: getFault('coverOpen'),
  8: getFault('paperJam'),
  9: getFault('disconnected'),
  10: getFault('hardwareFault'),
};

/** By `ExtendedPrinterStatus`. */
const STATUS_FAULTS: Record<number, PrinterFault> = {
  6: getFault('paused'),
  7: getFault('disconnected'),
  8: getFault('paused'),
  9: { error: 'Printer error' },
};

const printerSchema = z.object({
  Name: z.string(),
  DriverName: z.string().nullable(),
  DetectedErrorState: z.int().catch(0),
  ExtendedPrinterStatus: z.int().catch(0),
  /** Windows sets this when a USB printer is unplugged or switched off. */
  WorkOffline: z.boolean().catch(false),
});
const responseSchema = z.object({ printers: z.array(printerSchema), jobCount: z.int() });

function convertPrinter(printer: z.infer<typeof printerSchema>): FoundPrinter {
  const fault = printer.WorkOffline
    ? getFault('disconnected')
    : (DETECTED_FAULTS[printer.DetectedErrorState] ??
      STATUS_FAULTS[printer.ExtendedPrinterStatus] ??
      NO_FAULT);
  return {
    name: printer.Name,
    report: createReport({ model: printer.DriverName ?? printer.Name, fault }),
  };
}

/** Reads the Windows spooler, which knows errors but no levels. `process` runs `SPOOLER_CALL`. */
export function createSpoolerQueue(process: { requestLine(): Promise<string> }): PrintQueue {
  return {
    intervalMs: 5 * SECOND_MS,
    async scanPrinters() {
      const { printers, jobCount } = responseSchema.parse(JSON.parse(await process.requestLine()));
      return { printers: printers.map(convertPrinter), jobCount };
    },
  };
}
