import { z } from 'zod';

import type { Store, StoreDefinition } from '../storage/store';
import { DirectoryScanner, type DirectoryStatus, type PhotoSink } from './directoryScanner';
import { isInDirectory } from './photoNames';

interface DirectoriesRecord {
  directories: string[];
}

export const OUTPUT_DIRECTORY_STORE: StoreDefinition<DirectoriesRecord> = {
  fileName: 'output-directories.json',
  formatVersion: 1,
  hasBackup: true,
  schema: z.object({ directories: z.array(z.string()) }),
  initialValue: { directories: [] },
};

export interface OutputDirectory {
  path: string;
  status: DirectoryStatus;
}

/** The directories that the operator chose, each with its scanner. */
export class OutputDirectories {
  private readonly scanners = new Map<string, DirectoryScanner>();

  constructor(
    private readonly store: Store<DirectoriesRecord>,
    private readonly sink: PhotoSink,
  ) {
    this.startScanners();
  }

  listDirectories(): OutputDirectory[] {
    return Array.from(this.scanners, ([path, scanner]) => ({ path, status: scanner.getStatus() }));
  }

  containsPath(filePath: string): boolean {
    return this.store.get().directories.some((directory) => isInDirectory(filePath, directory));
  }

  /** `directories` are absolute and normalized. Photos outside all of them leave the queue. */
  async setDirectories(directories: string[]): Promise<void> {
    await this.store.update({ directories });
    for (const [directory, scanner] of this.scanners) {
      if (directories.includes(directory)) continue;
      this.scanners.delete(directory);
      await scanner.stop();
      for (const filePath of this.sink.listPhotoPaths(directory)) {
        if (!this.containsPath(filePath)) this.sink.removePhoto(filePath);
      }
    }
    this.startScanners();
  }

  async stop(): Promise<void> {
    await Promise.all(Array.from(this.scanners.values(), (scanner) => scanner.stop()));
  }

  private startScanners(): void {
    for (const directory of this.store.get().directories) {
      if (this.scanners.has(directory)) continue;
      this.scanners.set(directory, new DirectoryScanner(directory, this.sink));
    }
  }
}
