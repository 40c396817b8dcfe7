// The album page imports this module directly. It must not import zod, even indirectly.
import type { ClipKind } from './media';

export const PUBLIC_URL_TTL_SEC = 5 * 60;
export const PUBLIC_PAGE_SIZE = 60;

/** Everything that a visitor with the link learns about the event. */
export interface AlbumSummary {
  eventName: string;
  /** Null until the operator has named their company. */
  operatorName: string | null;
  startsAt: number;
  timeZone: string;
  photoCount: number;
  clipCount: number;
  /** True while a booth may still take photos for the event. */
  isLive: boolean;
  /** Changes whenever media is added or deleted. */
  revision: string;
  /** The event name without the characters that file systems refuse. */
  fileNamePrefix: string;
}

export interface PublicItem {
  id: string;
  /** The capture time, in milliseconds since the Unix epoch. */
  time: number;
}

export interface PublicPhoto extends PublicItem {
  width: number;
  height: number;
  /** Valid for `PUBLIC_URL_TTL_SEC`. */
  thumbnailUrl: string;
}

export interface PublicClip extends PublicItem {
  kind: ClipKind;
  durationSec: number;
}

export type PublicCollection = 'photos' | 'clips';

/** An original, as "Download all" lists it. */
export interface PublicFile extends PublicItem {
  name: string;
  byteCount: number;
}

/** Items are ordered by descending `time`, then by descending `id`. */
export interface PublicPage<Item extends PublicItem> {
  items: Item[];
  hasMore: boolean;
}

/** Embedded in the page's HTML, so that the first screen needs no further request for data. */
export interface InitialAlbumData {
  summary: AlbumSummary;
  photos: PublicPage<PublicPhoto>;
}

/** Returns the `after` parameter that lists the items which follow `item`. */
export function getPageCursor({ time, id }: PublicItem): string {
  return `${time}.${id}`;
}
