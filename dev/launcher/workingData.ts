import { cpSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

export interface WorkingData {
  emulatorDirectory: string;
  boothsDirectory: string;
  /** Makes this run's data the starting point of the next. Call it after every writer stopped. */
  commit(): void;
}

/**
 * Copies the last committed data into a working directory. The emulators export only when they
 * stop, while booths write at once, so a killed run must lose the changes of both together.
 */
export function openWorkingData(dataDirectory: string): WorkingData {
  const savedDirectory = path.join(dataDirectory, 'saved');
  const workingDirectory = path.join(dataDirectory, 'working');

  rmSync(workingDirectory, { recursive: true, force: true });
  mkdirSync(workingDirectory, { recursive: true });
  if (existsSync(savedDirectory)) cpSync(savedDirectory, workingDirectory, { recursive: true });

  return {
    emulatorDirectory: path.join(workingDirectory, 'emulators'),
    boothsDirectory: path.join(workingDirectory, 'booths'),
    commit() {
      // Renames are atomic, so `saved` is never half deleted or half written.
      const previousDirectory = path.join(dataDirectory, 'previous');
      rmSync(previousDirectory, { recursive: true, force: true });
      if (existsSync(savedDirectory)) renameSync(savedDirectory, previousDirectory);
      renameSync(workingDirectory, savedDirectory);
    },
  };
}
