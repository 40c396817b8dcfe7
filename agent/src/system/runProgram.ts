import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SECOND_MS } from '@boothline/domain';

export const PROGRAM_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Runs a program without a shell and returns its standard output. Rejects on a nonzero exit.
 * A `timeoutMs` of 0 means no timeout.
 */
export type RunProgram = (
  file: string,
  args: string[],
  environment?: Record<string, string>,
  timeoutMs?: number,
) => Promise<string>;

export const runProgram: RunProgram = async (file, args, environment, timeoutMs) => {
  const { stdout } = await promisify(execFile)(file, args, {
    env: { ...process.env, ...environment },
    timeout: timeoutMs ?? PROGRAM_TIMEOUT_MS,
    windowsHide: true,
  });
  return stdout;
};

/** `script` must be a constant. Pass values in environment variables. */
export function getPowerShellArguments(script: string): string[] {
  return ['-NoProfile', '-NonInteractive', '-Command', script];
}
