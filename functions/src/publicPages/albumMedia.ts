import {
  getPageCursor,
  type GuestbookClip,
  MINUTE_MS,
  type Photo,
  type PublicCollection,
  type PublicItem,
  type PublicPage,
} from '@boothline/domain';
import { FieldPath, type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';

import { getOrganizationRef } from '../database/references';
import type { AlbumAccess } from './albumAccess';

const CACHE_MAX_DOCUMENT_COUNT = 50_000;

const SOURCES = {
  photos: { collectionName: 'photos', timeField: 'takenAt' },
  clips: { collectionName: 'guestbookClips', timeField: 'recordedAt' },
} as const;

export interface StoredMedia {
  photos: Photo<Timestamp> & PublicItem;
  clips: GuestbookClip<Timestamp> & PublicItem;
}

export interface PageRequest {
  after: PublicItem | undefined;
  pageSize: number;
}

/** Reads the media of one album. Guests share each page of it until its revision changes. */
export class AlbumMedia {
  private readonly pages = new LRUCache<
    string,
    PublicPage<PublicItem>,
    () => Promise<PublicPage<PublicItem>>
  >({
    maxSize: CACHE_MAX_DOCUMENT_COUNT,
    sizeCalculation: ({ items }) => items.length + 1,
    ttl: MINUTE_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: readPage }) => readPage(),
  });

  constructor(private readonly firestore: Firestore) {}

  async listPage<Name extends PublicCollection>(
    album: AlbumAccess,
    name: Name,
    request: PageRequest,
  ): Promise<PublicPage<StoredMedia[Name]>> {
    const { orgId, eventId, summary } = album;
    const cursor = request.after && getPageCursor(request.after);
    const key = [orgId, eventId, summary.revision, name, request.pageSize, cursor].join(' ');
    const context = (): Promise<PublicPage<PublicItem>> => this.readPage(album, name, request);
    return (await this.pages.forceFetch(key, { context })) as PublicPage<StoredMedia[Name]>;
  }

  /** Returns null if the item does not exist, or belongs to another event. */
  async findItem<Name extends PublicCollection>(
    { orgId, eventId, chargeReads }: AlbumAccess,
    name: Name,
    id: string,
  ): Promise<StoredMedia[Name] | null> {
    const { collectionName, timeField } = SOURCES[name];
    const collection = getOrganizationRef(this.firestore, orgId).collection(collectionName);
    chargeReads(1);
    const data = (await collection.doc(id).get()).data();
    if (data?.eventId !== eventId) return null;
    return { ...data, id, time: data[timeField].toMillis() } as StoredMedia[Name];
  }

  private async readPage(
    { orgId, eventId, chargeReads }: AlbumAccess,
    name: PublicCollection,
    { after, pageSize }: PageRequest,
  ): Promise<PublicPage<PublicItem>> {
    const { collectionName, timeField } = SOURCES[name];
    let query: Query = getOrganizationRef(this.firestore, orgId)
      .collection(collectionName)
      .where('eventId', '==', eventId)
      .orderBy(timeField, 'desc')
      .orderBy(FieldPath.documentId(), 'desc');
    if (after) query = query.startAfter(Timestamp.fromMillis(after.time), after.id);

    const { docs } = await query.limit(pageSize + 1).get();
    chargeReads(Math.max(docs.length, 1));
    const items = docs.slice(0, pageSize).map((snapshot) => ({
      ...snapshot.data(),
      id: snapshot.id,
      time: snapshot.get(timeField).toMillis(),
    }));
    return { items, hasMore: docs.length > pageSize };
  }
}
