import { findEventForTime, type Interval } from '@boothline/domain';

import { isStored, type FileRecord } from './fileRecord';
import { isTwoUpVariant } from './photoNames';

export const FILE_STATES = [
  'waiting',
  'stored',
  'refused',
  'unknownTime',
  'noAlbum',
  /** Captured while this PC was paired as another booth. */
  'otherBooth',
  /** The other variant of this print is uploaded instead. */
  'duplicate',
] as const;
export type FileState = (typeof FILE_STATES)[number];

export type AlbumEvent = Interval & { albumEnabled: boolean };

export interface FileStateContext {
  albumEvents: AlbumEvent[];
  otherVariant: FileRecord | undefined;
  isOwnedByCurrentBooth(capturedAt: number): boolean;
}

/** The variant that passed inspection first is uploaded, and until then `_1x` has precedence. */
export function isDuplicateVariant(record: FileRecord, other: FileRecord | undefined): boolean {
  if (!other || other.refusal || record.sha256) return false;
  return other.sha256 !== undefined || isTwoUpVariant(record.filePath);
}

export function getFileState(record: FileRecord, context: FileStateContext): FileState {
  const { capturedAt } = record;
  const { albumEvents, otherVariant } = context;
  if (typeof capturedAt !== 'number') return 'unknownTime';
  if (!context.isOwnedByCurrentBooth(capturedAt)) return 'otherBooth';
  const isPrinted = record.isPrinted || otherVariant?.isPrinted;
  if (isStored(record) && (record.stored?.isPrinted || !isPrinted)) return 'stored';
  if (!findEventForTime(albumEvents, capturedAt)?.albumEnabled) return 'noAlbum';
  if (record.refusal) return 'refused';
  return isDuplicateVariant(record, otherVariant) ? 'duplicate' : 'waiting';
}
