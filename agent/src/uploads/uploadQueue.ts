import path from 'node:path';

import {
  FILE_NAME_MAX_LENGTH,
  REPORTED_REFUSAL_MAX_COUNT,
  type UploadStatus,
} from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { CaptureClock } from '../time/captureClock';
import { getFirstSaveTime } from './copiedPhotos';
import type { FileJournal } from './fileJournal';
import { isSameVersion, isStored, type FileRecord, type FileVersion } from './fileRecord';
import { FILE_STATES, getFileState, type AlbumEvent, type FileState } from './fileState';
import type { PairingPeriods } from './pairingPeriods';
import { getOtherVariantPath } from './photoNames';

interface QueueDependencies {
  config: ConfigCache;
  captureClock: CaptureClock;
  pairingPeriods: PairingPeriods;
}

export const getFileName = ({ filePath }: FileRecord): string =>
  path.basename(filePath).slice(-FILE_NAME_MAX_LENGTH);

/** Every known photo and clip, indexed by state. Emits a change when a record or a state does. */
export class UploadQueue extends ChangeEmitter {
  private readonly recordsByState = Object.fromEntries(
    FILE_STATES.map((state) => [state, new Set<FileRecord>()]),
  ) as Record<FileState, Set<FileRecord>>;
  private albumEvents: AlbumEvent[] = [];
  /** Files for which the server found no album, although `albumEvents` has one. */
  private declinedRecords = new WeakSet<FileRecord>();

  constructor(
    readonly journal: FileJournal,
    private readonly dependencies: QueueDependencies,
  ) {
    super();
    const { config, captureClock, pairingPeriods } = dependencies;
    for (const source of [config, captureClock, pairingPeriods]) {
      source.onChange(() => this.reconsiderFiles());
    }
    this.reconsiderFiles();
  }

  getRecords(state: FileState): ReadonlySet<FileRecord> {
    return this.recordsByState[state];
  }

  getOtherVariant({ filePath }: FileRecord): FileRecord | undefined {
    const otherPath = getOtherVariantPath(filePath);
    return otherPath === null ? undefined : this.journal.getRecord(otherPath);
  }

  getStatus(): UploadStatus {
    const { waiting, refused } = this.recordsByState;
    return {
      waitingCount: [...waiting].filter((record) => !isStored(record)).length,
      refusedCount: refused.size,
      refusedFiles: [...refused]
        .sort((first, second) => Number(second.capturedAt) - Number(first.capturedAt))
        .slice(0, REPORTED_REFUSAL_MAX_COUNT)
        .flatMap((record) =>
          record.refusal ? { fileName: getFileName(record), reason: record.refusal } : [],
        ),
    };
  }

  /** Records a photo that is new or has changed, and returns its record. Otherwise returns null. */
  observePhoto(filePath: string, version: FileVersion): FileRecord | null {
    const previous = this.journal.getRecord(filePath);
    if (previous && isSameVersion(previous, version)) return null;
    const capturedAt = this.dependencies.captureClock.createStamp();
    const record: FileRecord = { filePath, ...version, capturedAt };
    if (previous?.stored) record.stored = previous.stored;
    // A mark concerns the file that was being written, but not one that later replaces it.
    if (previous?.isPrinted && !isStored(previous)) record.isPrinted = true;
    this.addRecord(record);
    return record;
  }

  addRecord(record: FileRecord): void {
    const previous = this.journal.getRecord(record.filePath);
    if (previous) this.removeFromIndex(previous);
    this.journal.saveRecord(record);
    this.indexVariants(record);
  }

  /** Does nothing if `record` describes a version that has been replaced or removed. */
  updateRecord(record: FileRecord, changes: Partial<FileRecord>): void {
    if (this.journal.getRecord(record.filePath) !== record) return;
    this.journal.saveRecord(Object.assign(record, changes));
    this.indexVariants(record);
  }

  removeFile(filePath: string): void {
    const record = this.journal.getRecord(filePath);
    if (!record) return;
    this.journal.removeRecord(filePath);
    this.removeFromIndex(record);
    const otherVariant = this.getOtherVariant(record);
    // The remaining variant must not be uploaded in place of one that is already stored.
    if (otherVariant && !otherVariant.sha256 && isStored(record)) {
      this.updateRecord(otherVariant, { sha256: record.sha256, stored: record.stored });
    } else this.indexVariants(record);
  }

  /** Holds `record` back until the events change. */
  declineRecord(record: FileRecord): void {
    this.declinedRecords.add(record);
    this.indexVariants(record);
  }

  private reconsiderFiles(): void {
    this.declinedRecords = new WeakSet();
    this.albumEvents = (this.dependencies.config.get()?.albumEvents ?? []).map((event) => ({
      ...event,
      startsAt: Date.parse(event.startsAt),
      endsAt: Date.parse(event.endsAt),
    }));
    for (const record of this.journal.getRecords()) this.indexRecord(record);
    this.emitChange();
  }

  private indexVariants(changed: FileRecord): void {
    for (const record of [
      this.journal.getRecord(changed.filePath),
      this.getOtherVariant(changed),
    ]) {
      if (record) this.indexRecord(record);
    }
    this.emitChange();
  }

  private indexRecord(record: FileRecord): void {
    this.resolveCaptureTime(record);
    const state = getFileState(record, {
      albumEvents: this.declinedRecords.has(record) ? [] : this.albumEvents,
      otherVariant: this.getOtherVariant(record),
      isOwnedByCurrentBooth: (time) => this.dependencies.pairingPeriods.isOwnedByCurrentBooth(time),
    });
    if (this.recordsByState[state].has(record)) return;
    this.removeFromIndex(record);
    this.recordsByState[state].add(record);
  }

  private removeFromIndex(record: FileRecord): void {
    for (const state of FILE_STATES) this.recordsByState[state].delete(record);
  }

  private resolveCaptureTime(record: FileRecord): void {
    const { captureClock } = this.dependencies;
    const { capturedAt: stamp, clip } = record;
    if (typeof stamp === 'number') return;
    const capturedAt = clip
      ? captureClock.resolveStamp(stamp)
      : captureClock.resolveFileTime(getFirstSaveTime(record), stamp);
    if (capturedAt !== null) this.journal.saveRecord(Object.assign(record, { capturedAt }));
  }
}
