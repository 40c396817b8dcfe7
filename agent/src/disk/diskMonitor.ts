import { MINUTE_MS } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { AgentDependencies } from '../dependencies';
import { sleep } from '../time/sleep';
import type { OutputDirectories } from '../uploads/outputDirectories';

export const GIGABYTE = 1e9;
export const DISK_SCAN_INTERVAL_MS = MINUTE_MS;

interface DiskDependencies extends Pick<AgentDependencies, 'readFreeDiskBytes'> {
  outputDirectories: OutputDirectories;
  signal: AbortSignal;
}

/** Reads in the background, so that an unresponsive network volume never delays a heartbeat. */
export class DiskMonitor extends ChangeEmitter {
  private freeBytes: number | undefined;

  constructor(private readonly dependencies: DiskDependencies) {
    super();
    void this.watchDisks();
  }

  /** Rounded down to whole gigabytes, so that it rarely changes. Undefined while unknown. */
  getFreeBytes(): number | undefined {
    return this.freeBytes;
  }

  private async watchDisks(): Promise<void> {
    const { readFreeDiskBytes, outputDirectories, signal } = this.dependencies;
    while (readFreeDiskBytes && !signal.aborted) {
      const directories = outputDirectories.listDirectories().map(({ path }) => path);
      const byteCount = await readFreeDiskBytes(directories);
      this.freeBytes = byteCount === null ? undefined : byteCount - (byteCount % GIGABYTE);
      this.emitChange();
      await sleep(DISK_SCAN_INTERVAL_MS, signal);
    }
  }
}
