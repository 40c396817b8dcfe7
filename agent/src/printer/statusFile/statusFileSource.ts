import type { AgentDependencies } from '../../dependencies';
import { ScanningPrinterSource } from '../scanningPrinterSource';
import { createStatusFileScanner } from './statusFileScanner';

type StatusFileSourceOptions = Pick<
  AgentDependencies,
  'wallClock' | 'monotonicClock' | 'logger'
> & {
  signal: AbortSignal;
};

/** Follows a Hot Folder Print status file until `signal` aborts. Resolves after the first read. */
export async function createStatusFileSource(
  filePath: string,
  options: StatusFileSourceOptions,
): Promise<ScanningPrinterSource> {
  const scanner = createStatusFileScanner(filePath, options.wallClock);
  const source = new ScanningPrinterSource(scanner, options);
  await source.start();
  return source;
}
