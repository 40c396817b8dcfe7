import { unwatchFile, watchFile } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { MINUTE_MS, SECOND_MS, type Clock } from '@boothline/domain';

import { getErrorCode } from '../../errors';
import { createReport } from '../printerReports';
import type { PrinterScan, PrinterScanner } from '../printerScanner';
import { parseStatusFile } from './parseStatusFile';

/** Hot Folder Print rewrites the file about every 20 s, and leaves it behind when it exits. */
export const STATUS_FILE_MAX_AGE_MS = MINUTE_MS;

/** Unlike `fs.watch`, polling follows a replaced file and a directory that does not exist yet. */
const STAT_INTERVAL_MS = 100;

const PROBLEM_TEXTS = {
  missing: 'There is no status file. Hot Folder Print writes one while it is open.',
  locked: 'The status file could not be opened.',
  incomplete: 'The status file is empty or incomplete, is not valid JSON, or lists no printer.',
  stale: 'The status file is more than a minute old. Open Hot Folder Print.',
};

/** Stands for the printer behind a file that exists but has not been readable yet. */
const UNIDENTIFIED_PRINTERS = [
  { name: 'DNP printer', report: createReport({ brand: 'DNP', model: '' }) },
];

async function scanStatusFile(filePath: string, wallClock: Clock): Promise<PrinterScan> {
  try {
    const { mtimeMs } = await stat(filePath);
    const printers = parseStatusFile(await readFile(filePath));
    if (!printers) return { printers: UNIDENTIFIED_PRINTERS, problem: PROBLEM_TEXTS.incomplete };
    // A time in the future means that the clock stepped back since the last rewrite.
    const isStale = Math.abs(wallClock.now() - mtimeMs) > STATUS_FILE_MAX_AGE_MS;
    return isStale ? { printers, problem: PROBLEM_TEXTS.stale } : { printers };
  } catch (error) {
    return getErrorCode(error) === 'ENOENT'
      ? { printers: [], problem: PROBLEM_TEXTS.missing }
      : { printers: UNIDENTIFIED_PRINTERS, problem: PROBLEM_TEXTS.locked };
  }
}

/** Reads the `printer_status.txt` of DNP Hot Folder Print. */
export function createStatusFileScanner(filePath: string, wallClock: Clock): PrinterScanner {
  return {
    intervalMs: 2 * SECOND_MS,
    scanPrinters: () => scanStatusFile(filePath, wallClock),
    watchChanges(listener, signal) {
      watchFile(filePath, { interval: STAT_INTERVAL_MS }, listener);
      signal.addEventListener('abort', () => unwatchFile(filePath, listener));
    },
  };
}
