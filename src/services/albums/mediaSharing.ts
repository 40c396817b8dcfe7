import {
  getFileExtension,
  type GuestbookClip,
  type MediaContentType,
  type Photo,
} from '@boothline/domain';
import { format } from 'date-fns';

export interface RemoteFile {
  url: string;
  fileName: string;
  contentType: MediaContentType;
}

/** Hands media and links to the rest of the phone. */
export interface MediaSharing {
  /** Adds a photo or an MP4 video to the photo library. Rejects with `photoAccessDenied`. */
  saveToLibrary(file: RemoteFile): Promise<void>;
  /** Opens the system's share sheet, which can also save to a file. */
  shareFile(file: RemoteFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the app's copy of the file that was shared last. */
  clearSharedFile(): Promise<void>;
}

export type MediaItem = Photo | GuestbookClip;

/** The booth's own file name may hold characters that a phone's file system refuses. */
export function getExportName(item: MediaItem): string {
  const [prefix, time] = 'takenAt' in item ? ['Photo', item.takenAt] : ['Clip', item.recordedAt];
  return `${prefix}-${format(time, 'yyyy-MM-dd-HHmmss')}.${getFileExtension(item.contentType)}`;
}

/** An iPhone's photo library takes neither audio nor WebM. */
export function canSaveToLibrary({ contentType }: MediaItem): boolean {
  return contentType.startsWith('image/') || contentType === 'video/mp4';
}
