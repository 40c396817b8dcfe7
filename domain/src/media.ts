import { z } from 'zod';

import { containsTime, type Interval } from './event';
import { MINUTE_MS } from './time';

const MEBIBYTE = 1024 * 1024;

export const PHOTO_MAX_BYTES = 50 * MEBIBYTE;
export const PHOTO_MAX_PIXELS = 100_000_000;
export const CLIP_MAX_BYTES = 500 * MEBIBYTE;
export const FILE_NAME_MAX_LENGTH = 255;
/** The most items that one call signs or deletes. */
export const MEDIA_BATCH_SIZE = 100;
export const MEDIA_URL_TTL_SEC = 10 * 60;
/** Media and activity outside every event belong to the nearest event within this time. */
export const EVENT_MARGIN_MS = 60 * MINUTE_MS;

export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/gif'] as const;
export const CLIP_CONTENT_TYPES = ['video/mp4', 'video/webm', 'audio/mp4', 'audio/webm'] as const;
export type PhotoContentType = (typeof PHOTO_CONTENT_TYPES)[number];
export type ClipContentType = (typeof CLIP_CONTENT_TYPES)[number];
export type MediaContentType = PhotoContentType | ClipContentType;

const FILE_EXTENSIONS: Record<MediaContentType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
  'video/mp4': 'mp4',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};

export function getFileExtension(contentType: MediaContentType): string {
  return FILE_EXTENSIONS[contentType];
}

/** The key of an object of an album: an original, a thumbnail or a preview. */
export const mediaKeySchema = z
  .string()
  .regex(/^organizations\/[\w-]{1,128}\/albums\/[\w-]{1,128}\/[\w-]{1,160}\.[a-z0-9]{3,4}$/);

/** `organizations/{orgId}/photos/{id}` */
export interface Photo<Time = number> {
  eventId: string;
  boothId: string;
  /** The original, unchanged except that GPS tags are removed. */
  key: string;
  /** For a grid. */
  thumbnailKey: string;
  /** For a full screen. It is animated if the original is. */
  previewKey: string;
  fileName: string;
  contentType: PhotoContentType;
  /** The size of the stored original. */
  byteCount: number;
  /** In pixels, after the EXIF orientation is applied. */
  width: number;
  height: number;
  takenAt: Time;
  printed: boolean;
}

export type ClipKind = 'audio' | 'video';

/** `organizations/{orgId}/guestbookClips/{id}` */
export interface GuestbookClip<Time = number> {
  eventId: string;
  boothId: string;
  kind: ClipKind;
  key: string;
  contentType: ClipContentType;
  byteCount: number;
  durationSec: number;
  recordedAt: Time;
}

/**
 * Of one booth's events, returns the one that covers `time`, or else the nearest within
 * `EVENT_MARGIN_MS`. Of two that are equally near, it returns the earlier.
 */
export function findEventForTime<Item extends Interval>(events: Item[], time: number): Item | null {
  const covering = events.find((event) => containsTime(event, time));
  if (covering) return covering;

  const getDistance = ({ startsAt, endsAt }: Interval): number =>
    Math.max(startsAt - time, time - endsAt);
  const candidates = events.filter((event) => getDistance(event) <= EVENT_MARGIN_MS);
  candidates.sort(
    (first, second) => getDistance(first) - getDistance(second) || first.startsAt - second.startsAt,
  );
  return candidates[0] ?? null;
}
