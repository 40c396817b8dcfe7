import { cpSync, existsSync, mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_METADATA_PATH = 'emulators/firebase-export-metadata.json';

export interface WorkingData {
  emulatorDirectory: string;
  boothsDirectory: string;
  mediaDirectory: string;
  /** Makes this run's data the next run's. Throws unless the emulators have exported theirs. */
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
  if (existsSync(savedDirectory)) {
    cpSync(savedDirectory, workingDirectory, { recursive: true, preserveTimestamps: true });
  }
  const getExportTime = (): number | undefined =>
    statSync(path.join(workingDirectory, EXPORT_METADATA_PATH), { throwIfNoEntry: false })?.mtimeMs;
  const importedExportTime = getExportTime();

  return {
    emulatorDirectory: path.join(workingDirectory, 'emulators'),
    boothsDirectory: path.join(workingDirectory, 'booths'),
    mediaDirectory: path.join(workingDirectory, 'media'),
    commit() {
      if (getExportTime() === importedExportTime) {
        throw new Error('The emulators exported no data, so this run’s changes were not saved.');
      }
      // Renames are atomic, so `saved` is never half deleted or half written.
      const previousDirectory = path.join(dataDirectory, 'previous');
      rmSync(previousDirectory, { recursive: true, force: true });
      if (existsSync(savedDirectory)) renameSync(savedDirectory, previousDirectory);
      renameSync(workingDirectory, savedDirectory);
    },
  };
}
