import type { BoothActivity } from '../activity/boothActivity';
import type { AgentDependencies } from '../dependencies';
import { openStore } from '../storage/store';
import { PRINT_STORE, PrintCounter } from './printCounter';
import { PRINTER_CHOICE_STORE, type PrinterScanners } from './printerChoice';
import { PrinterMonitor } from './printerMonitor';

type MonitorDependencies = Pick<AgentDependencies, 'storage' | 'monotonicClock' | 'logger'> & {
  activity: BoothActivity;
  signal: AbortSignal;
};

/** Restores the saved choice and count, and follows `scanners` until `signal` aborts. */
export async function openPrinterMonitor(
  scanners: PrinterScanners,
  dependencies: MonitorDependencies,
): Promise<PrinterMonitor> {
  const monitor = new PrinterMonitor({
    ...dependencies,
    scanners,
    choiceStore: await openStore(PRINTER_CHOICE_STORE, dependencies),
    counter: new PrintCounter(await openStore(PRINT_STORE, dependencies), dependencies.logger),
  });
  dependencies.activity.onEvent((event) => {
    if (event.type === 'print') monitor.addPrints(event.copies);
  });
  await monitor.start();
  return monitor;
}
