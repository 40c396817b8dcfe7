import { spawn } from 'node:child_process';

import type { Logger } from '../logger';
import type { ProgramCall } from './platform';

export interface KeepAwake {
  isActive(): boolean;
}

/** The helper process ends with the agent, however that ends, because its input pipe closes. */
export function startKeepAwake({ file, args }: ProgramCall, logger: Logger): KeepAwake {
  let isActive = true;
  const handleEnd = (cause: unknown): void => {
    isActive = false;
    logger.error(`${file} ended, so the PC may sleep`, cause);
  };
  spawn(file, args, { stdio: ['pipe', 'ignore', 'ignore'], windowsHide: true })
    .on('error', handleEnd)
    .on('exit', (exitCode, signal) => handleEnd(signal ?? `exit code ${exitCode}`));
  return { isActive: () => isActive };
}
