import { parseArgs } from 'node:util';

import { systemClock } from '@boothline/domain';

import { getErrorMessage } from '../errors';
import { createStatusFileSource } from '../printer/statusFile/statusFileSource';
import { USAGE, USAGE_EXIT_CODE } from './options';

const NO_PRINTER_EXIT_CODE = 1;

function parseStatusFilePath(args: string[]): string {
  const options = { 'status-file': { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.join(' ') === 'printer' && values['status-file']) return values['status-file'];
  throw new Error(`The arguments must be printer --status-file FILE, received "${args.join(' ')}"`);
}

async function printReport(
  filePath: string,
  output: Pick<Console, 'log' | 'error'>,
): Promise<number> {
  const controller = new AbortController();
  const source = await createStatusFileSource(filePath, {
    wallClock: systemClock,
    monotonicClock: systemClock,
    logger: { info: output.error, error: output.error },
    signal: controller.signal,
  });
  controller.abort();

  const printer = source.getPrinter();
  const reason = source.getScan()?.problem ?? printer?.notice;
  output.log(JSON.stringify(printer?.report ?? null, null, 2));
  if (reason) output.error(`${filePath}: ${reason}`);
  return printer ? 0 : NO_PRINTER_EXIT_CODE;
}

/** Prints the heartbeat's `printer` object for a status file. Returns the exit code. */
export async function runPrinterCommand(
  args: string[],
  output: Pick<Console, 'log' | 'error'>,
): Promise<number> {
  try {
    return await printReport(parseStatusFilePath(args), output);
  } catch (error) {
    output.error(`${getErrorMessage(error)}\n${USAGE}`);
    return USAGE_EXIT_CODE;
  }
}
