import { watch, type FSWatcher } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { MINUTE_MS, SECOND_MS } from '@boothline/domain';

import { getErrorCode } from '../errors';
import { sleep } from '../time/sleep';
import { getFileVersion, type FileVersion } from './fileRecord';
import { getPhotoContentType } from './photoNames';

/** A rescan reads only the directories whose modification time has changed. */
export const RESCAN_INTERVAL_MS = 30 * SECOND_MS;
/** A full scan reads every file's size and time, in case the watchers missed a change in place. */
const RESCANS_PER_FULL_SCAN = (15 * MINUTE_MS) / RESCAN_INTERVAL_MS;
/** Applies while the directory or its watcher is unavailable. */
const UNAVAILABLE_RESCAN_INTERVAL_MS = 2 * SECOND_MS;
const MIN_SCAN_INTERVAL_MS = SECOND_MS / 4;
/** dslrBooth saves to `<root>/<event>/Prints` and `<root>/<event>/Singles`. */
const PHOTO_DIRECTORY_NAME = /^(prints|singles)$/i;
/** On Windows, a watcher on a subdirectory would keep the booth software from renaming its parent. */
const IS_WATCH_RECURSIVE = process.platform === 'win32';

export type DirectoryStatus = 'scanning' | 'watching' | 'missing' | 'unreadable';

export interface PhotoSink {
  hasPhoto(filePath: string): boolean;
  listPhotoPaths(rootDirectory: string): string[];
  observePhoto(filePath: string, version: FileVersion): void;
  removePhoto(filePath: string): void;
}

interface Listing {
  modifiedAt: number;
  subdirectories: string[];
  watcher: FSWatcher | null;
}

/**
 * Reports the photos of one output directory to `sink`. It watches directories with `fs.watch`,
 * because chokidar holds a watcher per file and reads a whole directory again on each change.
 */
export class DirectoryScanner {
  private status: DirectoryStatus = 'scanning';
  private readonly listings = new Map<string, Listing>();
  private intervalController = new AbortController();
  private readonly stopController = new AbortController();
  private readonly completion: Promise<void>;

  constructor(
    private readonly rootDirectory: string,
    private readonly sink: PhotoSink,
  ) {
    this.completion = this.repeatScans();
  }

  getStatus(): DirectoryStatus {
    return this.status;
  }

  stop(): Promise<void> {
    this.stopController.abort();
    this.intervalController.abort();
    return this.completion;
  }

  private get isStopped(): boolean {
    return this.stopController.signal.aborted;
  }

  private async repeatScans(): Promise<void> {
    let rescanCount = 0;
    while (!this.isStopped) {
      this.intervalController = new AbortController();
      const isFullScan = this.status !== 'watching' || ++rescanCount % RESCANS_PER_FULL_SCAN === 0;
      await this.scanRoot(isFullScan);
      const isAvailable =
        this.getStatus() === 'watching' && this.listings.get(this.rootDirectory)?.watcher;
      const intervalMs = isAvailable ? RESCAN_INTERVAL_MS : UNAVAILABLE_RESCAN_INTERVAL_MS;
      await sleep(intervalMs, this.intervalController.signal);
      await sleep(MIN_SCAN_INTERVAL_MS, this.stopController.signal);
    }
    this.closeListings(new Set());
  }

  private async scanRoot(isFullScan: boolean): Promise<void> {
    const visited = new Set<string>();
    const knownPaths = isFullScan ? this.sink.listPhotoPaths(this.rootDirectory) : [];
    try {
      await this.scanDirectory(this.rootDirectory, isFullScan, visited);
      this.status = 'watching';
      for (const filePath of knownPaths) if (!this.isStopped) await this.checkPhoto(filePath);
    } catch (error) {
      const isMissing = ['ENOENT', 'ENOTDIR'].includes(getErrorCode(error) ?? '');
      this.status = isMissing ? 'missing' : 'unreadable';
    }
    this.closeListings(visited);
  }

  private async scanDirectory(
    directory: string,
    isFullScan: boolean,
    visited: Set<string>,
  ): Promise<void> {
    const { mtimeMs } = await stat(directory);
    let listing = this.listings.get(directory);
    if (isFullScan || listing?.modifiedAt !== mtimeMs) {
      listing = await this.readDirectory(directory, mtimeMs);
    }
    visited.add(directory);
    for (const subdirectory of listing.subdirectories) {
      if (this.isStopped) return;
      // A subdirectory that cannot be read is tried again by the next scan.
      await this.scanDirectory(subdirectory, isFullScan, visited).catch(() => undefined);
    }
  }

  /** Replaces the watcher too, since that of a deleted and recreated directory stays silent. */
  private async readDirectory(directory: string, modifiedAt: number): Promise<Listing> {
    const isRoot = directory === this.rootDirectory;
    const listing: Listing = { modifiedAt, subdirectories: [], watcher: null };
    this.listings.get(directory)?.watcher?.close();
    this.listings.set(directory, listing);
    if (isRoot || !IS_WATCH_RECURSIVE) listing.watcher = this.watchDirectory(directory);

    const hasPhotos = this.isPhotoDirectory(directory);
    for (const entry of await readdir(directory, { withFileTypes: true })) {
      if (this.isStopped) break;
      const entryPath = path.join(directory, entry.name);
      if (entry.isDirectory()) {
        if (isRoot || this.isPhotoDirectory(entryPath)) listing.subdirectories.push(entryPath);
      } else if (hasPhotos && getPhotoContentType(entry.name) && !this.sink.hasPhoto(entryPath)) {
        await this.checkPhoto(entryPath);
      }
    }
    return listing;
  }

  private isPhotoDirectory(directory: string): boolean {
    if (directory === this.rootDirectory) return true;
    const names = path.relative(this.rootDirectory, directory).split(path.sep);
    return names.length <= 2 && PHOTO_DIRECTORY_NAME.test(path.basename(directory));
  }

  /** Returns null where the system refuses a watcher, which leaves the directory to rescans. */
  private watchDirectory(directory: string): FSWatcher | null {
    try {
      return watch(directory, { recursive: IS_WATCH_RECURSIVE }, (_eventType, name) => {
        const filePath = path.join(directory, name ?? '');
        if (!getPhotoContentType(filePath)) this.intervalController.abort();
        else if (this.isPhotoDirectory(path.dirname(filePath))) void this.checkPhoto(filePath);
      }).on('error', () => this.intervalController.abort());
    } catch {
      return null;
    }
  }

  private async checkPhoto(filePath: string): Promise<void> {
    const stats = await stat(filePath).catch(getErrorCode);
    if (this.isStopped) return;
    if (stats === 'ENOENT') this.sink.removePhoto(filePath);
    else if (typeof stats === 'object' && stats.isFile()) {
      this.sink.observePhoto(filePath, getFileVersion(stats));
    }
  }

  private closeListings(keptDirectories: Set<string>): void {
    for (const [directory, { watcher }] of this.listings) {
      if (keptDirectories.has(directory)) continue;
      watcher?.close();
      this.listings.delete(directory);
    }
  }
}
