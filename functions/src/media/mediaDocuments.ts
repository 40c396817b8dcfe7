import type { Album, GuestbookClip, Photo, RefusalReason, UploadRequest } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { MultipartUpload } from '../adapters/mediaStore';

export type UploadOutcome = { status: 'stored' } | { status: 'refused'; reason: RefusalReason };

/** One booth's transfer of one file to one event. */
export interface StoredUpload extends MultipartUpload {
  orgId: string;
  boothId: string;
  eventId: string;
  request: UploadRequest;
  /** Null until completion. It answers a repeated completion request. */
  outcome: UploadOutcome | null;
  /** When the schedule removes this document and, without an outcome, the parts. */
  expiresAt: Timestamp;
}

export interface MediaReceipt {
  /** The ID of the Photo or GuestbookClip, which may have been deleted since. */
  mediaId: string;
  eventId: string;
  boothId: string;
}

/** Its ID is a file's SHA-256. It outlives the media, so that a retry restores nothing. */
export interface StoredFile {
  receipts: MediaReceipt[];
}

/** What must be removed from the `MediaStore`. */
export interface MediaDeletion {
  orgId: string;
  keys?: string[];
  multipartUpload?: MultipartUpload;
  /** A deleted event, all of whose media and objects must be removed. */
  eventId?: string;
  dueAt: Timestamp;
}

export interface MediaDocuments {
  albums: Album<Timestamp>;
  photos: Photo<Timestamp>;
  guestbookClips: GuestbookClip<Timestamp>;
  uploads: StoredUpload;
  storedFiles: StoredFile;
  mediaDeletions: MediaDeletion;
}
