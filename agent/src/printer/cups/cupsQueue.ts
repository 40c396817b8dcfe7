import { SECOND_MS } from '@boothline/domain';

import type { PrintQueue } from '../printQueue';
import { parseCupsPrinter, PRINTER_ATTRIBUTE_NAMES } from './parseCupsPrinter';
import { requestCupsPrinters } from './requestCupsPrinters';

const JOB_COUNT_ATTRIBUTE_NAME = 'queued-job-count';

export function createCupsQueue(socketPath: string): PrintQueue {
  return {
    intervalMs: 3 * SECOND_MS,
    async scanPrinters() {
      const attributeNames = [...PRINTER_ATTRIBUTE_NAMES, JOB_COUNT_ATTRIBUTE_NAME];
      const printers = await requestCupsPrinters(socketPath, attributeNames);
      const jobCounts = printers.map((printer) => Number(printer[JOB_COUNT_ATTRIBUTE_NAME]?.[0]));
      return {
        printers: printers.map(parseCupsPrinter),
        jobCount: jobCounts.reduce((sum, count) => sum + count, 0),
      };
    },
  };
}
