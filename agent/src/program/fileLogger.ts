import { appendFileSync, renameSync, statSync } from 'node:fs';
import { inspect } from 'node:util';

import type { Logger } from '../logger';
import { OWNER_ONLY_FILE_MODE } from '../storage/storage';

export const LOG_MAX_BYTES = 1024 * 1024;

/** Logs to the console and to `filePath`, which becomes `<filePath>.old` when it is full. */
export function createFileLogger(filePath: string): Logger {
  function writeLine(level: string, message: string): void {
    const line = `${new Date().toISOString()} ${level} ${message}`;
    console.log(line);
    try {
      // Synchronous, so that the entry of a crash is written before the process exits.
      appendFileSync(filePath, `${line}\n`, { mode: OWNER_ONLY_FILE_MODE });
      if (statSync(filePath).size > LOG_MAX_BYTES) renameSync(filePath, `${filePath}.old`);
    } catch {
      // A full disk must not stop the agent.
    }
  }

  return {
    info: (message) => writeLine('INFO', message),
    error: (message, cause) =>
      writeLine('ERROR', cause === undefined ? message : `${message}: ${inspect(cause)}`),
  };
}
