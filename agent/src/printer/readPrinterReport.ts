import { printerReportSchema, type PrinterReport } from '@boothline/domain';

import type { AgentDependencies } from '../dependencies';

/** A faulty source yields null, because a refused heartbeat would take the booth offline. */
export async function readPrinterReport({
  printerSource,
  logger,
}: Pick<AgentDependencies, 'printerSource' | 'logger'>): Promise<PrinterReport | null> {
  try {
    const report = await printerSource?.readPrinter();
    return report ? printerReportSchema.parse(report) : null;
  } catch (error) {
    logger.error('Reading the printer failed', error);
    return null;
  }
}
